export { LOGINS } from './logins.js';
export { createStandInNode } from './standInNode.js';
