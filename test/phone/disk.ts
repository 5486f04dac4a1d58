import { readFileSync } from 'node:fs';

import { Platform } from 'react-native';

import { fontsFolder } from '../../scripts/fonts/fontsFolder';

const roots = ['/cache', '/document', '/chosen'];
const files = new Map<string, Buffer>();
const folders = new Set(roots);

export const parentOf = (path: string) => path.slice(0, path.lastIndexOf('/'));
const isInside = (folder: string, path: string) => path === folder || path.startsWith(`${folder}/`);

/** The phone's storage: the app's `/cache` and `/document`, and `/chosen`, which the folder picker gives. */
export const disk = {
  /** While true, every write of bytes fails. Empty files and folders can still be made. */
  full: false,

  /** The files under a folder, or all of them. */
  paths: (folder = '') => [...files.keys()].filter((path) => isInside(folder, path)).sort(),
  text: (path: string) => files.get(path)?.toString(),
  /** `/bundle` is read-only, and holds the app's fonts. */
  bytes: (path: string) =>
    isInside('/bundle', path) ? readFileSync(path.replace('/bundle', fontsFolder)) : files.get(path),
  isFolder: (path: string) => folders.has(path),
  children: (folder: string) => [...folders, ...files.keys()].filter((path) => parentOf(path) === folder),

  makeFolder(path: string) {
    for (let folder = path; folder; folder = parentOf(folder)) folders.add(folder);
  },

  write(path: string, content: string | Uint8Array) {
    if (disk.full && content.length > 0) {
      // iOS translates its messages, and the app's language is Korean.
      throw new Error(
        Platform.OS === 'android'
          ? 'java.io.IOException: write failed: ENOSPC (No space left on device)'
          : `‘${path}’ 파일을 저장할 수 없습니다.`,
      );
    }
    disk.makeFolder(parentOf(path));
    files.set(path, Buffer.from(content));
  },

  /** Needs no room, as on a real disk. */
  rename(from: string, to: string) {
    files.set(to, files.get(from)!);
    files.delete(from);
  },

  remove(path: string) {
    for (const entries of [files, folders]) {
      for (const entry of [...entries.keys()]) if (isInside(path, entry)) entries.delete(entry);
    }
  },

  reset() {
    disk.full = false;
    files.clear();
    folders.clear();
    roots.forEach(disk.makeFolder);
  },
};

const chosenTree = 'content://documents/tree/chosen/document/';

export function uriOf(path: string): string {
  if (Platform.OS === 'android' && isInside('/chosen', path)) return chosenTree + encodeURIComponent(path);
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function pathOf(uri: string): string {
  if (uri.startsWith(chosenTree)) return decodeURIComponent(uri.slice(chosenTree.length).replace(/\/$/, ''));
  // Android hands a file's URI to `java.net.URI`.
  if (Platform.OS === 'android' && /[[\]|^{}"<>`\\\s\p{Cc}]|%(?![\da-f]{2})/iu.test(uri)) {
    throw new Error(`java.lang.IllegalArgumentException: Illegal character in path: ${uri}`);
  }
  const path = decodeURIComponent(new URL(uri).pathname).replace(/\/$/, '');
  if (path.split('/').some((name) => Buffer.byteLength(name) > 255)) throw new Error('File name too long');
  return path;
}
