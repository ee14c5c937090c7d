import { usualPeak } from './support/sound.js';
import { expect, reports, test } from './support/test.js';

const startWizard = async me => {
  await me.tap('Add account');
  await me.tap('Next');
  await me.answer('name', 'Shack');
  await me.answer('host', '127.0.0.1');
};

test('1. Empty start', async ({ me }) => {
  await me.panel('Fresh install');
  await me.see('No accounts yet');
  await expect(me.button('Add account')).toBeVisible();
});

test('2. Wizard validation', async ({ me }) => {
  await startWizard(me);
  await expect(me.id('field-port')).toHaveValue('4569');
  await me.answer('port', 70000);
  await me.see('Port 1–65535');
  await me.see('Step 4 of 10');
});

test('3. Save account', async ({ me, page, standIns }) => {
  const { port, username, password, nodeNumber } = standIns.accounts.radio;
  await startWizard(me);
  for (const entry of Object.entries({
    port,
    username,
    password,
    nodeNumber,
    callerId: 'n0call'
  })) {
    await me.answer(...entry);
  }
  await me.tap('Next');
  await me.tap('Save');
  await expect(me.account('Shack')).toContainText('IAX2');

  await page.reload();
  await me.connect('Shack');
  await expect(me.id('registration')).toHaveText('Not needed');
  expect(await me.inPhone(() => localStorage.accounts)).not.toContain(password);
});

test('4. Registration', async ({ me, node }) => {
  await me.connect();
  await expect(me.id('registration')).toHaveText('Registered');
  await expect(me.id('connection')).toContainText('Connected');
  await reports(node, { registered: true, calls: 1 });

  await me.talk(1500);
  for (const counter of ['bytesSent', 'bytesRecv']) {
    await expect(me.id(counter)).toHaveText(/^\d\d+ kB$/);
  }
});

test('5. Rejected login', async ({ me, node, page }) => {
  await me.panel('Reject logins');
  await me.account('Home node').click();
  await me.tab('settings');
  await me.flip('Reconnect automatically');
  await me.tab('talk');
  await me.tap('Connect');
  await expect(me.id('registration')).toHaveText('Failed');
  await expect(me.id('fault')).toContainText(
    /Login refused.*No authority found/
  );

  node.options.rejectLogins = false;
  await page.waitForTimeout(3000);
  await expect(me.id('connection')).toHaveText('Ended');
  expect(node.report().calls).toBe(0);
});

test('6. Timeout', async ({ me, node, page }) => {
  node.options.parrot = false;
  await me.set({
    pttTimeoutSec: 15,
    tones: { reg: false, conn: false, timeout: true }
  });
  await me.connect();
  await me.press();
  await me.listen();
  await page.waitForTimeout(14000);
  expect(node.report().keyed).toBe(true);

  await me.popUp('Transmit timed out');
  const warnedAt =
    (await me.played()).findIndex(sample => sample > 3000) / 8000;
  expect(warnedAt).toBeGreaterThan(4);
  expect(warnedAt).toBeLessThan(5.5);

  await page.waitForTimeout(5000);
  expect(node.report()).toMatchObject({ keyed: false });
  expect(node.report().voiceFrames).toBeGreaterThan(650);
  expect(node.report().voiceFrames).toBeLessThanOrEqual(752);
  await expect(me.id('ptt')).toContainText('Hold to talk');
});

test('7. Intent PTT', async ({ me, node, page }) => {
  await me.connect();
  await me.tab('settings');
  await me.tap(/^Hardware PTT/);
  await me.id('field-intentAction').fill('org.example.PTT');
  await me.panel('Lock the screen');

  await me.panel('ptt=true');
  await expect(page.getByTestId('lock-screen')).toContainText(
    'Home nodeRegistered · Transmitting'
  );
  await expect.poll(() => node.report().voiceFrames).toBeGreaterThan(10);
  await me.panel('ptt=false');
  await reports(node, { keyed: false });
});

test('8. Macro', async ({ me, node }) => {
  await me.connect();
  await me.tab('keypad');
  await me.tap('Edit macros');
  await me.see('No macros');
  await me.tap('Add macro');
  await me.id('field-label').fill('Hub');
  await me.id('field-digits').fill('*3 2345');
  await me.tap('Save');
  await expect(me.id('macro')).toContainText('*3 2345');
  await me.tap('Back');
  await me.tap('Hub');
  await reports(node, { digits: '*32345' });
});

test('9. Node pop-up', async ({ me }) => {
  await me.connect();
  await me.tab('nodes');
  await me.see('No nodes linked');
  await me.panel('Link node 2345');
  await me.popUp('Node 2345 connected');
  await expect(me.id('linked')).toContainText('2345');
});

test('10. Reconnect', async ({ me, page }) => {
  await me.connect();
  await me.panel('Airplane mode');
  await expect(me.id('connection')).toHaveText('Reconnecting');
  await page.waitForTimeout(5000);
  await me.see('No network');
  await me.panel('Airplane mode');
  await expect(me.id('connection')).toContainText('Connected');
});

test('11. Text message', async ({ me, page }) => {
  await me.connect();
  await me.panel('Send text');
  await me.popUp('QSY 2');

  await page.reload();
  await me.account('Home node').click();
  await expect(me.id('tab-messages')).toHaveAccessibleName('Messages, unread');
  await me.tab('messages');
  await expect(me.id('message')).toContainText('QSY 2');
  await expect(me.id('tab-messages')).toHaveAccessibleName('Messages');
});

test('12. Gain', async ({ me }) => {
  const heardTone = async () => {
    await me.listen();
    await me.panel('Play a 1 kHz tone');
    await expect
      .poll(async () => usualPeak(await me.played()))
      .toBeGreaterThan(0);
    return usualPeak(await me.played());
  };

  await me.connect();
  const plain = await heardTone();
  await me.tap('Back');
  await me.tap('More for Home node');
  await me.tap('Edit');
  await me.id('review-audio').click();
  await me.id('rxGain-plus').click({ clickCount: 6 });
  await expect(me.id('rxGain')).toHaveText('+6 dB');
  await me.tap('Next');
  await me.tap('Save');
  await expect(me.account('Home node')).toBeVisible();
  expect((await heardTone()) / plain).toBeCloseTo(2, 1);
});
