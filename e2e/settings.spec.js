import { expect, reports, test } from './support/test.js';

test('a hardware key is captured, tested off the air, then keys', async ({
  me,
  node
}) => {
  await me.connect();
  await me.tab('settings');
  await me.tap(/^Hardware PTT/);
  await me.id('hardware-key').click();
  await me.see('Press the key now');
  for (let edge = 0; edge < 3; edge++) await me.panel('Hold the side key');
  await expect(me.id('presses')).toContainText(/^Key 230: down/);
  await me.panel('Hold the side key');
  expect(node.report().voiceFrames).toBe(0);

  await me.tap('Back');
  await me.panel('Hold the side key');
  await reports(node, { keyed: true });
  await me.panel('Phone call');
  await me.popUp('phone call');
  await reports(node, { keyed: false, calls: 1 });
});

test('the layout lock and "Connect when the app opens" outlast a restart', async ({
  me,
  page
}) => {
  await me.account('Home node').click();
  await me.tab('settings');
  await expect(me.text('Coming soon')).toHaveCount(0);
  await me.id('pttTimeoutSec-minus').click();
  await me.flip('Connect when the app opens');
  await me.id('layoutLock-compact').click();

  await page.reload();
  await expect(me.id('ptt')).toContainText('Hold to talk0:00 of 2:55');
  await expect(me.text('Keypad')).toHaveCount(0);
});

test('the connection log is copied, with no password in it', async ({
  me,
  page,
  standIns
}) => {
  await me.connect();
  await me.tab('settings');
  await me.tap(/^Connection log/);
  await me.see('Call connected');
  await me.tap('Copy');
  await me.popUp('Log copied');
  const log = await page.evaluate(() => navigator.clipboard.readText());
  expect(log).toContain('Call connected');
  expect(log).not.toContain(standIns.accounts.quick.password);
  expect(log).not.toMatch(/[0-9a-f]{32}/);
});
