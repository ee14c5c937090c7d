import { expect, test } from './support/test.js';

test('a double tap does not press what its first half uncovers', async ({
  me,
  node
}) => {
  await me.set({ pttMode: 'toggle' });
  await me.connect();
  await me.id('status').click();
  await me.button('Close').dblclick();
  await me.tap('Back');
  expect(node.report().keyUps).toBe(0);
});

test('a refused clipboard is explained, and a paste is not lost unasked', async ({
  me
}) => {
  await me.inPhone(() => {
    const refuse = () => Promise.reject(new Error('Refused'));
    Object.assign(navigator.clipboard, { readText: refuse, writeText: refuse });
  });
  await me.tap('Add account');
  await me.tap('Paste settings');
  await me.tap('Paste from clipboard');
  await expect(me.id('field-error')).toContainText('could not be read');
  await me.id('field-paste').fill('Server: node.example.org');
  await me.tap('Back');
  await me.tap('Discard');

  await me.tap('Settings');
  await me.text('Connection log').click();
  await me.tap('Copy');
  await me.popUp('Log not copied');
});

test('a call keeps its screens through an edit, and its loss shows on each', async ({
  me
}) => {
  await me.connect();
  await me.inPhone(() => {
    const { radio, readyMade } = window.bench;
    const { quick, bridge } = readyMade.accounts;
    return radio.accounts.save({ ...bridge, id: quick.id, name: 'Edited' });
  });
  await me.tab('messages');
  await me.see('IAX2 · node 1999');
  await me.panel('Airplane mode');
  await me.see('Reconnecting · Edited');
  await me.tap('Disconnect');
  await me.see('Talkgroups');
});
