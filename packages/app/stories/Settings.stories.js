import { onTab } from './scene.js';

export default { title: 'Settings' };

export const Alone = { args: { accounts: [], routes: ['Settings'] } };

export const Connected = {
  args: {
    routes: onTab('settings'),
    async prepare({ radio, phone, advance }) {
      phone.set({ denied: ['notifications'] });
      await radio.call.connect('home');
      advance(500);
    }
  }
};

export const Hardware = { args: { routes: ['Hardware'] } };

export const HardwareTested = {
  args: {
    routes: ['Hardware'],
    settings: { hwKeyCode: 230, intentPreset: 'generic' },
    arrive: ({ phone }) =>
      [true, false].forEach(down => phone.pressKey(230, down))
  }
};

export const HandsetList = {
  args: { routes: ['Hardware'], act: ({ tap }) => tap(/^Handset:/) }
};
export const Log = {
  args: { routes: ['Log'], connect: true, rejectLogin: true }
};
