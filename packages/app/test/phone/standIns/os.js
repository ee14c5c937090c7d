import pickBy from 'lodash/pickBy.js';

import { createWorld } from '../../../../../dev/sim/world.js';

export const PHONE_ADDRESS = '192.0.2.50';

/** What the stand-ins for one phone share, and what a test sets and reads. */
export const createOs = (platform, given) => {
  const world = createWorld();
  const jobs = [];
  world.on('tick', () => jobs.splice(0).forEach(job => job()));

  const os = {
    platform,
    world,
    apiLevel: 36,
    inSight: true,
    inPhoneCall: false,
    /** The permissions that the operator will refuse, and those given so far. */
    refuses: [],
    granted: new Set(),
    /** Each frame that has left the speaker. */
    played: [],
    /** What a real phone would have crashed on or got wrong. */
    misuses: [],

    /** What the app has taken from the system, and has to give back. */
    holds: {},
    held: () => Object.keys(pickBy({ ...os.holds, microphone: os.recording })),

    insist(isRight, misuse) {
      if (isRight) return;
      os.misuses.push(misuse);
      throw new Error(misuse);
    },

    /** Native work is done on another thread, a little later and in order. */
    later: work =>
      new Promise((resolve, reject) =>
        jobs.push(() => {
          try {
            resolve(work());
          } catch (error) {
            reject(error);
          }
        })
      ),

    ask(permission) {
      if (!os.refuses.includes(permission)) os.granted.add(permission);
      return os.granted.has(permission);
    },

    /** A name has an IPv6 address too, which comes first. */
    async lookUp(host) {
      const address = await world.netAt(PHONE_ADDRESS).resolve(host);
      return address === host ? [address] : ['2001:db8::1', address];
    },

    ...given
  };
  return os;
};
