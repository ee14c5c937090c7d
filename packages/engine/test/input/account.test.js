import assert from 'node:assert/strict';
import { test } from 'node:test';

import { checkAccount } from '../../src/input/index.js';

const NODE = {
  protocol: 'iax2',
  host: 'node.example.org',
  username: 'n0call',
  password: 'Ex4mple',
  nodeNumber: '1999'
};
const DEFAULTS = { txGain: 0, rxGain: 0, autoReconnect: true };

test('fills in the defaults of a node account', () => {
  assert.deepEqual(checkAccount({ ...NODE, usrpRxPort: 32001, callerId: '' }), {
    account: {
      ...NODE,
      ...DEFAULTS,
      name: 'Node 1999',
      port: 4569,
      codec: 'ulaw'
    }
  });
});

test('fills in the defaults of a USRP account, and drops the login', () => {
  assert.deepEqual(
    checkAccount({ ...NODE, protocol: 'usrp', port: '50000' }).account,
    {
      ...DEFAULTS,
      protocol: 'usrp',
      name: 'node.example.org',
      host: 'node.example.org',
      port: 50000,
      usrpRxPort: 50000,
      usrpPeer: 'plain'
    }
  );
});

test('takes numbers or strings, and passes untyped fields through', () => {
  const kept = {
    id: 'a1',
    createdAt: '2026-01-02',
    sortOrder: 0,
    name: 'Home',
    autoReconnect: false
  };
  const { account } = checkAccount({
    ...NODE,
    ...kept,
    nodeNumber: 1999,
    rxGain: '-6'
  });
  assert.deepEqual(account, {
    ...checkAccount(NODE).account,
    ...kept,
    rxGain: -6
  });
  assert.deepEqual(checkAccount(account), { account });
});

test('takes a port typed after the host, unless another is given', () => {
  const given = { ...NODE, host: 'node.example.org:4570' };
  assert.equal(checkAccount(given).account.port, 4570);
  assert.match(checkAccount({ ...given, port: 4569 }).error, /4570.*4569/);
});

test('names the first field that is wrong', () => {
  assert.deepEqual(checkAccount({ ...NODE, port: 0, password: '' }), {
    field: 'port',
    error: 'Port 1–65535'
  });
  assert.equal(checkAccount({ ...NODE, password: null }).field, 'password');
  assert.equal(checkAccount(null).field, 'protocol');
});
