// What people call each field. A space stands for one, none, `_` or `-`, and
// where two labels start alike the longer comes first.
const LABELS = [
  ['usrpRxPort', '(?:rx|receive|listen(?:ing)?|local) port'],
  [
    'port',
    '(?:(?:tx|transmit|send|server|host|node|udp) )?port(?: number| no\\.?)?|udp'
  ],
  [
    'password',
    '(?:(?:user|account|login) )?(?:pass word|pass phrase|pass code|passwd|pass|pwd|pw|secret)'
  ],
  ['callerId', 'caller id(?: name)?|cid(?: name)?|call sign'],
  ['dmrId', '(?:dmr|radio|subscriber|ccs7) id'],
  ['name', '(?:account|profile|connection) name'],
  ['username', '(?:user|log in|log on)(?: name| id)?|account'],
  [
    'host',
    '(?:(?:server|host|node) )?(?:ip address|address|ip)|(?:server|host)(?:[:/]| (?:&|and) )port|(?:server|host|domain)(?: name)?|d?dns|fqdn|connect to(?=\\s\\S+\\.\\w)'
  ],
  [
    'nodeNumber',
    'nodes?(?: numbers?| num| no\\.?| id)?|extension|(?:asl|all star(?: link)?)(?: number)?(?=[\\s:#]+\\d)'
  ],
  ['protocol', 'protocol']
].map(([field, words]) => [field, words.replace(/ /g, '[ _-]?')]);

export const LABELLED_FIELDS = LABELS.length;

const ANY_LABEL = `(?:(?:iax2?|usrp|asl)[ _-]?)?(?:${LABELS.map(([, words]) => `(${words})`).join('|')})`;

const WHOLE_LABEL = new RegExp(
  `^[*"]*${ANY_LABEL}(?: ?#| \\(.*\\))?[*":]*$`,
  'i'
);

// Not the "node" of node.example.org, nor the "user" of user@example.org.
const LABEL_IN_TEXT = new RegExp(
  `(?:^-?|[^\\w.@-])${ANY_LABEL}(?![\\w@]|[.-]\\w)`,
  'gi'
);

const fieldOf = match => LABELS[match.slice(1).findIndex(Boolean)][0];

/** The field that a whole text, such as a column's heading, is a label of. */
export const fieldLabelled = text => {
  const match = WHOLE_LABEL.exec(text);
  return match && fieldOf(match);
};

/** The first label from an offset on, as `{ field, start, end }`. */
export const nextLabel = (line, from = 0) => {
  LABEL_IN_TEXT.lastIndex = from;
  const match = LABEL_IN_TEXT.exec(line);
  return (
    match && {
      field: fieldOf(match),
      start: match.index,
      end: LABEL_IN_TEXT.lastIndex
    }
  );
};
