import { inspect } from 'node:util';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { CALLS } from './fuzzCalls.js';
import { createMutator } from './fuzzMutator.js';
import { READERS } from './fuzzReaders.js';

export const FUZZ_TARGETS = Object.keys({ ...READERS, ...CALLS });

// Of processor time, so that a busy machine raises no alarm.
const HANG_MS = 2000;

// Memory is measured from when the caches and bounded lists have filled.
const WARM_UP_SHARE = 0.2;

// The replay tape takes its 4.8 MB whenever a call first hears speech.
const GROWTH_LIMIT_KB = 8000;

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

const heldKb = () => {
  // Buffers are freed a collection after the objects that held them.
  collectGarbage();
  collectGarbage();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return Math.round((heapUsed + arrayBuffers) / 1000);
};

/** `draw()` makes the target's next seeded input, and `feed(input)` tries it. */
export const openFuzzTarget = async (name, seed) => {
  const mutator = createMutator(seed);
  const target = READERS[name] ?? (await CALLS[name](mutator, seed));
  return { ...target, draw: () => target.draw(mutator) };
};

const fuzz = async (name, inputs, seed) => {
  const target = await openFuzzTarget(name, seed);
  const failure = (what, cause) =>
    new Error(`Fuzzing ${name} with seed ${seed}: ${what}`, { cause });
  let slowestMs = 0;
  let warmKb;

  for (let index = 0; index < inputs; index++) {
    if (index >= inputs * WARM_UP_SHARE) warmKb ??= heldKb();
    const input = target.draw();
    const before = process.cpuUsage();
    try {
      await target.feed(input);
      slowestMs = Math.max(slowestMs, process.cpuUsage(before).user / 1000);
      if (slowestMs > HANG_MS) throw new Error(`It took ${slowestMs} ms`);
    } catch (error) {
      const shown = inspect(input, { maxStringLength: 400 });
      throw failure(`input ${index} failed: ${shown}`, error);
    }
  }

  const grownKb = heldKb() - warmKb;
  if (grownKb > GROWTH_LIMIT_KB) throw failure(`memory grew by ${grownKb} kB`);
  return { name, inputs, slowestMs, grownKb, calls: target.calls?.() };
};

/**
 * Gives each parser `inputs` seeded inputs. Rejects at the first throw, hang or
 * growth, naming the input. Otherwise resolves to one row for each target,
 * `{ name, inputs, slowestMs, grownKb, calls }`, where `calls` is how many
 * calls a live transport's inputs were spread over.
 */
export const fuzzParsers = async ({
  inputs,
  seed = 1,
  targets = FUZZ_TARGETS
}) => {
  const rows = [];
  for (const name of targets) rows.push(await fuzz(name, inputs, seed));
  return rows;
};
