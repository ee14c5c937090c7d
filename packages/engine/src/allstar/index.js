export { wireCallsign } from './callsign.js';
export { checkMessage, wrapMessage } from './messages.js';
export { createNodeWatch } from './nodeWatch.js';
export { AUDIO_KEYS_TEXT, DISCONNECT_TEXT, STATUS_DIGITS } from './texts.js';
export { decodeText, encodeText } from './utf8.js';
