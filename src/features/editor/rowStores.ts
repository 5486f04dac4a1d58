import { rowOfKey } from '@/lib/document/values';

import type { Editor } from './editorStore';

type Store = Editor['store'];

export type ReadableStore = Pick<Store, 'getState' | 'getInitialState' | 'subscribe'>;

type Row = { table: string; row: number; listeners: Set<() => void> };

const TYPING_PAUSE_MS = 250;
// A tall screen shows about this many.
const ROWS_AT_ONCE = 6;

function distanceFrom(key: string | null) {
  const from = rowOfKey(key ?? '');
  return ({ table, row }: Row) =>
    table === from?.table ? Math.abs(row - from.row) : Number.MAX_SAFE_INTEGER;
}

/**
 * The editor's store as one row sees it. A change reaches the rows at which it was made at once, and the
 * others a few at a time, nearest first: after a key, once the typing pauses. So no edit costs more in a
 * long table, although it may move every row's position or running balance.
 */
export function createRowStores(store: Store) {
  const rows = new Set<Row>();
  let behind: Row[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tell = ({ listeners }: Row) => listeners.forEach((listener) => listener());

  function tellRowOf(key: string | null) {
    const distanceTo = distanceFrom(key);
    rows.forEach((row) => distanceTo(row) === 0 && tell(row));
  }

  function catchUp(count = ROWS_AT_ONCE) {
    behind.splice(0, count).forEach(tell);
    if (behind.length > 0) timer = setTimeout(() => catchUp());
  }

  store.subscribe((now, before) => {
    for (const name of ['wanted', 'active'] as const) {
      if (now[name] !== before[name]) [before[name], now[name]].forEach(tellRowOf);
    }
    if (now.form === before.form && now.checked === before.checked) return;

    const { key, typed } = now.lastEdit;
    const distanceTo = distanceFrom(key ?? now.active);
    behind = [...rows].sort((a, b) => distanceTo(a) - distanceTo(b));
    clearTimeout(timer);
    if (typed && now.form !== before.form) {
      tellRowOf(key);
      timer = setTimeout(() => catchUp(), TYPING_PAUSE_MS);
    } else {
      catchUp(2 * ROWS_AT_ONCE);
    }
  });

  return (table: string, row: number): ReadableStore => {
    const own: Row = { table, row, listeners: new Set() };
    return {
      ...store,
      subscribe(listener) {
        const told = () => listener(store.getState(), store.getState());
        rows.add(own);
        own.listeners.add(told);
        return () => {
          own.listeners.delete(told);
          if (own.listeners.size === 0) rows.delete(own);
        };
      },
    };
  };
}
