// A closing packet can be lost, and the next over may come without a name.
const QUIET_MS = 1000;

const withoutBlanks = fields =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value));

/** Who a bridge says is talking, for as long as their transmission lasts. */
export const createBridgeTalker = ({ now, emit }) => {
  let talking = null;

  const end = () => {
    if (!talking) return;
    talking = null;
    emit('talker', null);
  };

  return {
    name(talker) {
      if (talker.callerId !== talking?.callerId) end();
      if (!talker.callerId) return;
      const details = JSON.stringify(talker);
      const isNews = details !== talking?.details;
      talking = { ...talking, callerId: talker.callerId, details, at: now() };
      if (isNews) emit('talker', withoutBlanks(talker));
    },

    onVoice() {
      if (!talking) return;
      talking.at = now();
      talking.hasSpoken = true;
    },

    /** One that comes before any voice closes the previous station's over. */
    onClosing() {
      if (talking?.hasSpoken) end();
    },

    tick() {
      if (talking && now() - talking.at >= QUIET_MS) end();
    }
  };
};
