import {
  decodeIaxFrame,
  decodeText,
  encodeIaxFrame,
  encodeText,
  loginDigest,
  replyOutsideCall
} from '@fullquiet/engine';

import { createChannel } from './channel.js';

const NO_CALL = 1;
const FIRST_CALL_NUMBER = 2000;
const CALL_NUMBERS = 30000;
const CHANNEL_LIMIT = 64;
const TOKEN_LIFE_MS = 10000;

// The requests that open a channel, and how each is refused.
const REFUSALS = { NEW: 'REJECT', REGREQ: 'REGREJ', REGREL: 'REGREJ' };

const tokenFor = (peer, issuedAt) =>
  `${issuedAt}?${loginDigest(`${issuedAt}`, peer)}`;

/**
 * The node's socket. It hands out call tokens, opens a channel for each request
 * that has one, repeats included, and ignores frames for calls it doesn't know.
 */
export const openSwitchboard = async (
  { net, now, port, options },
  { needsToken, onRequest }
) => {
  let lines = [];
  let opened = 0;

  const isFresh = (token, peer) => {
    const issuedAt = parseInt(token, 10);
    return (
      token === tokenFor(peer, issuedAt) && now() - issuedAt <= TOKEN_LIFE_MS
    );
  };

  const mayEnter = (request, peer) => {
    const { callToken } = request.elements;
    if (lines.length >= CHANNEL_LIMIT) return false;
    return callToken
      ? isFresh(decodeText(callToken), peer)
      : !needsToken(request);
  };

  const openChannel = (request, peer, transmit) => {
    const callNumber = FIRST_CALL_NUMBER + (opened++ % CALL_NUMBERS);
    const channel = createChannel({ now, transmit, callNumber }, request);
    lines.push({ peer, callNumber, theirNumber: request.source, channel });
    onRequest(channel, request);
  };

  const receiveOutsideCall = (request, peer, transmit) => {
    const reply = (kind, elements) =>
      transmit({ kind, elements, ...replyOutsideCall(request, NO_CALL) });
    if (request.kind === 'POKE') return reply('PONG');
    if (!REFUSALS[request.kind]) return;
    if (request.elements.callToken?.length === 0) {
      const callToken = encodeText(tokenFor(peer, Math.floor(now())));
      reply('CALLTOKEN', { callToken });
    } else if (mayEnter(request, peer)) openChannel(request, peer, transmit);
    else reply(REFUSALS[request.kind]);
  };

  // A mini frame names no call of ours, so it goes to the oldest that fits.
  const lineFor = (frame, peer) =>
    lines.find(
      line =>
        line.peer === peer &&
        line.theirNumber === frame.source &&
        (frame.kind === 'MINI' || line.callNumber === frame.destination)
    );

  const transmitTo = to => frame => {
    if (!options.silent)
      socket.send(encodeIaxFrame(frame), to.port, to.address);
  };

  const socket = await net.open(port, (bytes, from) => {
    const frame = !options.silent && decodeIaxFrame(bytes);
    if (!frame) return;
    const peer = `${from.address}:${from.port}`;
    if (frame.destination === 0) {
      receiveOutsideCall(frame, peer, transmitTo(from));
    } else lineFor(frame, peer)?.channel.receive(frame);
  });

  const forgetCalls = () => {
    lines.forEach(({ channel }) => channel.forget());
    lines = [];
  };

  return {
    port: socket.port,
    forgetCalls,

    tick() {
      lines = lines.filter(({ channel }) => !channel.isGone());
      lines.forEach(({ channel }) => channel.schedule.tick());
    },

    close() {
      forgetCalls();
      socket.close();
    }
  };
};
