// The node conceals ten missing frames, and unkeys 50 ms after the last.
const LINGER_MS = 250;

/**
 * Whether one caller has the node keyed. After `useAudio`, any voice frame keys
 * it and KEY means nothing; before, it stays keyed from KEY until UNKEY.
 */
export const createKeying = (now, onChange) => {
  let byAudio = false;
  let keyed = false;
  let concealing = false;
  let voiceAt = -Infinity;
  let unkeyTimestamp = -1;

  const set = next => {
    if (next === keyed) return;
    keyed = next;
    onChange(keyed);
  };

  return {
    isKeyed: () => keyed,
    isByAudio: () => byAudio,
    release: () => set(false),

    useAudio() {
      byAudio = true;
    },

    key() {
      if (!byAudio) set(true);
    },

    comfortNoise() {
      concealing = false;
    },

    unkey({ timestamp }) {
      unkeyTimestamp = timestamp;
      set(false);
      // Concealment is audio too.
      if (byAudio && concealing) set(true);
    },

    /** True if this frame goes on the air. The one that keys the node does not. */
    admitVoice(timestamp) {
      // The jitter buffer drops what an UNKEY has overtaken.
      if (timestamp < unkeyTimestamp) return false;
      const wasKeyed = keyed;
      voiceAt = now();
      concealing = true;
      if (byAudio) set(true);
      return wasKeyed;
    },

    tick() {
      if (now() - voiceAt < LINGER_MS) return;
      concealing = false;
      if (byAudio) set(false);
    }
  };
};
