import { expect, reports, test } from './support/test.js';
import {
  SAMPLE_DIRECTORY,
  SAMPLE_MACROS,
  SAMPLE_TALKGROUPS
} from '../dev/samples.js';

const importFile = async ({ me, page }, kind, name, text) => {
  const chooser = page.waitForEvent('filechooser');
  await me.tap('Import');
  await me.id(`import-${kind}`).click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
  await me.see('Imported');
  await me.tap('OK');
  await me.tap('Back');
};

test('nodes are found by name, linked, swapped and unlinked', async ({
  me,
  page,
  node
}) => {
  await me.connect();
  await me.tab('nodes');
  await importFile({ me, page }, 'directory', 'astdb.txt', SAMPLE_DIRECTORY);
  await me.id('search').fill('sunday');
  await me.flip('Favourite 1997');
  await me.id('search').fill('club hub');
  await me.tap('Link 1998');
  await reports(node, { links: ['1998'] });

  await me.id('search').clear();
  await expect(me.id('linked')).toContainText(/1998 · N1CALL.*Club hub/);
  await me.tap('Link 1997');
  await me.tap('Unlink first');
  await reports(node, { links: ['1997'] });
  await me.tap('Unlink 1997');
  await me.tap('Unlink');
  await reports(node, { links: [], digits: '*31998*11998*31997*11997' });

  await me.tap('Refresh');
  await me.tap('Ask the node');
  await reports(node, { digits: expect.stringMatching(/\*70$/) });
});

test('a bridge changes mode and talkgroup, and names its talker', async ({
  me,
  page,
  bridge
}) => {
  await me.connect('DMR bridge');
  await me.panel('N1CALL talks');
  await expect(me.id('talker')).toHaveText('N1CALL · Alex');

  await me.tab('nodes');
  await importFile(
    { me, page },
    'talkgroups',
    'DMR_node_list.txt',
    SAMPLE_TALKGROUPS
  );
  await expect(me.id('tuned')).toContainText('DMR · World-wide');
  await me.id('search').fill('north');
  await me.flip('Favourite North America');
  await me.id('search').clear();

  await me.id('mode-P25').click();
  await expect(me.id('mode-P25')).toBeChecked();
  await me.id('search').fill('TG 10200');
  await me.tap('Tune 10200');
  await reports(bridge, { mode: 'P25', talkgroup: '10200' });
  await me.id('search').clear();
  await me.tap('Tune North America');
  await expect(me.id('tuned')).toContainText('DMR · North America');

  await me.tab('talk');
  await me.panel('Private call');
  await me.tap('Reply');
  await reports(bridge, { talkgroup: '7654321#' });
  await me.tap('Back to 93');
  await reports(bridge, { talkgroup: '93' });
});

test('the keypad sends at once or composes, from screen or number keys', async ({
  me,
  page,
  node
}) => {
  await me.connect();
  await me.tab('keypad');
  for (const key of '123A456B789C*0#D') await me.id(`key-${key}`).click();
  await reports(node, { digits: '123A456B789C*0#D' });

  await me.flip('Compose, then send');
  await page.keyboard.type('*7229');
  await me.tap('Delete last digit');
  await expect(me.id('digits')).toHaveText('*722');
  expect(node.report().digits).toHaveLength(16);
  await me.tap('Send digits');
  await reports(node, {
    digits: expect.stringMatching(/D\*722$/),
    keyed: false
  });
});

test('macros are reordered, edited and deleted', async ({ me }) => {
  await me.inPhone(
    macros => window.bench.radio.macros.merge(macros),
    SAMPLE_MACROS.slice(0, 3)
  );
  await me.account('Home node').click();
  await me.tab('keypad');
  await me.tap('Edit macros');
  await me.tap('More for Club hub');
  await me.tap('Move up');
  await me.tap('More for Status');
  await me.tap('Delete');
  await me.see('Delete Status?');
  await me.tap('Delete');
  await me.text('Time').click();
  await me.id('field-label').fill('Clock');
  await me.tap('Save');
  await me.see('Clock');
  const texts = await Promise.all(
    (await me.rows('macro')).map(row => row.innerText())
  );
  expect(texts.join()).toMatch(/^\W*Club hub[^,]*,\W*Clock[^,]*$/);
});

test('a message that looks like a command arrives as a message', async ({
  me,
  node
}) => {
  await me.connect();
  await me.tab('messages');
  await me.id('field-message').fill('!!DISCONNECT!!');
  await me.tab('talk');
  await me.tab('messages');
  await me.tap('Send message');
  await reports(node, {
    calls: 1,
    texts: [{ from: 'N0CALL', body: '!!DISCONNECT!!' }]
  });
  await expect(me.id('message')).not.toContainText(/Sending|Not sent/);
});
