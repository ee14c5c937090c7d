import assert from 'node:assert/strict';
import { test } from 'node:test';

import { entriesOf, imported, importedAnyhow } from './fixtures/files.js';

const listsIn = (text, options) =>
  Object.fromEntries(
    importedAnyhow('talkgroups', text, options).lists.map(list => [
      list.name,
      entriesOf(list).map(({ target, label }) => [target, label])
    ])
  );

test('tidies the labels of a DVSwitch list, and keeps the first of a repeat', () => {
  const long = 'Wide '.repeat(25).trim();
  const text = `4000|||Unlink\n91|||91 World\n92|||\n93|||${long}\n4000|||Again\n9990|||PARROT`;
  assert.deepEqual(listsIn(text), {
    DMR: [
      ['4000', 'Unlink'],
      ['91', 'World'],
      ['92', '92'],
      ['93', long],
      ['9990#', 'PARROT']
    ]
  });
});

test('keeps D-STAR and YSF dial strings whole, and knows them by their shape', () => {
  assert.deepEqual(
    listsIn('       U|||Unlink\nREF999CL|||Club', { mode: 'DMR' }),
    {
      DSTAR: [
        ['       U', 'Unlink'],
        ['REF999CL', 'Club']
      ]
    }
  );
  assert.deepEqual(
    listsIn('disconnect|||Unlink\nysf.example.org:42000|||Club'),
    {
      YSF: [
        ['disconnect', 'Unlink'],
        ['ysf.example.org:42000', 'Club']
      ]
    }
  );
});

test("takes the mode from the file's name, then the bridge, and else asks", () => {
  const read = options =>
    imported('talkgroups', '9999|||Unlink\n10|||Echo', options);
  const named = read({ fileName: 'nxdn_node_list (1).txt', mode: 'P25' });
  assert.deepEqual([named.lists[0].name, named.notes], ['NXDN', []]);
  const assumed = read({ fileName: 'list.txt', mode: 'P25' });
  assert.equal(assumed.lists[0].name, 'P25');
  assert.match(assumed.notes[0], /imported for P25/);
  for (const mode of [undefined, 'YSF', 'DMR']) {
    assert.match(read({ mode }).error, /does not say which mode/);
  }
});

test("marks the private calls of BrandMeister's list", () => {
  const text =
    '# ID;Option;Name\n91;0;WORLD-WIDE;TG91\n4999;1;CLUB;REF4999\n1234567;2;N0CALL;PC1234567';
  assert.deepEqual(listsIn(text), {
    DMR: [
      ['91', 'WORLD-WIDE'],
      ['4999', 'CLUB'],
      ['1234567#', 'N0CALL']
    ]
  });
});

test('reads each list of pyUC.ini, and none of its settings', () => {
  const text = `[DEFAULTS]
slot = 2
[DMR]
Parrot = "9990#"   ; a private call
;Gone = 1
[P25]
Club, hub (north) [2]= 1999
[DSTAR]
Unlink = "       U"
[MACROS]
Mode = *DMR`;
  assert.deepEqual(listsIn(text), {
    DMR: [['9990#', 'Parrot']],
    P25: [['1999', 'Club, hub (north) [2]']],
    DSTAR: [['       U', 'Unlink']],
    MACROS: [['*DMR', 'Mode']]
  });
});

test("minds no spreadsheet's title row, padding or closing bar", () => {
  assert.deepEqual(listsIn('Our list|||\n|||\n4000 | | | Unlink|'), {
    DMR: [['4000', 'Unlink']]
  });
});

test('counts bad lines, and refuses a node directory', () => {
  assert.equal(
    imported('talkgroups', '4000|||Unlink\n|||No number\nscrap').skipped,
    2
  );
  const directory = '1999|N0CALL||Anytown\n1998|||Anytown\n1997|N0CALL|Hub|';
  assert.match(
    imported('talkgroups', directory, { mode: 'DMR' }).error,
    /node directory, not a talkgroup list/
  );
});
