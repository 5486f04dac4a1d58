import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { FilledForm } from '@/lib/document/fillForm';
import { layOutPages } from '@/lib/page/layOutPages';
import { theme } from '@/theme/theme';

import { drawThumbnail } from './drawThumbnail';
import { sampleImages } from '../samples/sampleImages';
import { generatedFolder } from '../templates/writeGenerated';

// A browser asks for them there by name, so its first script needs no list of addresses.
const folder = path.join(__dirname, '../../public/thumbnails');
const hashesFile = path.join(generatedFolder, 'thumbnailHashes.json');

const painter = ['drawThumbnail.ts', 'paintMarks.ts'].map((file) =>
  readFileSync(path.join(__dirname, file), 'utf8'),
);

/** This precedes every build, so it draws only the papers that have changed. */
export async function bundleThumbnails(samples: FilledForm[]) {
  mkdirSync(folder, { recursive: true });
  const drawn: Record<string, string> = existsSync(hashesFile)
    ? JSON.parse(readFileSync(hashesFile, 'utf8'))
    : {};
  const hashes: Record<string, string> = {};
  for (const sample of samples) {
    const name = `${sample.template.id}.webp`;
    const layout = layOutPages(sample, sampleImages);
    const file = path.join(folder, name);
    hashes[name] = createHash('sha256')
      .update(JSON.stringify([painter, theme.size.thumbnail, layout]))
      .digest('hex');
    if (drawn[name] !== hashes[name] || !existsSync(file)) writeFileSync(file, await drawThumbnail(layout));
  }
  for (const name of readdirSync(folder)) if (!hashes[name]) rmSync(path.join(folder, name));
  writeFileSync(hashesFile, JSON.stringify(hashes));
}
