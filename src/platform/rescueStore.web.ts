import type { RescueStore } from '@/types/ports';

const KEY = 'unsaved-edits';

// Undefined in a tab that does not have the database, which must leave the other tab's copy alone.
let latest: object | null | undefined;

/** Only a page that may be closing starts a copy, so ordinary typing never reaches localStorage. */
function store() {
  if (latest === undefined) return;
  try {
    if (latest === null) localStorage.removeItem(KEY);
    else if (document.visibilityState === 'hidden' || localStorage.getItem(KEY) !== null)
      localStorage.setItem(KEY, JSON.stringify(latest));
  } catch {
    // The browser refuses localStorage. The save itself goes on, and reports its own failure.
  }
}

document.addEventListener('visibilitychange', store);

/** A closing page does not wait for SQLite's worker, but localStorage is written before the call returns. */
export const rescueStore: RescueStore = {
  read() {
    try {
      return JSON.parse(localStorage.getItem(KEY) ?? 'null');
    } catch {
      return null;
    }
  },

  keep(copy) {
    latest = copy;
    store();
  },
};
