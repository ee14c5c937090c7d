import { expect, test } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { WebSocket } from 'ws';

import { operatorAt } from './support/operator.js';
import { watchConsole } from './support/test.js';

const START = fileURLToPath(new URL('../dev/server/start.js', import.meta.url));

test('npm run dev serves a working radio to its own page only, and stops', async ({
  page
}) => {
  test.slow();
  const dev = spawn(process.execPath, [START], {
    env: { ...process.env, NODE_ENV: 'development' }
  });
  try {
    const [url] = /http:\S+/.exec(await once(dev.stdout, 'data'));
    const stranger = new WebSocket(`${url}bench`, {
      origin: 'https://example.org'
    });
    expect(String(await once(stranger, 'error'))).toContain('401');

    const complaints = watchConsole(page);
    await page.addInitScript(() => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new Error('No microphone'));
    });
    await page.goto(url);
    const me = operatorAt(page);
    await me.account('Home node').waitFor({ timeout: 120000 });
    await me.connect();
    await expect(page.getByText('a generated voice stands in')).toBeVisible();

    await page.keyboard.down('Space');
    await expect(me.id('tx-clock')).toContainText('0:02');
    await me.inPhone(() => {
      window.top.document.hasFocus = () => false;
      window.dispatchEvent(new Event('blur'));
    });
    await expect(me.id('ptt')).not.toBeChecked();
    await expect(me.id('activity')).toContainText('Receiving');

    // Only here does React run with its warnings on.
    for (const tab of ['keypad', 'nodes', 'messages', 'settings', 'talk'])
      await me.tab(tab);
    await me.panel('Send text');
    await me.popUp('QSY 2');
    await me.tap('Back');
    await me.tap('More for Home node');
    await me.tap('Delete');
    await me.tap('OK');
    expect(complaints).toEqual([]);
  } finally {
    dev.kill('SIGINT');
  }
  const [exitCode] = await once(dev, 'exit');
  expect(exitCode).toBeFalsy();
  await expect(page.getByText('has stopped')).toBeVisible();
});
