import assert from 'node:assert/strict';

const PTT_KEY = 230;
const ECHO_MS = 1000;

export const HARDWARE_SETTINGS = {
  hwKeyCode: PTT_KEY,
  intentAction: 'org.example.PTT',
  intentDown: 'org.example.DOWN',
  intentUp: 'org.example.UP',
  intentPreset: 'zello'
};

export const ON_SCREEN = ['screen', 'bar'];
export const HARDWARE = ['key', 'intent', 'pair', 'keyAndPair'];

/** Works each PTT control, and tells the `operator` what was meant by it. */
export const createButtons = ({ rig, operator, facts }) => {
  const { phone, radio, state, world } = rig;
  // Each source that the app was last told is down, and by which control.
  const held = new Map();
  let hardwareAt = -Infinity;
  let wasClear = false;

  const touch = source => down => radio.ptt[down ? 'down' : 'up'](source);
  const key = down => phone.pressKey(state('settings').hwKeyCode, down);
  const pair = down => phone.broadcast(`org.example.${down ? 'DOWN' : 'UP'}`);
  const controls = {
    screen: touch('screen'),
    bar: touch('bar'),
    key,
    pair,
    intent: ptt => phone.broadcast('org.example.PTT', { ptt }),
    keyAndPair: down => [key, pair].forEach(report => report(down))
  };

  const sourceOf = control =>
    HARDWARE.includes(control) ? 'hardware' : control;
  const isHardwareQuiet = () => world.now() - hardwareAt >= ECHO_MS;
  const canTalk = () =>
    state('call').callState === 'connected' && !facts.inPhoneCall;

  const report = (control, down) => {
    if (HARDWARE.includes(control)) hardwareAt = world.now();
    controls[control](down);
  };

  const forget = source => {
    if (!held.delete(source)) return;
    if (source === 'hardware') hardwareAt = world.now();
    operator.release(source);
  };

  const release = control => {
    if (!held.has(sourceOf(control))) return;
    forget(sourceOf(control));
    report(control, false);
  };

  return {
    forget,
    release,
    releaseAll: () => [...held.values()].forEach(release),

    /** A new press. If its source is held, the release before it was lost. */
    press(control) {
      const source = sourceOf(control);
      const latches =
        state('settings').pttMode === 'toggle' && source !== 'bar';
      const meansStop = latches && state('call').tx;
      const meansTalk = !meansStop && canTalk();
      // So soon after the last, a press may be taken for its echo and ignored.
      const isClear = source !== 'hardware' || isHardwareQuiet();
      const mustKey = meansTalk && isClear && !held.has(source);
      const isSure =
        mustKey ||
        !state('call').tx ||
        (isClear && (meansStop || operator.isHolding()));

      if (source === 'hardware') wasClear = isClear;
      if (!isSure) operator.doubt();
      if (meansStop && isSure) operator.stop();
      if (meansTalk) operator.talk(isSure && !latches ? source : null);
      if (isClear || !held.has(source)) held.set(source, control);
      report(control, true);
      assert.ok(!mustKey || state('call').tx, 'A press did not key');
    },

    /** A D-pad, a screen reader or the notification's Talk. */
    latch(source) {
      if (canTalk()) operator.talk();
      if (source === 'notification') phone.tapNotification('talk');
      else radio.ptt.latch(source);
    },

    stop(source) {
      operator.stop();
      if (source === 'notification') phone.tapNotification('stop');
      else radio.ptt.stop();
    },

    /** The handset says again that its key is down. */
    repeat() {
      phone.pressKey(state('settings').hwKeyCode, true, true);
      if (!held.has('hardware') || !wasClear) return;
      if (state('settings').pttMode === 'toggle') operator.doubt();
      report(held.get('hardware'), true);
    },

    /** A press that is over is reported once more, by another path. */
    echo() {
      if (held.has('hardware') || !wasClear || isHardwareQuiet()) return;
      phone.broadcast('com.zello.ptt.down');
      phone.broadcast('com.zello.ptt.up');
    }
  };
};
