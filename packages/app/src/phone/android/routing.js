import { native, now } from '../support.js';

// AudioDeviceInfo's types.
const EARPIECE = 1;
const SPEAKER = { type: 2, route: 'speaker' };
const HEADSETS = [
  { type: 26, route: 'bluetooth' }, // BLE_HEADSET
  { type: 23, route: 'bluetooth' }, // HEARING_AID
  { type: 7, route: 'bluetooth', only: 'call' }, // BLUETOOTH_SCO
  { type: 8, route: 'bluetooth', only: 'music' }, // BLUETOOTH_A2DP
  { type: 3, route: 'wired' }, // WIRED_HEADSET
  { type: 4, route: 'wired' }, // WIRED_HEADPHONES
  { type: 22, route: 'wired' }, // USB_HEADSET
  { type: 11, route: 'wired' }, // USB_DEVICE
  { type: 5, route: 'wired' } // LINE_ANALOG
];

const BLUETOOTH_LINK_MS = 6000;

const choose = (present, profile, bluetooth) =>
  HEADSETS.find(
    ({ type, route, only = profile }) =>
      present.includes(type) &&
      only === profile &&
      (bluetooth || route !== 'bluetooth')
  ) ?? SPEAKER;

/**
 * Sends audio to Bluetooth, else a wired headset, else the loudspeaker, between
 * `take` and `release`. Outside them the route is another app's or a phone
 * call's, which must not be put on the loudspeaker.
 */
export const createRouting = ({ report, inTurn }) => {
  let options = null;
  let chosen = null;
  let playingOn = null;
  let linkDueAt = 0;
  let linkFailed = false;

  const apply = async () => {
    if (!options) return;
    const { profile, bluetooth } = options;
    const present = await native.listOutputs();
    const output = choose(present, profile, bluetooth && !linkFailed);
    if (output !== chosen) linkDueAt = now() + BLUETOOTH_LINK_MS;
    chosen = output;
    report('route', output.route);

    // Android routes music well by itself, and needs telling only to shun Bluetooth.
    if (profile === 'call') await native.routeCall(output.type);
    else await native.routeMedia(bluetooth ? null : output.type);
  };

  const chooseAfresh = () => {
    linkFailed = false;
    return apply();
  };

  const setMode = () =>
    options?.profile === 'call'
      ? native.enterCallMode()
      : native.leaveCallMode();

  const take = async given => {
    options = given;
    chosen = null;
    await setMode();
    await chooseAfresh();
  };

  native.addListener('outputsChanged', () => inTurn(chooseAfresh));
  native.addListener('routed', ({ type }) => {
    playingOn = type;
    if (type === chosen?.type) linkDueAt = 0;
  });

  return {
    take,
    release: () => take(null),
    setMode,

    // A headset can stay paired while its voice link fails or is hung up.
    // Android then plays on the earpiece, where nobody is listening.
    tick() {
      const stranded = chosen?.route === 'bluetooth' && playingOn === EARPIECE;
      if (!stranded || linkFailed || now() < linkDueAt) return;
      linkFailed = true;
      inTurn(apply);
    }
  };
};
