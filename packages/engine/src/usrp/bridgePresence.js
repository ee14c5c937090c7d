import { USRP_PING, usrpText } from './packets.js';
import {
  LINK_LOST,
  MISSED_KEEP_ALIVE_LIMIT
} from '../session/linkTransport.js';

const JOIN = usrpText('REG:DVSWITCH');
const LEAVE = usrpText('REG:UNREG');
export const STATUS_REQUEST = usrpText('INFO:');

const LONGEST_JOIN_WAIT_MS = 30000;

// A node taken for a bridge passes each join on to every linked station.
const JOINS_TO_A_NODE = 3;

// Holds a router's mapping open. No answer is expected.
const PING_MS = 20000;

// The stock heartbeat is 10 s, but an owner can slow it or turn it off. So its
// absence only starts the probes, and it is they that must go unanswered.
const QUIET_MS = 15000;
const PROBE_MS = 5000;

const LONGEST_RESTART_S = 3600;

const DROPPED = {
  code: 'dropped',
  title: 'Dropped by the bridge',
  advice: 'Another client may have taken it. Connect again when it is free.',
  retry: false
};

const SHUT_DOWN = {
  code: 'bridgeStopped',
  title: 'The bridge shut down',
  advice: 'Connect again once its owner has started it.',
  retry: false
};

const RESTARTING = {
  code: 'bridgeRestarting',
  title: 'The bridge is restarting',
  advice: 'It should be back in a moment.',
  retry: true
};

const exitFault = seconds => {
  if (seconds === 0) return SHUT_DOWN;
  const retryAfterMs = 1000 * Math.min(seconds, LONGEST_RESTART_S);
  return retryAfterMs > 0 ? { ...RESTARTING, retryAfterMs } : RESTARTING;
};

/**
 * Joining a bridge, staying joined and leaving. Until it has accepted us,
 * silence means "no reply yet"; only afterwards can it mean loss.
 */
export const createBridgePresence = (
  { now, send, emit, onFault },
  { givesStatus, onJoined }
) => {
  const heard = { voice: false, control: false };
  let joined = false;
  let unansweredJoins = 0;
  let probes = 0;
  let rttMs;
  let joinSentAt;
  let askAt;
  let pingAt = now() + PING_MS;

  const sendJoin = () => {
    unansweredJoins++;
    joinSentAt = now();
    send(JOIN);
  };

  const join = () => {
    const isNode = heard.voice && !heard.control;
    if (isNode && unansweredJoins >= JOINS_TO_A_NODE) return;
    sendJoin();
    askAt = now() + Math.min(1000 * 2 ** unansweredJoins, LONGEST_JOIN_WAIT_MS);
    emit('log', 'Asked to join the bridge');
  };

  // Later probes are joins, which also mend a bridge that has forgotten us.
  const probe = () => {
    const missedKeepAlives = probes++;
    const isLost = missedKeepAlives === MISSED_KEEP_ALIVE_LIMIT;
    askAt = now() + PROBE_MS;
    if (!missedKeepAlives && givesStatus()) send(STATUS_REQUEST);
    else if (!isLost) sendJoin();
    if (missedKeepAlives) emit('health', { rttMs, missedKeepAlives });
    if (isLost) onFault(LINK_LOST);
  };

  return {
    join,
    leave: () => send(LEAVE),

    /** Any valid packet, of `kind` voice or control, is a sign of life. */
    hear(kind) {
      heard[kind] = true;
      if (!joined) return;
      if (probes > 1) emit('health', { rttMs, missedKeepAlives: 0 });
      probes = 0;
      askAt = now() + QUIET_MS;
    },

    onAccepted() {
      if (!unansweredJoins) return;
      const isFirst = !joined;
      if (unansweredJoins === 1) rttMs = Math.round(now() - joinSentAt);
      joined = true;
      unansweredJoins = 0;
      askAt = now() + QUIET_MS;
      onJoined();
      emit('health', { rttMs, missedKeepAlives: 0 });
      if (!isFirst) return;
      emit('log', 'The bridge accepted us');
      emit('progress', 'accepted');
    },

    onDropped() {
      // So early it may answer the leave of the last call from this port.
      if (joined || unansweredJoins > 1) onFault(DROPPED);
    },

    onExiting: ({ seconds }) => onFault(exitFault(seconds)),

    tick() {
      if (now() >= pingAt) {
        pingAt = now() + PING_MS;
        send(USRP_PING);
      }
      if (now() >= askAt) (joined ? probe : join)();
    }
  };
};
