import { expect } from '@playwright/test';
import sortBy from 'lodash/sortBy.js';
import { setTimeout as sleep } from 'node:timers/promises';

import { DOUBLE_TAP_MS } from '../../packages/app/src/components/useStrayTap.js';

/** What an operator does at the dev page, in the phone and on the panel. */
export const operatorAt = page => {
  const app = page.frameLocator('iframe');
  const inPhone = (script, value) => page.frames()[1].evaluate(script, value);

  // Screens further down the stack stay in the page, hidden.
  const shown = locator => locator.filter({ visible: true });
  const id = testID => shown(app.getByTestId(testID));
  const text = words => shown(app.getByText(words, { exact: true }));
  const button = name => shown(app.getByRole('button', { name, exact: true }));
  const see = words => expect(text(words).first()).toBeVisible();
  // Any quicker, and two taps on one spot would be a double tap.
  let pause;
  const tap = async name => {
    await pause;
    await button(name).last().click();
    pause = sleep(DOUBLE_TAP_MS);
  };
  const tab = name => id(`tab-${name}`).click();
  const account = name => id('account').filter({ hasText: name });

  const press = async (testID = 'ptt') => {
    await id(testID).hover();
    await page.mouse.down();
  };

  return {
    app,
    inPhone,
    id,
    text,
    button,
    see,
    tap,
    tab,
    account,
    press,
    release: () => page.mouse.up(),
    flip: name => shown(app.getByRole('switch', { name })).click(),
    panel: name => page.getByRole('button', { name, exact: true }).click(),

    /** A short cut past the Settings screen, which has tests of its own. */
    set: settings =>
      inPhone(given => window.bench.radio.changeSettings(given), settings),

    async connect(name = 'Home node') {
      await account(name).click();
      await tap('Connect');
      await expect(id('ptt')).toContainText(/to talk/);
    },

    async talk(ms) {
      await press();
      await page.waitForTimeout(ms);
      await page.mouse.up();
    },

    async answer(field, typed) {
      await id(`field-${field}`).fill(String(typed));
      await tap('Next');
    },

    /** A list's rows from the top down: recycled rows are in any order in the page. */
    async rows(testID) {
      const rows = await id(testID).all();
      const boxes = await Promise.all(rows.map(row => row.boundingBox()));
      return sortBy(rows, row => boxes[rows.indexOf(row)].y);
    },

    /** Reads a pop-up, and taps it away. */
    async popUp(words) {
      await expect(id('pop-up')).toContainText(words);
      await id('pop-up').evaluateAll(all => all.forEach(each => each.click()));
    },

    /** All that the speaker has played since `listen`. */
    played: async () =>
      Int16Array.from(
        JSON.parse(
          await inPhone(() =>
            JSON.stringify(
              window.played.flatMap(part => Array.from(part, s => s * 32768))
            )
          )
        )
      ),
    listen: () => inPhone(() => (window.played = []))
  };
};
