// The app's own session on real UDP, with no screen. See docs/call.md.
import { createSession } from '@fullquiet/engine';
import { createInterface } from 'node:readline';

import { readArguments } from './arguments.js';
import { createCommands } from './commands.js';
import { printError, printEvents } from './output.js';
import { openRecording } from './recording.js';
import { createNodeNet } from '../nodeNet.js';
import { startTicker } from '../ticker.js';

const now = () => performance.now();

const call = ({ account, recordPath, settings }) => {
  const recording = recordPath && openRecording(recordPath);
  const play = frame => {
    recording?.add(frame);
    return 0;
  };
  const session = createSession({ net: createNodeNet(), now, play });
  const commands = createCommands({ session, account, now });
  const input = createInterface({ input: process.stdin, crlfDelay: Infinity });
  const stopTicking = startTicker(() => {
    commands.tick();
    session.tick();
  });

  printEvents(session);
  session.on('callState', ({ state, fault }) => {
    if (state === 'ended' && fault) process.exitCode = 1;
  });
  session.on('closed', () => {
    stopTicking();
    process.stdin.destroy();
  });
  session.configure(settings);
  session.connect(account);

  input.on('line', line => commands.run(line).catch(printError));
  input.on('close', session.disconnect);
  process.once('SIGINT', session.disconnect);
  process.once('SIGTERM', session.disconnect);
  process.stdout.on('error', session.disconnect);
};

try {
  call(readArguments());
} catch (error) {
  printError(error);
  process.exitCode = 1;
}
