import { wipeBrowserDevice } from '../device/browserDevice.js';

const PORT_LAST_SEEN = 'bench/port';

/** The stand-ins' accounts in the page's own storage. */
export const createReadyMade = (radio, accounts) => {
  const all = Object.values(accounts);
  const port = String(accounts.quick.port);
  const install = () => Promise.all(all.map(radio.accounts.save));

  const followPorts = ({ id, host, port, usrpRxPort }) => {
    const saved = radio.accounts.find(id);
    return (
      saved?.host === host &&
      radio.accounts.save({ ...saved, port, usrpRxPort })
    );
  };

  return {
    accounts,
    install,

    /** They come at the first visit. After that only their ports, new at each run. */
    async refresh() {
      const seen = localStorage.getItem(PORT_LAST_SEEN);
      localStorage.setItem(PORT_LAST_SEEN, port);
      if (seen === null) await install();
      else if (seen !== port) await Promise.all(all.map(followPorts));
    },

    async freshInstall() {
      await wipeBrowserDevice();
      localStorage.setItem(PORT_LAST_SEEN, port);
      location.reload();
    }
  };
};
