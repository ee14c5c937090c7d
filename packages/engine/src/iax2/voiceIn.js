import { codecOfFormat } from './frames.js';
import { createRecutter } from './recutter.js';
import { CODECS } from '../audio/codecs.js';

const RECENT_SLOTS = 128;

/** Decodes the node's voice into 20 ms frames with whole timestamps. */
export const createVoiceIn = (now, onFrame) => {
  const recutter = createRecutter(now, onFrame);
  const recent = new Int32Array(RECENT_SLOTS);
  let format;
  let decode;
  let nodeClockOffset = -now();

  const setClock = timestamp => {
    nodeClockOffset = timestamp - now();
  };

  // A node sends no full frame when the 16 bits wrap, nor after minutes of
  // silence. So take the time nearest to what its clock should read by now.
  const unwrap = lowBits => {
    const expected = Math.round(now() + nodeClockOffset);
    return expected + (((lowBits - expected) << 16) >> 16);
  };

  // A repeated packet would upset the state of the decoder and the recutter.
  const isRepeat = (timestamp, { length }) => {
    const slot = (timestamp >>> 3) % RECENT_SLOTS;
    const mark = (timestamp << 8) ^ length;
    if (recent[slot] === mark) return true;
    recent[slot] = mark;
    return false;
  };

  const play = (timestamp, payload) => {
    setClock(timestamp);
    if (!decode || !payload.length || isRepeat(timestamp, payload)) return;
    recutter.push(timestamp, decode(payload));
  };

  const setFormat = next => {
    if (next === format) return;
    format = next;
    decode = CODECS[codecOfFormat(format)]?.createDecoder();
  };

  return {
    setFormat,
    setClock,
    tick: recutter.tick,
    receiveMini: ({ timestamp, payload }) => play(unwrap(timestamp), payload),

    receiveFull({ subclass, timestamp, payload }) {
      setFormat(subclass);
      play(timestamp, payload);
    }
  };
};
