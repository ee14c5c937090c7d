import { STATUS_REQUEST } from './bridgePresence.js';
import { isBridgeMacro, isDialString, unlinkFor } from './dialStrings.js';
import { usrpCommand, usrpDial } from './packets.js';
import { REPLY_LIMIT_MS } from '../session/linkTransport.js';

// How long a bridge gets before we ask what it has done. The stock macros that
// change mode take over 2 s.
const TUNE_MS = 300;
const MACRO_MS = 3000;
const ASK_AGAIN_MS = 3000;

// Hotspots and bridges use the second DMR time slot. Other modes have none.
const SLOT_COMMAND = usrpCommand('txTs=2');

/**
 * Changes a bridge's mode and talkgroup, and keeps what it last said of them.
 * Only the operator and the clock make it send, never a status.
 */
export const createBridgeTuner = ({ now, send, emit, isKeyed }) => {
  let status = null;
  let question = null;
  let afterModeChange = null;

  const askIfDue = () => {
    if (!question || now() < question.dueAt) return;
    send(STATUS_REQUEST);
    question = question.asked
      ? null
      : { ...question, asked: true, dueAt: now() + ASK_AGAIN_MS };
  };

  /** Asks for the status, twice at most, until one comes (showing `mode`). */
  const confirm = (afterMs, mode) => {
    question = { dueAt: now() + afterMs, mode, asked: false };
    askIfDue();
  };

  const endWait = wasSent => {
    afterModeChange?.resolve(wasSent);
    afterModeChange = null;
  };

  const dial = (dialString, { commands = [], expectedMode } = {}) => {
    if (isKeyed() || !isDialString(dialString)) return false;
    endWait(false);
    for (const packet of [...commands, usrpDial(dialString)]) send(packet);
    confirm(isBridgeMacro(dialString) ? MACRO_MS : TUNE_MS, expectedMode);
    emit('log', `Dialled "${dialString}"`);
    return true;
  };

  const changeMode = mode => dial(`*${mode}`, { expectedMode: mode });

  const tuneNow = (dialString, mode) => {
    const links = !isBridgeMacro(dialString) && dialString !== unlinkFor(mode);
    const listen = usrpCommand(`tgs=${dialString}`);
    return dial(dialString, {
      commands: links ? [SLOT_COMMAND, listen] : [listen]
    });
  };

  const tuneIfModeChanged = () => {
    const { dialString, mode, giveUpAt, resolve } = afterModeChange;
    if (now() >= giveUpAt) {
      endWait(false);
    } else if (status.mode === mode) {
      afterModeChange = null;
      resolve(tuneNow(dialString, mode));
    }
  };

  return {
    status: () => status,
    requestStatus: () => confirm(0),
    dial,
    changeMode,

    /** A bridge known to be in another mode is first changed to this one. */
    tune(dialString, mode) {
      if (!isDialString(dialString)) return false;
      if (!mode || !status?.mode || mode === status.mode) {
        return tuneNow(dialString, mode || status?.mode);
      }
      if (!changeMode(mode)) return false;
      const giveUpAt = now() + REPLY_LIMIT_MS;
      return new Promise(resolve => {
        afterModeChange = { dialString, mode, giveUpAt, resolve };
      });
    },

    /** What a status leaves out stays, bar a talkgroup of the previous mode. */
    adopt(reported) {
      const mode = reported.mode || status?.mode;
      const kept = status && status.mode === mode ? status.talkgroup : '';
      status = { mode, talkgroup: reported.talkgroup ?? kept };
      const answers = question?.mode ? question.mode === mode : question?.asked;
      if (answers) question = null;
      emit('bridgeStatus', status);
    },

    stop: () => endWait(false),

    tick() {
      if (afterModeChange) tuneIfModeChanged();
      askIfDue();
    }
  };
};
