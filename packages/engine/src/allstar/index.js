export { wireCallsign } from './callsign.js';
export { MESSAGE_LIMIT, checkMessage, wrapMessage } from './messages.js';
export { createNodeWatch } from './nodeWatch.js';
export {
  AUDIO_KEYS_TEXT,
  DISCONNECT_TEXT,
  STATUS_DIGITS,
  isNodeNumber
} from './texts.js';
export { decodeText, encodeText } from './utf8.js';
