import { createSchedule } from './schedule.js';

const UNNUMBERED = ['ACK', 'VNAK'];
const RESENDS = 3;
const FIRST_WAIT_MS = { untilPinged: 2000, least: 100 };
const LONGEST_WAIT_MS = 10000;

/**
 * The node's end of one IAX2 call or registration round, opened by `request`.
 * It shares no code with the client's delivery, and is as unhelpful as
 * Asterisk's: early frames are dropped, and after three slow resends it gives
 * up without a word. Set `handlers`, by kind of frame.
 */
export const createChannel = ({ now, transmit, callNumber }, request) => {
  const schedule = createSchedule(now);
  const openedAt = now();
  const ends = { source: callNumber, destination: request.source };
  let unacknowledged = [];
  let firstWaitMs = FIRST_WAIT_MS.untilPinged;
  let outSeq = 0;
  let inSeq = 1;
  let finishing = false;
  let gone = false;

  const clock = () => Math.round(now() - openedAt);
  const put = frame => transmit({ ...ends, outSeq, inSeq, ...frame });
  const acknowledge = ({ timestamp }) => put({ kind: 'ACK', timestamp });

  const resendAfter = (frame, waitMs, resendsLeft) =>
    schedule.after(waitMs, () => {
      if (!unacknowledged.includes(frame)) return;
      gone ||= resendsLeft === 0;
      if (gone) return;
      put({ ...frame, resent: true });
      const longer = Math.min(waitMs * 10, LONGEST_WAIT_MS);
      resendAfter(frame, longer, resendsLeft - 1);
    });

  const send = (kind, fields) => {
    if (finishing || gone) return;
    const frame = { kind, timestamp: clock(), outSeq, ...fields };
    outSeq = (outSeq + 1) % 256;
    unacknowledged.push(frame);
    put(frame);
    resendAfter(frame, firstWaitMs, RESENDS);
  };

  const takeAcknowledgement = frame => {
    const count = (frame.inSeq - unacknowledged[0]?.outSeq) & 0xff;
    if (count > Math.min(unacknowledged.length, 128)) return;
    unacknowledged = unacknowledged.slice(count);
    gone ||= finishing && !unacknowledged.length;
  };

  const takeNumbered = frame => {
    const ahead = (frame.outSeq - inSeq) & 0xff;
    if (ahead > 128) return acknowledge(frame);
    if (ahead) return channel.askAgain();
    inSeq = (inSeq + 1) % 256;
    acknowledge(frame);
    if (frame.kind === 'PONG') {
      const roundTripMs = clock() - frame.timestamp;
      firstWaitMs = Math.max(FIRST_WAIT_MS.least, 2 * roundTripMs);
    }
    gone ||= frame.kind === 'HANGUP';
    if (!finishing) channel.handlers[frame.kind]?.(frame);
  };

  const channel = {
    handlers: {},
    schedule,
    send,
    timestampAt: time => Math.max(0, Math.round(time - openedAt)),
    askAgain: () => put({ kind: 'VNAK', timestamp: clock() }),
    sendMini: fields => transmit({ kind: 'MINI', ...ends, ...fields }),
    isOpen: () => !finishing && !gone,
    isGone: () => gone,

    /** Sends a last frame. The channel is gone once that is acknowledged. */
    finish(kind, elements) {
      send(kind, { elements });
      finishing = true;
    },

    receive(frame) {
      if (gone) return;
      if (frame.kind === 'MINI') return channel.handlers.MINI?.(frame);
      gone = frame.kind === 'INVAL';
      if (gone) return;
      takeAcknowledgement(frame);
      if (frame.kind === 'VNAK') unacknowledged.forEach(put);
      if (!UNNUMBERED.includes(frame.kind)) takeNumbered(frame);
    },

    forget() {
      gone = true;
    }
  };

  acknowledge(request);
  return channel;
};
