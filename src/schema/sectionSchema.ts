// A section of a form. Its `print` decides which other keys it may have.
import { z } from 'zod';

import { field } from './fieldSchema';
import { condition, key, paperCell, reference, sentence } from './paperSchema';

const repeat = z.strictObject({
  key,
  rowName: z.string().describe('The editor says "<rowName> 추가"'),
  requires: key.optional().describe('A column that at least one row must fill'),
  followsOn: key.optional().describe("A copy offers to fill these rows from that section's, by column key"),
  inOneLine: key.optional().describe('A column of names that the editor takes as one line'),
  maxRows: z.int().min(1).max(100).optional(),
  initialRows: z.array(z.record(key, z.string())).optional().describe('One empty row by default'),
  ruledRows: z.int().min(0).optional().describe('Blank rows pad the printed table to this many'),
  rowAs: sentence.optional().describe('One row as a phrase, wherever a sentence names the rows'),
});

const band = z
  .strictObject({ label: sentence, of: reference })
  .describe('A headline amount in words and digits, above the cells');

const clauseTitle = z.string().optional().describe('With a title, 제1조 (목적); without, 1.');
const clause = z.union([
  z.strictObject({ title: clauseTitle, text: sentence }),
  z.strictObject({ title: clauseTitle, paragraphs: z.array(sentence).describe('Each starts a line') }),
]);

const signers = z.array(
  z.strictObject({
    role: sentence.optional(),
    name: sentence.optional(),
    label: z.string().optional().describe("Of the name's line among a party's details; 성명 by default"),
    mark: z.string().optional().describe('(인) by default'),
  }),
);

const numbered = z.boolean().optional().describe('Numbers the rows');
const text = sentence.optional().describe('A paragraph; in a statement, the closing sentence');
const note = sentence.optional().describe('Small type under the section');

const inEditor = {
  title: z.string().min(1),
  hint: z.string().optional(),
  collapsed: z
    .enum(['always', 'whenComplete'])
    .optional()
    .describe('Starts closed in the editor; "whenComplete" once its required fields are filled'),
  repeat: repeat.optional(),
};

const withoutRows = { repeat: z.never().optional() };

/** Of the sections that print between the title and the closing. */
const inBody = {
  heading: sentence.optional().describe('Printed above the section'),
  text,
  band: band.optional(),
  note,
  printLast: z.boolean().optional().describe('After the other sections on paper'),
  ...condition.shape,
};

const cells = {
  paperRows: z
    .array(z.array(z.union([key, paperCell])).min(1))
    .optional()
    .describe("The rows on paper, of any field of the form, or a table's one row of columns"),
  pen: z.array(paperCell).optional().describe('Columns, cells or boxes after the fields, only on paper'),
};

const grid = {
  portrait: key.optional().describe('An image field printed 30 × 40 mm at the left of the grid'),
  prominent: z.boolean().optional().describe('Values in larger, bold type'),
};

const party = {
  mayBePerson: z
    .boolean()
    .optional()
    .describe(
      'With a name and no 등록번호, 상호 is not needed and the empty cells of a business are left out',
    ),
};

const table = {
  numbered,
  endMark: z.boolean().optional().describe('Writes 이하 여백 under the last row'),
  sumLabel: sentence.optional().describe('합계 by default'),
  signers: signers.optional().describe('Each row also signs the closing'),
};

const items = {
  numbered,
  vatColumns: z.boolean().optional().describe('False for one column of the price paid, as on a receipt'),
};

const clauses = { clauses: z.array(clause).optional() };

const statement = {
  text,
  signers: signers.optional(),
  to: sentence.optional().describe('The addressee, at the bottom left'),
};

const printedAs = <Print extends string, Shape extends z.ZodRawShape>(print: Print, shape: Shape) =>
  z.strictObject({ print: z.literal(print), ...inEditor, fields: z.array(field) }).extend(shape);

export const sectionSchema = z.discriminatedUnion('print', [
  printedAs('grid', { ...inBody, ...cells, ...grid }),
  printedAs('party', { ...inBody, ...cells, ...withoutRows, ...party }),
  printedAs('list', { ...inBody, ...cells, ...withoutRows }),
  printedAs('strip', { ...inBody, ...cells, ...withoutRows }),
  printedAs('prose', { ...inBody, ...cells, numbered }),
  printedAs('text', { ...inBody, ...cells }),
  printedAs('table', { ...inBody, ...cells, repeat, ...table }),
  // The editor and the list show this band's label too, so it is plain text.
  printedAs('items', { ...inBody, repeat, ...items, band: band.extend({ label: z.string() }).optional() }),
  printedAs('clauses', { ...inBody, ...clauses }),
  printedAs('statement', { ...withoutRows, ...statement }),
  printedAs('signature', { ...cells, signers, text, note }),
  printedAs('approval', { repeat }),
  printedAs('none', {}),
]);

/** Names a file in templates/sections and adjusts it. The result must pass `sectionSchema`. */
export const sharedSection = z
  .strictObject({
    ...inEditor,
    ...inBody,
    ...cells,
    ...grid,
    ...party,
    ...table,
    ...items,
    ...clauses,
    ...statement,
  })
  .partial()
  .extend({
    use: z.string(),
    print: z.literal('none').optional().describe('Takes only its fields, which something else prints'),
    omit: z.array(key).optional(),
    change: z.record(key, z.record(z.string(), z.unknown())).optional().describe('Field keys to override'),
    add: z.array(field).optional().describe('Fields appended for this form'),
  });
