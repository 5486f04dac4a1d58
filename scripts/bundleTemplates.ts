// Checks every form and writes what the app imports, so that adding a form needs no code.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { templateSourceSchema } from '@/schema/templateSchema';
import categories from '@/templates/categories.json';
import type { FormSummary, FormTemplate } from '@/types/template';

import { bundleFonts } from './fonts/bundleFonts';
import { readTemplates, templatesFolder } from './templates/readTemplates';
import { writeAssets, writeModule } from './templates/writeGenerated';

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

writeModule('summaries', summaries);
writeModule('forms', Object.fromEntries(forms.map((form) => [form.id, JSON.stringify(form)])));
const faces = bundleFonts();
for (const [face, metrics] of Object.entries(faces)) writeModule(face, metrics);
writeAssets(
  'fontAssets',
  '../../../public/fonts',
  Object.values(faces).flatMap((files) => files.map(({ name }) => name)),
);
writeFileSync(
  path.join(templatesFolder, 'form.schema.json'),
  `${JSON.stringify(z.toJSONSchema(templateSourceSchema, { io: 'input', reused: 'ref' }), null, 2)}\n`,
);
