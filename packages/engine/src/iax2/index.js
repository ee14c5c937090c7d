export {
  IAX_FORMATS,
  decodeIaxFrame,
  encodeIaxFrame,
  replyOutsideCall
} from './frames.js';
export { MD5_METHOD, loginDigest } from './login.js';
export { createIax2Transport } from './transport.js';
