import mapValues from 'lodash/mapValues.js';
import { readFileSync } from 'node:fs';

import { memoryShelf } from '../../../../dev/device/standInDevice.js';
import { createRig } from '../../../../dev/sim/rig.js';

/** All that version 1 left on a phone: its `storage`, `secrets` and `files`. */
export const SAMPLE = JSON.parse(
  readFileSync(new URL('fixtures/version1.json', import.meta.url), 'utf8')
);

export const storedIn = ({ storage }, key) => JSON.parse(storage[key]).state;

export const [HOME, BRIDGE] = storedIn(SAMPLE, 'accounts').items;
export const PASSWORD = SAMPLE.secrets[HOME.id];
export const NEW_ACCOUNT = {
  ...HOME,
  id: undefined,
  name: 'New',
  password: 'new-secret'
};

export const failure = () => Promise.reject(new Error('Refused by the phone'));
export const forever = () => new Promise(() => {});

/**
 * What outlives the app, holding the sample to begin with. `faults.storage` and
 * `faults.secrets` may have a `get`, `set` or `remove` to await before each one.
 */
export const createDisk = storage => {
  const start = { ...SAMPLE, storage: { ...SAMPLE.storage, ...storage } };
  const maps = mapValues(start, values => new Map(Object.entries(values)));

  const shelves = (faults = {}) =>
    mapValues(maps, (map, shelf) =>
      mapValues(memoryShelf(map), (act, method) => async (...values) => {
        await faults[shelf]?.[method]?.(...values);
        return act(...values);
      })
    );

  return {
    shelves,
    contents: () => mapValues(maps, map => Object.fromEntries(map)),
    startApp: faults => createRig({ accounts: [], shelves: shelves(faults) })
  };
};
