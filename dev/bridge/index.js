export { createStandInBridge } from './standInBridge.js';
