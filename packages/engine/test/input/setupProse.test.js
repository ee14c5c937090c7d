import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseSetup, readSetup } from '../../src/input/index.js';

const CLUB = {
  protocol: 'iax2',
  host: 'node.example.org',
  port: 4570,
  nodeNumber: '1999',
  username: 'n0call',
  password: 'Ex4mple!9'
};
const ROWS = [
  ['Server', CLUB.host],
  ['Port', CLUB.port],
  ['Node', CLUB.nodeNumber],
  ['Username', CLUB.username],
  ['Password', CLUB.password]
];

const down = (write, joint = '\n') =>
  ROWS.map(row => write(...row)).join(joint);
const across = joint => [0, 1].map(at => ROWS.map(row => row[at]).join(joint));
const FORM = down((label, value) => `${label}: ${value}`);

const notesOn = text => {
  const { candidates, notes } = readSetup(text);
  return [...notes, ...candidates.flatMap(each => each.notes)].join('\n');
};

const LAYOUTS = [
  'Hi! Server: node.example.org (port 4570). Node # 1999. User name - n0call. Password: “Ex4mple!9”. Net on 146.520 at 1930. 73, admin@example.org',
  ...[
    ': ',
    ':',
    ' : ',
    ' = ',
    '=',
    ' => ',
    ' - ',
    ' – ',
    '\t',
    ' ',
    '     ',
    ',',
    ';',
    ' ..... ',
    ':\u00a0',
    ':\n',
    '\n',
    ':\r\n\r\n'
  ].map(joint => down((label, value) => label + joint + value)),
  down((label, value) => `> • ${label.toUpperCase()}: ${value}\u200b`),
  down((label, value) => `1. Your ${label}: '${value}'`),
  down((label, value) => `- **${label}:** \`${value}\``),
  down((label, value) => `*${label}*: **${value}**`),
  down((label, value) => `IAX_${label.toUpperCase()}="${value}"`),
  down((label, value) => `${label} (as shown): ${value}`),
  ...[' ', ', ', ' | ', ' / ', '; '].map(joint =>
    down((label, value) => `${label}: ${value}`, joint)
  ),
  `| Setting | Value |\n|---|---|\n${down((label, value) => `| ${label} | ${value} |`)}`,
  ...['\t', ',', ';', '   ', ' '].map(joint => across(joint).join('\n')),
  `| ${across(' | ').join(' |\n|---|---|---|---|---|\n| ')} |`,
  JSON.stringify(CLUB),
  JSON.stringify(CLUB, null, 2),
  'Password: Ex4mple!9 Login: n0call IP: node.example.org:4570 ASL 1999',
  'Hostname/IP: node.example.org<http://node.example.org>\nIAX port: UDP 4570\nAllStar node number: #1999\nUser/password: n0call / Ex4mple!9',
  'Your username is n0call and the password for your account is\n"Ex4mple!9". The server is at node.example.org, on UDP port\n4570, and our node number is 1999. The password is case sensitive.',
  'Set the host to node.example.org, port 4570, and log in to node 1999 with user n0call and pw Ex4mple!9',
  'Connect to node.example.org on port 4570 and log in as n0call with the secret Ex4mple!9 to reach node 1999.',
  `From: Club server <admin@mail.example.net>\nTo: user@example.net\nSubject: Your node login\n\nLogin details:\n${FORM}\n\nE-mail address: admin@example.net\nAddress: 12 Example Street`,
  `Here is your login - it’s ready. The old account - gone for good.\n${FORM}`,
  'Server & port: node.example.org:4570<br>Node #1999<br>Username and password: n0call / Ex4mple!9',
  'Host - node.example.org Port - 4570\nUser for node 1999: n0call\nPassword for node 1999: Ex4mple!9\nNode: 1999',
  `Name,Server,Port,Node,User,Secret\n"Pat, at home",node.example.org,4570,1999,n0call,Ex4mple!9\n,Total,,,,`,
  `Account details\nServer settings\n${FORM}\nPassword reset`,
  `${FORM}\n\nOn Monday you wrote:\n${FORM.replace(/^/gm, '> ')}`,
  `${FORM} (case sensitive)\nEchoLink node: 123456\nSSH port: 222\nAllmon password: Other1\nWe link to node 2999 on Sundays.`
];

for (const text of LAYOUTS) {
  test(`reads ${JSON.stringify(text).slice(0, 60)}`, () => {
    assert.deepEqual(parseSetup(text), [CLUB]);
  });
}

test('has nothing to say about a clear text', () => {
  assert.equal(notesOn(LAYOUTS[0]) + notesOn(FORM), '');
});

test('keeps what may be part of a password, and points it out', () => {
  for (const [written, password, note] of [
    ['Ex4mple!9. Net on 146.520.', 'Ex4mple!9.', /ends in "\."/],
    ['Ex4mple!', 'Ex4mple!', /ends in "!"/],
    ['Ex4mple p#ss=@:/', 'Ex4mple p#ss=@:/', /spaces/],
    ['Ex4mple - keep it safe', 'Ex4mple', /where it ends/],
    ['user:port=1;x', 'user:port=1;x', /^The text gives no port/],
    ['secret', 'secret', /^The text gives no port/]
  ]) {
    const text = `Password: ${written}`;
    assert.deepEqual(parseSetup(text), [
      { protocol: 'iax2', port: 4569, password }
    ]);
    assert.match(notesOn(text), note);
  }
});

test('asks for a login that the text only describes', () => {
  const { username, password, ...place } = CLUB;
  for (const words of [
    'sent separately',
    '********',
    '<your password>',
    '(by text)',
    '',
    '\n\nThanks,\nPat'
  ]) {
    const text = FORM.replace(password, words).replace(
      username,
      'your callsign'
    );
    assert.deepEqual(parseSetup(text), [place], words);
  }
});

test('asks for a value that breaks the rules, and says why', () => {
  const text = FORM.replace('4570', '70000').replace('1999', '*31999');
  const { port, nodeNumber, ...rest } = CLUB;
  assert.deepEqual(parseSetup(text), [rest]);
  assert.match(notesOn(text), /Port 1–65535[^]*link command/);
});

test('never keeps just the leading digits, or the first choice unsaid', () => {
  assert.equal(parseSetup(FORM.replace('4570', '45 70'))[0].port, undefined);
  assert.match(
    notesOn(FORM.replace('1999', '1999 or 1998')),
    /more than one node number/
  );
  assert.match(
    notesOn(FORM.replace('n0call', 'pat smith')),
    /follows the username/
  );
});

test('takes a # as part of a password, and a plain word before a label', () => {
  for (const text of [
    'User: pat\nPassword:\n#1pass',
    'user pat password #1pass'
  ]) {
    assert.deepEqual(parseSetup(text), [
      { protocol: 'iax2', port: 4569, username: 'pat', password: '#1pass' }
    ]);
  }
});

test('reads a note that only looks like iax.conf by its labels', () => {
  const text = `[Home]\n${FORM.replace(/:/g, ' =').replace('Password', 'secret')}`;
  assert.deepEqual(parseSetup(text), [CLUB]);
});

test('says what it left out', () => {
  assert.match(
    notesOn(`${FORM}\nWe link to node 2999.`),
    /also mentions the node number 2999/
  );
  assert.match(
    notesOn(`${FORM}\nWeb portal password: Other1`),
    /Another password/
  );
});

test('offers each login on one server', () => {
  const other = { ...CLUB, username: 'n0call-m', password: 'Other1' };
  assert.deepEqual(parseSetup(`${FORM}\n\nUser: n0call-m\nSecret: Other1`), [
    CLUB,
    other
  ]);
  assert.deepEqual(
    parseSetup(
      'Host: node.example.org:4570\nNode: 1999\n\nMember\tLogin\tSecret\nPat\tn0call\tEx4mple!9\nSam\tn0call-m\tOther1'
    ),
    [CLUB, other]
  );
});

test("lends no server another's port, and no user another's password", () => {
  assert.deepEqual(
    parseSetup(`${FORM}\n\nServer: hub.example.org\nNode: 1998\nUser: guest`),
    [
      CLUB,
      {
        protocol: 'iax2',
        host: 'hub.example.org',
        port: 4569,
        nodeNumber: '1998',
        username: 'guest'
      }
    ]
  );
});

test('reads a bridge from its labels', () => {
  const text =
    'Host: dvs.example.org\nTX port: 34001\nRX port: 32001\nCallsign: n0call\nDMR ID: 123 4567';
  const bridge = { protocol: 'usrp', host: 'dvs.example.org' };
  assert.deepEqual(parseSetup(text), [
    {
      ...bridge,
      port: 34001,
      usrpRxPort: 32001,
      callerId: 'N0CALL',
      dmrId: '1234567'
    }
  ]);
  assert.match(notesOn(text), /phone's side/);
  assert.deepEqual(parseSetup('USRP server dvs.example.org, port 50000'), [
    { ...bridge, port: 50000 }
  ]);
  assert.deepEqual(
    parseSetup(`${FORM}\n\n${text}`).map(({ protocol }) => protocol),
    ['iax2', 'usrp']
  );
});

test('leaves the protocol open when nothing tells it', () => {
  assert.deepEqual(parseSetup('node.example.org:4570\n'), [
    { host: 'node.example.org', port: 4570 }
  ]);
});

test('makes nothing of bare numbers, senders or small talk', () => {
  for (const text of [
    'Net on 146.520 at 1930. 73, admin@example.org',
    'The server is down and my password is wrong. Pass it on to the user group.',
    'Does it do IAX2/USRP? See https://www.example.org/node/1999?user=n0call',
    '146.520'
  ]) {
    assert.match(readSetup(text).error, /No settings were found/, text);
  }
  assert.match(readSetup(' \n').error, /nothing to read/);
});

test('refuses a paste that is too large', () => {
  assert.match(readSetup(FORM + ' '.repeat(256 * 1024)).error, /256 kB/);
  assert.match(readSetup(FORM + 'é'.repeat(128 * 1024)).error, /256 kB/);
  const logins = Array.from({ length: 201 }, (_, n) => `User: u${n}`);
  assert.match(readSetup(logins.join('\n')).error, /over 200 accounts/);
});
