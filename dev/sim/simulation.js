import * as fc from 'fast-check';

import { HARDWARE_SETTINGS, createButtons } from './buttons.js';
import { createDeliveries } from './deliveries.js';
import { createJudge } from './judge.js';
import { createOperator } from './operator.js';
import { createRig } from './rig.js';
import { ACCOUNT_IDS, STEPS, TIMEOUTS, connect, disconnect } from './steps.js';

const weighted = (weight, arbitrary) => ({ weight, arbitrary });

// The rare long pause lets three keep-alives go unanswered.
const pauses = fc.oneof(
  weighted(900, fc.constantFrom(0, 20, 60, 140, 300)),
  weighted(100, fc.constant(1100)),
  weighted(1, fc.constant(23000))
);

const steps = fc.oneof(
  ...Object.entries(STEPS).map(([name, { weight, choices }]) =>
    weighted(
      weight,
      fc.tuple(fc.constant(name), fc.constantFrom(...choices), pauses)
    )
  )
);

const scripts = fc.record({
  seed: fc.noShrink(fc.nat()),
  accountId: fc.constantFrom(...ACCOUNT_IDS),
  pttMode: fc.constantFrom('hold', 'toggle'),
  pttTimeoutSec: fc.constantFrom(...TIMEOUTS),
  steps: fc.array(steps, { maxLength: 36, size: 'max' })
});

const withWallClock = async (read, job) => {
  const RealDate = Date;
  globalThis.Date = class extends RealDate {
    static now = read;

    constructor(time = read()) {
      super(time);
    }
  };
  try {
    await job();
  } finally {
    globalThis.Date = RealDate;
  }
};

const play = async ({ seed, accountId, steps, ...settings }, totals) => {
  const rig = await createRig({
    conditions: { seed },
    settings: { ...HARDWARE_SETTINGS, ...settings }
  });
  const { world, microphone } = rig;
  const facts = { inPhoneCall: false, wallClockMs: Date.UTC(2030, 0) };
  const operator = createOperator({
    now: world.now,
    screen: () => rig.state('call')
  });
  const run = { rig, facts, operator };
  run.buttons = createButtons(run);
  run.deliveries = createDeliveries(run);
  const judge = createJudge(run);
  microphone.level = () => operator.speak(microphone.chunk);
  rig.radio.stores.call.subscribe(
    call => call.tx,
    tx => tx && totals.overs++
  );

  await withWallClock(
    () => facts.wallClockMs + world.now(),
    async () => {
      connect(run, accountId);
      await rig.reach('connected');
      for (const [name, choice, pauseMs] of steps) {
        await STEPS[name].run(run, choice);
        judge.check();
        if (pauseMs) await rig.wait(pauseMs);
      }
      disconnect(run);
      await rig.wait();
      await judge.checkShutDown();
    }
  );

  totals.runs++;
  totals.steps += steps.length;
  totals.voicePackets += rig.voice().length;
  totals.seconds += Math.round(world.now() / 1000);
};

/**
 * Plays random scripts on the whole radio. Rejects with the shortest script it
 * can find that breaks a promise, or resolves to counts of what was played.
 */
export const simulate = async ({ runs, seed }) => {
  const totals = { runs: 0, steps: 0, overs: 0, voicePackets: 0, seconds: 0 };
  await fc.assert(
    fc.asyncProperty(scripts, script => play(script, totals)),
    { numRuns: runs, seed, unbiased: true, includeErrorInReport: true }
  );
  return totals;
};
