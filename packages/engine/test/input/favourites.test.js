import assert from 'node:assert/strict';
import { test } from 'node:test';

import { imported, importedAnyhow } from './fixtures/files.js';
import { parseFavourites } from '../../src/input/index.js';

const pair = (label, command) => `label[] = "${label}"\ncmd[] = "${command}"`;
const ilink = (label, rest) => pair(label, `rpt cmd %node% ilink ${rest}`);

test("reads AllScan's dialect", () => {
  const label = 'N0CALL 146.520; #1 in Anytown, with 1998 behind it 1999';
  const text = [
    pair(' === SELECT ===', ' '),
    ilink('Club hub 1999', '3 1999'),
    ilink(label, '3 1997')
  ].join('\n');
  const expected = {
    favourites: [
      { nodeNumber: '1999', label: 'Club hub 1999' },
      { nodeNumber: '1997', label }
    ],
    skipped: 1
  };
  assert.deepEqual(parseFavourites(text), expected);
  assert.deepEqual(importedAnyhow('favourites', text), {
    ...expected,
    macros: [],
    notes: []
  });
});

test("reads Supermon's dialect", () => {
  const text = [
    '[general]',
    ilink('Old', '3 1990').replace(/^/gm, '; '),
    ilink('Listen', '2 1991'),
    ilink('Always', '13 1992'),
    ilink('Always listen', '12 1993'),
    ilink('Leave', '1 1994'),
    pair('Say which nodes are linked now', 'rpt fun %node% *70'),
    ilink('Drop all', '6 xxx'),
    pair('Time', 'rpt cmd %node% status 2 xxx'),
    pair('Stats', 'rpt stats %node%'),
    '[1998]',
    pair('Next door', 'rpt cmd 1998 ilink 3 1995')
  ].join('\n');
  const { favourites, macros, notes, skipped } = importedAnyhow(
    'favourites',
    text
  );
  assert.deepEqual(favourites, [
    { nodeNumber: '1991', label: 'Listen', listenOnly: true },
    { nodeNumber: '1992', label: 'Always' },
    { nodeNumber: '1993', label: 'Always listen', listenOnly: true },
    { nodeNumber: '1995', label: 'Next door', onlyNode: '1998' }
  ]);
  assert.deepEqual(macros, [
    { label: 'Leave', digits: '*1 1994' },
    { label: 'Say which nodes are…', digits: '*70' }
  ]);
  assert.equal(skipped, 3);
  assert.match(notes[0], /^Permanent links.*"Always", "Always listen"/);
  assert.match(notes[1], /cut to 20 characters/);
  assert.match(notes[2], /^Not imported.*"Drop all", "Time", "Stats"/);
  assert.deepEqual(parseFavourites(text).favourites[0], {
    nodeNumber: '1991',
    label: 'Listen'
  });
});

test('joins each command to the label just above it, and to no other', () => {
  const text = `label[] = "Orphan"
LABEL[]=Club hub ; unquoted
Cmd[] = 'rpt cmd %node%  ilink 3 1999' ; a comment
cmd[] = "rpt cmd %node% ilink 3 1998"
${ilink('The \\"Big\\" one', '3 1997')}
${ilink('The "Small" one', '3 1996')}
label[] = "Last"`;
  assert.deepEqual(parseFavourites(text), {
    favourites: [
      { nodeNumber: '1999', label: 'Club hub' },
      { nodeNumber: '1998', label: 'Node 1998' },
      { nodeNumber: '1997', label: 'The "Big" one' },
      { nodeNumber: '1996', label: 'The "Small" one' }
    ],
    skipped: 2
  });
});

test('refuses a file with nothing to import, or with too much', () => {
  assert.match(
    imported('favourites', pair('Stats', 'rpt stats %node%')).error,
    /No line.*ilink 3/
  );
  const pairs = Array.from({ length: 10001 }, (_, n) =>
    ilink('Hub', `3 ${2000 + n}`)
  );
  assert.match(imported('favourites', pairs.join('\n')).error, /over 10000/);
});
