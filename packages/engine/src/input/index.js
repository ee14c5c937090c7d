export { checkAccount, defaultName } from './account.js';
export { checkDigits, checkField } from './checkField.js';
export { DEFAULT_PORTS, suggestedRxPort } from './fields/port.js';
