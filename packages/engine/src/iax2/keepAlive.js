import { MISSED_KEEP_ALIVE_LIMIT } from '../session/linkTransport.js';

const INTERVAL_MS = 5000;

/**
 * Judges the link by our own PINGs: a node says nothing when it drops a call,
 * and audio coming in does not show that ours is going out.
 */
export const createKeepAlive = ({ now, exchange, onHealth, onLost }) => {
  let dueAt = now();
  let unanswered = 0;
  let rttMs;

  const ping = () => {
    const sentAt = now();
    dueAt = sentAt + INTERVAL_MS;
    unanswered++;
    exchange.send([{ kind: 'PING' }], delivered => {
      if (!delivered || --unanswered) return;
      rttMs = Math.round(now() - sentAt);
      onHealth({ rttMs, missedKeepAlives: 0 });
    });
  };

  return {
    tick() {
      if (now() < dueAt) return;
      if (unanswered) onHealth({ rttMs, missedKeepAlives: unanswered });
      if (unanswered >= MISSED_KEEP_ALIVE_LIMIT) onLost();
      else ping();
    }
  };
};
