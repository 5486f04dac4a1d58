// The keys of a form's JSON that say how it prints.
import { z } from 'zod';

export const key = z.string().regex(/^[a-z][A-Za-z0-9]*$/);
export const reference = z
  .string()
  .describe(
    'A field key; inside a repeating section also a column of the same row; "rows.column" for a whole column; or totals.supply, .vat, .total, .incomeTax, .localTax, .netPay or .due',
  );
export const sentence = z
  .string()
  .describe(
    'Fixed wording. {key} stands for a value; a part in [[ ]] is dropped when a value in it is empty',
  );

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

export const fieldOnPaper = {
  sum: z.boolean().optional().describe("The table's last row adds this column up"),
  sumAs: sentence.optional().describe("What the table's last row holds in this column instead of a sum"),
  ...cellShape,
  printLabel: sentence.optional().describe('The label on paper, where it differs from the editor'),
  printAs: sentence.optional().describe('What the cell holds instead of the bare value'),
  printed: z
    .enum(['always', 'whenFilled', 'elsewhere'])
    .optional()
    .describe('"elsewhere": no cell of its own, because a sentence or the layout prints it'),
};

export const printKind = z.enum([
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
]);

export const sectionOnPaper = {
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
  mayBePerson: z
    .boolean()
    .optional()
    .describe(
      'With a name and no 등록번호, 상호 is not needed and the empty cells of a business are left out',
    ),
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
