import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { connectRig, createRig } from '../../../../dev/sim/rig.js';

const directoryOf = rows =>
  Array.from(
    { length: rows },
    (_, i) => `${2000 + i}|N${i}CALL|Repeater|Anytown`
  ).join('\n');

const importText = ({ phone, radio }, kind, text, size = text.length) => {
  phone.set({
    pickedFile: { name: 'list.txt', size, bytes: async () => Buffer.from(text) }
  });
  return radio.lists.importFile(kind);
};

test('an over goes on unbroken while a directory is imported', async () => {
  const rig = await connectRig();
  const { device, world, radio } = rig;
  const progress = [];
  let workedMs = 0;
  radio.stores.lists.subscribe(
    lists => lists.progress,
    part => progress.push(part)
  );
  radio.ptt.down('hardware');
  // The virtual clock stands still while the import works, so its own must run.
  device.now = () => world.now() + workedMs++;

  importText(rig, 'directory', directoryOf(10000));
  do {
    await setTimeout();
    await world.advance(20);
  } while (progress.at(-1) !== null);
  await world.advance(40);

  assert.ok(progress.length > 3 && rig.voice().length > progress.length);
  assert.equal(rig.node.report().keyUps, 1);
  assert.equal(rig.state('lists').opened.nodes.find('2345').label, 'N345CALL');
});

test('a bad file, a huge file and a full disk each leave the old list', async () => {
  const rig = await createRig();
  await importText(rig, 'directory', directoryOf(3));
  const stored = await rig.device.files.read('list-nodes.txt');

  assert.ok((await importText(rig, 'directory', 'Dear club members')).error);
  assert.match((await importText(rig, 'directory', '', 21e6)).error, /20 MB/);
  rig.device.files.write = () => Promise.reject(new Error('Full'));
  assert.match(
    (await importText(rig, 'directory', directoryOf(5))).error,
    /free space/
  );
  assert.equal(rig.state('lists').opened.nodes.count, 3);
  assert.equal(await rig.device.files.read('list-nodes.txt'), stored);
});

test('importing the same favourites twice adds them once', async () => {
  const rig = await createRig();
  const text =
    'label[] = Hub\ncmd[] = "rpt cmd %node% ilink 3 2345"\nlabel[] = Time\ncmd[] = "rpt fun %node% *722"';
  await importText(rig, 'favourites', text);
  await importText(rig, 'favourites', text);
  assert.deepEqual(rig.state('favourites').items, [
    { list: 'nodes', target: '2345', label: 'Hub' }
  ]);
  assert.deepEqual(
    rig.state('macros').items.map(({ digits }) => digits),
    ['*722']
  );
});
