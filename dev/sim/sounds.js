import { ALERT_TONES, peakOf, renderNotes, toFrames } from '@fullquiet/engine';

const bytesOf = ({ buffer, byteOffset, byteLength }) =>
  Buffer.from(buffer, byteOffset, byteLength);

export const joinFrames = frames =>
  new Int16Array(Uint8Array.from(Buffer.concat(frames.map(bytesOf))).buffer);

/** Whether `sound` is in `frames`, whole and sample for sample. */
export const holdsSound = (frames, sound) =>
  Buffer.concat(frames.map(bytesOf)).includes(bytesOf(sound));

/** The median peak of the frames that have any sound in them, or 0. */
export const usualHeight = frames => {
  const peaks = frames.map(peakOf).filter(Boolean);
  return peaks.sort((a, b) => a - b)[peaks.length >> 1] ?? 0;
};

const TONES = Object.entries(ALERT_TONES).map(([name, notes]) => ({
  name,
  frames: toFrames(renderNotes(notes))
}));

const isSame = (frame, other) =>
  frame.every((value, i) => value === other?.[i]);

/** The names of the alert tones that sound by themselves in `played`, in order. */
export const tonesIn = played =>
  played.flatMap((_, at) =>
    TONES.filter(({ frames }) =>
      frames.every((frame, i) => isSame(frame, played[at + i]))
    ).map(({ name }) => name)
  );
