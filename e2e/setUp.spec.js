import { SPOKEN, shareFound } from './support/sound.js';
import { expect, reports, test } from './support/test.js';

const emailFor = ({ host, port, username, password }) =>
  `Hi! Server: ${host} (port ${port}). Node # 1999. User name - ${username}. Password: “${password}”. Net on 146.520 at 1930. 73, admin@example.org`;

test('a pasted club e-mail leads to a heard over in eight taps or fewer', async ({
  me,
  page,
  standIns
}) => {
  await me.panel('Fresh install');
  await me.see('No accounts yet');
  await page.evaluate(
    text => navigator.clipboard.writeText(text),
    emailFor(standIns.accounts.quick)
  );
  await me.inPhone(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => window.taps++, true);
  });

  await me.tap('Paste settings');
  await me.tap('Paste from clipboard');
  await me.answer('callerId', 'n0call');
  await me.tap('Save');
  await me.connect('1999');
  await me.talk(1500);
  await expect(me.id('activity')).toContainText('Receiving');
  expect(await me.inPhone(() => window.taps)).toBe(7);
});

test('Test connection names the step that failed, and leads to its field', async ({
  me,
  node,
  standIns
}) => {
  const { phone } = standIns.accounts;
  await me.tap('Add account');
  await me.tap('Paste settings');
  await me.id('field-paste').fill(emailFor({ ...phone, password: 'wrong' }));
  await me.tap('Continue');
  await me.answer('callerId', 'N0CALL');

  await me.tap('Test connection');
  await expect(me.app.getByLabel('Login accepted: failed')).toBeVisible();
  await expect(me.app.getByLabel('Node answers: passed')).toBeVisible();
  await me.tap('Change password');
  await me.answer('password', phone.password);
  await me.tap('Test connection');
  await expect(me.app.getByLabel('Node number known: passed')).toBeVisible();
  await reports(node, { calls: 0, voiceFrames: 0 });
});

test('the microphone check plays back what was said, off the air', async ({
  me,
  node
}) => {
  await me.connect();
  await me.tap('Back');
  await me.tap('More for Home node');
  await me.tap('Edit');
  await me.id('review-audio').click();
  await me.listen();
  await me.tap('Check microphone');
  await me.see('Playing it back.');
  await expect
    .poll(async () => shareFound(SPOKEN, await me.played()))
    .toBeGreaterThan(0.7);
  expect(node.report().voiceFrames).toBe(0);
});

test('a USRP account must say what is at the far end', async ({ me }) => {
  await me.tap('Add account');
  await me.id('protocol').click();
  await me.id('protocol-usrp').click();
  await me.tap('Next');
  await me.answer('name', 'Fusion');
  await me.answer('host', 'dvs.example.org');
  await expect(me.id('field-port')).toHaveValue('34001');
  await me.tap('Next');
  await expect(me.id('field-usrpRxPort')).toHaveValue('32001');
  await me.tap('Next');
  await me.tap('Next');
  await me.text('A DVSwitch bridge').click();
  await me.tap('Next');
  await me.answer('callerId', 'n0call');
  await me.answer('dmrId', '123456701');
  await me.tap('Use 1234567');
  await me.tap('Next');
  await me.tap('Next');
  await expect(me.id('review-dmrId')).toContainText('1234567');

  await me.id('back').click();
  await me.tap('Keep editing');
  await me.tap('Save');
  await expect(me.account('Fusion')).toContainText('USRP');
});

test('accounts: long press, duplicate, swipe, delete, and one call at a time', async ({
  me,
  page,
  node
}) => {
  await me.account('Home node').click({ delay: 900 });
  await me.tap('Duplicate');
  await me.connect('Home node copy');
  await me.tap('Back');
  await me.tap('More for Home node copy');
  await me.tap('Delete');
  await me.see('Disconnect it before you delete it.');
  await me.tap('OK');

  await me.account('DMR bridge').click();
  await me.see('Disconnect Home node copy?');
  await me.tap('Disconnect');
  await reports(node, { calls: 0 });
  await me.tap('Back');

  const { x, y, width } = await me.account('Home node copy').boundingBox();
  await page.mouse.move(x + width - 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 20, { steps: 6 });
  await page.mouse.up();
  await me.see('Delete Home node copy?');
  await me.tap('Delete');
  await expect(me.id('account')).toHaveCount(4);
});
