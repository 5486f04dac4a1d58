import { Directory, type File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { ExportOutcome } from '@/types/ports';

import { removeIfPresent } from './removeIfPresent';
import { unlessCancelled } from './unlessCancelled';

/** iOS lists names decomposed, and shared storage ignores case. */
const comparable = (name: string) => name.normalize('NFC').toLowerCase();

function freeName(folder: Directory, fileName: string): string {
  // Android numbers a taken name itself, and its listing blocks the app with a query for each entry.
  if (Platform.OS === 'android') return fileName;
  const taken = new Set(folder.list().map((entry) => comparable(entry.name)));
  let name = fileName;
  for (let copy = 2; taken.has(comparable(name)); copy++)
    name = fileName.replace(/(\.pdf)?$/, ` (${copy})$1`);
  return name;
}

export async function saveToFolder(pdf: File, fileName: string): Promise<ExportOutcome> {
  // Read first: the system may empty the cache while the picker is open.
  const bytes = await pdf.bytes();
  const folder = await unlessCancelled(Directory.pickDirectoryAsync());
  if (!folder) return 'cancelled';
  // `copy` onto a new Android document would delete that document first.
  const saved = folder.createFile(freeName(folder, fileName), 'application/pdf');
  try {
    await saved.write(bytes);
  } catch (error) {
    removeIfPresent(saved);
    throw error;
  }
  return 'done';
}
