import {
  CODECS,
  FRAME_SAMPLES,
  IAX_FORMATS,
  decodeText,
  encodeText
} from '@fullquiet/engine';

import { createKeying } from './keying.js';
import { createPlayback } from '../sound/playback.js';

const AUDIO_KEYS = '!NEWKEY1!';
const DISCONNECT = '!!DISCONNECT!!';

/**
 * One accepted call. What the caller does goes out on the node's `events`, each
 * with the caller first: join, keyed, voice, digit and text.
 */
export const createCaller = ({ now, events }, channel, codec) => {
  const encode = CODECS[codec].createEncoder();
  const decode = CODECS[codec].createDecoder();
  const keying = createKeying(now, on => events.emit('keyed', caller, on));
  const acceptedAt = now();
  let theirTimestamp = 0;
  let hasTheirFormat = false;
  let hasOurFormat = false;

  const sendText = text =>
    channel.send('TEXT', { payload: encodeText(`${text}\0`) });

  // One full voice frame in a call, however long it runs or pauses.
  const sendVoice = (frame, dueAt) => {
    const timestamp = channel.timestampAt(dueAt);
    const fields = { timestamp, payload: encode(frame) };
    if (hasOurFormat) channel.sendMini(fields);
    else channel.send('VOICE', { ...fields, subclass: IAX_FORMATS[codec] });
    hasOurFormat = true;
  };

  const prompts = createPlayback({ now, onFrame: sendVoice });
  const hangUp = () => channel.finish('HANGUP', { causeCode: 0 });

  const hear = ({ timestamp, payload }) => {
    theirTimestamp += ((timestamp - theirTimestamp) << 16) >> 16;
    const samples = decode(payload);
    if (keying.admitVoice(theirTimestamp) && samples.length === FRAME_SAMPLES) {
      events.emit('voice', caller, samples);
    }
  };

  const echoAs = kind => frame => {
    theirTimestamp = frame.timestamp;
    channel.send(kind, { timestamp: frame.timestamp });
  };

  // Until the caller has joined, all of these are acknowledged and discarded.
  const onceJoined = {
    KEY: keying.key,
    UNKEY: keying.unkey,
    COMFORT_NOISE: keying.comfortNoise,
    MINI: frame => (hasTheirFormat ? hear(frame) : channel.askAgain()),
    DTMF: ({ subclass }) =>
      events.emit('digit', caller, String.fromCharCode(subclass)),

    VOICE(frame) {
      hasTheirFormat = true;
      hear(frame);
    },

    TEXT({ payload }) {
      const [text] = decodeText(payload).split('\0');
      if (text === AUDIO_KEYS) keying.useAudio();
      else if (text === DISCONNECT) hangUp();
      else events.emit('text', caller, text);
    }
  };

  const caller = {
    name: '',
    mode: null,
    keying,
    sendText,
    sendVoice,
    announce: prompts.play,
    isPresent: channel.isOpen,

    /** When its latest voice frame was spoken, by the node's clock. */
    spokenAt: () => acceptedAt + theirTimestamp,

    join(name, mode) {
      if (!channel.isOpen()) return;
      Object.assign(caller, { name, mode });
      Object.assign(channel.handlers, onceJoined);
      if (mode === 'radio' && /^[a-z]/i.test(name)) keying.useAudio();
      else if (mode === 'radio') sendText(AUDIO_KEYS);
      events.emit('join', caller);
    },

    endVoice() {
      if (caller.mode === 'radio') channel.send('UNKEY');
    },

    dismiss() {
      sendText(DISCONNECT);
      hangUp();
    },

    tick() {
      prompts.tick();
      keying.tick();
    }
  };

  channel.handlers = { PING: echoAs('PONG'), LAGRQ: echoAs('LAGRP') };
  channel.schedule.every(10000, () => channel.send('LAGRQ'));
  channel.schedule.every(21000, () => channel.send('PING'));
  return caller;
};
