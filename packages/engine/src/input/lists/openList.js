import { TO_LABEL, decodeRow, readHeader, sortKey } from './listFile.js';
import { searchPages } from './search.js';

/**
 * Opens a list that `importList` made, or gives null for a damaged or newer one.
 * Entries are `{ target, label, detail }`.
 */
export const openList = text => {
  const header = readHeader(text ?? '');
  if (!header) return null;
  const { count, pages, rowsAt, keysAt } = header;
  let keyPages;

  const pageAt = (base, { start, end }) => text.slice(base + start, base + end);

  const entryAt = offset => {
    const start = rowsAt + offset;
    return decodeRow(text.slice(start, text.indexOf('\n', start + 1)));
  };

  return {
    count,

    /** The entry with exactly this target, or undefined. */
    find(target) {
      const key = sortKey(target);
      for (const page of pages) {
        if (key > page.highest || key < page.lowest) continue;
        const at = pageAt(rowsAt, page).indexOf(`\n ${target}${TO_LABEL}`);
        if (at >= 0) return entryAt(page.start + at);
      }
      return undefined;
    },

    /** Entries that hold every word, best first. No words give the list's start. */
    search(query, limit = 50) {
      keyPages ??= pages.map(page => ({
        start: page.start,
        keys: pageAt(keysAt, page)
      }));
      return searchPages(keyPages, query, limit).map(entryAt);
    }
  };
};
