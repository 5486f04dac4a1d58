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
