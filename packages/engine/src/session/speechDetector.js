import { FRAME_SAMPLES } from '../audio/frames.js';

const LOUD_ENERGY = FRAME_SAMPLES * 130 ** 2; // -48 dBFS
const CHANGE_RATIO = 1.6; // 2 dB from one frame to the next
const CHANGES_IN_SPEECH = 4;
const LONGEST_STEADY_FRAMES = 25;

const energyOf = frame => {
  let energy = 0;
  for (let i = 0; i < FRAME_SAMPLES; i++) energy += frame[i] * frame[i];
  return energy;
};

/**
 * Tells speech from courtesy tones, Morse and hiss, which are as loud but hold
 * their level: within one burst of sound, only speech keeps changing.
 *
 * The function it returns takes each frame in turn. It gives 0, or for speech
 * the length of the burst so far in frames, so that the caller can go back for
 * those that passed before it was sure.
 */
export const createSpeechDetector = () => {
  let previous = 0;
  let length = 0;
  let changes = 0;
  let steady = 0;

  return frame => {
    const energy = energyOf(frame);
    const changed =
      energy > previous * CHANGE_RATIO || previous > energy * CHANGE_RATIO;
    previous = energy;
    length = energy < LOUD_ENERGY ? 0 : length + 1;
    steady = changed ? 0 : steady + 1;

    // Any sound changes as it begins.
    if (length <= 2 || steady > LONGEST_STEADY_FRAMES) changes = 0;
    else if (changed) changes++;
    return changes >= CHANGES_IN_SPEECH ? length : 0;
  };
};
