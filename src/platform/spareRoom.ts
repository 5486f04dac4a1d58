import { housekeeping } from '@/lib/errors';
import type { SpareRoom } from '@/lib/storage/deleteWhenFull';

const FILE = 'spare-room';
// Chromium grants a file its space in steps of a megabyte or more, and the journal moves among five files.
const BYTES = 8 * 2 ** 20;

async function resize(...sizes: number[]) {
  const root = await navigator.storage.getDirectory();
  const handle = await root.getFileHandle(FILE, { create: true });
  if ((await handle.getFile()).size === sizes.at(-1)) return;
  const file = await handle.createWritable();
  for (const size of sizes) await file.truncate(size);
  await file.close();
}

/** An empty file that holds part of a browser's quota. Without it a deletion takes its last resort. */
export const spareRoom: SpareRoom = {
  // Browsers blur their estimates, so asking for twice as much is the way to learn that there is plenty.
  setAside: () => housekeeping(resize(2 * BYTES, BYTES)),
  giveBack: () => housekeeping(navigator.storage.getDirectory().then((root) => root.removeEntry(FILE))),
};
