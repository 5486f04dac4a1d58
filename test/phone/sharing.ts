import type { SharingOptions } from 'expo-sharing';

import { codedError } from './codedError';
import { disk, pathOf } from './disk';
import { SystemDialog } from './systemDialog';

export const shareSheet = new SystemDialog<SharingOptions & { path: string }>();

export const expoSharing = {
  /** Resolves alike on `complete` and `cancel`. With the app's patch, a lost share blocks no later one. */
  async shareAsync(uri: string, options: SharingOptions = {}) {
    const path = pathOf(uri);
    if (!disk.bytes(path)) throw codedError('ERR_FILE_PERMISSION', `Cannot read ${uri}`);
    const answer = await shareSheet.open({ ...options, path });
    if (answer === 'fail') throw codedError('ERR_SHARING_FAILED', `Failed to share the file: ${uri}`);
  },
};
