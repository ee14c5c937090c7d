export { checkAccount, defaultName } from './account.js';
export { checkDigits, checkField } from './checkField.js';
export { DEFAULT_PORTS, suggestedRxPort } from './fields/port.js';
export { parseDirectory } from './lists/directory.js';
export { parseFavourites } from './lists/favourites.js';
export { importList } from './lists/importList.js';
export { openList } from './lists/openList.js';
export { MAX_LIST_BYTES } from './lists/readLines.js';
export { parseSetup, readSetup } from './setup/readSetup.js';
