import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { fontAssets } from '@/templates/generated/fontAssets';

/** A bundled font file in base64. The files are assets, so they are no part of the script. */
export async function readFont(file: string): Promise<string> {
  const module = fontAssets[file];
  if (!module) throw new Error(`${file} is not bundled`);
  // Nothing is fetched: Android copies the file out of the app's resources.
  const { localUri, uri } = await Asset.fromModule(module()).downloadAsync();
  return new File(localUri ?? uri).base64();
}
