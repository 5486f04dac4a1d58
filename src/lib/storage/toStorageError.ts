import { StorageError, type StorageFault } from '@/lib/errors';

// No platform passes SQLite's result code on, so its words are all there is to go by.
const wordings: { fault: StorageFault; wording: RegExp }[] = [
  // A file system that runs out of room in the middle of a write shows as an I/O error.
  {
    fault: 'diskFull',
    wording: /database or disk is full|disk I\/O error|no space left|QuotaExceededError/i,
  },
  {
    fault: 'damaged',
    wording: /malformed|not a database|unsupported file format|no such (table|column)|already exists/i,
  },
  { fault: 'openElsewhere', wording: /NoModificationAllowedError|Invalid VFS state|database is locked/i },
];

export function toStorageError(error: unknown): StorageError {
  if (error instanceof StorageError) return error;
  const known = wordings.find(({ wording }) => wording.test(String(error)));
  return new StorageError(known?.fault ?? 'other');
}
