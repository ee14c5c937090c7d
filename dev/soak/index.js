// The long run of the simulation and the fuzzer, on every core. See docs/safety.md.
import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs, promisify } from 'node:util';

import { FUZZ_TARGETS } from './fuzz.js';

const RUNS_PER_JOB = 5000;
const JOB = fileURLToPath(new URL('job.js', import.meta.url));

const failure = new AbortController();

const readOptions = defaults => {
  const names = Object.keys(defaults);
  const { values } = parseArgs({
    options: Object.fromEntries(names.map(name => [name, { type: 'string' }]))
  });
  return names.map(name => {
    const text = values[name] ?? defaults[name];
    if (!/^\d+$/.test(text)) throw new Error(`--${name} takes a whole number.`);
    return Number(text);
  });
};

const listJobs = ([runs, inputs, seed]) => [
  ...Array.from({ length: Math.ceil(runs / RUNS_PER_JOB) }, (_, job) => ({
    runs: Math.min(RUNS_PER_JOB, runs - job * RUNS_PER_JOB),
    seed: seed + job
  })),
  ...(inputs ? FUZZ_TARGETS : []).map(name => ({
    targets: [name],
    inputs,
    seed
  }))
];

// A process, not a thread: the fuzzer times and weighs the whole of its own.
const run = async job => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [JOB, JSON.stringify(job)],
    { signal: failure.signal }
  );
  return JSON.parse(stdout);
};

const soak = async jobs => {
  const totals = {};
  const fuzzed = [];

  const takeJobs = async () => {
    for (let job = jobs.shift(); job; job = jobs.shift()) {
      const result = await run(job);
      console.log(
        `Clean: ${job.targets ?? `${job.runs} runs`}, seed ${job.seed}`
      );
      if (job.targets) fuzzed.push(...result);
      else
        for (const name in result)
          totals[name] = (totals[name] ?? 0) + result[name];
    }
  };

  await Promise.all(Array.from({ length: availableParallelism() }, takeJobs));
  if (totals.runs) console.table([totals]);
  if (fuzzed.length) console.table(fuzzed);
};

try {
  await soak(listJobs(readOptions({ runs: 100000, inputs: 1000000, seed: 1 })));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
  failure.abort();
}
