import { Platform } from 'react-native';

import { codedError } from './codedError';
import { disk, parentOf, pathOf, uriOf } from './disk';
import { SystemDialog } from './systemDialog';

export const folderPicker = new SystemDialog<null>();

const onAndroid = () => Platform.OS === 'android';

class Entry {
  constructor(public uri: string) {}

  validatePath() {}

  protected get path() {
    return pathOf(this.uri);
  }

  delete() {
    if (!disk.bytes(this.path) && !disk.isFolder(this.path)) {
      throw codedError('ERR_UNABLE_TO_DELETE', `'${this.uri}' does not exist`);
    }
    disk.remove(this.path);
  }
}

function requireFolder(path: string) {
  if (!disk.isFolder(path)) throw new Error(`No such directory: ${path}`);
}

class FileSystemFile extends Entry {
  get exists() {
    return disk.bytes(this.path) !== undefined;
  }

  get size() {
    return disk.bytes(this.path)?.length ?? 0;
  }

  private content() {
    const content = disk.bytes(this.path);
    if (!content) throw new Error(`No such file: ${this.path}`);
    return content;
  }

  async bytes() {
    return new Uint8Array(this.content());
  }

  async base64() {
    return this.content().toString('base64');
  }

  async write(content: string | Uint8Array) {
    // The bytes are not there yet when the call returns.
    await Promise.resolve();
    requireFolder(parentOf(this.path));
    disk.write(this.path, content);
  }

  async move(target: FileSystemFile, { overwrite = false } = {}) {
    this.content();
    requireFolder(parentOf(target.path));
    if (target.exists && !overwrite) throw codedError('ERR_DESTINATION_ALREADY_EXISTS', target.uri);
    disk.rename(this.path, target.path);
    this.uri = target.uri;
  }
}

class FileSystemDirectory extends Entry {
  get exists() {
    return disk.isFolder(this.path);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw codedError('ERR_UNABLE_TO_CREATE', `'${this.uri}' already exists`);
    if (!intermediates) requireFolder(parentOf(this.path));
    disk.makeFolder(this.path);
  }

  listAsRecords() {
    requireFolder(this.path);
    return disk.children(this.path).map((path) => {
      const isDirectory = disk.isFolder(path);
      // iOS gives names decomposed. Only the user's folder is listed so here, where nothing is opened.
      const listed = !onAndroid() && this.path === '/chosen' ? path.normalize('NFD') : path;
      return { isDirectory, uri: uriOf(listed) + (isDirectory ? '/' : '') };
    });
  }

  createFile(name: string) {
    let path = `${this.path}/${name}`;
    // Android's document providers choose another name by themselves.
    for (let copy = 1; disk.bytes(path); copy++) {
      if (!onAndroid()) throw codedError('ERR_FILE_ALREADY_EXISTS', path);
      path = `${this.path}/${name.replace(/(\.\w+)?$/, ` (${copy})$1`)}`;
    }
    disk.write(path, '');
    return new FileSystemFile(uriOf(path));
  }
}

/** The native half of expo-file-system. Its JavaScript half, with the path joiner, runs for real. */
export const nativeFileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  cacheDirectory: 'file:///cache/',
  documentDirectory: 'file:///document/',

  get availableDiskSpace() {
    return disk.full ? 0 : 2 ** 33;
  },

  async pickDirectoryAsync() {
    if (folderPicker.isOpen && !onAndroid()) throw codedError('ERR_PICKING_IN_PROGRESS', 'Already picking');
    const answer = await folderPicker.open(null);
    if (answer === 'fail') throw codedError('ERR_UNEXPECTED', 'The picker could not be shown');
    if (answer === 'cancel') {
      throw codedError(onAndroid() ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED', 'Cancelled');
    }
    return { uri: `${uriOf('/chosen')}/` };
  },
};
