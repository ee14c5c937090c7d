import { createBridgePresence } from './bridgePresence.js';
import { createBridgeTalker } from './bridgeTalker.js';
import { readBridgeText } from './bridgeTexts.js';
import { createBridgeTuner } from './bridgeTuner.js';
import { usrpCaller } from './callerRecord.js';
import { hasTalkgroups } from './dialStrings.js';
import { USRP_TYPE } from './packets.js';
import { wireCallsign } from '../allstar/index.js';

/**
 * All that passes between us and a DVSwitch bridge, bar the audio.
 * `link` is `{ now, send, emit, isKeyed, onFault }`.
 */
export const createBridgeDialogue = (link, account) => {
  const { send, emit } = link;
  const talker = createBridgeTalker(link);
  const tuner = createBridgeTuner(link);
  const presence = createBridgePresence(link, {
    givesStatus: () => tuner.status() !== null,
    onJoined() {
      send(usrpCaller({ text: wireCallsign(account), dmrId: account.dmrId }));
      tuner.requestStatus();
    }
  });

  const nameTalker = ({ talkgroup, ...station }) =>
    talker.name(
      hasTalkgroups(tuner.status()?.mode) ? { ...station, talkgroup } : station
    );

  const handlers = {
    accepted: presence.onAccepted,
    dropped: presence.onDropped,
    exiting: presence.onExiting,
    status: tuner.adopt,
    talker: nameTalker,
    notice: notice => emit('bridgeNotice', notice),
    menu: menu => emit('bridgeMenu', menu)
  };

  return {
    join: presence.join,
    leave: presence.leave,
    dial: tuner.dial,
    tune: tuner.tune,
    changeMode: tuner.changeMode,
    stop: tuner.stop,
    onVoice: talker.onVoice,
    onClosing: talker.onClosing,

    receive({ type, payload }) {
      presence.hear(type === USRP_TYPE.voice ? 'voice' : 'control');
      if (type !== USRP_TYPE.text) return;
      const { kind, ...details } = readBridgeText(payload) ?? {};
      handlers[kind]?.(details);
    },

    tick() {
      talker.tick();
      tuner.tick();
      presence.tick();
    }
  };
};
