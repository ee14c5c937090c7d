import { createNanoEvents } from 'nanoevents';

import { createCall } from './call.js';
import {
  HIGHEST_CALL_NUMBER,
  decodeIaxFrame,
  encodeIaxFrame,
  replyOutsideCall
} from './frames.js';
import { createRegistration } from './registration.js';
import { STATUS_DIGITS, wrapMessage } from '../allstar/index.js';
import { openEndpoint } from '../session/endpoint.js';
import { areDigits } from '../session/linkTransport.js';

// How long a hang-up and the release of a registration may take.
const LEAVE_LIMIT_MS = 500;

// Asterisk takes call number 1 for a reply that belongs to no call.
const NO_CALL = 1;

const createCallNumbers = random => {
  const count = HIGHEST_CALL_NUMBER - NO_CALL;
  let index = Math.floor(random() * count);
  return () => NO_CALL + 1 + (index++ % count);
};

/** The LinkTransport to an AllStarLink node, or any other IAX2 server. */
export const createIax2Transport = ({ net, now, random = Math.random }) => {
  const events = createNanoEvents();
  let phase = 'new'; // Then open, leaving and closing.
  let leaveBy;
  let account;
  let endpoint;
  let call;
  let registration;

  const line = {
    now,
    nextCallNumber: createCallNumbers(random),
    transmit: frame => endpoint.send(encodeIaxFrame(frame))
  };

  // Any listener may close us, so each step checks again.
  const whileOpen = (...steps) =>
    steps.forEach(step => phase === 'open' && step?.());

  const emit = (...event) => {
    if (phase === 'open') events.emit(...event);
  };

  const end = fault => {
    if (phase !== 'open') return;
    phase = 'leaving';
    leaveBy = now() + LEAVE_LIMIT_MS;
    call.hangUp();
    registration?.callEnded(fault);
    leave();
    events.emit('callState', { state: 'ended', ...(fault && { fault }) });
  };

  const receive = (bytes, fromPort) => {
    const frame = fromPort === account.port && decodeIaxFrame(bytes);
    if (!frame) return;
    if (frame.kind === 'POKE') {
      line.transmit({ kind: 'PONG', ...replyOutsideCall(frame, NO_CALL) });
      return;
    }
    call.receive(frame);
    if (frame.kind !== 'MINI') registration?.receive(frame);
  };

  const leave = () => {
    const isSettled = call.isSettled() && (registration?.isSettled() ?? true);
    if (!isSettled && now() < leaveBy) {
      call.tickLeaving();
      registration?.tick();
      return;
    }
    phase = 'closing';
    call.abandon();
    endpoint.close();
  };

  const isConnected = () => phase === 'open' && call.isConnected();

  const onceConnected = method => argument => {
    if (isConnected()) call[method](argument);
  };

  const sendDtmf = async digits =>
    isConnected() && areDigits(digits) && call.sendDigits(digits);

  return {
    on: (event, listener) => events.on(event, listener),
    key: onceConnected('key'),
    unkey: onceConnected('unkey'),
    sendAudio: onceConnected('sendAudio'),
    requestTalker: onceConnected('requestTalker'),
    sendDtmf,
    requestNodeStatus: () => sendDtmf(STATUS_DIGITS),

    async sendText(body) {
      const text = isConnected() && wrapMessage(account, body);
      return text ? call.sendText(text) : false;
    },

    open(given) {
      if (phase !== 'new') return;
      phase = 'open';
      account = given;
      if (account.register !== false) {
        registration = createRegistration(line, account, change =>
          events.emit('registration', change)
        );
      }
      call = createCall(line, account, {
        emit,
        onAccepted: () => whileOpen(registration?.callAccepted),
        onFault: end
      });
      endpoint = openEndpoint(
        { net, now, events },
        {
          host: account.host,
          port: account.port,
          onReady: () => whileOpen(registration?.start, call.start),
          onDatagram: receive,
          onFault: end
        }
      );
      emit('callState', { state: 'connecting' });
      whileOpen(registration?.announce);
    },

    close() {
      if (phase !== 'new') return end();
      phase = 'closing';
      events.emit('callState', { state: 'ended' });
      events.emit('closed');
    },

    tick() {
      whileOpen(call?.tick, registration?.tick);
      if (phase === 'leaving') leave();
      if (phase === 'closing') endpoint?.tick();
    }
  };
};
