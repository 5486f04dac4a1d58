import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { templatesFolder } from './readTemplates';

export const generatedFolder = path.join(templatesFolder, 'generated');

function writeCode(name: string, code: string) {
  mkdirSync(generatedFolder, { recursive: true });
  writeFileSync(path.join(generatedFolder, `${name}.ts`), code);
}

// A JSON string parses faster than the same data as object literals, and costs nothing until it is parsed.
export const writeModule = (name: string, data: unknown) =>
  writeCode(name, `export const ${name}Json: string = ${JSON.stringify(JSON.stringify(data))};\n`);

// Metro takes a file into the phone's bundle only where its name is spelled out.
export function writeAssets(name: string, folder: string, files: string[]) {
  const entries = files.map((file) => `  '${file}': () => require('${folder}/${file}'),\n`);
  writeCode(name, `export const ${name}: Record<string, () => number> = {\n${entries.join('')}};\n`);
}
