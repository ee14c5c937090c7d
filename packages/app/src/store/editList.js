import PQueue from 'p-queue';

const NOT_SAVED =
  'Not saved: the phone’s storage could not be written. Free some space and try again.';

/**
 * Edits of one saved list, one at a time and all or nothing. The function it
 * returns takes `change(items, save)`; `save(items)` resolves to `{}`, or to
 * `{ error }` with the list left as it was.
 */
export const createListEditor = (store, { limit, noun }) => {
  const edits = new PQueue({ concurrency: 1 });

  const save = async items => {
    if (items.length > limit) {
      return { error: `At most ${limit} ${noun} fit. Delete some first.` };
    }
    const before = store.getState();
    if (await store.setState({ items })) return {};
    store.setState(before);
    return { error: NOT_SAVED };
  };

  return change => edits.add(() => change(store.getState().items, save));
};

/** The list with `row` in place of the one with its id, or else at the end. */
export const withRow = (items, row) =>
  items.some(({ id }) => id === row.id)
    ? items.map(item => (item.id === row.id ? row : item))
    : [...items, row];
