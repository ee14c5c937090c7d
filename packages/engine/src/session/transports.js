import { createIax2Transport } from '../iax2/index.js';
import { createUsrpTransport } from '../usrp/index.js';

/** The LinkTransport factory for each `protocol` of an account. */
export const TRANSPORTS = {
  iax2: createIax2Transport,
  usrp: createUsrpTransport
};
