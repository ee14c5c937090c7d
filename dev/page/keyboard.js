import { DIGIT_KEYS } from '@fullquiet/app/src/radio/keyCodes.js';

const FIELDS = 'input, textarea, select';
const CONTROLS = `${FIELDS}, button, [role=button], [role=switch], [role=tab], [role=radio]`;

const CODES = new Map([...DIGIT_KEYS].map(([code, digit]) => [digit, code]));

/** The space bar as PTT and the number keys as a handset's, in phone and panel. */
export const attachKeyboard = ({ ptt }, phone) => {
  const page = window.top;
  const unloaded = new AbortController();
  window.addEventListener('pagehide', () => unloaded.abort());

  const listeners = {
    keydown(event) {
      const { key, target, repeat } = event;
      if (CODES.has(key) && !target.closest(FIELDS))
        phone.pressKey(CODES.get(key), true, repeat);
      if (key !== ' ' || target.closest(CONTROLS)) return;
      event.preventDefault();
      if (!repeat) ptt.down('keyboard');
    },

    keyup: ({ key }) => key === ' ' && ptt.up('keyboard'),

    // A finger leaves no focus on a button; a click would, and take the space bar.
    mousedown(event) {
      if (event.target.closest(FIELDS) || !event.target.closest(CONTROLS))
        return;
      event.preventDefault();
      event.view.focus();
      event.view.document.activeElement.blur();
    },

    // Moving between phone and panel is a blur too, but not a leaving.
    blur: ({ target }) =>
      target === target.window &&
      setTimeout(() => {
        if (page.document.hasFocus()) return;
        ptt.up('keyboard');
        ptt.stop();
      })
  };

  for (const each of new Set([window, page])) {
    for (const [event, listener] of Object.entries(listeners)) {
      each.addEventListener(event, listener, {
        capture: true,
        signal: unloaded.signal
      });
    }
  }
};
