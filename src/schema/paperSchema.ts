// What fields and sections print with: references, conditions, sentences and cells.
import { z } from 'zod';

export const key = z.string().regex(/^[a-z][A-Za-z0-9]*$/);
export const reference = z
  .string()
  .describe(
    'A field key; inside a repeating section also a column of the same row; "rows.column" for a whole column; or totals.supply, .vat, .total, .incomeTax, .localTax, .netPay or .due',
  );

const anyOf = z.array(reference).min(1).optional();

export const condition = z.strictObject({
  printWhen: anyOf.describe('Printed only when one of these fields, totals or tables is filled'),
  printUnless: anyOf.describe('Printed only when none of these is filled'),
});

const wording = z
  .string()
  .describe('{key} stands for a value; a part in [[ ]] is dropped when a value in it is empty');
const cases = z
  .array(z.union([wording, condition.extend({ text: wording })]))
  .min(1)
  .describe('Only the first that applies is printed');

export const sentence = z.union([wording, cases]);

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
export const paperCell = z.strictObject({
  label: sentence,
  text: sentence.optional(),
  ...condition.shape,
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
