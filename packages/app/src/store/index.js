import PQueue from 'p-queue';

import { createLiveStores } from './live.js';
import { createSavedStores } from './saved.js';

/**
 * Every store, and the actions that load the saved ones. Loads and edits go
 * `inTurn`: an edit begun on a list still loading would be saved over it.
 */
export const createStores = deviceStorage => {
  const live = createLiveStores();
  const turns = new PQueue({ concurrency: 1 });
  const inTurn = job => turns.add(job);

  const setProblem = (key, problem) =>
    live.storage.setState(({ problems: { [key]: old, ...others } }) => ({
      problems: problem ? { ...others, [key]: problem } : others
    }));

  const saved = createSavedStores(deviceStorage, setProblem);

  const storage = {
    load: () =>
      inTurn(async () => {
        await Promise.all(Object.values(saved).map(s => s.persist.rehydrate()));
        live.storage.setState({ loaded: true });
      }),

    retry: key =>
      live.storage.getState().problems[key] === 'unsaved'
        ? saved[key].setState({})
        : inTurn(saved[key].persist.rehydrate),

    /** Saves what was salvaged, so that the damage is not reported again. */
    dismiss(key) {
      setProblem(key, null);
      return saved[key].setState({});
    }
  };

  return { stores: { ...live, ...saved }, storage, inTurn };
};
