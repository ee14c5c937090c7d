/** Asks for each permission when it is first needed, and notices changes. */
export const createPermissions = ({ device, stores }) => {
  const known = () => stores.phone.getState().permissions;

  const record = (name, granted) => {
    if (known()[name] === granted) return;
    stores.phone.setState({ permissions: { ...known(), [name]: granted } });
  };

  device.on('foreground', async foreground => {
    stores.phone.setState({ foreground });
    // The operator may be coming back from the system's settings.
    for (const name of foreground ? Object.keys(known()) : []) {
      record(name, await device.permissions.check(name));
    }
  });

  return {
    /** Resolves to whether it is granted. Nobody is asked twice in one run. */
    async need(name) {
      if (!(name in known())) {
        record(name, await device.permissions.request(name));
      }
      return known()[name];
    }
  };
};
