import { IAX_FORMATS } from './frames.js';
import { CODECS } from '../audio/codecs.js';
import { FRAME_MS, SILENCE } from '../audio/frames.js';

// A node conceals a gap for this long. After that it has unkeyed.
const CONCEALED_MS = 200;

/**
 * Frames each over: KEY, one silent frame, the speech, comfort noise, UNKEY.
 * A node drops the frame that keys it, hence the silence; and without the
 * comfort noise its loss concealment would key it again after UNKEY.
 */
export const createVoiceOut = (exchange, codec) => {
  let encode;
  let keyed = false;
  let nodeKnowsFormat = false;
  let timestamp = -Infinity;

  const takeReceipt = delivered => {
    nodeKnowsFormat ||= delivered;
  };

  // Mini frames need one full frame before them. It is always this silent one,
  // so that speech is never resent.
  const leadWithSilence = () => {
    const payload = encode(SILENCE);
    timestamp = exchange.nextTimestamp();
    if (nodeKnowsFormat) {
      exchange.sendMini(timestamp, payload);
      return;
    }
    const subclass = IAX_FORMATS[codec];
    exchange.send(
      [{ kind: 'VOICE', subclass, timestamp, payload }],
      takeReceipt
    );
  };

  return {
    isKeyed: () => keyed,

    key() {
      keyed = true;
      timestamp = -Infinity;
      // GSM remembers its last frames, which belong to the previous over.
      encode = CODECS[codec].createEncoder();
      exchange.withdraw(['COMFORT_NOISE', 'UNKEY']);
      exchange.send([{ kind: 'KEY' }]);
    },

    send(frame) {
      if (!keyed) return;
      // After a stall, time skips ahead: a node discards speech that looks late.
      const lateMs = exchange.clock() - timestamp - FRAME_MS;
      if (lateMs > CONCEALED_MS) leadWithSilence();
      else if (lateMs > FRAME_MS) timestamp += lateMs - (lateMs % FRAME_MS);
      timestamp += FRAME_MS;
      exchange.sendMini(timestamp, encode(frame));
    },

    unkey() {
      if (!keyed) return;
      keyed = false;
      exchange.withdraw(['KEY', 'VOICE']);
      exchange.send([{ kind: 'COMFORT_NOISE' }, { kind: 'UNKEY' }]);
    }
  };
};
