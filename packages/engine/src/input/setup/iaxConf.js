import { finding, remark } from './finding.js';

const NOT_LOGINS = ['general', 'radio', 'allstar-sys', 'allstar-public'];
const NO_LOGIN =
  "This iax.conf holds no login for you. Ask the node's owner for your own stanza: a name in brackets, with its secret.";

// A stanza is mostly pasted without the stock template that it builds on.
const STOCK_TEMPLATES = [
  ['iaxclient', new Map([['type', 'friend']])],
  ['iaxrpt', new Map([['type', 'user']])]
];

const readStanza = ({ name }, setting, port) => {
  const type = setting('type')?.toLowerCase();
  const password = setting('secret');
  if (!password && type !== 'friend' && type !== 'user') return [];
  if (type === 'peer') {
    return remark(
      `[${name}] is for calls that the node makes, not for logging in to it.`
    );
  }
  if (setting('read') || setting('write')) {
    return remark(
      `[${name}] is a login for managing the node. Yours is in iax.conf.`
    );
  }
  return finding(
    {
      protocol: 'iax2',
      port,
      username: name,
      password,
      callerId: setting('callerid')
    },
    (setting('username') ?? name) !== name &&
      `The node goes by the name in brackets, so the username is ${name}.`,
    /^["']|\s#/.test(password) &&
      'The node counts quotes and # as part of a secret, so they were kept.',
    type === 'user' &&
      'This login only places calls. The node will refuse to register it, and the call works all the same.'
  );
};

/** For a stanza copied without its first line, which is read as prose. */
export const withoutClientHost = lines =>
  lines.some(line => /^type\s*=>?\s*(?:friend|user)\b/i.test(line))
    ? lines.filter(line => !/^(?:host|type)\s*=/i.test(line))
    : lines;

const isFromIaxConf = ({ id, parents, settings }) => {
  if (!id) return false;
  if (/^iax/.test(parents[0]) || settings.has('bindport')) return true;
  if (/^(?:friend|user|peer)$/i.test(settings.get('type'))) return true;
  // Someone's own note may have a secret too, beside keys that Asterisk lacks.
  return (
    settings.has('secret') && !settings.has('node') && !settings.has('server')
  );
};

const isLogin = ({ id, parents }) =>
  !NOT_LOGINS.includes(id) && !parents.includes('!');

/** Each login in an iax.conf. Its `host` describes the client, so is not read. */
export const readIaxConf = sections => {
  const settingsOf = new Map([
    ...STOCK_TEMPLATES,
    ...sections.map(({ id, settings }) => [id, settings])
  ]);
  const firstIn = (ids, key) =>
    ids.map(id => settingsOf.get(id)?.get(key)).find(Boolean);
  const port = firstIn(['general', ''], 'bindport');

  const stanzas = sections.filter(isFromIaxConf);
  const found = stanzas.filter(isLogin).flatMap(stanza => {
    const setting = key =>
      stanza.settings.get(key) ?? firstIn(stanza.parents, key);
    return readStanza(stanza, setting, port);
  });
  return found.length || !stanzas.length ? found : [remark(NO_LOGIN)];
};
