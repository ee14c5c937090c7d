import attempt from 'lodash/attempt.js';
import PQueue from 'p-queue';

import { FORMAT_VERSION } from './format.js';

/**
 * One storage key, in the shape that zustand's `persist` wants. Left alone,
 * `persist` saves its defaults over whatever it failed to read. Here nothing is
 * written until the old value has been read whole or copied to a safe place,
 * and the store `isLoaded()` with it.
 *
 * `salvage(state)` gives `{ state, isWhole }`. `report` gets the key's problem:
 * unreadable, newer, damaged or unsaved, or null once there is none.
 */
export const guardKey = ({ storage, key, salvage, report, isLoaded }) => {
  const writes = new PQueue({ concurrency: 1 });
  let writable = false;
  let failed = false;
  let latest;
  let waiting = null;

  const setAside = async text => {
    for (let copy = 1; ; copy++) {
      const name = `${key}.damaged.${copy}`;
      const kept = await storage.getItem(name);
      if (kept === text) return;
      if (kept === null) return storage.setItem(name, text);
    }
  };

  const read = async () => {
    const text = await storage.getItem(key);
    if (text === null) return { canWrite: true };
    const stored = attempt(JSON.parse, text);
    if (stored?.version > FORMAT_VERSION) return { problem: 'newer' };

    const { state, isWhole } = salvage(stored?.state);
    if (isWhole) return { state, canWrite: true };
    const canWrite = await setAside(text).then(
      () => true,
      () => false
    );
    return { state, canWrite, problem: canWrite ? 'damaged' : 'unreadable' };
  };

  const write = async () => {
    waiting = null;
    try {
      await storage.setItem(key, JSON.stringify(latest));
      if (failed) report(null);
      failed = false;
    } catch {
      failed = true;
      report('unsaved');
    }
    return !failed;
  };

  return {
    async getItem() {
      const found = await read().catch(() => ({ problem: 'unreadable' }));
      writable = Boolean(found.canWrite);
      report(found.problem ?? null);
      return found.state && { state: found.state, version: FORMAT_VERSION };
    },

    /** Resolves to whether it was saved. Changes that wait share one write. */
    async setItem(_, value) {
      if (!writable || !isLoaded()) return false;
      latest = value;
      if (!writes.pending) return writes.add(write);
      waiting ??= writes.add(write);
      return waiting;
    }
  };
};
