const HALF_OF_SEQUENCE = 128;
const ASK_AGAIN_MS = 300;

/**
 * Hands on the far end's full frames once each and in order. Frames that come
 * early are kept, since a node resends only three times, and slowly.
 * `acknowledge(frame)` sends an ACK and `askAgain()` a VNAK.
 */
export const createInbox = ({ now, acknowledge, askAgain, onFrame }) => {
  const early = new Map();
  let nextSeq = 0;
  let askedAt = -Infinity;

  const askForMissing = () => {
    if (!early.size || now() - askedAt < ASK_AGAIN_MS) return;
    askedAt = now();
    askAgain();
  };

  const handOnInOrder = () => {
    while (early.has(nextSeq)) {
      const frame = early.get(nextSeq);
      early.delete(nextSeq);
      nextSeq = (nextSeq + 1) & 0xff;
      acknowledge(frame);
      onFrame(frame);
    }
  };

  return {
    nextSeq: () => nextSeq,

    receive(frame) {
      const isRepeat = ((frame.outSeq - nextSeq) & 0xff) >= HALF_OF_SEQUENCE;
      if (isRepeat) {
        acknowledge(frame);
        return;
      }
      early.set(frame.outSeq, frame);
      handOnInOrder();
      askForMissing();
    },

    tick: askForMissing
  };
};
