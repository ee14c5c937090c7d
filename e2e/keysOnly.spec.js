import { expect, reports, test } from './support/test.js';

test('from a fresh install to an over, by keys alone at 240×320', async ({
  me,
  page,
  node,
  standIns
}) => {
  await me.panel('compact');
  await me.panel('Fresh install');
  await me.see('No accounts yet');
  await me.inPhone(() => window.focus());

  // Tab and Enter are a browser's D-pad and its centre key.
  const choose = async control => {
    await expect(async () => {
      await page.keyboard.press('Tab');
      expect(await control.evaluate(element => element.matches(':focus'))).toBe(
        true
      );
    }).toPass({ intervals: [0], timeout: 30000 });
    await expect(control).toHaveCSS('outline-style', 'solid');
    await expect(control).toBeInViewport();
    await page.keyboard.press('Enter');
  };

  await choose(me.button('Add account'));
  await choose(me.button('Next'));
  for (const field of [
    'name',
    'host',
    'port',
    'username',
    'password',
    'nodeNumber',
    'callerId'
  ]) {
    await expect(me.id(`field-${field}`)).toBeFocused();
    await page.keyboard.press('ControlOrMeta+A');
    await page.keyboard.type(`${standIns.accounts.quick[field]}\n`);
  }
  await choose(me.button('Next'));
  await choose(me.button('Save'));
  await choose(me.account('Home node'));
  await choose(me.button('Connect'));
  await me.see('Hold to talk');

  await choose(me.id('ptt'));
  await expect(me.id('ptt')).toBeChecked();
  await expect.poll(() => node.report().voiceFrames).toBeGreaterThan(60);
  await page.keyboard.press('Enter');
  await reports(node, { keyed: false });
  await expect(me.id('activity')).toContainText('Receiving');

  await choose(me.button('Back'));
  await choose(me.button('More for Home node'));
  await choose(me.button('Duplicate'));
  await expect(me.account('Home node copy')).toBeVisible();
});
