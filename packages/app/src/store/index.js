import { createLiveStores } from './live.js';
import { createSavedStores } from './saved.js';

/** Every store, and the actions that load the saved ones. */
export const createStores = deviceStorage => {
  const live = createLiveStores();

  const setProblem = (key, problem) =>
    live.storage.setState(({ problems: { [key]: old, ...others } }) => ({
      problems: problem ? { ...others, [key]: problem } : others
    }));

  const saved = createSavedStores(deviceStorage, setProblem);

  const storage = {
    async load() {
      await Promise.all(Object.values(saved).map(s => s.persist.rehydrate()));
      live.storage.setState({ loaded: true });
    },

    retry: key =>
      live.storage.getState().problems[key] === 'unsaved'
        ? saved[key].setState({})
        : saved[key].persist.rehydrate(),

    dismiss: key => setProblem(key, null)
  };

  return { stores: { ...live, ...saved }, storage };
};
