import { createListEditor } from './editList.js';

/** A favourite is known by its list (`nodes`, or a mode) and its target. */
export const favouriteKey = ({ list, target }) => `${list}/${target}`;

export const createFavouriteActions = data => {
  const edit = createListEditor(data, 'favourites');

  return {
    /** One that is there already keeps its place and takes the new details. */
    add: favourites =>
      edit((items, save) => {
        const all = [...items, ...favourites].map(f => [favouriteKey(f), f]);
        return save([...new Map(all).values()]);
      }),

    remove: favourite =>
      edit((items, save) =>
        save(items.filter(f => favouriteKey(f) !== favouriteKey(favourite)))
      )
  };
};
