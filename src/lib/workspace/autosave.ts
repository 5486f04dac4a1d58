const PAUSE_MS = 800;
const UNBROKEN_MS = 3000;

type Autosave = {
  /** There is something new to save. */
  touch(): void;
  /** Saves at once if anything is waiting. */
  flush(): void;
};

/** Saves after a pause in typing, and every few seconds while there is none. */
export function createAutosave(save: () => void): Autosave {
  let pause: ReturnType<typeof setTimeout> | undefined;
  let deadline: ReturnType<typeof setTimeout> | undefined;

  function flush() {
    if (deadline === undefined) return;
    clearTimeout(pause);
    clearTimeout(deadline);
    deadline = undefined;
    save();
  }

  function touch() {
    clearTimeout(pause);
    pause = setTimeout(flush, PAUSE_MS);
    deadline ??= setTimeout(flush, UNBROKEN_MS);
  }

  return { touch, flush };
}
