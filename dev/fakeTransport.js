import { LINK_LOST, renderNotes } from '@fullquiet/engine';
import { createNanoEvents } from 'nanoevents';

import { createPlayback } from './sound/playback.js';

const RECORDS_KEPT = 10000;

// A µ-law mini frame with its IP and UDP headers stands for every packet.
const PACKET_BYTES = 192;

const LOGIN_REFUSED = {
  code: 'login',
  title: 'Login refused',
  advice: 'Check the username and password.',
  said: 'No authority found',
  field: 'password',
  retry: false
};

/**
 * A LinkTransport with no network, for stories and screen tests. It takes one
 * step of its set-up at each tick. `farEnd` plays the other side, and `sent`
 * lists in order what was sent to it, as `{ kind, value }`.
 */
export const createFakeTransport = ({ now, rejectLogin = false }) => {
  const events = createNanoEvents();
  const sent = [];
  let state = 'new';
  let steps = [];
  let keyed = false;

  const enter = (next, fault) => {
    state = next;
    events.emit('callState', fault ? { state, fault } : { state });
  };

  const end = fault => {
    if (state === 'ended') return;
    keyed = false;
    steps = [() => events.emit('closed')];
    enter('ended', fault);
  };

  const receive = (...event) => {
    if (state !== 'connected') return;
    events.emit('bytes', { sent: 0, received: PACKET_BYTES });
    events.emit(...event);
  };

  const record = (kind, value) => {
    if (state !== 'connected') return false;
    if (sent.push({ kind, value }) > RECORDS_KEPT) sent.shift();
    events.emit('bytes', { sent: PACKET_BYTES, received: 0 });
    return true;
  };

  const progress = step => () => events.emit('progress', step);
  const register = change => () => events.emit('registration', change);

  const setUpSteps = protocol => {
    const reach = [progress('found'), progress('answered')];
    const accept = [progress('accepted'), () => enter('connected')];
    if (protocol === 'usrp') return [...reach, ...accept];
    if (!rejectLogin) {
      return [...reach, register({ state: 'registered' }), ...accept];
    }
    const fault = LOGIN_REFUSED;
    return [...reach, register({ state: 'failed', fault }), () => end(fault)];
  };

  const playback = createPlayback({
    now,
    onFrame: (frame, timestamp) => receive('audio', timestamp, frame)
  });

  return {
    open({ protocol }) {
      if (state !== 'new') return;
      steps = setUpSteps(protocol);
      enter('connecting');
      register({ state: protocol === 'usrp' ? 'n/a' : 'registering' })();
    },

    close: () => end(),

    tick() {
      steps.shift()?.();
      playback.tick();
    },

    key() {
      keyed = state === 'connected';
    },

    unkey() {
      keyed = false;
    },

    sendAudio(frame) {
      if (keyed) record('audio', frame.slice());
    },

    sendDtmf: async digits => record('dtmf', digits),
    sendText: async body => record('text', body),
    sendTalkgroup: async dialString =>
      !keyed && record('talkgroup', dialString),
    sendMode: async mode => !keyed && record('mode', mode),
    requestNodeStatus: async () => record('statusRequest'),
    requestTalker() {},
    on: (event, listener) => events.on(event, listener),

    sent,
    isKeyed: () => keyed,

    farEnd: {
      /** Any event of the contract, such as `bridgeNotice` or `health`. */
      emit: receive,
      text: (from, body) => receive('text', { from, body }),
      talker: talker => receive('talker', talker),
      bridgeStatus: status => receive('bridgeStatus', status),

      /** Each entry is a node number, or `{ nodeNumber, mode, direct }`. */
      nodes(entries) {
        const nodes = entries.map(entry => ({
          mode: 'transceive',
          ...(typeof entry === 'string' ? { nodeNumber: entry } : entry)
        }));
        receive('nodeStatus', { nodes });
      },

      play: samples => playback.play(samples),
      playTone: (ms = 1000, amplitude = 8000) =>
        playback.play(renderNotes([[ms, 1000]], amplitude)),

      drop: (fault = LINK_LOST) => end(fault)
    }
  };
};
