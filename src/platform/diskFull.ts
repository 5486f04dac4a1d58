import { Paths } from 'expo-file-system';

const fullDiskWording = /ENOSPC|no space left|out of space|enough space|공간이 부족/i;
const leastWorkingBytes = 5 * 1024 * 1024;

/** iOS hides the cause of some failed writes and translates the rest, so the free space is asked too. */
export function failedOnFullDisk(error: unknown): boolean {
  if (fullDiskWording.test(String(error))) return true;
  const free: number | null = Paths.availableDiskSpace;
  return free !== null && free < leastWorkingBytes;
}
