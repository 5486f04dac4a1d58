import type { Editor } from './editorStore';

type Store = Editor['store'];

export type ReadableStore = Pick<Store, 'getState' | 'getInitialState' | 'subscribe'>;

const CATCH_UP_MS = 250;

/**
 * The editor's store as one row sees it. Typing tells only the row that is typed in; the others, whose
 * running balance may have moved, hear of it when the typing pauses. So a key costs the same in any table.
 */
export function createRowStores(store: Store) {
  const listeners = new Map<() => void, string>();
  let catchUp: ReturnType<typeof setTimeout> | undefined;
  const tellAll = () => listeners.forEach((_, listener) => listener());

  store.subscribe((now, before) => {
    const moved =
      now.wanted !== before.wanted || now.checked !== before.checked || now.active !== before.active;
    const { typedIn } = now;
    if (moved || (now.form !== before.form && typedIn === null)) return tellAll();
    if (now.form === before.form) return;
    listeners.forEach((prefix, listener) => typedIn?.startsWith(prefix) && listener());
    clearTimeout(catchUp);
    catchUp = setTimeout(tellAll, CATCH_UP_MS);
  });

  /** For the row whose cells' keys start with `prefix`. */
  return (prefix: string): ReadableStore => ({
    ...store,
    subscribe(listener) {
      const tell = () => listener(store.getState(), store.getState());
      listeners.set(tell, prefix);
      return () => listeners.delete(tell);
    },
  });
}
