import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';

import {
  HOME,
  NEW_ACCOUNT,
  SAMPLE,
  createDisk,
  forever,
  storedIn
} from './disk.js';

const EDITS = {
  'adding an account': ({ accounts }) => accounts.save(NEW_ACCOUNT),
  'editing an account': ({ accounts }) =>
    accounts.save({ ...NEW_ACCOUNT, id: HOME.id }),
  'duplicating an account': ({ accounts }) => accounts.duplicate(HOME.id),
  'deleting an account': ({ accounts }) => accounts.remove(HOME.id),
  'moving a macro': ({ macros, stores }) =>
    macros.move(stores.macros.getState().items[0].id, 1)
};

const namesIn = contents =>
  ['accounts', 'macros'].flatMap(key =>
    storedIn(contents, key).items.map(row => row.name ?? row.label)
  );

/** What is on the phone if the app dies before its first write, its second... */
const remainsOf = async edit => {
  const remains = [];
  for (let writesLeft = -1; writesLeft < 0;) {
    writesLeft = remains.length;
    const write = () => writesLeft-- <= 0 && forever();
    const dying = { set: write, remove: write };
    const disk = createDisk();
    const { radio, wait } = await disk.startApp({
      storage: dying,
      secrets: dying
    });
    edit(radio);
    await wait();
    remains.push(disk);
  }
  return remains;
};

for (const [name, edit] of Object.entries(EDITS)) {
  test(`a kill at any point of ${name} leaves it done or undone`, async () => {
    const remains = await remainsOf(edit);
    const outcomes = [SAMPLE, remains.at(-1).contents()].map(namesIn);
    assert.notDeepEqual(...outcomes);

    for (const disk of remains) {
      const { state, radio } = await disk.startApp();
      const left = disk.contents();
      assert.deepEqual(state('storage').problems, {});
      assert.ok(
        outcomes.some(names => isDeepStrictEqual(names, namesIn(left)))
      );
      for (const { id, protocol } of state('accounts').items) {
        assert.equal(id in left.secrets, protocol === 'iax2');
      }
      if (radio.accounts.find(HOME.id)) {
        assert.equal(left.storage.messages, SAMPLE.storage.messages);
      }
    }
  });
}
