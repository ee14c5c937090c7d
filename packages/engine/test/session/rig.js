import { ACCOUNTS, createFarEnds } from '../../../../dev/sim/farEnds.js';
import { FRAME_MS, FRAME_SAMPLES, createSession } from '../../index.js';

// prettier-ignore
const EVENTS = [
  'callState', 'registration', 'closed', 'tx', 'txRefused', 'txWarning',
  'txPip', 'capture', 'overStart', 'overEnd', 'clip'
];

/** A session among the far ends. `seen` lists each event's values, `times` when. */
export const openSession = async conditions => {
  const farEnds = await createFarEnds(conditions);
  const { world, platform } = farEnds;
  const played = [];
  const session = createSession({
    ...platform,
    play(frame) {
      played.push(frame);
      return 1;
    }
  });
  const seen = {};
  const times = {};

  for (const event of EVENTS) {
    seen[event] = [];
    times[event] = [];
    session.on(event, value => {
      seen[event].push(value);
      times[event].push(world.now());
    });
  }
  world.on('tick', session.tick);

  return {
    ...farEnds,
    session,
    played,
    seen,
    times,
    states: event => seen[event].map(({ state }) => state),
    reach: (state, limitMs) =>
      world.until(() => seen.callState.at(-1).state === state, limitMs),
    isKeyed: () => Boolean(seen.tx.at(-1)?.on),

    async speak(ms, level = 4000) {
      for (let spoken = 0; spoken < ms; spoken += FRAME_MS) {
        session.microphone(new Int16Array(FRAME_SAMPLES).fill(level));
        await world.advance(FRAME_MS);
      }
    }
  };
};

export const connectSession = async (accountId = 'quick', changes) => {
  const rig = await openSession();
  rig.session.connect({ ...ACCOUNTS[accountId], ...changes });
  await rig.reach('connected');
  await rig.world.advance(200);
  return rig;
};
