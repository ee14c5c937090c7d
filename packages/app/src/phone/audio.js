import PQueue from 'p-queue';

import { bestEffort } from './support.js';
import { createTonePlayer } from './tones.js';

/**
 * The device's `audio`, over one platform's sound. Starting and stopping take
 * many native calls, so they take turns: a stop waits for the start before it.
 *
 * `createSound` is given:
 *
 *     emit(event, value)     Sends a device event, unless audio is stopping.
 *     report(event, state)   The same, if the state has changed.
 *     inTurn(job)            Runs a job in its turn, if audio still runs then.
 *
 * Two events are for the phone's other parts: `audioOn`, and `stalled`, which is
 * true while sound may not come back until the app is opened.
 */
export const createAudio = (events, createSound) => {
  const turns = new PQueue({ concurrency: 1 });
  const playTone = createTonePlayer();
  let wanted = false;
  let running = false;
  let reported = {};

  const setWanted = on => {
    wanted = on;
    events.emit('audioOn', on);
  };

  const emit = (event, value) => {
    if (wanted) events.emit(event, value);
  };

  const report = (event, state) => {
    if (!running || reported[event] === state) return;
    reported[event] = state;
    emit(event, state);
  };

  const inTurn = job => bestEffort(turns.add(() => running && job()));

  const sound = createSound({ emit, report, inTurn });

  const shutDown = async () => {
    running = false;
    // One step that fails must not leave the microphone or a wake lock on.
    for (const step of sound.stopSteps) {
      await bestEffort(Promise.resolve().then(step));
    }
  };

  const startUp = async options => {
    running = true;
    reported = {};
    try {
      await sound.start(options);
    } catch (error) {
      await shutDown();
      throw error;
    }
  };

  const playIfStopped = async name => {
    if (running) return;
    await sound.prepareForTone?.();
    playTone(name);
  };

  return {
    play: sound.play,
    capture: sound.capture,
    resume: () => inTurn(sound.resume),
    playTone: name => bestEffort(turns.add(() => playIfStopped(name))),

    // A change that fails leaves the tick running, for the call to hang up by.
    start(options) {
      setWanted(true);
      return turns.add(() => (running ? sound.start : startUp)(options));
    },

    stop() {
      setWanted(false);
      sound.capture(false);
      return inTurn(shutDown);
    },

    get cancelsEcho() {
      return sound.cancelsEcho();
    }
  };
};
