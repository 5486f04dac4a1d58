// The one definition of a form's JSON. Only the build scripts run it; the app imports its types.
import { z } from 'zod';

const key = z.string().regex(/^[a-z][A-Za-z0-9]*$/);
const reference = z
  .string()
  .describe(
    'A field key; inside a repeating section also a column of the same row; "rows.column" for a whole column; or totals.supply, totals.vat, totals.total',
  );
const references = z.array(reference);
const sentence = z
  .string()
  .describe(
    'Fixed wording. {key} stands for a value; a part in [[ ]] is dropped when a value in it is empty',
  );

const fieldType = z.enum([
  'text',
  'multiline',
  'date',
  'birthDate',
  'yearMonth',
  'time',
  'number',
  'won',
  'phone',
  'bizNo',
  'email',
  'checkbox',
  'choice',
  'image',
]);

const profileKey = z.enum([
  'companyName',
  'bizNo',
  'representative',
  'phone',
  'address',
  'businessType',
  'businessItem',
  'fax',
  'email',
  'bankName',
  'accountNumber',
  'accountHolder',
  'sealImagePath',
]);

const meaning = z.enum([
  'documentNumber',
  'documentDate',
  'subject',
  'discount',
  'paymentTerms',
  'deliveryPlace',
  'issuerContact',
  'partner.name',
  'partner.honorific',
  'partner.bizNo',
  'partner.representative',
  'partner.address',
  'partner.businessType',
  'partner.businessItem',
  'partner.phone',
  'partner.contact',
]);

const operation = <Name extends string, Shape extends z.ZodRawShape>(name: Name, shape: Shape) =>
  z.strictObject({ op: z.literal(name), ...shape });

const derivation = z.discriminatedUnion('op', [
  operation('sum', { of: references }),
  operation('difference', { of: references, minus: references }),
  operation('product', { of: reference, by: reference }),
  operation('balance', { opening: reference.optional(), of: references, minus: references }),
  operation('ratio', { of: reference, over: reference }).describe('A percentage, to one decimal'),
  operation('count', { of: reference }).describe('The filled cells of a column'),
  operation('vat', { of: references }).describe('A tenth of the sum, rounded down'),
  operation('addDays', { date: reference, days: reference }),
  operation('days', { from: reference, to: reference }).describe('Both end days count'),
  operation('hours', { from: reference, to: reference, breakMinutes: reference.optional() }),
  operation('age', { birth: reference, on: reference }),
  operation('tenure', { from: reference, to: reference }),
  operation('career', { from: reference, to: reference, on: reference }).describe(
    'The months that the periods in two columns cover; an open period runs until "on"',
  ),
  operation('lookup', { of: reference, table: z.record(z.string(), z.string()) }),
]);

const cellShape = {
  weight: z.number().positive().optional().describe("The column's share of the table's width"),
  lines: z
    .int()
    .min(1)
    .max(30)
    .optional()
    .describe('Lines of room in the cell or box, where the page has it'),
  align: z.enum(['left', 'center', 'right']).optional(),
  strong: z.boolean().optional().describe('Bold, in a grid or strip'),
  mark: z.string().optional().describe('Where to sign or stamp, at the end of the cell: (인)'),
};

/** A cell that is only on paper: blank for the pen, or holding a sentence. */
const paperCell = z.strictObject({
  label: sentence,
  text: sentence.optional(),
  half: z.boolean().optional(),
  printed: z.enum(['always', 'whenFilled']).optional(),
  ...cellShape,
});

const field = z.strictObject({
  key,
  label: z.string().min(1),
  type: fieldType,
  required: z.boolean().default(false),
  maxLength: z.int().positive().nullable().default(null),
  prefillFrom: profileKey.nullable().default(null),

  placeholder: z.string().optional(),
  hint: z.string().optional().describe('One line under the field in the editor'),
  initial: z
    .union([z.string(), z.boolean()])
    .optional()
    .describe('Fixed text, or @today, @thisMonth or @thisYear'),
  options: z.array(z.string()).optional().describe("A choice's options, or stock wording for a text"),
  folded: z.boolean().optional().describe('Rarely used, so behind 더 보기 in the editor'),
  showWhen: key.optional().describe('Shown in the editor only once that field has a value'),
  meaning: meaning
    .optional()
    .describe('What carries over to other forms, is suggested, numbered or used as the title'),
  unit: z.string().optional().describe('Follows a number: 일, 명, %, km'),
  max: z.number().optional(),
  signed: z.boolean().optional().describe('May be negative'),
  picture: z.enum(['seal', 'photo']).optional().describe('What an image field holds; photo by default'),
  derive: derivation.optional().describe('Computed, never typed'),
  check: z
    .strictObject({ atLeast: reference.optional(), atMost: reference.optional(), message: z.string() })
    .optional()
    .describe('Compares this date, time or number with another'),
  counter: z
    .strictObject({ limit: reference, basis: reference })
    .optional()
    .describe('A live character count; the basis is a choice of 공백 포함 and 공백 제외'),
  half: z.boolean().optional().describe('Shares a line with its neighbour, in the editor and in a grid'),

  sum: z.boolean().optional().describe("The table's last row adds this column up"),
  sumAs: sentence.optional().describe("What the table's last row holds in this column instead of a sum"),
  ...cellShape,
  printLabel: sentence.optional().describe('The label on paper, where it differs from the editor'),
  printAs: sentence.optional().describe('What the cell holds instead of the bare value'),
  printed: z
    .enum(['always', 'whenFilled', 'elsewhere'])
    .optional()
    .describe('"elsewhere": no cell of its own, because a sentence or the layout prints it'),
});

const sectionShape = {
  title: z.string().min(1),
  print: z.enum([
    'grid',
    'party',
    'list',
    'strip',
    'prose',
    'text',
    'table',
    'items',
    'clauses',
    'statement',
    'signature',
    'approval',
    'none',
  ]),
  hint: z.string().optional(),
  collapsed: z
    .enum(['always', 'whenComplete'])
    .optional()
    .describe('Starts closed in the editor; "whenComplete" once its required fields are filled'),
  repeat: z
    .strictObject({
      key,
      rowName: z.string().describe('The editor says "<rowName> 추가"'),
      requires: key.optional().describe('A column that at least one row must fill'),
      maxRows: z.int().min(1).max(100).optional(),
      initialRows: z.array(z.record(key, z.string())).optional().describe('One empty row by default'),
      ruledRows: z.int().min(0).optional().describe('Blank rows pad the printed table to this many'),
    })
    .optional(),
  heading: sentence.optional().describe('Printed above the section'),
  text: sentence.optional().describe('A paragraph under the heading; in a statement, the closing sentence'),
  align: cellShape.align.describe('Of that paragraph'),
  band: z
    .strictObject({ label: sentence, of: reference })
    .optional()
    .describe('A headline amount in words and digits, above the cells'),
  note: sentence.optional().describe('Small type under the section'),
  printed: z.enum(['always', 'whenFilled']).optional(),
  printWhen: sentence.optional().describe('Printed only when a value in this sentence is filled'),
  printLast: z.boolean().optional().describe('After the other sections on paper'),
  prominent: z.boolean().optional().describe("A grid's values in larger, bold type"),
  paperRows: z
    .array(z.array(z.union([key, paperCell])).min(1))
    .optional()
    .describe("A grid's rows on paper, of any field of the form, or a table's one row of columns"),
  pen: z.array(paperCell).optional().describe('Columns, cells or boxes after the fields, only on paper'),
  portrait: key.optional().describe('An image field printed 30 × 40 mm at the left of the grid'),
  numbered: z.boolean().optional().describe('Numbers the rows of a repeating section'),
  endMark: z.boolean().optional().describe('Writes 이하 여백 under the last row of a table'),
  sumLabel: sentence.optional().describe('합계 by default'),
  rowAs: sentence
    .optional()
    .describe('One row as a phrase, in clauses and wherever a sentence names the rows'),
  clauses: z
    .array(z.strictObject({ title: z.string().optional(), text: sentence }))
    .optional()
    .describe('With a title, 제1조 (목적); without, 1.'),
  signers: z
    .array(
      z.strictObject({
        role: sentence.optional(),
        name: sentence.optional(),
        label: z.string().optional().describe("Of the name's line among a party's details; 성명 by default"),
        mark: z.string().optional().describe('(인) by default'),
      }),
    )
    .optional(),
  to: sentence.optional().describe("A statement's addressee, at the bottom left"),
};

const section = z.strictObject({ ...sectionShape, fields: z.array(field) });

/** Names a file in templates/sections and adjusts it for this form. */
const sharedSection = z
  .strictObject(sectionShape)
  .partial()
  .extend({
    use: z.string(),
    omit: z.array(key).optional(),
    change: z.record(key, z.record(z.string(), z.unknown())).optional().describe('Field keys to override'),
    add: z.array(field).optional().describe('Fields appended for this form'),
  });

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
};

export const templateSourceSchema = z.strictObject({
  ...templateShape,
  sections: z.array(z.union([sharedSection, section])).min(1),
});
export const sectionSchema = section;
export const templateSchema = z.strictObject({ ...templateShape, sections: z.array(section) });
