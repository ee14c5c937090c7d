// The dev entry point: the real app, with the browser's device handed in.
import { App } from '@fullquiet/app/App.jsx';
import { createRadio } from '@fullquiet/app/src/radio/index.js';
import { createRoot } from 'react-dom/client';

import { attachKeyboard } from './keyboard.js';
import { createReadyMade } from './readyMade.js';
import { connectToServer } from './serverLink.js';
import { createBrowserDevice } from '../device/browserDevice.js';

const server = await connectToServer();
const { device, phone } = createBrowserDevice(server);
const radio = createRadio(device);
await radio.ready;

const readyMade = createReadyMade(radio, await server.call('accounts'));
await readyMade.refresh();
attachKeyboard(radio, phone);

// For the panel around us, and for the browser tests.
window.bench = { radio, device, phone, server, readyMade };
window.parent.dispatchEvent(new CustomEvent('bench', { detail: window.bench }));

createRoot(document.getElementById('root')).render(<App radio={radio} />);
