import { createServer } from 'vite';

import { attachPageSocket } from './pageSocket.js';
import { startStandIns } from './standIns.js';
import { viteConfig } from './viteConfig.js';
import { LOOPBACK } from '../nodeNet.js';

const standIns = await startStandIns();
const vite = await createServer(viteConfig({ server: { host: LOOPBACK } }));
attachPageSocket(vite.httpServer, standIns.commands);
await vite.listen();

console.log(`Fullquiet is running at ${vite.resolvedUrls.local[0]}`);

// Everything runs in this process, so its end closes every socket.
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.prependListener(signal, () => process.exit(0));
}
