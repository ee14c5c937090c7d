import { createListEditor } from './editList.js';

/** A favourite is known by its list (`nodes`, or a mode) and its target. */
export const favouriteKey = ({ list, target }) => `${list}/${target}`;

export const createFavouriteActions = stores => {
  const edit = createListEditor(stores.favourites, {
    limit: 2000,
    noun: 'favourites'
  });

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
