import { createNanoEvents } from 'nanoevents';

import { createBridgeDialogue } from './bridgeDialogue.js';
import {
  decodeUsrpPacket,
  encodeUsrpPacket,
  isUsrpClosing,
  readUsrpVoice
} from './packets.js';
import { createReceiveClock } from './receiveClock.js';
import { createVoiceOut } from './voiceOut.js';
import { openEndpoint } from '../session/endpoint.js';
import { areDigits } from '../session/linkTransport.js';

/**
 * The LinkTransport for USRP. Only an account whose `usrpPeer` is 'bridge' gets
 * anything but voice packets: a node would pass text on to all its links.
 */
export const createUsrpTransport = ({ net, now }) => {
  const events = createNanoEvents();
  const clock = createReceiveClock();
  let state = 'new';
  let endpoint;
  let bridge;
  let sequence = 0;
  let answered = false;

  const isConnected = () => state === 'connected';

  // Any listener may close the call, and nothing of the call may follow that.
  const emit = (...event) => {
    if (isConnected()) events.emit(...event);
  };

  const send = packet => endpoint.send(encodeUsrpPacket(packet, sequence++));

  const voice = createVoiceOut({
    now,
    send,
    onSendingTones: isSending => events.emit('sendingTones', isSending)
  });

  const enter = next => {
    state = next;
    events.emit('callState', { state });
  };

  const closeIfFinished = () => {
    if (state === 'ended' && !voice.isBusy()) endpoint?.close();
  };

  const end = fault => {
    if (state === 'ended') return;
    state = 'ended';
    voice.stop();
    bridge?.stop();
    if (!fault) bridge?.leave();
    closeIfFinished();
    events.emit('callState', fault ? { state, fault } : { state });
    if (!endpoint) events.emit('closed');
  };

  const receiveVoice = (packet, frame) => {
    const timestamp = clock.stamp(packet, now());
    if (timestamp === null) return;
    bridge?.onVoice();
    emit('audio', timestamp, frame);
  };

  const receive = bytes => {
    const packet = isConnected() && decodeUsrpPacket(bytes);
    if (!packet) return;
    if (!answered) {
      answered = true;
      emit('log', 'Heard the far end');
      emit('progress', 'answered');
    }
    bridge?.receive(packet);
    const frame = readUsrpVoice(packet);
    if (frame) receiveVoice(packet, frame);
    else clock.skip(packet);
    if (isUsrpClosing(packet) && clock.close(packet)) bridge?.onClosing();
  };

  const connect = account => {
    if (state === 'ended') return;
    if (account.usrpPeer === 'bridge') {
      const link = { now, send, emit, isKeyed: voice.isKeyed, onFault: end };
      bridge = createBridgeDialogue(link, account);
      bridge.join();
    } else if (account.isReconnect) {
      voice.thaw();
    }
    enter('connected');
  };

  const hasBridge = () => isConnected() && Boolean(bridge);

  return {
    open(account) {
      if (state !== 'new') return;
      endpoint = openEndpoint(
        { net, now, events },
        {
          host: account.host,
          port: account.port,
          localPort: account.usrpRxPort ?? 0,
          onReady: () => connect(account),
          onDatagram: receive,
          onFault: end
        }
      );
      enter('connecting');
      events.emit('registration', { state: 'n/a' });
    },

    close: () => end(),

    tick() {
      voice.tick();
      if (hasBridge()) bridge.tick();
      closeIfFinished();
      endpoint?.tick();
    },

    key: () => voice.setKeyed(isConnected()),
    unkey: () => voice.setKeyed(false),
    sendAudio: voice.sendSpeech,
    // A node holds two frames back, and they are lost when it unkeys.
    trailingFrames: 3,

    async sendDtmf(digits) {
      if (!isConnected() || !areDigits(digits)) return false;
      return bridge ? bridge.dial(digits) : voice.sendTones(digits);
    },

    stopTones: voice.stopTones,

    sendTalkgroup: async (dialString, mode) =>
      hasBridge() && bridge.tune(dialString, mode),
    sendMode: async mode => hasBridge() && bridge.changeMode(mode),

    // USRP has no messages or node lists, and a bridge names talkers unasked.
    sendText: async () => false,
    requestNodeStatus: async () => false,
    requestTalker() {},

    on: (event, listener) => events.on(event, listener)
  };
};
