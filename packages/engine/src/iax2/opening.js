import { NO_BYTES } from './frames.js';

const REPEAT_MS = 1000;

/**
 * The first request of an exchange (NEW, REGREQ or REGREL): it asks for a call
 * token, presents it, and is repeated on each `tick` that is due.
 *
 * A node opens a call for every request that bears a token, and gives mini
 * frames to the oldest call from the same number, which may be one that we
 * never heard of. So no call number presents a token twice.
 */
export const createOpening = (
  { now, transmit, nextCallNumber },
  { kind, elements },
  nextTimestamp
) => {
  const callNumbers = [nextCallNumber()];
  let callToken = NO_BYTES;
  let sentAt = null;

  const send = (resent = false) => {
    sentAt = now();
    transmit({
      kind,
      source: callNumbers[0],
      destination: 0,
      resent,
      timestamp: nextTimestamp(),
      outSeq: 0,
      inSeq: 0,
      elements: { ...elements, callToken }
    });
  };

  return {
    send,
    hasLeft: () => sentAt !== null,
    hasUsed: callNumber => callNumbers.includes(callNumber),

    presentToken(token) {
      if (callToken.length || !token?.length) return;
      callToken = token;
      send();
    },

    tick() {
      if (sentAt === null || now() - sentAt < REPEAT_MS) return;
      if (callToken.length) callNumbers.unshift(nextCallNumber());
      send(!callToken.length);
    }
  };
};
