import last from 'lodash/last.js';
import remove from 'lodash/remove.js';

import { ACCOUNT_FIELDS } from '../account.js';
import { FIELD_NAMES, finding, remark } from './finding.js';
import { findMentions } from './mentions.js';

// A port given for one server says nothing of another's, and so on.
const BELONGS_TO = {
  port: 'host',
  usrpRxPort: 'host',
  password: 'username',
  callerId: 'username',
  name: 'host',
  protocol: 'host'
};

const ONLY_AN_ADDRESS = /^(?:[\w-]+\.)+(?:[a-z]{2,}|\d+\.\d+\.\d+)(?::\d+)?$/i;

// Beside "Node: 1999", "we link to node 2999" is chatter. A port never is.
const withoutChatter = mentions => {
  const settled = new Set(
    mentions.filter(({ sure }) => sure).map(({ field }) => field)
  );
  return mentions.filter(
    ({ field, sure }) => sure || field === 'port' || !settled.has(field)
  );
};

// A field that comes round again starts the next set of settings, which takes
// the rest of that paragraph with it.
const intoSets = mentions => {
  const sets = [[]];
  for (const mention of mentions) {
    const set = last(sets);
    const earlier = set.find(({ field }) => field === mention.field);
    const movesOn = ({ paragraph }) =>
      paragraph === mention.paragraph && paragraph !== earlier.paragraph;
    if (earlier) sets.push([...remove(set, movesOn), mention]);
    else set.push(mention);
  }
  return sets.filter(set => set.length);
};

// One server and three logins are three accounts on that server.
const sharedAmong = mentions => {
  const first = {};
  const varying = new Set();
  for (const mention of mentions) {
    first[mention.field] ??= mention;
    if (first[mention.field].value !== mention.value)
      varying.add(mention.field);
  }
  return Object.values(first)
    .filter(
      ({ field }) => !varying.has(field) && !varying.has(BELONGS_TO[field])
    )
    .map(mention =>
      varying.size
        ? {
            ...mention,
            sharedNote: `The text gives one ${FIELD_NAMES[mention.field]} for several choices. Check that it suits this one.`
          }
        : mention
    );
};

const toFinding = (set, shared) => {
  const has = wanted => set.some(({ field }) => field === wanted);
  const lacks = ({ field }) =>
    !has(field) && (!has('usrpRxPort') || ACCOUNT_FIELDS.usrp.includes(field));
  const mentions = [...set, ...shared.filter(lacks)];
  const { name, ...fields } = Object.fromEntries(
    mentions.map(({ field, value }) => [field, value])
  );
  // Softphones call the login the "account name"; radio apps mean a title.
  const nameIsLogin = name && !fields.username && !name.includes(' ');
  return finding(
    { ...fields, ...(name && { [nameIsLogin ? 'username' : 'name']: name }) },
    ...mentions.flatMap(({ note, sharedNote }) => [note, sharedNote]),
    mentions.some(({ field, sure }) => field === 'nodeNumber' && !sure) &&
      'Check that the node number is the one you log in to, and not one that it links to.',
    nameIsLogin && 'The account name was taken as the username.',
    fields.usrpRxPort &&
      fields.port &&
      fields.usrpRxPort !== fields.port &&
      "The ports were read from the phone's side. Swap them if the text means the bridge's."
  );
};

const remarkOnUnused = ({ field, value, foreign }) =>
  remark(
    foreign || field === 'password'
      ? `Another ${FIELD_NAMES[field]} in the text seems to be for something else, and was left out.`
      : `The text also mentions the ${FIELD_NAMES[field]} ${value}, which was left out.`
  );

/** Reads an e-mail, a chat message or a table by its labels. */
export const readProse = lines => {
  const whole = lines.join(' ').trim();
  if (ONLY_AN_ADDRESS.test(whole)) return [finding({ host: whole })];

  const all = findMentions(lines);
  const used = withoutChatter(all.filter(({ foreign }) => !foreign));
  const values = new Set(used.map(({ value }) => value));
  const shared = sharedAmong(used);
  return [
    ...intoSets(used).map(set => toFinding(set, shared)),
    ...all.filter(({ value }) => !values.has(value)).map(remarkOnUnused)
  ];
};
