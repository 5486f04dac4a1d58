import { readFileSync } from 'node:fs';
import path from 'node:path';

const dataUri = (type: string, file: string) =>
  `data:image/${type};base64,${readFileSync(path.join(__dirname, file), 'base64')}`;

/** By the names that sample values use. The seal is on white paper, as a photographed one is. */
export const sampleImages = { seal: dataUri('png', 'seal.png'), photo: dataUri('jpeg', 'photo.jpg') };
