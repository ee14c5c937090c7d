import { createExchange } from './exchange.js';
import { faultOf, faultOfEnding } from './faults.js';
import { IAX_FORMATS } from './frames.js';
import { createKeepAlive } from './keepAlive.js';
import { callRequest, createSetUp } from './setUp.js';
import { createVoiceIn } from './voiceIn.js';
import { createVoiceOut } from './voiceOut.js';
import {
  AUDIO_KEYS_TEXT,
  DISCONNECT_TEXT,
  createNodeWatch,
  encodeText
} from '../allstar/index.js';
import { LINK_LOST } from '../session/linkTransport.js';

const textFrame = text => ({ kind: 'TEXT', payload: encodeText(`${text}\0`) });
const digitFrame = digit => ({ kind: 'DTMF', subclass: digit.charCodeAt(0) });

// Once a node has this, only audio keys it: neither `*99` nor a phone that
// vanishes can leave it keyed. It never says that it has, so this also goes
// before every over and all digits.
const AUDIO_KEYS = textFrame(AUDIO_KEYS_TEXT);
const GOODBYE = textFrame(DISCONNECT_TEXT);
const HANGUP = { kind: 'HANGUP', elements: { causeCode: 16 } };

// A HANGUP would overtake the goodbye, which waits in the node's jitter buffer,
// and a callsign that starts with a digit would stay listed. So the node gets
// this long to hang up by itself.
const GOODBYE_MS = 250;

/**
 * One call to a node. It reports through `emit`, with LinkTransport's events.
 * After `onFault` its owner must call `hangUp`.
 */
export const createCall = (line, account, { emit, onAccepted, onFault }) => {
  const { now } = line;
  let voiceOut;
  let keepAlive;
  let nodeHasLeft = false;
  let hangUpAt = Infinity;

  const exchange = createExchange(line, callRequest(account), frame => {
    if (frame.kind !== 'MINI') setUp.receive(frame);
    handlers[frame.kind]?.(frame);
  });

  const deliver = frames =>
    new Promise(resolve => exchange.send(frames, resolve));
  const sendText = text => deliver([textFrame(text)]);
  const askForAudioKeying = () => exchange.send([AUDIO_KEYS]);

  const voiceIn = createVoiceIn(now, (timestamp, frame) =>
    emit('audio', timestamp, frame)
  );

  const nodeWatch = createNodeWatch(
    { now, account, emit, sendText },
    {
      onRecognised: askForAudioKeying,
      onDismissed: () => onFault(faultOf('disconnected'))
    }
  );

  const beginMedia = codec => {
    voiceIn.setFormat(IAX_FORMATS[codec]);
    voiceOut = createVoiceOut(exchange, codec);
    keepAlive = createKeepAlive({
      now,
      exchange,
      onHealth: health => emit('health', health),
      onLost: () => onFault(LINK_LOST)
    });
    onAccepted();
  };

  const setUp = createSetUp(
    { now, exchange, account, emit },
    { onAccepted: beginMedia, onListening: askForAudioKeying, onFault }
  );

  const echoAs = kind => frame => {
    voiceIn.setClock(frame.timestamp);
    exchange.send([{ kind, timestamp: frame.timestamp }]);
  };

  const takeDeparture = fault => {
    nodeHasLeft = true;
    hangUpAt = Infinity;
    exchange.abandon();
    onFault(fault);
  };

  const takeEnding = frame =>
    takeDeparture(faultOfEnding(frame, setUp.stage()));
  const takeBusy = () => onFault(faultOf('busy'));

  const handlers = {
    MINI: voiceIn.receiveMini,
    VOICE: voiceIn.receiveFull,
    TEXT: ({ payload }) => nodeWatch.read(payload),
    PING: echoAs('PONG'),
    LAGRQ: echoAs('LAGRP'),
    BUSY: takeBusy,
    CONGESTION: takeBusy,
    REJECT: takeEnding,
    HANGUP: takeEnding,
    INVAL: () => takeDeparture(LINK_LOST)
  };

  const isConnected = () => setUp.stage() === 'connected';

  return {
    isConnected,
    sendText,
    start: exchange.open,
    receive: exchange.receive,
    isSettled: () => hangUpAt === Infinity && exchange.isSettled(),
    requestTalker: nodeWatch.requestTalker,
    sendDigits: digits => deliver([AUDIO_KEYS, ...[...digits].map(digitFrame)]),
    sendAudio: frame => voiceOut.send(frame),
    unkey: () => voiceOut.unkey(),

    key() {
      if (voiceOut.isKeyed()) return;
      askForAudioKeying();
      voiceOut.key();
    },

    hangUp() {
      if (nodeHasLeft) return exchange.leave([]);
      if (!isConnected()) return exchange.leave([HANGUP]);
      voiceOut.unkey();
      exchange.leave([GOODBYE]);
      hangUpAt = now() + GOODBYE_MS;
    },

    /** The last resort, when a HANGUP is stuck behind a lost frame. */
    abandon() {
      if (!exchange.isSettled()) exchange.invalidate();
      exchange.abandon();
    },

    /** Takes the place of `tick` after `hangUp`. */
    tickLeaving() {
      exchange.tick();
      if (now() < hangUpAt) return;
      hangUpAt = Infinity;
      exchange.leave([HANGUP]);
    },

    tick() {
      setUp.tick();
      exchange.tick();
      keepAlive?.tick();
      voiceIn.tick();
      nodeWatch.tick();
    }
  };
};
