// Checks every form and writes what the app imports, so that adding a form needs no code.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import categories from '@/templates/categories.json';
import type { FormSummary, FormTemplate } from '@/types/template';
import { templateSourceSchema } from '@/types/templateSchema';

import { bundleFonts } from './fonts/bundleFonts';
import { readTemplates, templatesFolder } from './templates/readTemplates';

const categoryOrder = (form: FormTemplate) => categories.findIndex(({ id }) => id === form.categoryId);
const forms = readTemplates().sort((a, b) => categoryOrder(a) - categoryOrder(b) || a.order - b.order);

const summaries = forms.map(
  ({ id, categoryId, name, keywords, description, hasLineItems, featured }): FormSummary => ({
    id,
    categoryId,
    name,
    keywords,
    description,
    hasLineItems,
    featured,
  }),
);

// A JSON string parses faster than the same data as object literals, and costs nothing until it is parsed.
function writeModule(name: string, data: unknown) {
  const code = `export const ${name}Json: string = ${JSON.stringify(JSON.stringify(data))};\n`;
  writeFileSync(path.join(templatesFolder, 'generated', `${name}.ts`), code);
}

// Metro takes a file into the phone's bundle only where its name is spelled out.
function writeFontAssets(files: string[]) {
  const entries = files.map((file) => `  '${file}': () => require('../../../public/fonts/${file}'),\n`);
  const code = `export const fontAssets: Record<string, () => number> = {\n${entries.join('')}};\n`;
  writeFileSync(path.join(templatesFolder, 'generated', 'fontAssets.ts'), code);
}

mkdirSync(path.join(templatesFolder, 'generated'), { recursive: true });
writeModule('summaries', summaries);
writeModule('forms', Object.fromEntries(forms.map((form) => [form.id, JSON.stringify(form)])));
const faces = bundleFonts();
for (const [face, metrics] of Object.entries(faces)) writeModule(face, metrics);
writeFontAssets(Object.values(faces).flatMap((files) => files.map(({ name }) => name)));
writeFileSync(
  path.join(templatesFolder, 'form.schema.json'),
  `${JSON.stringify(z.toJSONSchema(templateSourceSchema, { io: 'input', reused: 'ref' }), null, 2)}\n`,
);
