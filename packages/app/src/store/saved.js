import isPlainObject from 'lodash/isPlainObject.js';
import { is } from 'valibot';
import { persist, subscribeWithSelector } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { FORMAT_VERSION, ROWS, SETTINGS } from './format.js';
import { guardKey } from './guardedKey.js';

const DEFAULT_SETTINGS = Object.fromEntries(
  Object.entries(SETTINGS).map(([name, [, value]]) => [name, value])
);

const salvageRows = shape => stored => {
  const rows = Array.isArray(stored?.items) ? stored.items : null;
  const items = rows?.filter(row => is(shape, row)) ?? [];
  return { state: { items }, isWhole: items.length === rows?.length };
};

const salvageSettings = stored => {
  if (!isPlainObject(stored)) return { state: {}, isWhole: false };
  const all = Object.entries(stored);
  const sound = all.filter(
    ([name, value]) => !SETTINGS[name]?.[0] || is(SETTINGS[name][0], value)
  );
  return {
    state: Object.fromEntries(sound),
    isWhole: sound.length === all.length
  };
};

/**
 * One store for each storage key. They are empty until `persist.rehydrate()`,
 * and their `setState` resolves to whether the change was saved.
 */
export const createSavedStores = (storage, onProblem) => {
  const create = (key, defaults, salvage) => {
    const guarded = guardKey({
      storage,
      key,
      salvage,
      report: problem => onProblem(key, problem),
      isLoaded: () => store.persist.hasHydrated()
    });
    const store = createStore(
      subscribeWithSelector(
        persist(() => defaults, {
          name: key,
          version: FORMAT_VERSION,
          skipHydration: true,
          storage: guarded
        })
      )
    );
    return store;
  };

  const lists = Object.entries(ROWS).map(([key, shape]) => [
    key,
    create(key, { items: [] }, salvageRows(shape))
  ]);

  return {
    ...Object.fromEntries(lists),
    settings: create('settings', DEFAULT_SETTINGS, salvageSettings)
  };
};
