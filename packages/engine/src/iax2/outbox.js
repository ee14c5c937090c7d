// Sequence numbers have 8 bits, and a node takes half of them as duplicates.
const WINDOW = 48;
const BACKLOG_LIMIT = 512;

// A node drops a command after 3 s without a digit, so until then we try often.
const URGENT_FOR_MS = 3000;
const RESEND_MS = { leaving: 120, urgent: 400, patient: 1000 };

// One lost frame draws a VNAK for each frame behind it.
const VNAK_HOLD_OFF_MS = 100;

/**
 * Numbers our full frames and sends them again until they are acknowledged.
 * Nothing leaves before `start`. `transmit(frame, outSeq, resent)`.
 */
export const createOutbox = ({ now, transmit }) => {
  const inFlight = [];
  const backlog = [];
  // The request that opened the exchange was number 0.
  let nextSeq = 1;
  let sentAt = 0;
  let resentAt = -Infinity;
  let started = false;
  let leaving = false;

  const settle = (entries, delivered) =>
    entries.forEach(({ onSettled }) => onSettled?.(delivered));

  const launch = () => {
    while (started && backlog.length && (leaving || inFlight.length < WINDOW)) {
      const entry = { ...backlog.shift(), seq: nextSeq, firstSentAt: now() };
      nextSeq = (nextSeq + 1) & 0xff;
      if (inFlight.push(entry) === 1) sentAt = now();
      transmit(entry.frame, entry.seq, false);
    }
  };

  const resend = () => {
    sentAt = now();
    resentAt = sentAt;
    for (const { frame, seq } of inFlight) transmit(frame, seq, true);
  };

  const resendDelay = () => {
    if (leaving) return RESEND_MS.leaving;
    const isUrgent = now() - inFlight[0].firstSentAt < URGENT_FOR_MS;
    return isUrgent ? RESEND_MS.urgent : RESEND_MS.patient;
  };

  return {
    nextSeq: () => nextSeq,
    isEmpty: () => !inFlight.length && !backlog.length,

    start() {
      started = true;
      launch();
    },

    /** Takes all the frames or none. `onSettled(delivered)` is called once. */
    send(frames, onSettled) {
      if (leaving || backlog.length + frames.length > BACKLOG_LIMIT) {
        onSettled?.(false);
        return;
      }
      backlog.push(...frames.map(frame => ({ frame })));
      backlog[backlog.length - 1].onSettled = onSettled;
      launch();
    },

    /** Sends these at once, in place of all that waits, and takes no more. */
    sendLast(frames) {
      leaving = true;
      const last = frames.map(frame => ({ frame }));
      settle(backlog.splice(0, backlog.length, ...last), false);
      launch();
    },

    /**
     * Stops resending frames of these kinds, whose moment has passed. Their
     * numbers must still be filled, and a LAGRQ does nothing but draw an echo.
     */
    withdraw(kinds) {
      const stale = [...inFlight, ...backlog].filter(({ frame }) =>
        kinds.includes(frame.kind)
      );
      settle(stale, false);
      for (const entry of stale) {
        entry.frame = { kind: 'LAGRQ' };
        entry.onSettled = undefined;
      }
    },

    /** The far end has every frame before the one numbered `inSeq`. */
    acknowledge(inSeq) {
      if (!inFlight.length) return;
      const count = (inSeq - inFlight[0].seq) & 0xff;
      if (count > inFlight.length) return;
      settle(inFlight.splice(0, count), true);
      launch();
    },

    resendOnRequest() {
      if (now() - resentAt >= VNAK_HOLD_OFF_MS) resend();
    },

    abandon: () => settle([...inFlight.splice(0), ...backlog.splice(0)], false),

    tick() {
      if (inFlight.length && now() - sentAt >= resendDelay()) resend();
    }
  };
};
