import { LONGEST_ACCOUNT_NAME } from '@fullquiet/engine';
import noop from 'lodash/noop.js';
import { nanoid } from 'nanoid/non-secure';

import { createListEditor, withRow } from './editList.js';

const COPY = ' copy';

export const SECRETS_LOCKED =
  'The phone’s secure store could not be opened. Unlock the phone and try again.';

// By characters, as the field's rule counts, so that no emoji is cut in half.
const nameOfCopy = name =>
  [...name].slice(0, LONGEST_ACCOUNT_NAME - COPY.length).join('') + COPY;

const locked = () => ({ error: SECRETS_LOCKED });

/**
 * Accounts and their passwords live in two places that cannot be written
 * together. A password is written before its account and removed after it, so
 * a kill in between never leaves an account without one.
 */
export const createAccountActions = (data, secrets) => {
  const { stores } = data;
  const edit = createListEditor(data, 'accounts');

  const find = id => stores.accounts.getState().items.find(a => a.id === id);

  const putPassword = (id, password) =>
    password ? secrets.set(id, password) : secrets.remove(id);

  /** Without an id it adds; without a password it keeps the stored one. */
  const save = ({ password, ...fields }) =>
    edit(async (items, saveList) => {
      const {
        createdAt = new Date().toISOString(),
        sortOrder = Math.max(-1, ...items.map(a => a.sortOrder)) + 1
      } = find(fields.id) ?? {};
      const account = {
        createdAt,
        sortOrder,
        ...fields,
        id: fields.id ?? nanoid()
      };
      const { id } = account;
      // One that can no longer be decrypted must still be replaceable.
      const oldPassword = password && (await secrets.get(id).catch(() => null));
      if (password) await putPassword(id, password);

      const { error } = await saveList(withRow(items, account));
      if (error && password) await putPassword(id, oldPassword);
      if (error) return { error };
      // It may have been IAX2. A locked store must not fail a save that is done.
      if (account.protocol === 'usrp') await secrets.remove(id).catch(noop);
      return { id };
    }).catch(locked);

  const duplicate = async id => {
    const { createdAt, sortOrder, ...account } = find(id);
    const name = nameOfCopy(account.name);
    return secrets
      .get(id)
      .then(password => save({ ...account, id: null, name, password }), locked);
  };

  const remove = id =>
    edit(async (items, saveList) => {
      const result = await saveList(items.filter(a => a.id !== id));
      if (result.error) return result;
      stores.messages.setState(({ items: messages }) => ({
        items: messages.filter(({ accountId }) => accountId !== id)
      }));
      if (stores.settings.getState().selectedAccountId === id) {
        stores.settings.setState({ selectedAccountId: null });
      }
      await secrets.remove(id);
      return result;
    }).catch(() => ({
      error: 'The account is deleted, but its password could not be removed.'
    }));

  return { find, save, duplicate, remove };
};
