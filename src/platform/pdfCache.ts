import { Directory, File, Paths } from 'expo-file-system';

import type { ExportJob } from '@/types/ports';

import { removeIfPresent } from './removeIfPresent';

const exportsFolder = 'exports';
/** expo-print, the picker and the manipulator never delete what they write here. */
const libraryFolders = ['Print', 'ImagePicker', 'ImageManipulator'];

/** Names of the copy folders that a system dialog may still be reading. */
const copiesInUse = new Set<string>();
let copyCount = 0;

type CachedPdf = { file: File; release(): void };

export function removeIdlePdfs(documentId: string): void {
  const folder = new Directory(Paths.cache, exportsFolder, documentId);
  if (!folder.exists) return;
  const copies = folder.list();
  const idle = copies.filter((copy) => !copiesInUse.has(copy.name));
  (idle.length === copies.length ? [folder] : idle).forEach(removeIfPresent);
}

/** Each copy has a folder of its own, so that a new one can bear the name of one still in use. */
export async function cachePdf(rendered: File, job: ExportJob): Promise<CachedPdf> {
  removeIdlePdfs(job.documentId);
  const copy = String(++copyCount);
  const folder = new Directory(Paths.cache, exportsFolder, job.documentId, copy);
  const file = new File(folder, job.fileName);
  const release = () => void copiesInUse.delete(copy);
  copiesInUse.add(copy);
  try {
    folder.create({ intermediates: true, idempotent: true });
    await rendered.move(file);
  } catch (error) {
    release();
    removeIfPresent(rendered);
    throw error;
  }
  return { file, release };
}

export function emptyCache(): void {
  copiesInUse.clear();
  for (const name of [exportsFolder, ...libraryFolders]) removeIfPresent(new Directory(Paths.cache, name));
}
