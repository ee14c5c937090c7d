import { FRAME_MS } from '@fullquiet/engine';
import { Buffer } from 'buffer';

import { createStandInDevice } from '../../../dev/device/standInDevice.js';
import { createFakeTransport } from '../../../dev/fakeTransport.js';
import { SAMPLE_ACCOUNTS, SAMPLE_DIRECTORY } from '../../../dev/samples.js';
import { generateVoice } from '../../../dev/sound/voice.js';
import { createRadio } from '../src/radio/index.js';

/**
 * A story is the whole app over the fake transport. Its `args`:
 *
 *     accounts     Keys of SAMPLE_ACCOUNTS; the first is selected
 *     stored       What storage holds before the app starts
 *     settings, directory, connect, rejectLogin
 *     routes       The screens above Accounts: names, or [name, params]
 *     prepare      Runs before the screens are drawn
 *     arrive       Runs after: what comes from outside
 *     act          Runs last: what the operator does, by `tap` and `type`
 *     keyboard     Covers half the screen, as an open keyboard does
 *     frozen       Stops the clock, to hold a state that would pass
 */
export const setScene = async ({
  accounts = ['home'],
  stored = {},
  settings,
  directory,
  connect,
  rejectLogin,
  routes = [],
  prepare
}) => {
  let clock = 0;
  let transport;
  const now = () => clock;
  const fake = () => (transport = createFakeTransport({ now, rejectLogin }));
  const { device, phone } = createStandInDevice({ now });
  for (const entry of Object.entries(stored))
    await device.storage.setItem(...entry);
  const radio = createRadio(device, {
    transports: { iax2: fake, usrp: fake },
    comingSoon: true
  });

  const vowel = generateVoice(1, 1).slice(2400, 2560);
  const tick = () => {
    clock += FRAME_MS;
    phone.speak(vowel);
    phone.tick();
  };

  const advance = ms => {
    for (const end = clock + ms; clock < end;) tick();
  };

  const scene = {
    radio,
    phone,
    tick,
    advance,
    farEnd: () => transport.farEnd,
    sent: () => transport.sent,
    routes: ['Accounts', ...routes].map(route => {
      const [name, params] = [route].flat();
      return { name, params };
    }),

    hear(talker, seconds, forMs = seconds * 1000 + 1500) {
      transport.farEnd.play(generateVoice(seconds, seconds));
      // A bridge names its talker before the speech, a node during it.
      advance(talker?.dmrId ? 0 : 900);
      if (talker) transport.farEnd.talker(talker);
      advance(forMs);
    },

    offerFile(name, text) {
      const bytes = Buffer.from(text);
      phone.set({
        pickedFile: { name, size: bytes.length, bytes: async () => bytes }
      });
    }
  };

  await radio.ready;
  if (directory) {
    scene.offerFile('astdb.txt', SAMPLE_DIRECTORY);
    await radio.lists.importFile('directory');
  }
  for (const id of accounts)
    await radio.accounts.save({ id, ...SAMPLE_ACCOUNTS[id] });
  radio.changeSettings({ selectedAccountId: accounts[0] ?? null, ...settings });
  if (connect) {
    await radio.call.connect(accounts[0]);
    advance(200);
    transport.farEnd.emit('health', { rttMs: 48, missedKeepAlives: 0 });
    advance(1000);
  }
  await prepare?.(scene);
  return scene;
};

/** The routes that open one of the five tabs. */
export const onTab = tab => [['Station', { tab }]];
