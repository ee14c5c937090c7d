import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { imported } from './fixtures/files.js';
import { openList } from '../../src/input/index.js';

const stored = (kind, text) => imported(kind, text).lists[0].text;

const TEXT = stored(
  'directory',
  `21999|N0CALL-L|Links to N0HUB|Newport, ST
1995|N0HUBS|Near 1999|Portland, ST
19990|N0CALL|146.520-|Île-Verte, İzmir
1999|N0HUB|Club hub|North Port, ST`
);
const nodes = openList(TEXT);
const targets = (list, ...query) =>
  list.search(...query).map(({ target }) => target);

test('finds an entry by its whole target only', () => {
  assert.equal(nodes.count, 4);
  assert.deepEqual(nodes.find('1999'), {
    target: '1999',
    label: 'N0HUB',
    detail: 'Club hub · North Port, ST'
  });
  for (const target of ['199', '9990', 'N0HUB', ''])
    assert.equal(nodes.find(target), undefined);
});

test('puts the best match first', () => {
  assert.deepEqual(targets(nodes, '1999'), ['1999', '19990', '1995', '21999']);
  assert.deepEqual(targets(nodes, 'n0hub'), ['1999', '1995', '21999']);
  assert.deepEqual(targets(nodes, 'PORT'), ['1999', '1995', '21999']);
  assert.deepEqual(targets(nodes, 'port', 1), ['1999']);
});

test('takes words in any order, and minds no accent or punctuation', () => {
  for (const query of [
    'izmir ile',
    ' Île-Verte, ',
    'nØcall 146.52',
    '#19990'
  ]) {
    assert.deepEqual(targets(nodes, query), ['19990'], query);
  }
  for (const query of ['portland club', '.*', '\x1e\x1e']) {
    assert.deepEqual(targets(nodes, query), [], query);
  }
});

test('serves talkgroups the same way', () => {
  const list = openList(
    stored('talkgroups', '       U|||Unlink\nREF999CL|||WORLD_WIDE')
  );
  assert.equal(list.find('       U').label, 'Unlink');
  assert.equal(list.find('U'), undefined);
  assert.deepEqual(targets(list, 'world wide ref999'), ['REF999CL']);
});

test('will not open a damaged or newer file', () => {
  for (const text of [
    null,
    '',
    'null\n',
    TEXT.slice(0, -9),
    TEXT.slice(1),
    TEXT.replace('"version":1', '"version":2')
  ]) {
    assert.equal(openList(text), null);
  }
});

test('finds every node of a long list that is in no order', () => {
  const numbers = Array.from(
    { length: 1000 },
    (_, n) => `${(n * 7919) % 100003}`
  );
  const list = openList(
    stored('directory', numbers.map(n => `${n}|N0CALL||`).join('\n'))
  );
  assert.deepEqual(
    numbers.map(n => list.find(n).target),
    numbers
  );
});

test('gives the rows that a plain scan would', () => {
  const phrase = fc.string({ unit: fc.constantFrom(...'abc '), maxLength: 8 });
  const property = fc.property(
    fc.array(phrase, { minLength: 1 }),
    phrase,
    (places, query) => {
      const list = openList(
        stored(
          'directory',
          places.map((place, n) => `${n}|X||${place}`).join('\n')
        )
      );
      const holdsAll = n =>
        query.split(' ').every(word => places[n].includes(word));
      assert.deepEqual(
        targets(list, query).sort(),
        Object.keys(places).filter(holdsAll).sort()
      );
    }
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
