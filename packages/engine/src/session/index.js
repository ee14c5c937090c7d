export { connectionSteps, testConnection } from './connectionTest.js';
export { isLive } from './link.js';
export { LINK_LOST, describeFault } from './linkTransport.js';
export { createMicMonitor } from './micMonitor.js';
export { createSession } from './session.js';
