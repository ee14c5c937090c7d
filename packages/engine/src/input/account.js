import { LONGEST_ACCOUNT_NAME, checkField } from './checkField.js';

const COMMON_FIELDS = ['txGain', 'rxGain', 'autoReconnect', 'name'];

/** Each protocol's typed fields. A default may rest on the fields before it. */
export const ACCOUNT_FIELDS = {
  iax2: [
    'host',
    'port',
    'username',
    'password',
    'nodeNumber',
    'callerId',
    'codec',
    ...COMMON_FIELDS
  ],
  usrp: [
    'host',
    'port',
    'usrpRxPort',
    'usrpPeer',
    'callerId',
    'dmrId',
    ...COMMON_FIELDS
  ]
};

const UNTYPED_FIELDS = ['id', 'createdAt', 'sortOrder'];

const isBlank = value => String(value ?? '').trim() === '';

/** A name for an account that was given none. */
export const defaultName = ({ protocol, nodeNumber, host }) =>
  nodeNumber && protocol !== 'usrp'
    ? `Node ${nodeNumber}`
    : (host ?? '').slice(0, LONGEST_ACCOUNT_NAME);

/**
 * Checks a whole account, password included. Gives `{ account }`, tidied and
 * with its defaults, or the first `{ field, error }`.
 */
export const checkAccount = given => {
  const { value: protocol, error } = checkField('protocol', given?.protocol);
  if (error) return { field: 'protocol', error };

  const account = { protocol };
  const defaults = { usrpPeer: 'plain' };
  for (const field of ACCOUNT_FIELDS[protocol]) {
    const fallback = field === 'name' ? defaultName(account) : defaults[field];
    const typed = isBlank(given[field]) ? fallback : given[field];
    const result = checkField(field, typed, account);
    if (result.error) return { field, error: result.error };
    if (result.value !== '') account[field] = result.value;
    Object.assign(defaults, result.also);
  }
  if (defaults.port && defaults.port !== account.port) {
    return {
      field: 'port',
      error: `The host ends in :${defaults.port}, but the port is ${account.port}. Keep one of them.`
    };
  }
  for (const field of UNTYPED_FIELDS) {
    if (given[field] !== undefined) account[field] = given[field];
  }
  return { account };
};
