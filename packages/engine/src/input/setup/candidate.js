import { FIELD_NAMES } from './finding.js';
import { ACCOUNT_FIELDS } from '../account.js';
import { checkField } from '../checkField.js';
import { DEFAULT_PORTS } from '../fields/port.js';

/**
 * Puts a finding through the rules for typed fields. A field that fails is kept
 * as undefined for now, so that no default or other value takes its place.
 */
export const checkFinding = ({ fields, notes: given }) => {
  const account = {};
  const notes = [...given];
  for (const [field, name] of Object.entries(FIELD_NAMES)) {
    if (!fields[field]) continue;
    const { value, also, warning, error } = checkField(
      field,
      fields[field],
      account
    );
    if (error) notes.push(`The ${name} in the text cannot be used. ${error}`);
    if (warning) notes.push(warning);
    if (value && account[field] && account[field] !== value) {
      notes.push(
        `The text gives the ${name} as both ${account[field]} and ${value}. Check which is right.`
      );
    }
    Object.assign(account, { [field]: value }, also);
  }
  return { account, notes };
};

const protocolOf = (account, named) => {
  if (account.protocol) return account.protocol;
  if (account.username || account.password) return 'iax2';
  if (account.usrpRxPort || named === 'usrp') return 'usrp';
  if (account.nodeNumber) return 'iax2';
  return (
    named ??
    Object.keys(DEFAULT_PORTS).find(
      each => DEFAULT_PORTS[each] === account.port
    )
  );
};

/** Settles the protocol, with the one `named` in the text as a hint, and port. */
export const completeCandidate = ({ account: given, notes }, named) => {
  const protocol = protocolOf(given, named);
  const fits = field => ACCOUNT_FIELDS[protocol]?.includes(field) ?? true;
  const account = {
    ...(protocol && { protocol }),
    ...Object.fromEntries(
      Object.entries(given).filter(([field, value]) => value && fits(field))
    )
  };
  return protocol === 'iax2' && !('port' in given)
    ? {
        account: { ...account, port: DEFAULT_PORTS.iax2 },
        notes: [
          ...notes,
          `The text gives no port, so this uses the usual ${DEFAULT_PORTS.iax2}.`
        ]
      }
    : { account, notes };
};
