// A field of a form: what is typed into it, or what it is worked out from.
import { z } from 'zod';

import { caution } from './cautionSchema';
import { fieldOnPaper, key, reference } from './paperSchema';

const references = z.array(reference);
const fieldType = z.enum([
  'text',
  'multiline',
  'date',
  'birthDate',
  'yearMonth',
  'dateOrMonth',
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
  'logoImagePath',
]);

const meaning = z.enum([
  'documentNumber',
  'documentDate',
  'subject',
  'appliedTo',
  'discount',
  'discountRate',
  'cutBelow',
  'fixedTotal',
  'withholds',
  'withholdingRate',
  'agreedNetPay',
  'withheld',
  'noVat',
  'owedBefore',
  'received',
  'ownSide',
  'paymentTerms',
  'deliveryPlace',
  'issuerContact',
  'showSeal',
  'sealOmitted',
  'showFrame',
  'firstCopyOnly',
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

/**
 * `exempt` is the part of the sum that bears no VAT; `includedIf` is a tick that says the rest holds it;
 * `unless` is a tick that says there is none.
 */
const taxed = {
  of: references,
  exempt: reference.optional(),
  includedIf: reference.optional(),
  unless: reference.optional(),
};

const derivation = z.discriminatedUnion('op', [
  operation('sum', { of: references }),
  operation('difference', { of: references, minus: references }),
  operation('product', { of: reference, by: reference }),
  operation('balance', { opening: reference.optional(), of: references, minus: references }),
  operation('ratio', { of: reference, over: reference }).describe('A percentage, to one decimal'),
  operation('count', { of: reference }).describe('The filled cells of a column'),
  operation('headcount', { of: reference }).describe('The people that the cells of a column name'),
  operation('vat', taxed).describe('The VAT on the sum, or within it'),
  operation('supply', taxed).describe('The sum without any VAT within it'),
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

export const field = z.strictObject({
  key,
  label: z.string().min(1),
  type: fieldType,
  required: z.boolean().default(false),
  maxLength: z.int().positive().nullable().default(null),
  prefillFrom: profileKey.nullable().default(null),

  prefillOnly: z
    .boolean()
    .optional()
    .describe("Only starts as the profile's value: it is never saved to the profile or updated from it"),
  placeholder: z.string().optional(),
  hint: z.string().optional().describe('One line under the field in the editor'),
  initial: z
    .union([z.string(), z.boolean()])
    .optional()
    .describe('Fixed text, or @today, @thisMonth or @thisYear'),
  fromAbove: z
    .boolean()
    .optional()
    .describe("A new row starts with the value of the row above: a ledger's date"),
  options: z.array(z.string()).optional().describe("A choice's options, or stock wording for a text"),
  pickFrom: reference.optional().describe('A column of names that the editor offers for this field'),
  owns: z
    .array(key)
    .optional()
    .describe('For a name: fields and tables about that person, besides their remembered details'),
  folded: z.boolean().optional().describe('Rarely used, so behind 더 보기 in the editor'),
  showWhen: key.optional().describe('Shown in the editor only once that field has a value'),
  hideWhen: key.optional().describe('Hidden in the editor while that field has a value'),
  meaning: meaning
    .optional()
    .describe('What carries over to other forms, is suggested, numbered or used as the title'),
  unit: z.string().optional().describe('Follows a number: 일, 명, %, km'),
  max: z.number().optional(),
  signed: z.boolean().optional().describe('May be negative'),
  picture: z
    .enum(['seal', 'logo', 'photo'])
    .optional()
    .describe('What an image field holds; photo by default'),
  derive: derivation.optional().describe('Computed, never typed'),
  check: z
    .strictObject({ atLeast: reference.optional(), atMost: reference.optional(), message: z.string() })
    .optional()
    .describe('Compares this date, time or number with another'),
  caution: caution.optional().describe('When the value is legal but unlikely'),
  counter: z
    .strictObject({ limit: reference, basis: reference })
    .optional()
    .describe('A live character count; the basis is a choice of 공백 포함 and 공백 제외'),
  half: z.boolean().optional().describe('Shares a line with its neighbour, in the editor and in a grid'),

  ...fieldOnPaper,
});
