import { checkDigits } from '@fullquiet/engine';

import { NOT_CONNECTED } from './alerts.js';

const COMMAND_GAP_MS = 3000;
const REMOTE_COMMAND = /\*4(\d{4,7})$/;

/** Keypad digits, macros and link commands all leave through here. */
export const createDigits = ({ device, session, stores, alerts }) => {
  let command = '';
  let lastAt = 0;

  // After `*4` and a number, a node passes digits on to that node until `#`.
  const followRemoteMode = digits => {
    if (device.now() - lastAt > COMMAND_GAP_MS) command = '';
    lastAt = device.now();
    let { remoteNode } = stores.call.getState();
    for (const digit of digits) {
      command = (command + digit).slice(-10);
      if (digit === '#') remoteNode = null;
      else remoteNode = REMOTE_COMMAND.exec(command)?.[1] ?? remoteNode;
    }
    stores.call.setState({ remoteNode });
  };

  const refuse = notice => {
    alerts.notify({ ...notice, mood: 'bad' });
    return false;
  };

  return {
    /** Sends all of `text` or none. Resolves to whether it arrived. */
    async send(text) {
      const { value, error } = checkDigits(text);
      if (error) return refuse({ title: 'Nothing sent', text: error });
      const { callState, tx } = stores.call.getState();
      if (callState !== 'connected') return refuse(NOT_CONNECTED);

      followRemoteMode(value);
      return (
        (await session.sendDtmf(value)) ||
        refuse({
          title: `${value} was not sent`,
          text: tx
            ? 'Try again after your over.'
            : 'Check the link, then try again.'
        })
      );
    }
  };
};
