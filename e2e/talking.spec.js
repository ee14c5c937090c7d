import { SPOKEN, shareFound } from './support/sound.js';
import { expect, reports, test } from './support/test.js';
import { generateVoice } from '../dev/sound/voice.js';

const hears = (me, speech) =>
  expect
    .poll(async () => shareFound(speech, await me.played()))
    .toBeGreaterThan(0.7);

for (const name of ['Home node', 'DMR bridge']) {
  test(`what is spoken to ${name} comes back from the speaker`, async ({
    me
  }) => {
    await me.connect(name);
    await me.listen();
    await me.talk(2500);
    await hears(me, SPOKEN);
    expect(shareFound(generateVoice(2, 8), await me.played())).toBeLessThan(
      0.3
    );
  });
}

test('three overs in one stream are listed, and replay as they came', async ({
  me,
  node
}) => {
  const overs = [11, 12, 13].map(seed => generateVoice(1.5, seed));
  await me.connect();
  for (const over of overs) {
    node.talk(over);
    node.talk(new Int16Array(12000));
  }
  await me.id('talker').click();
  await expect(me.id('over')).toHaveCount(3);

  await me.listen();
  await (await me.rows('over')).at(-1).click();
  await hears(me, overs[0]);
  await me.tap('Back');
  await me.listen();
  await me.tap('Replay last over');
  await hears(me, overs[2]);
  expect(node.report().voiceFrames).toBe(0);
});

test('the slim bar keys only on a hold, and a tap on it unkeys', async ({
  me,
  node,
  page
}) => {
  await me.connect();
  await me.tab('settings');
  await me.id('pttMode-toggle').click();
  await me
    .id('ptt-bar')
    .evaluate(({ firstChild }) =>
      ['mousedown', 'mouseup'].forEach(type =>
        firstChild.dispatchEvent(
          new MouseEvent(type, { bubbles: true, view: window })
        )
      )
    );
  await page.waitForTimeout(500);
  expect(node.report().voiceFrames).toBe(0);

  await me.press('ptt-bar');
  await reports(node, { keyed: true });
  await me.release();
  await reports(node, { keyed: false });

  await me.tab('talk');
  await me.id('ptt').click();
  await me.tab('keypad');
  await reports(node, { keyed: true });
  await expect(me.id('ptt-bar')).toContainText('Transmitting');
  await me.id('ptt-bar').click();
  await reports(node, { keyed: false });
});

test('turning the phone unkeys and keeps the call', async ({ me, node }) => {
  await me.set({ pttMode: 'toggle' });
  await me.connect();
  await me.id('ptt').click();
  await reports(node, { keyed: true });
  await me.panel('landscape');
  await reports(node, { keyed: false, calls: 1 });

  for (const size of ['compact', 'compact sideways']) {
    await me.panel(size);
    for (const part of ['ptt', 'talker', 'tx-clock', 'status']) {
      await expect(me.id(part)).toBeInViewport({ ratio: 1 });
    }
  }
});

test('a touch that the system takes away unkeys', async ({
  me,
  node,
  page
}) => {
  await me.connect();
  const { x, y, width, height } = await me.id('ptt').boundingBox();
  const screen = await page.context().newCDPSession(page);
  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + width / 2, y: y + height / 2 }]
  });
  await reports(node, { keyed: true });
  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchCancel',
    touchPoints: []
  });
  await reports(node, { keyed: false });
});

test('a screen that crashes unkeys, and the call goes on', async ({
  me,
  node
}) => {
  const setOvers = overs =>
    me.inPhone(
      given => window.bench.radio.stores.heard.setState({ overs: given }),
      overs
    );
  node.options.parrot = false;
  await me.set({ pttMode: 'toggle' });
  await me.connect();
  await me.id('ptt').click();
  await reports(node, { keyed: true });

  await setOvers(null);
  await me.see('This screen failed');
  await reports(node, { keyed: false, calls: 1 });
  expect(me.complaints.splice(0)).toEqual([
    expect.stringContaining('TypeError')
  ]);
  await setOvers([]);
  await me.tap('Back to the radio');
  await expect(me.id('ptt')).toContainText('Tap to talk');
});

test('PTT says why it cannot key', async ({ me, node }) => {
  await me.panel('Deny microphone');
  await me.account('Home node').click();
  await me.id('ptt').click();
  await me.popUp('Not connected');

  await me.panel('Airplane mode');
  await me.see('No network');
  await expect(me.id('connect')).toBeDisabled();
  await me.panel('Airplane mode');

  await me.tap('Connect');
  await me.see('Hold to talk');
  await me.id('ptt').click();
  await me.tap('Open settings');
  expect(await me.inPhone(() => window.bench.phone.state().settingsPage)).toBe(
    'app'
  );
  await me.panel('Another station talks');
  await expect(me.id('activity')).toContainText('Receiving');
  expect(node.report().voiceFrames).toBe(0);
});
