import type { SqlDriver } from './driver';
import { toStorageError } from './toStorageError';

/** Space that is set aside while there is plenty, to be given back when there is none. Neither call rejects. */
export type SpareRoom = { setAside(): Promise<void>; giveBack(): Promise<void> };

async function withoutJournalFile(db: SqlDriver, deletion: () => Promise<void>) {
  await db.exec('PRAGMA journal_mode = MEMORY');
  await deletion().finally(() => db.exec('PRAGMA journal_mode = DELETE'));
}

/**
 * Even a deletion needs room, for its journal, and the file does not shrink by it. The spare room serves the
 * deletion and the saves after it. Only if that is not enough does the journal stay in memory, where it can
 * undo a failure but not a kill.
 */
export async function deleteWhenFull(db: SqlDriver, room: SpareRoom, deletion: () => Promise<void>) {
  await room.giveBack();
  try {
    await deletion();
  } catch (error) {
    if (toStorageError(error).fault !== 'diskFull') throw error;
    await withoutJournalFile(db, deletion);
  }
  await room.setAside();
}
