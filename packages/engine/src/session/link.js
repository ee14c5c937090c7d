import { TRANSPORTS } from './transports.js';
import { isLoginFault } from '../iax2/faults.js';

const LONGEST_RETRY_S = 60;
const OTHER_CODEC = { ulaw: 'gsm', gsm: 'ulaw' };

const PASSED_ON = [
  'progress',
  'audio',
  'text',
  'nodeStatus',
  'linkReply',
  'talker',
  'sendingTones',
  'bridgeStatus',
  'bridgeNotice',
  'bridgeMenu',
  'health'
];

const NO_NETWORK = {
  code: 'noNetwork',
  title: 'No network',
  advice: 'Check Wi-Fi or mobile data.',
  retry: true
};

/** True from Connect until the call has ended for good. */
export const isLive = callState => !['idle', 'ended'].includes(callState);

/**
 * Keeps one account connected: opens a transport, and decides whether and when
 * to open another. There is never more than one, since a USRP receive port can
 * be bound only once and a late REGREL would undo a new registration.
 */
export const createLink = ({ net, now, events, transports = TRANSPORTS }) => {
  let network = { online: true };
  let callState = 'idle';
  let regState = 'unregistered';
  // What lasts from Connect to Disconnect, and the one transport now open.
  let call = null;
  let attempt = null;

  const setCallState = (state, details) => {
    callState = state;
    const { retryCount, codec } = call;
    events.emit('callState', { state, retryCount, codec, ...details });
  };

  const setRegistration = ({ state, fault }) => {
    if (state === 'notNeeded' || (state === 'failed' && !fault.retry)) {
      call.register = false;
    }
    // Leaving does not wipe a failure off the screen.
    if (state === 'unregistered' && ['failed', 'n/a'].includes(regState))
      return;
    if (state === regState && !fault) return;
    regState = state;
    events.emit('registration', { state, fault });
  };

  // The state goes out first, so that the transmitter can still close its over.
  const leaveAttempt = (state, fault) => {
    const left = attempt;
    if (left) left.over = true;
    setCallState(state, { fault });
    left?.transport.close();
    setRegistration({ state: 'unregistered' });
  };

  const isBusy = () => Boolean(attempt) || isLive(callState);
  const announceIfClosed = () => isBusy() || events.emit('closed');

  const end = fault => {
    call.dueAt = null;
    leaveAttempt('ended', fault);
    announceIfClosed();
  };

  const retry = (waitMs, fault) => {
    call.dueAt = now() + waitMs;
    leaveAttempt('reconnecting', fault);
  };

  const lose = fault => {
    // A refused login reads the same on a reconnect that no longer registers.
    if (!call.register && isLoginFault(fault) && regState !== 'failed') {
      setRegistration({ state: 'failed', fault });
    }
    const isMistyped = fault.code === 'nameNotFound' && !call.wasUp;
    if (fault.code === 'codec' && call.codec === call.account.codec) {
      attempt.over = true;
      call.codec = OTHER_CODEC[call.codec];
      call.dueAt = now();
    } else if (fault.retry && call.account.autoReconnect && !isMistyped) {
      const seconds = Math.min(2 ** call.retryCount++, LONGEST_RETRY_S);
      retry(fault.retryAfterMs ?? seconds * 1000, fault);
    } else {
      end(fault);
    }
  };

  const followCall = ({ state, fault }) => {
    if (state === 'ringing') setCallState(callState, { ringing: true });
    if (state === 'ended') lose(fault);
    if (state !== 'connected') return;
    call.wasUp = true;
    call.retryCount = 0;
    if (!call.register) setRegistration({ state: 'notNeeded' });
    setCallState('connected');
  };

  const openAttempt = () => {
    const { account, codec, register, wasUp } = call;
    const transport = transports[account.protocol]({ net, now });
    const mine = { transport, call, over: false };
    const listen = (event, listener) =>
      transport.on(event, (a, b) => mine.over || listener(a, b));

    for (const event of PASSED_ON) {
      listen(event, (a, b) => events.emit(event, a, b));
    }
    listen('callState', followCall);
    transport.on('log', line => events.emit('log', line));
    transport.on('bytes', count => events.emit('bytes', count));
    transport.on('registration', change => {
      // A refused login may be reported just after the call it ended.
      const counts = !mine.over || change.state === 'failed';
      if (mine.call === call && counts) setRegistration(change);
    });
    transport.on('closed', () => {
      attempt = null;
      announceIfClosed();
    });

    attempt = mine;
    call.dueAt = null;
    transport.open({ ...account, codec, register, isReconnect: wasUp });
  };

  const openWhenDue = () => {
    if (attempt || !network.online || !isLive(callState)) return;
    if (now() >= call.dueAt) openAttempt();
  };

  const disconnect = () => {
    if (isLive(callState)) end();
  };

  return {
    disconnect,

    connect(given) {
      disconnect();
      const account = { autoReconnect: true, codec: 'ulaw', ...given };
      const { codec, register = true } = account;
      call = { account, codec, register, retryCount: 0, dueAt: now() };
      regState = 'unregistered';
      setCallState('connecting');
      if (network.online) openWhenDue();
      else lose(NO_NETWORK);
    },

    setAutoReconnect(on) {
      if (!call || call.account.autoReconnect === on) return;
      call.account.autoReconnect = on;
      if (!on && callState === 'reconnecting') end();
    },

    setNetwork(next) {
      const { online, type = next.type } = network;
      network = next;
      if (!isLive(callState)) return;
      if (!next.online) {
        if (online) lose(NO_NETWORK);
      } else if (!online || type !== next.type) {
        call.retryCount = 0;
        retry(0);
      }
    },

    tick() {
      attempt?.transport.tick();
      openWhenDue();
    },

    /** The transport, while it can carry something. */
    transport: () => (callState === 'connected' ? attempt.transport : null),
    isBusy,
    retryInMs: () =>
      callState === 'reconnecting' && network.online && call.dueAt !== null
        ? Math.max(0, call.dueAt - now())
        : null
  };
};
