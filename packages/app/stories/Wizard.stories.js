import { SAMPLE_EMAIL, SAMPLE_IAX_CONF } from '../../../dev/samples.js';

const at = (step, accountId, act) => ({
  args: {
    accounts: [accountId ?? 'home'],
    routes: [['Wizard', { step, accountId }]],
    act
  }
});

const answer =
  (label, text, button = 'Next') =>
  async ({ type, tap }) => {
    await type(label, text);
    if (button) await tap(button);
  };

const tapping =
  label =>
  ({ tap }) =>
    tap(label);

const pasting = text => ({
  args: { routes: ['Paste'], act: answer('Settings', text, 'Continue') }
});

export default { title: 'Wizard' };

export const Protocol = at('protocol');
export const ProtocolOpen = at('protocol', undefined, tapping(/^Protocol:/));
export const Name = at('name');
export const HostWarning = at(
  'host',
  undefined,
  answer('Host', '192.168.1.50:4570', null)
);
export const HostSuggestion = at(
  'host',
  undefined,
  answer('Host', '192,0,2,7')
);
export const PortRefused = at('port', undefined, answer('Port', '70000'));
export const Password = at('password', 'home');
export const CallerId = at('callerId', 'longest');
export const FarEnd = at('usrpPeer', 'bridge');
export const Audio = at('audio');
export const MicrophoneCheck = at(
  'audio',
  undefined,
  tapping('Check microphone')
);
export const Review = at('review', 'longest');
export const ReviewBridge = at('review', 'bridge');
export const TestPassed = at('review', 'home', tapping('Test connection'));
export const TestFailed = { args: { ...TestPassed.args, rejectLogin: true } };
export const Paste = { args: { routes: ['Paste'] } };
export const PasteRefused = pasting('See you at the net tonight!');
export const PasteSeveral = pasting(SAMPLE_IAX_CONF);
export const Pasted = pasting(SAMPLE_EMAIL);
export const KeyboardOpen = { args: { ...HostWarning.args, keyboard: true } };
