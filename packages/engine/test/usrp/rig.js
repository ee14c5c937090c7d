import { createStandInBridge } from '../../../../dev/bridge/index.js';
import { createWorld } from '../../../../dev/sim/world.js';
import {
  FRAME_MS,
  FRAME_SAMPLES,
  USRP_TYPE,
  createUsrpTransport,
  decodeUsrpPacket,
  encodeUsrpPacket,
  readUsrpText,
  readUsrpVoice,
  usrpText
} from '../../index.js';

export const PHONE = '192.0.2.1';
export const FAR_END = '192.0.2.2';

export const ACCOUNT = {
  protocol: 'usrp',
  host: FAR_END,
  port: 34001,
  usrpRxPort: 32001,
  callerId: 'N0CALL',
  dmrId: '1234567'
};

const EVENTS = [
  'audio',
  'bridgeMenu',
  'bridgeNotice',
  'bridgeStatus',
  'callState',
  'closed',
  'health',
  'progress',
  'sendingTones',
  'talker'
];

export const frameOf = level => new Int16Array(FRAME_SAMPLES).fill(level);

/** Timestamps as numbers of frames from the first. */
export const slotsIn = timestamps =>
  timestamps.map(timestamp => (timestamp - timestamps[0]) / FRAME_MS);

/**
 * An open transport whose far end says only what a test makes it say. `seen`
 * lists each event's first argument, and `sent` the packets that left.
 */
export const openLink = async (account, world = createWorld()) => {
  const { now } = world;
  const transport = createUsrpTransport({ net: world.netAt(PHONE), now });
  const farSocket = await world.netAt(FAR_END).open(0, () => {});
  const seen = {};
  const sent = [];

  for (const event of EVENTS) {
    seen[event] = [];
    transport.on(event, value => seen[event].push(value));
  }
  world.on('tick', transport.tick);
  world.on('datagram', ({ bytes, from, sentAt }) => {
    if (from.address !== PHONE) return;
    const packet = decodeUsrpPacket(bytes);
    sent.push({ ...packet, frame: readUsrpVoice(packet), bytes, sentAt });
  });
  transport.open({ ...ACCOUNT, ...account });
  await world.advance(FRAME_MS);

  const deliverBytes = bytes =>
    farSocket.send(bytes, ACCOUNT.usrpRxPort, PHONE);
  const deliver = (packet, sequence = 0) =>
    deliverBytes(encodeUsrpPacket(packet, sequence));

  return {
    world,
    transport,
    seen,
    sent,
    deliver,
    deliverBytes,
    callState: () => seen.callState.at(-1),

    textsSent: (text, type = USRP_TYPE.text) =>
      sent.filter(p => p.type === type && readUsrpText(p.payload) === text),

    async say(text) {
      deliver(usrpText(text));
      await world.advance(FRAME_MS);
    },

    async speak(count, level = 1) {
      for (let frame = 0; frame < count; frame++) {
        transport.sendAudio(frameOf(level));
        await world.advance(FRAME_MS);
      }
    }
  };
};

export const openBridgeLink = world => openLink({ usrpPeer: 'bridge' }, world);

/** A transport that has joined the stand-in bridge and had its first status. */
export const joinBridge = async () => {
  const world = createWorld();
  const bridge = await createStandInBridge({
    net: world.netAt(FAR_END),
    now: world.now,
    port: ACCOUNT.port
  });
  world.on('tick', bridge.tick);
  const link = await openBridgeLink(world);
  await world.until(() => link.seen.bridgeStatus.length);
  return { ...link, bridge };
};
