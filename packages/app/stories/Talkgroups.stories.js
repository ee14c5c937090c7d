import { onTab } from './scene.js';
import { SAMPLE_TALKGROUPS } from '../../../dev/samples.js';

const prepare = async ({ radio, offerFile, farEnd, advance }) => {
  offerFile('DMR_node_list.txt', SAMPLE_TALKGROUPS);
  await radio.lists.importFile('talkgroups');
  await radio.favourites.add([
    { list: 'DMR', target: '9990#', label: 'Parrot' },
    { list: 'YSF', target: 'ysf.example.org:42000', label: 'Example room' }
  ]);
  farEnd().bridgeStatus({ mode: 'DMR', talkgroup: '91' });
  advance(600);
};

const acting = act => ({ args: { prepare, act } });

export default {
  title: 'Talkgroups',
  args: { accounts: ['bridge'], connect: true, routes: onTab('nodes') }
};

export const NotConnected = { args: { connect: false } };
export const Tuned = acting();
export const ChangingMode = acting(({ tap }) => tap('Tune Example room'));
export const Search = acting(({ type }) => type('Search', 'wide'));

const sendMenu = ({ farEnd, advance }) => {
  const items = ['Network one', 'Network two'].map((label, n) => ({
    label,
    dialString: `*NET${n}`
  }));
  farEnd().emit('bridgeMenu', { items, open: true });
  advance(100);
};

export const BridgeMenu = { args: { prepare, arrive: sendMenu } };
