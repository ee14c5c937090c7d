import { onTab } from './scene.js';
import { SAMPLE_DIRECTORY } from '../../../dev/samples.js';

const LINKED = [
  { nodeNumber: '1998', direct: true },
  { nodeNumber: '2345', mode: 'monitor', direct: true },
  { nodeNumber: 'N5CALL-P' }
];

const listing =
  nodes =>
  ({ farEnd, advance }) => {
    farEnd().nodes(nodes);
    advance(600);
  };

const prepare = async scene => {
  await scene.radio.favourites.add([
    { list: 'nodes', target: '1997', label: 'Sunday net' },
    { list: 'nodes', target: '1996', label: 'Parrot' }
  ]);
  listing(LINKED)(scene);
};

const acting = act => ({ args: { prepare, act } });

const importing = text => ({
  args: {
    routes: ['Lists'],
    prepare: ({ offerFile }) => offerFile('astdb.txt', text),
    act: ({ tap }) => tap(/Node directory/)
  }
});

export default {
  title: 'Nodes',
  args: { connect: true, directory: true, routes: onTab('nodes') }
};

export const Empty = {};
export const PlainUsrp = { args: { accounts: ['plain'] } };
export const Reconnecting = {
  args: { prepare: ({ phone }) => phone.setNetwork({ online: false }) }
};
export const Linked = acting();
export const PopUp = {
  args: { prepare, arrive: listing([...LINKED, '2346']) }
};
export const Search = acting(({ type }) => type('Search', 'anytown'));
export const NothingFound = {
  args: { directory: false, act: Search.args.act }
};
export const SecondLink = acting(({ tap }) => tap('Link 1997'));
export const ConfirmUnlink = acting(({ tap }) => tap('Unlink 1998'));
export const ConfirmRefresh = acting(({ tap }) => tap('Refresh'));

export const Thousand = {
  args: {
    prepare: listing(Array.from({ length: 1000 }, (_, n) => String(20000 + n)))
  }
};

export const Lists = { args: { prepare, routes: ['Lists'] } };
export const Imported = importing(`${SAMPLE_DIRECTORY}440.000|Anytown`);
export const ImportRefused = importing('<html>Not found</html>');
export const KeyboardOpen = { args: { ...Search.args, keyboard: true } };
