// Checks every form and writes what the app imports, so that adding a form needs no code.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import categories from '@/templates/categories.json';
import type { FormSummary, FormTemplate } from '@/types/template';
import { templateSourceSchema } from '@/types/templateSchema';

import { readTemplates, templatesFolder } from './templates/readTemplates';
import { serifFontUri } from './templates/serifFont';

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

mkdirSync(path.join(templatesFolder, 'generated'), { recursive: true });
writeModule('summaries', summaries);
writeModule('forms', Object.fromEntries(forms.map((form) => [form.id, JSON.stringify(form)])));
writeModule('serifFont', serifFontUri());
writeFileSync(
  path.join(templatesFolder, 'form.schema.json'),
  `${JSON.stringify(z.toJSONSchema(templateSourceSchema, { io: 'input', reused: 'ref' }), null, 2)}\n`,
);
