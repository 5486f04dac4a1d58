import type { Directory, File } from 'expo-file-system';

/** `delete` throws on a missing entry, and the system may empty the cache at any time. */
export function removeIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
