import { finding, remark } from './finding.js';

const NOT_LOGINS = ['', 'general', 'radio', 'allstar-sys', 'allstar-public'];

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
    type === 'user' &&
      'This login only places calls. The node will refuse to register it, and the call works all the same.'
  );
};

/** For a stanza copied without its first line, which is read as prose. */
export const withoutClientHost = lines =>
  lines.some(line => /^type\s*=>?\s*(?:friend|user)\b/i.test(line))
    ? lines.filter(line => !/^(?:host|type)\s*=/i.test(line))
    : lines;

/** Each login in an iax.conf. Its `host` describes the client, so is not read. */
export const readIaxConf = sections => {
  const settingsOf = new Map([
    ...STOCK_TEMPLATES,
    ...sections.map(({ id, settings }) => [id, settings])
  ]);
  const firstIn = (ids, key) =>
    ids.map(id => settingsOf.get(id)?.get(key)).find(Boolean);
  const port = firstIn(['general', ''], 'bindport');

  const found = sections
    .filter(
      ({ id, parents }) => !NOT_LOGINS.includes(id) && !parents.includes('!')
    )
    .flatMap(stanza => {
      const setting = key =>
        stanza.settings.get(key) ??
        firstIn(stanza.parents.filter(Boolean), key);
      return readStanza(stanza, setting, port);
    });
  const isIaxConf = sections.some(
    ({ id, settings }) =>
      id && ['bindport', 'secret', 'type'].some(key => settings.has(key))
  );
  return found.length || !isIaxConf
    ? found
    : [
        remark(
          "This iax.conf holds no login for you. Ask the node's owner for your own stanza: a name in brackets, with its secret."
        )
      ];
};
