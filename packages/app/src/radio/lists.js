import {
  LIST_TOO_LARGE,
  MAX_LIST_BYTES,
  importList,
  openList
} from '@fullquiet/engine';

const WORK_MS = 8;

const NOT_READ =
  'The file could not be read or stored. Check the phone’s free space and try again.';

const fileOf = name => `list-${name}.txt`;

// An import runs on screen, where timers work, and only a timer lets touches and
// ticks in between its slices.
// eslint-disable-next-line no-restricted-globals
const letOthersRun = () => new Promise(resolve => setTimeout(resolve, 0));

/** The node directory (`nodes`) and each mode's talkgroups, kept as files. */
export const createLists = ({ device, stores, favourites, macros }) => {
  const store = stores.lists;
  const asked = new Set();

  const show = (name, text) =>
    store.setState(({ opened }) => ({
      opened: { ...opened, [name]: text && (openList(text) ?? false) }
    }));

  const runInSlices = async job => {
    for (let restAt = device.now() + WORK_MS; ;) {
      const { done, value } = job.next();
      if (done) return value;
      if (device.now() < restAt) continue;
      store.setState({ progress: Math.floor(value * 10) / 10 });
      await letOthersRun();
      restAt = device.now() + WORK_MS;
    }
  };

  const keepFavourites = async found => {
    const added = await favourites.add(
      found.favourites.map(({ nodeNumber, ...rest }) => ({
        list: 'nodes',
        target: nodeNumber,
        ...rest
      }))
    );
    return added.error ? added : macros.merge(found.macros);
  };

  const keepLists = async ({ lists }) => {
    for (const { name, text } of lists) {
      await device.files.write(fileOf(name), text);
      asked.add(name);
      show(name, text);
    }
  };

  const pickAndImport = async (kind, mode) => {
    const file = await device.files.pick();
    if (!file) return null;
    if (file.size > MAX_LIST_BYTES) return { error: LIST_TOO_LARGE };

    store.setState({ progress: 0 });
    const found = await runInSlices(
      importList(kind, await file.bytes(), { fileName: file.name, mode })
    );
    if (found.error) return found;
    return {
      ...found,
      ...(await (found.lists ? keepLists : keepFavourites)(found))
    };
  };

  return {
    /**
     * Lists are read when first needed, never at start-up. In the store, one
     * that was never imported is null, and one that cannot be read is false.
     */
    async open(name) {
      if (asked.has(name)) return;
      asked.add(name);
      show(name, await device.files.read(fileOf(name)).catch(() => false));
    },

    /** Null if cancelled; else `{ error }`, or what `importList` found. */
    importFile: (kind, mode) =>
      pickAndImport(kind, mode)
        .catch(() => ({ error: NOT_READ }))
        .finally(() => store.setState({ progress: null }))
  };
};
