import { createNanoEvents } from 'nanoevents';

import { createLink, isLive } from './link.js';
import { createReceiver } from './receiver.js';
import { createSpeaker } from './speaker.js';
import { createTransmitter } from './transmitter.js';
import { STOCK_TIMEOUT_SEC } from '../input/fields/amounts.js';

const POOR_LOSS_PCT = 3;
const POOR_JITTER_MS = 120;

const freshCounters = () => ({
  bytesSent: 0,
  bytesRecv: 0,
  rttMs: null,
  missedKeepAlives: 0
});

/**
 * The whole radio for one operator, one call at a time. Its owner calls `tick`
 * every 20 ms while `isBusy()`, and feeds `microphone` while the `capture`
 * event says so. `play` is the speaker (see `speaker.js`).
 *
 * Besides what the transports, transmitter, overs and speaker emit:
 *
 *     callState     { state, ringing?, fault?, retryCount, codec }: connecting,
 *                   connected, reconnecting or ended
 *     registration  { state, fault? }
 *     closed        The call has ended for good, and its socket is gone
 */
export const createSession = ({ net, now, play, transports }) => {
  const events = createNanoEvents();
  const settings = {
    timeoutSec: STOCK_TIMEOUT_SEC,
    txGain: 0,
    rxGain: 0,
    muted: false,
    ducked: false,
    txBlockedBy: null
  };
  let counters = freshCounters();
  let connectedAt = null;
  let isBridge = false;

  const link = createLink({ net, now, events, transports });
  const transmitter = createTransmitter({
    now,
    events,
    settings,
    getTransport: link.transport
  });
  const receiver = createReceiver({
    now,
    events,
    onSpeech: () => speaker.stopClip()
  });
  const speaker = createSpeaker({
    play,
    events,
    settings,
    pullLive: receiver.pull
  });

  events.on('audio', receiver.push);
  events.on('overStart', () => link.transport()?.requestTalker());
  events.on('tx', ({ on }) => on && speaker.stopClip());
  events.on('health', health => Object.assign(counters, health));

  // A bridge names a talker before the audio; a node answers during it.
  events.on('talker', talker => {
    if (isBridge) receiver.announce(talker);
    else if (talker) receiver.overs.name(talker);
  });

  events.on('bytes', ({ sent, received }) => {
    counters.bytesSent += sent;
    counters.bytesRecv += received;
  });

  events.on('callState', ({ state, fault }) => {
    if (state === 'connected') connectedAt ??= now();
    if (state !== 'reconnecting' && state !== 'ended') return;
    transmitter.forceUnkey(isLive(state) || fault ? 'link' : undefined);
    receiver.reset();
    Object.assign(counters, { rttMs: null, missedKeepAlives: 0 });
    if (state === 'ended') connectedAt = null;
  });

  const send =
    method =>
    async (...values) => {
      // Whatever a bridge is sent tunes it, and would move the over elsewhere.
      if (isBridge && transmitter.isOn()) return false;
      return link.transport()?.[method]?.(...values) ?? false;
    };

  const playClip = (id, frames, gain) => {
    if (!transmitter.isOn()) speaker.playClip(id, frames, gain);
  };

  const readings = () => {
    const { delayMs, jitterMs, lossPct } = receiver.stats();
    const sending = transmitter.readings();
    return {
      bufferMs: delayMs,
      jitterMs,
      lossPct,
      poorLink:
        counters.missedKeepAlives > 0 ||
        lossPct >= POOR_LOSS_PCT ||
        jitterMs >= POOR_JITTER_MS,
      durationMs: connectedAt === null ? 0 : now() - connectedAt,
      retryInMs: link.retryInMs(),
      overMs: receiver.overs.openMs(),
      txMs: sending?.txMs ?? 0,
      peak: sending?.peak ?? speaker.peak(),
      micWarning: sending?.micWarning ?? null,
      ...counters
    };
  };

  return {
    on: (event, listener) => events.on(event, listener),
    configure: changes => Object.assign(settings, changes),
    isBusy: () => link.isBusy() || speaker.isBusy(),
    readings,

    tick() {
      const nowMs = now();
      transmitter.tick(nowMs);
      link.tick();
      speaker.tick(nowMs);
    },

    connect(account) {
      link.disconnect();
      isBridge = account.usrpPeer === 'bridge';
      counters = freshCounters();
      settings.txGain = account.txGain ?? 0;
      settings.rxGain = account.rxGain ?? 0;
      link.connect(account);
    },
    disconnect: link.disconnect,
    setAutoReconnect: link.setAutoReconnect,
    setNetwork: link.setNetwork,

    press: transmitter.press,
    release: transmitter.release,
    latch: transmitter.latch,
    stop() {
      transmitter.stop();
      link.transport()?.stopTones?.();
    },
    forceUnkey: transmitter.forceUnkey,
    microphone: transmitter.microphone,
    endOfSound: transmitter.endOfSound,

    sendDtmf: send('sendDtmf'),
    sendText: send('sendText'),
    requestNodeStatus: send('requestNodeStatus'),
    sendTalkgroup: send('sendTalkgroup'),
    sendMode: send('sendMode'),

    playTone: speaker.playTone,
    playClip,
    stopClip: speaker.stopClip,
    replay: over => playClip(over.id, receiver.overs.framesOf(over)),
    canReplay: receiver.overs.isKept
  };
};
