import { MESSAGE_LIMIT, checkField } from '@fullquiet/engine';
import truncate from 'lodash/truncate.js';
import { nanoid } from 'nanoid/non-secure';

import { NOT_CONNECTED } from './alerts.js';
import { createBatch } from './batch.js';
import { countOf } from './wording.js';

/** Over all accounts: Android reads at most about 2 MB under one key. */
export const MESSAGES_KEPT = 1000;
const LONGEST_SENDER = 20;

const cut = (text, length) => truncate(text, { length, omission: '…' });

export const createMessages = parts => {
  const { session, stores, alerts } = parts;

  const change = edit =>
    stores.messages.setState(({ items }) => ({ items: edit(items) }));

  const add = messages =>
    change(items => [...items, ...messages].slice(-MESSAGES_KEPT));

  const stamp = message => ({
    id: nanoid(),
    accountId: stores.call.getState().accountId,
    at: new Date().toISOString(),
    ...message
  });

  const receive = createBatch(parts, MESSAGES_KEPT, messages => {
    add(messages);
    const { from, body } = messages[messages.length - 1];
    const one = from ? `Message from ${from}` : 'Message';
    alerts.notify({
      title: messages.length > 1 ? countOf(messages.length, 'message') : one,
      text: body
    });
  });

  session.on('text', ({ from, body }) =>
    receive(
      stamp({
        direction: 'in',
        from: cut(from, LONGEST_SENDER) || undefined,
        body: cut(body, MESSAGE_LIMIT),
        unread: true
      })
    )
  );

  const deliver = async ({ id, body }) => {
    stores.outbox.setState(({ sending }) => ({ sending: [...sending, id] }));
    if (await session.sendText(body)) {
      change(items =>
        items.map(m => (m.id === id ? { ...m, unsent: false } : m))
      );
    } else {
      alerts.notify({ title: 'Message not sent', text: body, mood: 'bad' });
    }
    stores.outbox.setState(({ sending }) => ({
      sending: sending.filter(other => other !== id)
    }));
  };

  return {
    /** Gives `{ error }` if the text cannot go, else `{}`. */
    send(text) {
      const { value: body, error } = checkField('body', text);
      if (error) return { error };
      if (stores.call.getState().callState !== 'connected') {
        return { error: NOT_CONNECTED.title };
      }
      // Stored as unsent until the node has it, so a kill cannot make it look sent.
      const message = stamp({ direction: 'out', body, unsent: true });
      add([message]);
      deliver(message);
      return {};
    },

    keepDraft: (accountId, text) =>
      stores.outbox.setState(({ drafts }) => ({
        drafts: { ...drafts, [accountId]: text }
      })),

    markRead: accountId =>
      change(items =>
        items.map(m =>
          m.unread && m.accountId === accountId ? { ...m, unread: false } : m
        )
      )
  };
};
