import { nanoid } from 'nanoid/non-secure';

import { createListEditor, withRow } from './editList.js';

export const createMacroActions = data => {
  const edit = createListEditor(data, 'macros');

  const arrange = change =>
    edit((items, save) =>
      save(change(items).map((macro, order) => ({ ...macro, order })))
    );

  const withId = macro => ({ ...macro, id: macro.id ?? nanoid() });

  return {
    save: macro => arrange(items => withRow(items, withId(macro))),
    remove: id => arrange(items => items.filter(macro => macro.id !== id)),

    /** Adds those whose digits no macro has yet. */
    merge: macros =>
      arrange(items => {
        const known = new Set(items.map(({ digits }) => digits));
        const added = macros.filter(({ digits }) => !known.has(digits));
        return [...items, ...added.map(withId)];
      }),

    move: (id, places) =>
      arrange(items => {
        const from = items.findIndex(macro => macro.id === id);
        const moved = items.filter(macro => macro.id !== id);
        moved.splice(Math.max(0, from + places), 0, items[from]);
        return moved;
      })
  };
};
