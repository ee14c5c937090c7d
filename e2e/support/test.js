import { test as base, expect } from '@playwright/test';

import { serve } from './builds.js';
import { operatorAt } from './operator.js';
import { tapSpeaker } from './sound.js';
import { attachPageSocket } from '../../dev/server/pageSocket.js';
import { startStandIns } from '../../dev/server/standIns.js';

/** Collects what a page complains of in its console. */
export const watchConsole = page => {
  const complaints = [];
  page.on('pageerror', error => complaints.push(error.message));
  page.on('console', line => {
    if (['error', 'warning'].includes(line.type()))
      complaints.push(line.text());
  });
  return complaints;
};

/** Each test gets its own node and bridge, on real UDP, and an operator. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  async standIns({}, provide) {
    const standIns = await startStandIns();
    await provide(standIns);
    standIns.close();
  },

  node: ({ standIns }, provide) => provide(standIns.node),
  bridge: ({ standIns }, provide) => provide(standIns.bridge),

  async me({ page, standIns }, provide) {
    const server = await serve('app');
    attachPageSocket(server.httpServer, standIns.commands);
    const complaints = watchConsole(page);
    await page.addInitScript(tapSpeaker);
    await page.goto(server.url);
    const me = operatorAt(page);
    await me.see('Home node');

    await provide({ ...me, complaints });
    expect(complaints).toEqual([]);
    await server.close();
  }
});

export { expect };

/** Waits until a stand-in's report has these values. */
export const reports = (standIn, values) =>
  expect.poll(standIn.report, { intervals: [50] }).toMatchObject(values);
