import { BRIDGE_MODES } from '@fullquiet/engine';

// The stock macros that change mode take this long.
const MODE_CHANGE_MS = 2200;
const DIALLED_KEPT = 100;

/** The stand-in bridge's mode and talkgroup, and what it says about them. */
export const createTuner = ({ now, say }) => {
  let current = BRIDGE_MODES[0];
  let talkgroup = '91';
  let dialled = [];
  let change = null;

  const sayStatus = () => {
    const status = {
      ab: { version: 'stand-in' },
      usrp: { ping: '10' },
      tlv: { ambe_mode: current.mode === 'YSF' ? 'YSFN' : current.mode },
      digital: { tg: String(Number.parseInt(talkgroup, 10) || 0), ts: '2' },
      last_tune: talkgroup
    };
    say(`INFO:${JSON.stringify(status)}`);
  };

  const runMacro = name => {
    const next = BRIDGE_MODES.find(({ mode }) => mode === name);
    if (!next) return;
    say(`INFO:MSG:Setting mode to ${next.label}`);
    change = { next, at: now() + MODE_CHANGE_MS };
  };

  return {
    sayStatus,
    report: () => ({ dialled, mode: current.mode, talkgroup }),

    /** Tuning draws no status, and is undone by a change of mode under way. */
    dial(dialString) {
      dialled = [...dialled, dialString].slice(-DIALLED_KEPT);
      if (dialString.startsWith('*')) runMacro(dialString.slice(1));
      else talkgroup = dialString;
    },

    tick() {
      if (!change || now() < change.at) return;
      current = change.next;
      talkgroup = '';
      change = null;
      sayStatus();
    }
  };
};
