// A form's JSON. Only the build scripts run the schemas; the app imports their types.
import { z } from 'zod';

import { sentence } from './paperSchema';
import { formReuse } from './reuseSchema';
import { sectionSchema, sharedSection } from './sectionSchema';

const vatMode = z.enum(['none', 'separate', 'included']);

const templateShape = {
  id: z.string().regex(/^[a-z][a-z-]*$/),
  categoryId: z.string(),
  name: z.string().min(1),
  keywords: z.array(z.string()),
  description: z.string().min(1),
  hasLineItems: z.boolean().default(false),
  vatMode: vatMode.default('none'),
  disclaimer: z.enum(['taxInvoice', 'issuance']).nullable().default(null),
  layoutId: z
    .enum(['standard', 'trade', 'halves', 'slips', 'letter', 'certificate', 'ceremonial'])
    .default('standard'),
  version: z.int().positive().default(1),
  order: z.int().describe("The form's place in its category"),
  featured: z.int().optional().describe('Its place among the forms that head the catalogue'),
  landscape: z.boolean().optional(),
  paperTitle: sentence.optional().describe("The printed title; the form's name by default"),
  copies: z.array(z.string()).max(2).optional().describe('What each copy is marked, in halves and slips'),
  subtitle: sentence.optional().describe('A line under the printed title'),
  ...formReuse,
};

export const templateSourceSchema = z.strictObject({
  ...templateShape,
  sections: z.array(z.union([sharedSection, sectionSchema])).min(1),
});
export const templateSchema = z.strictObject({ ...templateShape, sections: z.array(sectionSchema) });
