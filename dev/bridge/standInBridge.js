import {
  USRP_CLOSING,
  USRP_PING,
  USRP_TYPE,
  decodeUsrpPacket,
  encodeUsrpPacket,
  readUsrpCaller,
  readUsrpText,
  usrpCaller,
  usrpText,
  usrpVoice
} from '@fullquiet/engine';
import { createNanoEvents } from 'nanoevents';

import { createListener } from './listener.js';
import { createTuner } from './tuner.js';
import { createPlayback } from '../sound/playback.js';

const HEARTBEAT_MS = 10000;
const PARROT = { callsign: 'PARROT', name: 'Echo test', dmrId: '9990' };

/**
 * A stand-in for a DVSwitch bridge, built from the dialogue that open clients
 * speak. Its one client is the one given, or whoever sent the last packet.
 *
 * Options: `silent` makes it deaf and dumb; `parrot` plays each over back.
 */
export const createStandInBridge = async ({
  net,
  now,
  port = 0,
  client = null
}) => {
  const events = createNanoEvents();
  const options = { silent: false, parrot: true };
  const station = { joined: false, callsign: null, dmrId: null };
  let sequence = 0;
  let heartbeatAt = now() + HEARTBEAT_MS;

  const sendRaw = bytes => {
    if (!client || options.silent) return;
    socket.send(Uint8Array.from(bytes), client.port, client.address);
  };
  const send = packet => sendRaw(encodeUsrpPacket(packet, sequence++));
  const say = text => send(usrpText(`${text}\0`));

  const tuner = createTuner({ now, say });
  const playback = createPlayback({
    now,
    onFrame: frame => send(usrpVoice(frame))
  });

  const announce = ({ callsign = '', name, dmrId, ...call }) => {
    const called = call.private ? station.dmrId : tuner.report().talkgroup;
    send(
      usrpCaller({
        text: name ? JSON.stringify({ call: callsign, name }) : callsign,
        dmrId,
        talkgroup: call.talkgroup ?? called,
        isPrivate: call.private
      })
    );
  };

  const asOverBy = talker => ({
    onStart: () => talker && station.joined && announce(talker),
    onEnd: () => send(USRP_CLOSING)
  });

  const listener = createListener({
    now,
    onFrame: frame => events.emit('audio', frame),
    onOver: frames =>
      options.parrot && playback.playFrames(frames, asOverBy(PARROT))
  });

  const forgetClient = () => {
    station.joined = false;
    client = null;
    playback.stop();
  };

  const acceptClient = () => {
    station.joined = true;
    say('REG:OK');
  };

  const requests = new Map([
    ['REG:DVSWITCH', acceptClient],
    ['REG:UNREG', forgetClient],
    ['INFO:', tuner.sayStatus]
  ]);

  const receiveText = ({ payload }) => {
    const caller = readUsrpCaller(payload);
    if (caller) {
      station.callsign = caller.text;
      station.dmrId = caller.dmrId;
    } else {
      requests.get(readUsrpText(payload))?.();
    }
  };

  const receivers = {
    [USRP_TYPE.voice]: listener.receive,
    [USRP_TYPE.dial]: ({ payload }) => tuner.dial(readUsrpText(payload)),
    [USRP_TYPE.text]: receiveText
  };

  const socket = await net.open(port, (bytes, from) => {
    const packet = !options.silent && decodeUsrpPacket(bytes);
    if (!packet) return;
    client = from;
    receivers[packet.type]?.(packet);
  });

  return {
    port: socket.port,
    options,
    sendRaw,
    on: (event, onEvent) => events.on(event, onEvent),
    report: () => ({ ...station, ...listener.report(), ...tuner.report() }),

    /** `talker` is `{ callsign, name, dmrId, talkgroup, private }`, or none. */
    talk: (samples, talker) => playback.play(samples, asOverBy(talker)),

    popUp: text => say(`INFO:MSG:${text}`),

    /** Offers `[{ dialString, label }]`, to be opened at once or only kept. */
    menu(items, open = true) {
      const pairs = items.map(item => `${item.dialString},${item.label}`);
      say(`INFO:${open ? 'MACRO' : 'MENU'}:${pairs.join('|')}`);
    },

    dropClient() {
      say('REG:UNREG');
      forgetClient();
    },

    tick() {
      listener.tick();
      tuner.tick();
      playback.tick();
      if (now() < heartbeatAt) return;
      heartbeatAt = now() + HEARTBEAT_MS;
      if (station.joined) send(USRP_PING);
    },

    close() {
      forgetClient();
      socket.close();
    }
  };
};
