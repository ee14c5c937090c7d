import { onTab } from './scene.js';

export default {
  title: 'Messages',
  args: { connect: true, routes: onTab('messages') }
};

export const Empty = {};
export const OverUsrp = { args: { accounts: ['plain'] } };

export const Conversation = {
  args: {
    prepare({ radio, farEnd, advance }) {
      farEnd().text('1998', 'Net starts in five minutes');
      advance(600);
      radio.messages.send('Listening, mobile');
      farEnd().text('1999', 'QSY 2');
      advance(600);
    }
  }
};

export const Unread = {
  args: {
    routes: onTab('talk'),
    arrive({ farEnd, advance }) {
      farEnd().text('N1CALL', 'The longest message that fits. '.repeat(8));
      advance(100);
    }
  }
};

export const Full = {
  args: {
    prepare({ farEnd, advance }) {
      for (let n = 1; n <= 1000; n++) farEnd().text('1998', `Check-in ${n}`);
      advance(100);
    }
  }
};

export const TooLong = {
  args: {
    async act({ type, tap }) {
      await type('Message', 'CQ '.repeat(100));
      await tap('Send message');
    }
  }
};

export const KeyboardOpen = { args: { ...Conversation.args, keyboard: true } };
