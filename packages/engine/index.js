export {
  MESSAGE_LIMIT,
  checkMessage,
  decodeText,
  encodeText,
  isNodeNumber,
  wireCallsign
} from './src/allstar/index.js';
export * from './src/audio/index.js';
export * from './src/iax2/index.js';
export * from './src/input/index.js';
export * from './src/session/index.js';
export * from './src/usrp/index.js';
