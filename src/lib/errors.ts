export type StorageFault =
  'diskFull' | 'damaged' | 'newerRelease' | 'openElsewhere' | 'unreadableDocument' | 'other';

/** Its message is the fault alone, so that no user text can reach a log through it. */
export class StorageError extends Error {
  constructor(readonly fault: StorageFault) {
    super(fault);
  }
}

type ImageFault = 'unreadable' | 'tooLarge' | 'noMark';

export class ImageError extends Error {
  constructor(readonly fault: ImageFault) {
    super(fault);
  }
}

export const hasFault = (error: unknown, ...faults: StorageFault[]) =>
  error instanceof StorageError && faults.includes(error.fault);

/** Passes on `error` once the clean-up is over. A clean-up that fails too must not hide the cause. */
export async function rethrowAfter(cleanUp: Promise<unknown> | undefined, error: unknown): Promise<never> {
  await Promise.allSettled([cleanUp]);
  throw error;
}

/** For work that only frees or reserves disk space, and is tried again later. docs/storage.md lists each case. */
export async function housekeeping(...work: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(work);
}
