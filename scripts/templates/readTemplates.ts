import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { sectionSchema, sharedSection } from '@/schema/sectionSchema';
import { templateSchema } from '@/schema/templateSchema';
import type { FormTemplate } from '@/types/template';

import { checkPeople } from './checkPeople';
import { checkReuse } from './checkReuse';
import { checkTemplate } from './checkTemplate';

export const templatesFolder = path.join(__dirname, '../../src/templates');

// The rest is checked once shared sections are filled in: a union of both kinds would not name the key at fault.
const withSections = z.looseObject({ sections: z.array(z.looseObject({})).min(1) });

const readJson = (...parts: string[]): unknown =>
  JSON.parse(readFileSync(path.join(templatesFolder, ...parts), 'utf8'));

/** Unchecked: the form's schema then says whether the overrides suit the section's kind. */
function expandSection(source: object): unknown {
  if (!('use' in source)) return source;
  const { use, omit = [], change = {}, add = [], ...overrides } = sharedSection.parse(source);
  const shared = sectionSchema.parse(readJson('sections', `${use}.json`));
  const stray = [...omit, ...Object.keys(change)].find((key) => !shared.fields.some((f) => f.key === key));
  if (stray) throw new Error(`the shared section ${use} has no field ${stray}`);
  const kept = shared.fields.filter(({ key }) => !omit.includes(key));
  const fields = [...kept.map((field) => ({ ...field, ...change[field.key] })), ...add];
  if (overrides.print === 'none') {
    const { title, hint, collapsed, repeat } = shared;
    return { title, hint, collapsed, repeat, ...overrides, fields };
  }
  if (!('paperRows' in shared)) return { ...shared, ...overrides, fields };
  const paperRows = shared.paperRows
    ?.map((cells) => cells.filter((cell) => typeof cell !== 'string' || !omit.includes(cell)))
    .concat(add.filter(({ printed }) => printed !== 'elsewhere').map(({ key }) => [key]))
    .filter((cells) => cells.length > 0);
  return { ...shared, paperRows, ...overrides, fields };
}

function readTemplate(file: string): FormTemplate {
  try {
    const source = withSections.parse(readJson('forms', file));
    const template = templateSchema.parse({ ...source, sections: source.sections.map(expandSection) });
    const faults = [...checkTemplate(template, file), ...checkReuse(template), ...checkPeople(template)];
    if (faults.length > 0) throw new Error(faults.join('\n  '));
    return template;
  } catch (error) {
    throw new Error(`${file}: ${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}`);
  }
}

/** The forms with shared sections and defaults filled in; all of them unless ids are given. */
export function readTemplates(ids?: readonly string[]): FormTemplate[] {
  return readdirSync(path.join(templatesFolder, 'forms'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.json') && (!ids || ids.includes(path.basename(file, '.json'))))
    .sort()
    .map(readTemplate);
}
