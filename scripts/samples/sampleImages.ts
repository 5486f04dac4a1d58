import { readFileSync } from 'node:fs';
import path from 'node:path';

const dataUri = (type: string, file: string) =>
  `data:image/${type};base64,${readFileSync(path.join(__dirname, file), 'base64')}`;

/** By the names that sample values use. The seal is on white paper, as version 1.1.0 kept one. */
export const sampleImages = {
  seal: dataUri('png', 'seal.png'),
  logo: dataUri('png', 'logo.png'),
  photo: dataUri('jpeg', 'photo.jpg'),
};
