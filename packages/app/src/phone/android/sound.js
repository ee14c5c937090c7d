import { createMicrophone } from './microphone.js';
import { createRouting } from './routing.js';
import { bytesOf } from '../pcm.js';
import { native, now } from '../support.js';

// AudioAttributes: USAGE_VOICE_COMMUNICATION and USAGE_MEDIA.
const USAGES = { call: 2, music: 1 };

// Another app has taken the audio, and no gain will follow.
const LOSS = -1;

// What each of AudioManager's focus changes means.
const INTERRUPTIONS = new Map([
  [1, 'ended'], // GAIN
  [LOSS, 'began'],
  [-2, 'began'], // LOSS_TRANSIENT
  [-3, 'ducked'] // LOSS_TRANSIENT_CAN_DUCK
]);

const REOPEN_AFTER_MS = 1000;

/**
 * Android's sound. It has no `prepareForTone`: setting expo-audio's mode turns
 * the speakerphone on, even in the middle of a phone call.
 */
export const createSound = ({ emit, report, inTurn }) => {
  const microphone = createMicrophone(emit);
  const routing = createRouting({ report, inTurn });
  let options;
  let focus = 'ended';
  let speakerWorks = true;
  let reopenAt = 0;

  const reportInterruption = () =>
    report('interruption', speakerWorks ? focus : 'began');

  const followFocus = async () => {
    try {
      await (focus === 'began' ? routing.release() : routing.take(options));
    } finally {
      reportInterruption();
    }
  };

  const requestFocus = async () => {
    const granted = await native.requestFocus(USAGES[options.profile]);
    focus = granted ? 'ended' : 'began';
    if (granted) report('stalled', false);
    await followFocus();
  };

  const openSpeaker = async () => {
    await native.openSpeaker(USAGES[options.profile]);
    speakerWorks = true;
  };

  const mendSpeaker = () => {
    if (speakerWorks || now() < reopenAt) return;
    reopenAt = now() + REOPEN_AFTER_MS;
    inTurn(() => openSpeaker().then(followFocus));
  };

  native.addListener('tick', () => {
    // No tick is sent until the last is acknowledged, so none can pile up.
    native.acknowledgeTick();
    emit('tick');
    microphone.tick();
    routing.tick();
    mendSpeaker();
  });

  native.addListener('focus', ({ change }) => {
    focus = INTERRUPTIONS.get(change) ?? focus;
    // Unkeying cannot wait for its turn.
    if (focus === 'began') reportInterruption();
    report('stalled', change === LOSS);
    inTurn(followFocus);
  });

  native.addListener('speakerFailed', () => {
    speakerWorks = false;
    reportInterruption();
  });

  return {
    cancelsEcho: microphone.cancelsEcho,
    play: frame => native.play(bytesOf(frame)),
    resume: requestFocus,

    async start(given) {
      options = given;
      microphone.setProfile(given.profile);
      await native.startTicks();
      await native.startService(given.microphone);
      await openSpeaker();
      await requestFocus();
    },

    capture(on) {
      // Some Samsungs leave call mode by themselves.
      if (on) inTurn(routing.setMode);
      microphone.capture(on);
    },

    stopSteps: [
      () => native.stopTicks(),
      () => native.closeSpeaker(),
      routing.release,
      () => native.abandonFocus(),
      () => native.stopService()
    ]
  };
};
