import { blobToBase64 } from './blobToBase64';

// The base64 of "wOFF". A host may answer for a missing file with a page of its own.
const WOFF_SIGNATURE = 'd09GR';

export async function readFont(file: string): Promise<string> {
  // eslint-disable-next-line no-restricted-globals -- The app's own file, from where the app came.
  const response = await fetch(`fonts/${file}`);
  const font = await blobToBase64(await response.blob());
  if (!font.startsWith(WOFF_SIGNATURE)) throw new Error(`${file} did not arrive: ${response.status}`);
  return font;
}
