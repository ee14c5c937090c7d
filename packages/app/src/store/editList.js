import { is } from 'valibot';

import { ROWS } from './format.js';

const LIMITS = { accounts: 200, macros: 500, favourites: 2000 };

const NOT_SAVED = {
  unsaved:
    'the phone’s storage could not be written. Free some space and try again.',
  newer: 'what is stored needs a newer Fullquiet. Update the app.',
  unreadable:
    'what is stored could not be read. Restart the app and try again.',
  unsound: 'a detail is missing. Check each field and try again.'
};

const refuse = (reason = 'unsaved') => ({
  error: `Not saved: ${NOT_SAVED[reason]}`
});

/**
 * Edits of one saved list, each in its turn and all or nothing. The function it
 * returns takes `change(items, save)`; `save(items)` resolves to `{}`, or to
 * `{ error }` with the list left as it was.
 */
export const createListEditor = ({ stores, inTurn }, key) => {
  const store = stores[key];

  const save = async items => {
    if (items.length > LIMITS[key]) {
      return { error: `At most ${LIMITS[key]} ${key} fit. Delete some first.` };
    }
    // The next start would take such a row for damage, and drop it.
    if (!items.every(row => is(ROWS[key], row))) return refuse('unsound');

    const before = store.getState();
    if (await store.setState({ items })) return {};
    const refusal = refuse(stores.storage.getState().problems[key]);
    await store.setState(before);
    return refusal;
  };

  return change => inTurn(() => change(store.getState().items, save));
};

/** The list with `row` in place of the one with its id, or else at the end. */
export const withRow = (items, row) =>
  items.some(({ id }) => id === row.id)
    ? items.map(item => (item.id === row.id ? row : item))
    : [...items, row];
