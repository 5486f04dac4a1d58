import { StorageError, type StorageFault } from '@/lib/errors';

// No platform passes SQLite's result code on, so its words are all there is to go by.
const wordings: [StorageFault, RegExp][] = [
  // A file system that runs out of room in the middle of a write shows as an I/O error.
  ['diskFull', /database or disk is full|disk I\/O error|no space left|QuotaExceededError/i],
  ['damaged', /malformed|not a database|unsupported file format|no such (table|column)|already exists/i],
  ['openElsewhere', /NoModificationAllowedError|Invalid VFS state|database is locked/i],
];

export function toStorageError(error: unknown): StorageError {
  if (error instanceof StorageError) return error;
  const [fault] = wordings.find(([, wording]) => wording.test(String(error))) ?? ['other'];
  return new StorageError(fault);
}
