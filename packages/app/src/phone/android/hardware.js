import { AppState } from 'react-native';

import { bestEffort, native } from '../support.js';

// KeyEvent's codes for Back, the D-pad, and Enter, which some pads send for OK.
const NAVIGATION_KEYS = [4, 19, 20, 21, 22, 23, 66];

/** Keys and broadcasts. Every key that goes down is reported as going up. */
export const createHardware = events => {
  const sourceOfHeld = new Map();
  let wanted = { pttKey: null, screenKeys: [], audioOn: false };

  const forwardKey = ({ source, key }) => {
    if (key.down) sourceOfHeld.set(key.keyCode, source);
    else sourceOfHeld.delete(key.keyCode);
    events.emit('input', { kind: 'key', ...key });
  };

  const releaseWhere = isLost => {
    for (const [keyCode, source] of sourceOfHeld) {
      if (!isLost({ keyCode, source })) continue;
      forwardKey({ source, key: { keyCode, down: false, repeat: false } });
    }
  };

  const releaseFrom = lost => () =>
    releaseWhere(({ source }) => source === lost);

  const listenForKeys = changes => {
    wanted = { ...wanted, ...changes };
    const { pttKey, screenKeys, audioOn } = wanted;
    // Between calls, other apps get the key back: it may be Volume Down.
    const everywhere = audioOn ? pttKey : null;
    const inverted = screenKeys === 'all';
    const listed = inverted ? NAVIGATION_KEYS : screenKeys.concat(pttKey ?? []);
    native.listenForKeys(everywhere, listed, inverted);

    const isStillHeard = ({ keyCode, source }) =>
      keyCode === everywhere ||
      (source === 'screen' && listed.includes(keyCode) !== inverted);
    releaseWhere(key => !isStillHeard(key));
  };

  events.on('audioOn', audioOn => listenForKeys({ audioOn }));
  native.addListener('key', forwardKey);
  native.addListener('keyServiceStopped', releaseFrom('service'));
  native.addListener('broadcast', intent =>
    events.emit('input', { kind: 'intent', ...intent })
  );

  // A release goes to whichever window has the focus by then.
  AppState.addEventListener('blur', releaseFrom('screen'));

  return {
    isKeyServiceOn: async () => native.isKeyServiceOn(),

    listen({ pttKey = null, screenKeys = [], actions = [] }) {
      listenForKeys({ pttKey, screenKeys });
      bestEffort(native.listenForBroadcasts(actions));
    }
  };
};
