import { attachBrowserAudio } from './browserAudio.js';
import { createBrowserNet } from './browserNet.js';
import { createStandInDevice } from './standInDevice.js';

const FILES = 'files';

const localShelf = prefix => ({
  get: async key => localStorage.getItem(prefix + key),
  set: async (key, text) => localStorage.setItem(prefix + key, text),
  remove: async key => localStorage.removeItem(prefix + key)
});

// A directory is too large for localStorage.
const fileShelf = {
  get: async name =>
    (await (await caches.open(FILES)).match(name))?.text() ?? null,
  set: async (name, text) =>
    (await caches.open(FILES)).put(name, new Response(text))
};

const pickFile = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      onchange: () => resolve(input.files[0]),
      oncancel: () => resolve(null)
    });
    input.click();
  });

export const createBrowserDevice = server => {
  const { device, phone } = createStandInDevice({
    now: () => performance.now(),
    net: createBrowserNet(server),
    storage: localShelf(''),
    secrets: localShelf('secure-store/'),
    files: fileShelf
  });
  attachBrowserAudio({ device, phone });
  server.on('stopped', () => phone.setNetwork({ online: false, type: 'none' }));
  device.files.pick = pickFile;
  device.clipboard = {
    read: () => navigator.clipboard.readText(),
    write: text => navigator.clipboard.writeText(text)
  };
  return { device, phone };
};

export const wipeBrowserDevice = () => {
  localStorage.clear();
  return caches.delete(FILES);
};
