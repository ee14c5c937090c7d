import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  checkDigits,
  checkField,
  suggestedRxPort
} from '../../src/input/index.js';

const titleOf = typed => JSON.stringify(typed).slice(0, 50);

const field = (name, cases, context = { protocol: 'iax2' }) => {
  const takes = (typed, value, { also, warning } = {}) =>
    test(`takes ${titleOf(typed)}`, () => {
      const { warning: warned = '', ...rest } = checkField(
        name,
        typed,
        context
      );
      assert.deepEqual(rest, { value, ...(also && { also }) });
      assert.match(warned, warning ?? /^$/);
    });
  const refuses = (typed, reason, suggestion) =>
    test(`refuses ${titleOf(typed)}`, () => {
      const { error, ...rest } = checkField(name, typed, context);
      assert.deepEqual(rest, suggestion ? { suggestion } : {});
      assert.match(error, reason);
    });
  describe(`${name} for ${context.protocol}`, () => cases({ takes, refuses }));
};

field('host', ({ takes, refuses }) => {
  const local = { warning: /works only on that network or its VPN/ };
  const port = { also: { port: 4570 } };
  takes('Node.Example.ORG.', 'node.example.org');
  takes('\u200b\u00a0node.example.org\u200e\r\n', 'node.example.org');
  takes('http://node.example.org/allmon3/', 'node.example.org');
  takes('https://node.example.org:8443/?node=1999', 'node.example.org');
  takes('node.example.org:4570', 'node.example.org', port);
  takes('iax://192.0.2.7:4570/', '192.0.2.7', port);
  takes('192.000.002.010', '192.0.2.10');
  takes('2999.nodes.allstarlink.org', '2999.nodes.allstarlink.org');
  takes('192.168.1.50', '192.168.1.50', local);
  takes('node1999.local', 'node1999.local', local);
  takes('172.32.0.1', '172.32.0.1');
  takes('127.0.0.1', '127.0.0.1', { warning: /this is the phone itself/ });
  refuses('', /Enter a host/);
  refuses('192.0.2.300', /0–255.*300/);
  refuses('192.0.2', /four numbers/);
  refuses('192.0.2.1O', /four numbers/);
  refuses('0.0.0.0', /No machine/);
  refuses('192,0,2,7', /comma/, '192.0.2.7');
  refuses('node. example.org', /space/, 'node.example.org');
  refuses('node.example.org 4570', /space/, 'node.example.org:4570');
  refuses('node.example.org/allmon3', /"\/"/, 'node.example.org');
  refuses('my node', /space/);
  refuses('-node.example.org', /not a host name/);
  refuses('2001:db8::7', /IPv6/);
  refuses('node.example.org:70000', /^Port 1–65535$/);
  refuses('1999', /node number.*private.*address/);
  refuses('2999', /node number.*may not be 4569/, '2999.nodes.allstarlink.org');
});

field('port', ({ takes, refuses }) => {
  for (const typed of [' 4569 ', ':4569', '4569/udp', 'UDP 4569', '', 4569]) {
    takes(typed, 4569);
  }
  takes('UDP port: 65535', 65535);
  for (const typed of [
    '0',
    '70000',
    '45 69',
    '4569-4570',
    '45.69',
    '1e3',
    '-1'
  ]) {
    refuses(typed, /^Port 1–65535$/);
  }
});

field('port', ({ takes }) => takes('', 34001), { protocol: 'usrp' });

field(
  'usrpRxPort',
  ({ takes, refuses }) => {
    takes('', 32001);
    takes('50001/udp', 50001);
    refuses('65536', /^Port 1–65535$/);
  },
  { protocol: 'usrp' }
);

test('offers 32001 to receive for port 34001, else the port itself', () => {
  assert.deepEqual(
    [34001, '34001', 50000].map(suggestedRxPort),
    [32001, 32001, 50000]
  );
});

field('nodeNumber', ({ takes, refuses }) => {
  for (const typed of [
    'Node 1999',
    '#1999',
    'ASL 1999',
    'ASL3 node # 1999',
    1999
  ]) {
    takes(typed, '1999');
  }
  takes('ASL31999', '31999');
  takes('19', '19', { warning: /4 to 6 digits/ });
  takes('EchoLink 1234', '3001234', { warning: /EchoLink/ });
  refuses('*31999', /link command/, '1999');
  refuses('*813 1999', /link command/, '1999');
  for (const typed of ['N0CALL', '19O9', '12345678', '1998 1999', '']) {
    refuses(typed, /1–7 digits/);
  }
});

field('callerId', ({ takes, refuses }) => {
  takes('n0call', 'N0CALL');
  takes('NØCALL', 'N0CALL');
  takes('n0call/m', 'N0CALL/M');
  takes('n0call-p', 'N0CALL-P');
  takes('ve3/n0call mobile', 'VE3/N0CALL mobile');
  takes('Bjørn n0call', 'Bjørn N0CALL');
  takes('"N0CALL" <0>', 'N0CALL');
  takes('“n0call” <0>', 'N0CALL');
  takes('Club shack', 'Club shack', { warning: /not look like a callsign/ });
  takes('', '', { warning: /Add your callsign/ });
  refuses('N'.repeat(41), /at most 40/);
});

field('username', ({ takes, refuses }) => {
  takes(' n0call-m ', 'n0call-m');
  refuses('\u200b', /Enter the username/);
});

field('username', ({ takes }) => takes('', ''), { protocol: 'usrp' });

field('password', ({ takes, refuses }) => {
  takes('Ex4mple p#ss=@:/\r\n', 'Ex4mple p#ss=@:/');
  takes('"two  spaces".', '"two  spaces".');
  refuses('', /Enter the password/);
  refuses('x'.repeat(100000), /too long/);
});

field('dmrId', ({ takes, refuses }) => {
  takes('123 4567', '1234567');
  takes('', '');
  takes('123456', '123456', { warning: /7 digits/ });
  refuses('123456701', /hotspot suffix/, '1234567');
  refuses('N0CALL', /7 digits/);
});

field('digits', ({ takes, refuses }) => {
  takes('*3 1999', '*3 1999');
  takes('*a1', '*A1');
  refuses('*3<node>', /"<" \(character 3\)/);
  refuses('connect 1999', /"o" \(character 2\)/);
  refuses(' ', /Enter the digits/);
  refuses('1'.repeat(33), /at most 32/);
});

test('digits are sent whole and without spaces, or not at all', () => {
  assert.deepEqual(checkDigits('*3 1999'), { value: '*31999' });
  assert.deepEqual(checkDigits('*a1'), { value: '*A1' });
  assert.deepEqual(Object.keys(checkDigits('*3<node>')), ['error']);
  assert.deepEqual(Object.keys(checkDigits('*DMR')), ['error']);
});

field('rxGain', ({ takes, refuses }) => {
  takes('+6 dB', 6);
  takes('−20', -20);
  takes('-1,5', -1.5);
  takes('-0.0000006', 0);
  takes('', 0);
  for (const typed of ['20.5', '-21', 'loud', '1e1'])
    refuses(typed, /−20 to \+20/);
});

field('pttTimeoutSec', ({ takes, refuses }) => {
  for (const typed of ['180', '180 s', '3 min', '3:00', '']) takes(typed, 180);
  takes(0, 0, { warning: /cut you off/ });
  takes('600', 600, { warning: /cut you off/ });
  for (const typed of ['601', '-1', '1.5', 'long']) refuses(typed, /0–600/);
});

field('name', ({ takes, refuses }) => {
  takes(' Home\nnode ', 'Home node');
  takes('📻'.repeat(32), '📻'.repeat(32));
  refuses('n'.repeat(33), /at most 32/);
  refuses('', /Enter the name/);
});

field('label', ({ takes, refuses }) => {
  takes('Link <hub>', 'Link <hub>');
  refuses('n'.repeat(21), /at most 20/);
});

field('protocol', ({ takes, refuses }) => {
  takes('IAX', 'iax2');
  takes('USRP', 'usrp');
  refuses('sip', /IAX2 or USRP/);
});

field('codec', ({ takes, refuses }) => {
  takes('µ-law', 'ulaw');
  takes('GSM', 'gsm');
  refuses('opus', /ulaw or gsm/);
});

field('usrpPeer', ({ takes, refuses }) => {
  takes('Bridge', 'bridge');
  refuses('', /Choose/);
});

field('intentAction', ({ takes, refuses }) => {
  takes(' com.example.PTT.down\n', 'com.example.PTT.down');
  takes('', '');
  refuses('com. example.PTT', /no spaces/);
});

field('body', ({ takes, refuses }) => {
  takes(' QSY 2 ', 'QSY 2');
  refuses('', /message/);
  refuses('x'.repeat(256), /255/);
});
