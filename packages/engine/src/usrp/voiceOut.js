import { createDigitTones } from './digitTones.js';
import { USRP_CLOSING, usrpVoice } from './packets.js';
import { FRAME_MS, SILENCE, createPacer } from '../audio/index.js';

// A node that gets under half a second of audio after a digit can freeze keyed.
const TAIL_FRAMES = 600 / FRAME_MS;

// Any packets free a node that has frozen so. These have no audio to key it.
const THAW_PACKETS = 1000 / FRAME_MS;

// A node unkeys after 60 ms without audio, so silence steps in before that.
const SPEECH_OVERDUE_MS = 1.5 * FRAME_MS;

/**
 * The one source of voice packets. Speech, which its caller paces, and digit
 * tones, which are paced here, share one slot per 20 ms: tones replace speech,
 * and the tail that follows them is speech if there is any, or else silence.
 */
export const createVoiceOut = ({ now, send, onSendingTones }) => {
  const tones = createDigitTones();
  const pacer = createPacer();
  let keyed = false;
  let farEndKeyed = false;
  let sendingTones = false;
  let stopped = false;
  let tailFrames = 0;
  let thawPackets = 0;
  let speechAt = -Infinity;
  let filledAt = -Infinity;

  const isBusy = () => tailFrames > 0 || !tones.isEmpty();

  const sendFrame = frame => {
    farEndKeyed = true;
    thawPackets = 0;
    if (tailFrames) tailFrames--;
    send(usrpVoice(frame));
  };

  const fillSlot = () => {
    const isTone = !tones.isEmpty();
    filledAt = now();
    sendFrame(isTone ? tones.takeFrame() : SILENCE);
    if (isTone) tailFrames = TAIL_FRAMES;
  };

  const hasSlotToFill = () => {
    const isSpeaking = keyed && now() - speechAt < SPEECH_OVERDUE_MS;
    return !tones.isEmpty() || (tailFrames > 0 && !isSpeaking);
  };

  const settle = () => {
    if (farEndKeyed && !keyed && !isBusy()) {
      farEndKeyed = false;
      send(USRP_CLOSING);
    }
    const isSending = farEndKeyed && !keyed && !stopped;
    if (isSending === sendingTones) return;
    sendingTones = isSending;
    onSendingTones(isSending);
  };

  return {
    isKeyed: () => keyed,
    isBusy,
    sendTones: tones.add,
    stopTones: tones.clear,

    setKeyed(isKeyed) {
      keyed = isKeyed;
      settle();
    },

    sendSpeech(frame) {
      if (!keyed) return;
      speechAt = now();
      if (!tones.isEmpty() || speechAt - filledAt < FRAME_MS / 2) return;
      pacer.take(speechAt);
      sendFrame(frame);
    },

    /** Frees a node that an earlier call, cut off in mid-digit, left keyed. */
    thaw() {
      thawPackets = THAW_PACKETS;
    },

    /** Unkeys and gives up unsent digits. `tick` still sends a tail it owes. */
    stop() {
      stopped = true;
      keyed = false;
      tones.clear();
      settle();
    },

    tick() {
      while (hasSlotToFill() && pacer.take(now())) fillSlot();
      if (!hasSlotToFill()) pacer.idle(now());
      if (thawPackets) {
        thawPackets--;
        send(USRP_CLOSING);
      }
      settle();
    }
  };
};
