import { FRAME_MS, isUsrpClosing, readUsrpVoice } from '@fullquiet/engine';

const VANISHED_MS = 500;
const FRAMES_KEPT = 180000 / FRAME_MS;

/** Follows the client's overs, and hands each one's frames to `onOver`. */
export const createListener = ({ now, onFrame, onOver }) => {
  let over = null;
  let keyUps = 0;
  let voiceFrames = 0;

  const hear = frame => {
    if (!over) keyUps++;
    over ??= { frames: [] };
    over.heardAt = now();
    voiceFrames++;
    if (over.frames.length < FRAMES_KEPT) over.frames.push(frame);
    onFrame(frame);
  };

  const unkey = () => {
    if (over) onOver(over.frames);
    over = null;
  };

  return {
    report: () => ({ keyed: over !== null, keyUps, voiceFrames }),

    receive(packet) {
      const frame = readUsrpVoice(packet);
      if (frame) hear(frame);
      if (isUsrpClosing(packet)) unkey();
    },

    tick() {
      if (over && now() - over.heardAt >= VANISHED_MS) unkey();
    }
  };
};
