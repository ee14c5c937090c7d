import { checkDigits, checkMessage } from '@fullquiet/engine';

import { typedPath } from './arguments.js';
import { createPlayback } from '../sound/playback.js';
import { readWav } from '../sound/wav.js';

const SOURCE = 'file';
const HELP = 'Use send FILE.wav, dtmf DIGITS, text BODY or status.';

const demand = (condition, reason) => {
  if (!condition) throw new Error(reason);
};

const checked = ({ value, error }) => {
  demand(!error, error);
  return value;
};

/** Acts on lines of input. `run` rejects with the reason if one is dropped. */
export const createCommands = ({ session, account, now }) => {
  const microphone = createPlayback({ now, onFrame: session.microphone });
  let connected = false;
  let transmitting = false;

  session.on('callState', ({ state }) => {
    connected = state === 'connected';
  });
  session.on('tx', ({ on }) => {
    transmitting = on;
    if (on) return;
    microphone.stop();
    session.release(SOURCE);
  });

  const demandNode = name =>
    demand(account.protocol === 'iax2', `Only IAX2 accounts have ${name}.`);

  // Each gives whether it got through.
  const COMMANDS = {
    send(path) {
      demand(path, HELP);
      demand(!transmitting, 'Already transmitting. Wait until tx is off.');
      const samples = readWav(typedPath(path));
      const isPlaying = microphone.play(samples, { onEnd: session.endOfSound });
      demand(isPlaying, `${path} is empty or longer than ten minutes.`);
      session.press(SOURCE);
      return true;
    },

    dtmf: digits => session.sendDtmf(checked(checkDigits(digits))),

    text(body) {
      demandNode('text');
      return session.sendText(checked(checkMessage(body)));
    },

    status() {
      demandNode('status');
      return session.requestNodeStatus();
    }
  };

  return {
    tick: microphone.tick,

    async run(line) {
      const [, word, argument] = /^(\S*)\s*([^]*)$/.exec(line.trim());
      const name = word.toLowerCase();
      if (!name) return;
      demand(Object.hasOwn(COMMANDS, name), `Unknown command ${word}. ${HELP}`);
      demand(connected, `Not connected, so ${name} was dropped.`);
      const gotThrough = await COMMANDS[name](argument);
      demand(gotThrough, `${name} was not confirmed. It may not have arrived.`);
    }
  };
};
