import { createInbox } from './inbox.js';
import { createOpening } from './opening.js';
import { createOutbox } from './outbox.js';

const PROMPT_MS = 1200;

/**
 * One numbered conversation with a node, from its opening `request` on: a call,
 * or one round of registration. `onFrame` gets full frames once and in order,
 * and CALLTOKEN, INVAL and mini frames as they come.
 *
 * `line` is `{ now, transmit(frame), nextCallNumber() }`.
 */
export const createExchange = (line, request, onFrame) => {
  const { now, transmit } = line;
  const startedAt = now();
  let source = null;
  let destination = null;
  let lastTimestamp = 0;
  let heardAt = startedAt;
  let promptedAt = startedAt;
  let leaving = false;

  const clock = () => Math.floor(now() - startedAt);

  // A node's jitter buffer sorts digits and text by time, so no two may tie.
  const nextTimestamp = () =>
    (lastTimestamp = Math.max(clock(), lastTimestamp + 1));

  // A frame is stamped afresh each time it is sent. One that looks half a second
  // late resets the jitter buffer, which then drops and reorders digits.
  const transmitFull = (frame, outSeq, resent) => {
    const { timestamp = nextTimestamp() } = frame;
    const numbers = { source, destination, outSeq, inSeq: inbox.nextSeq() };
    transmit({ ...frame, ...numbers, timestamp, resent });
  };

  const signal = (kind, timestamp = clock()) => {
    if (source) transmitFull({ kind, timestamp }, outbox.nextSeq());
  };

  const opening = createOpening(line, request, nextTimestamp);
  const outbox = createOutbox({ now, transmit: transmitFull });
  const inbox = createInbox({
    now,
    acknowledge: ({ timestamp }) => signal('ACK', timestamp),
    askAgain: () => signal('VNAK'),
    onFrame
  });

  const isOurs = frame =>
    source
      ? frame.source === destination && frame.destination === source
      : opening.hasUsed(frame.destination);

  const receiveToken = frame => {
    if (source || leaving) return;
    opening.presentToken(frame.elements.callToken);
    onFrame(frame);
  };

  const receiveNumbered = frame => {
    source = frame.destination;
    destination = frame.source;
    outbox.start();
    outbox.acknowledge(frame.inSeq);
    if (frame.kind === 'VNAK') outbox.resendOnRequest();
    else if (frame.kind !== 'ACK') inbox.receive(frame);
  };

  const RECEIVERS = { CALLTOKEN: receiveToken, INVAL: onFrame };

  return {
    clock,
    nextTimestamp,
    open: () => opening.send(),
    send: outbox.send,
    withdraw: outbox.withdraw,
    isSettled: () => outbox.isEmpty() || !opening.hasLeft(),
    silentForMs: () => now() - heardAt,

    sendMini(timestamp, payload) {
      if (leaving) return;
      if (timestamp > lastTimestamp) lastTimestamp = timestamp;
      transmit({ kind: 'MINI', source, timestamp, payload });
    },

    receive(frame) {
      if (frame.kind === 'MINI') {
        if (frame.source === destination) onFrame(frame);
      } else if (isOurs(frame)) {
        heardAt = now();
        (RECEIVERS[frame.kind] ?? receiveNumbered)(frame);
      }
    },

    /**
     * Call on each tick while a reply is due. Left alone, a node resends a lost
     * one after 2 s and then 12 s; a VNAK brings it at once.
     */
    prompt() {
      if (now() - Math.max(heardAt, promptedAt) < PROMPT_MS) return;
      promptedAt = now();
      signal('VNAK');
    },

    /** Sends these frames, and from then on only resends and acknowledges. */
    leave(frames) {
      leaving = true;
      outbox.sendLast(frames);
    },

    /** Gives up on what is unacknowledged. */
    abandon: outbox.abandon,

    /** Ends the node's call whatever frames it has missed. */
    invalidate: () => signal('INVAL'),

    tick() {
      if (!source && !leaving) opening.tick();
      outbox.tick();
      inbox.tick();
    }
  };
};
