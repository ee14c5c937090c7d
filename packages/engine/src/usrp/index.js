export { readUsrpCaller, usrpCaller } from './callerRecord.js';
export { BRIDGE_MODES, checkDialString, unlinkFor } from './dialStrings.js';
export {
  USRP_CLOSING,
  USRP_PING,
  USRP_TYPE,
  decodeUsrpPacket,
  encodeUsrpPacket,
  isUsrpClosing,
  readUsrpText,
  readUsrpVoice,
  usrpText,
  usrpVoice
} from './packets.js';
export { createUsrpTransport } from './transport.js';
