import { SECRETS_LOCKED } from '../store/accounts.js';

const PASSWORD_LOCKED = {
  code: 'passwordLocked',
  title: 'Password unavailable',
  advice: SECRETS_LOCKED
};

export const PASSWORD_MISSING = {
  code: 'passwordMissing',
  title: 'Password needed',
  advice: 'The phone’s secure store no longer has it. Enter it again.',
  field: 'password'
};

/** Gives `{ password }`, the account's own or else the stored one, or `{ fault }`. */
export const findPassword = async (secrets, { id, protocol, password }) => {
  if (protocol !== 'iax2' || password) return { password };
  return secrets.get(id).then(
    stored => (stored ? { password: stored } : { fault: PASSWORD_MISSING }),
    () => ({ fault: PASSWORD_LOCKED })
  );
};
