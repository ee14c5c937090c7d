import memoize from 'lodash/memoize.js';

/** Asks for each permission when it is first needed, and notices changes. */
export const createPermissions = ({ device, stores }) => {
  const known = () => stores.phone.getState().permissions;

  // Android fails a request that finds no screen to show it on.
  const record = async (name, answer) => {
    const granted = await answer.catch(() => Boolean(known()[name]));
    if (known()[name] === granted) return;
    stores.phone.setState({ permissions: { ...known(), [name]: granted } });
  };

  const askOnce = memoize(name =>
    record(name, device.permissions.request(name))
  );

  device.on('foreground', foreground => {
    stores.phone.setState({ foreground });
    // The operator may be coming back from the system's settings.
    for (const name of foreground ? Object.keys(known()) : []) {
      record(name, device.permissions.check(name));
    }
  });

  return {
    /** Resolves to whether it is granted. Nobody is asked twice in one run. */
    async need(name) {
      await askOnce(name);
      return known()[name];
    }
  };
};
