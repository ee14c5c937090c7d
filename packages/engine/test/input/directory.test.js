import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { test } from 'node:test';

import { entriesOf, imported, importedAnyhow } from './fixtures/files.js';
import {
  MAX_LIST_BYTES,
  importList,
  parseDirectory
} from '../../src/input/index.js';

const ROW = '1999|N0CALL|146.520 simplex|Anytown, ST';
const FILE = `${ROW}
 1998 | N0CALL-L |<None>| Anytown
1997|N0CALL|Hub | backup|Anytown
1996|N0CALL|
440.000|Anytown
440|Anytown

NODE|CALL|INFO|LOCATION
501||"Shack" #2 <test>|
1995|OLD|Gone|Nowhere
1995|CLUB HUB||Elsewhere
|||
;Generated 7 records`;

test('reads every kind of row, and counts the lines that are none', () => {
  const { nodes, skipped } = parseDirectory(FILE);
  assert.deepEqual(nodes[0], {
    nodeNumber: '1999',
    callsign: 'N0CALL',
    description: '146.520 simplex',
    location: 'Anytown, ST'
  });
  assert.deepEqual(nodes.slice(1).map(Object.values), [
    ['1998', 'N0CALL-L', '', 'Anytown'],
    ['1997', 'N0CALL', 'Hub', 'backup | Anytown'],
    ['1996', 'N0CALL', '', ''],
    ['501', '', '"Shack" #2 <test>', ''],
    ['1995', 'CLUB HUB', '', 'Elsewhere']
  ]);
  assert.equal(skipped, 3);
});

test('stores the same list however the file was saved', () => {
  const { lists, skipped } = importedAnyhow('directory', FILE);
  assert.deepEqual([lists[0].name, lists[0].count, skipped], ['nodes', 6, 3]);
  assert.deepEqual(entriesOf(lists[0]).slice(0, 2), [
    {
      target: '1999',
      label: 'N0CALL',
      detail: '146.520 simplex · Anytown, ST'
    },
    { target: '1998', label: 'N0CALL-L', detail: 'Anytown' }
  ]);
  assert.deepEqual(
    parseDirectory(`Node|Call|Info|Location\n${ROW}`),
    parseDirectory(ROW)
  );
});

test('keeps a row whose accents are not UTF-8', () => {
  const { lists } = imported(
    'directory',
    Buffer.from(`1998|N0CALL|Café|Ville\n${ROW}`, 'latin1')
  );
  assert.equal(entriesOf(lists[0])[0].detail, 'Caf\ufffd · Ville');
  assert.equal(lists[0].count, 2);
});

test('works in slices that split no row or character, up to a progress of 1', () => {
  const rows = Array.from(
    { length: 3000 },
    (_, n) => `${2000 + n}|N0CALL||Éden 📻`
  );
  const progress = [];
  const { lists, skipped } = imported(
    'directory',
    rows.join('\r\n'),
    {},
    part => progress.push(part)
  );
  assert.deepEqual([lists[0].count, skipped], [3000, 0]);
  assert.ok(entriesOf(lists[0]).every(({ detail }) => detail === 'Éden 📻'));
  assert.ok(progress.length > 25);
  assert.ok(progress.every((part, at) => part > (progress[at - 1] ?? 0)));
  assert.equal(progress.at(-1), 1);
});

test('counts an endless line once', () => {
  const endless = `1998|N0CALL|${'7|'.repeat(9000)}`;
  for (const text of [`${endless}\n${ROW}`, `${ROW}\n${endless}`]) {
    assert.deepEqual(parseDirectory(text), {
      ...parseDirectory(ROW),
      skipped: 1
    });
  }
});

test('refuses a file with no good line, and names the cause', () => {
  for (const [content, cause] of [
    ['', /empty/],
    ['<!DOCTYPE html>\n<h1>429 Too Many Requests</h1>', /web page/],
    [Buffer.from(`\ufeff${FILE}`, 'utf16le'), /UTF-16.*save it again as UTF-8/],
    ['PK\x03\x04\x14\0', /archive/],
    ['4000|||Unlink\n91|||World', /talkgroup list, not a node directory/],
    ['label[] = "Hub"', /favourites file, not a node directory/],
    ['1999,N0CALL,Hub,Anytown', /like this: 1999\|N0CALL/]
  ]) {
    const { error, ...rest } = imported('directory', content);
    assert.match(error, cause);
    assert.deepEqual(rest, {});
  }
  const { nodes, skipped } = parseDirectory('Not found');
  assert.deepEqual([nodes, skipped], [[], 1]);
});

test('refuses a file over the limit before the first slice', () => {
  const { done, value } = importList(
    'directory',
    new Uint8Array(MAX_LIST_BYTES + 1)
  ).next();
  assert.ok(done);
  assert.match(value.error, /over 20 MB/);
});
