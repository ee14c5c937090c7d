import { setAudioModeAsync } from 'expo-audio';
import { AudioManager } from 'react-native-audio-api';

import { createMicrophone } from './microphone.js';
import { openSpeaker } from './speaker.js';
import { createTicker } from './ticker.js';

const BLUETOOTH = { call: 'allowBluetoothHFP', music: 'allowBluetoothA2DP' };

// By AVAudioSession's port types. Every other port counts as wired.
const ROUTES = {
  Speaker: 'speaker',
  Receiver: 'speaker',
  BluetoothHFP: 'bluetooth',
  BluetoothA2DPOutput: 'bluetooth',
  BluetoothLE: 'bluetooth'
};

const TONE_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'mixWithOthers'
};

// Only a session that mixes with others can become active in the background.
// The `voiceChat` mode would play quieter and, here, cancel no echo.
const sessionFor = ({ profile, microphone }) => ({
  iosCategory: microphone ? 'playAndRecord' : 'playback',
  iosMode: 'default',
  iosOptions: microphone
    ? ['mixWithOthers', 'defaultToSpeaker', BLUETOOTH[profile]]
    : ['mixWithOthers'],
  iosAllowHaptics: true
});

export const createSound = ({ emit, report, inTurn }) => {
  const microphone = createMicrophone(emit);
  let options;
  let speaker = null;
  let interrupted = false;
  let stalled = false;

  const isStalled = () =>
    interrupted || microphone.isStalled() || Boolean(speaker?.isStalled());

  const setStalled = on => {
    stalled = on;
    emit('stalled', on);
  };

  const ticker = createTicker(() => {
    emit('tick');
    if (stalled === isStalled()) return;
    setStalled(!stalled);
    // The library restarts its engine at a change of route, and hides a failure.
    if (stalled && !speaker.isRunning()) inTurn(resume);
  });

  const reportRoute = async () => {
    const [output] = (await AudioManager.getDevicesInfo()).currentOutputs;
    if (output) report('route', ROUTES[output.category] ?? 'wired');
  };

  const activate = async () => {
    interrupted = false;
    await AudioManager.setAudioSessionActivity(true);
    speaker ??= openSpeaker();
    await speaker.resume();
    microphone.setOpen(options.microphone);
    if (!interrupted) report('interruption', 'ended');
    await reportRoute();
  };

  const interrupt = () => {
    interrupted = true;
    report('interruption', 'began');
    setStalled(true);
  };

  const resume = async () => {
    // Audio that is running is left alone, as starting it again leaves a gap.
    if (speaker.isRunning() && !isStalled()) return;
    try {
      await activate();
    } catch (error) {
      interrupt();
      throw error;
    }
  };

  const closeSpeaker = () => {
    const closing = speaker;
    speaker = null;
    return closing?.close();
  };

  AudioManager.observeAudioInterruptions(true);
  AudioManager.addSystemEventListener('routeChange', () => inTurn(reportRoute));
  AudioManager.addSystemEventListener('interruption', ({ type }) =>
    type === 'began' ? interrupt() : inTurn(resume)
  );

  return {
    cancelsEcho: () => false,
    play: frame => speaker?.play(frame) ?? 0,
    capture: microphone.capture,
    resume,
    prepareForTone: () => setAudioModeAsync(TONE_MODE),

    async start(given) {
      options = given;
      ticker.start();
      AudioManager.setAudioSessionOptions(sessionFor(given));
      await activate();
    },

    stopSteps: [
      ticker.stop,
      () => microphone.setOpen(false),
      closeSpeaker,
      () => AudioManager.setAudioSessionActivity(false)
    ]
  };
};
