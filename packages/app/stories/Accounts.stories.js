const accounts = ['home', 'bridge', 'club', 'longest'];

const choose =
  item =>
  async ({ tap }) => {
    await tap('More for Home node');
    if (item) await tap(item);
  };

export default { title: 'Accounts' };

export const Empty = { args: { accounts: [] } };

export const Several = {
  args: {
    accounts,
    async prepare({ radio, advance, farEnd }) {
      await radio.call.connect('club');
      farEnd().drop({ title: 'No reply', advice: 'Check the host.' });
      await radio.call.connect('home');
      advance(500);
    }
  }
};

export const Menu = { args: { accounts, act: choose() } };
export const ConfirmDelete = { args: { accounts, act: choose('Delete') } };
export const DeleteBlocked = { args: { connect: true, act: choose('Delete') } };

export const MenuWhileKeyed = {
  args: {
    connect: true,
    prepare: ({ radio }) => radio.ptt.latch('screen'),
    act: choose()
  }
};

export const StorageProblems = {
  args: {
    accounts: [],
    stored: { accounts: '{"state":', macros: '{"version":99}' }
  }
};

export const Crashed = {
  args: {
    connect: true,
    routes: ['Station'],
    prepare: ({ radio }) => radio.stores.heard.setState({ overs: null })
  }
};
