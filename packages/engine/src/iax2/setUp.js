import { faultOf } from './faults.js';
import { IAX_FORMATS, codecOfFormat } from './frames.js';
import { answerChallenge } from './login.js';
import { wireCallsign } from '../allstar/index.js';
import { REPLY_LIMIT_MS } from '../session/linkTransport.js';

const RING_LIMIT_MS = 45000;

// A node discards what we send during its greeting, and then sends an option or
// a text. Other servers send neither.
const GREETING_LIMIT_MS = 8000;

// In order, each with its line in the log and the event that announces it.
const STAGES = {
  calling: {},
  heard: { log: 'The server replied', event: ['progress', 'answered'] },
  challenged: { log: 'Logging in' },
  accepted: { log: 'Login accepted', event: ['progress', 'accepted'] },
  ringing: {
    log: 'Node number known',
    event: ['callState', { state: 'ringing' }]
  },
  answered: { log: 'Call answered' },
  connected: {
    log: 'The node is listening',
    event: ['callState', { state: 'connected' }]
  }
};
const ORDER = Object.keys(STAGES);

const formatOf = ({ codec }) => IAX_FORMATS[codec ?? 'ulaw'];

/**
 * Offered several formats, a node picks by its own order, so we offer one. Any
 * calling number but 0 would make us pose as the node of that number.
 */
export const callRequest = account => ({
  kind: 'NEW',
  elements: {
    version: 2,
    calledNumber: account.nodeNumber,
    callingNumber: '0',
    callingName: wireCallsign(account),
    username: account.username,
    format: formatOf(account),
    capability: formatOf(account)
  }
});

/** Follows a call from NEW until the node listens, and limits each wait. */
export const createSetUp = (
  { now, exchange, account, emit },
  { onAccepted, onListening, onFault }
) => {
  let stage = 'calling';
  let stageSince = now();

  const hasReached = other => ORDER.indexOf(stage) >= ORDER.indexOf(other);

  const reach = next => {
    if (hasReached(next)) return;
    stage = next;
    stageSince = now();
    const { log, event } = STAGES[next];
    emit('log', log);
    if (event) emit(...event);
  };

  const connect = () => {
    if (stage === 'connected') return;
    onListening();
    reach('connected');
  };

  const beforeAccept = {
    AUTHREQ(challenge) {
      if (stage === 'challenged') return onFault(faultOf('login'));
      const elements = answerChallenge(challenge, account.password);
      if (!elements) return onFault(faultOf('unsafeLogin'));
      reach('challenged');
      exchange.send([{ kind: 'AUTHREP', elements }]);
    },

    ACCEPT({ format = formatOf(account) }) {
      const codec = codecOfFormat(format);
      if (!codec) return onFault(faultOf('codec'));
      onAccepted(codec);
      reach('accepted');
    }
  };

  const afterAccept = {
    RINGING: () => reach('ringing'),
    ANSWER: () => ['ringing', 'answered'].forEach(reach),
    OPTION: connect,
    TEXT: connect
  };

  return {
    stage: () => stage,

    receive({ kind, elements }) {
      reach('heard');
      (hasReached('accepted') ? afterAccept : beforeAccept)[kind]?.(elements);
    },

    tick() {
      if (stage === 'connected') return;
      const waitedMs = now() - stageSince;
      if (exchange.silentForMs() >= REPLY_LIMIT_MS) onFault(faultOf('noReply'));
      else if (stage === 'answered' && waitedMs >= GREETING_LIMIT_MS) connect();
      else if (waitedMs >= RING_LIMIT_MS) onFault(faultOf('noAnswer'));
      else exchange.prompt();
    }
  };
};
