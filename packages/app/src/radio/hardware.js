import isEqual from 'lodash/isEqual.js';

import { intentRules } from './intents.js';
import { DIGIT_KEYS, keyName } from './keyCodes.js';

// Many handsets repeat a press, or report it by two paths, and the second report
// may come after the first is over. In toggle mode that would key again.
const ECHO_MS = 1000;

const PRESSES_SHOWN = 4;

/** Hardware keys and broadcasts, as one more PTT button. */
export const createHardware = ({ device, stores, ptt }) => {
  let rules;
  let listeningTo;
  let lastPath = null;
  let lastAt = -Infinity;
  let isDown = false;
  // What the screen in front has asked for: onKey, onDigit, testing.
  let claims = {};

  const listen = () => {
    const settings = stores.settings.getState();
    rules = intentRules(settings);
    const digitKeys = claims.onDigit ? [...DIGIT_KEYS.keys()] : [];
    const wanted = {
      pttKey: settings.hwKeyCode,
      actions: [...rules.keys()],
      screenKeys: claims.onKey ? 'all' : digitKeys
    };
    if (isEqual(wanted, listeningTo)) return;
    // The release of a button that we stop listening to would never come.
    const isRemapped = ['pttKey', 'actions'].some(
      name => !isEqual(wanted[name], listeningTo?.[name])
    );
    if (isRemapped) letGo();
    listeningTo = wanted;
    device.hardware.listen(wanted);
  };

  const letGo = () => {
    if (isDown) lastAt = device.now();
    isDown = false;
    ptt.up('hardware');
  };

  const claim = (name, value) => {
    claims = { ...claims, [name]: value };
    listen();
    return () => void claim(name, null);
  };

  const isTesting = () => claims.testing && stores.phone.getState().foreground;

  const show = (label, down) =>
    stores.hardware.setState(({ presses }) => ({
      presses: [{ label, down }, ...presses].slice(0, PRESSES_SHOWN)
    }));

  const press = path => {
    const isRecent = device.now() - lastAt < ECHO_MS;
    if (isDown) lastAt = device.now();
    if (isRecent && (isDown || path !== lastPath)) return;
    lastPath = path;
    lastAt = device.now();
    isDown = true;
    if (isTesting()) ptt.stop();
    else ptt.down('hardware');
  };

  const act = (path, label, down) => {
    if (isTesting()) show(label, down);
    if (down === true) press(path);
    if (down === false) letGo();
  };

  const onKey = ({ keyCode, down, repeat }) => {
    if (repeat) return;
    if (down && claims.onKey) claims.onKey(keyCode);
    else if (keyCode === listeningTo.pttKey) {
      act(keyCode, keyName(keyCode), down);
    } else if (down && DIGIT_KEYS.has(keyCode)) {
      claims.onDigit?.(DIGIT_KEYS.get(keyCode));
    }
  };

  const checkKeyService = async () =>
    stores.hardware.setState({
      keyServiceOn: await device.hardware.isKeyServiceOn()
    });

  device.on('input', input => {
    if (input.kind === 'key') onKey(input);
    if (input.kind === 'intent' && rules.has(input.action)) {
      act(input.action, 'Broadcast', rules.get(input.action)(input));
    }
  });
  device.on('foreground', foreground => foreground && checkKeyService());
  stores.settings.subscribe(listen);
  listen();

  // Each lasts until the function that it returns is called.
  return {
    captureKey: listener => claim('onKey', listener),
    captureDigits: listener => claim('onDigit', listener),

    /** Shows presses instead of transmitting. */
    test() {
      stores.hardware.setState({ presses: [] });
      checkKeyService();
      return claim('testing', true);
    }
  };
};
