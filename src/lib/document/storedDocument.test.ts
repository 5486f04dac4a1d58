import { filled, item, madeUpTemplate, TODAY } from '@test/logic/forms';
import { holds } from '@test/logic/holds';
import { repositoriesUnderContract } from '@test/storage/repositoriesUnderContract';
import * as fc from 'fast-check';

import { totalProblem } from '@/lib/checks/problems';
import { templateFor } from '@/lib/workspace/formOf';
import type { Values } from '@/types/document';

import { editDraft } from './editDraft';
import { type FilledForm, fillForm, placesIn } from './fillForm';
import { indexDocument } from './indexDocument';
import { fromStored, toStored } from './storedDocument';
import { rowsOf, withRows } from './values';

/** An empty cell and a missing one are the same, and so are no rows and no table. */
const filledIn = (values: Values) => Object.fromEntries(Object.entries(values).filter(([, value]) => value));

test('a line item holds the text as typed beside what it means', () => {
  const { document, lineItems } = toStored(
    filled('quotation', { items: [item('2.50', '1만'), item('1', '1,5')] }),
  );
  expect(lineItems).toMatchObject([
    {
      position: 0,
      quantityText: '2.50',
      quantity: 2.5,
      unitPriceText: '1만',
      unitPrice: 10_000,
      amount: '25000',
    },
    { position: 1, unitPriceText: '1,5', unitPrice: null, amount: null },
  ]);
  expect(Object.keys(document.values).filter((key) => key.startsWith('items'))).toEqual([]);
});

describe.each(repositoriesUnderContract)('through %s', (_, openRepository) => {
  const opened = openRepository();

  async function reopened(form: FilledForm, template = form.template) {
    const repository = await opened;
    await repository.upsertDocument(toStored(form), indexDocument(form));
    return fillForm(template, fromStored((await repository.getDocument(form.draft.id))!));
  }

  test('the largest line reopens exactly, with its error', async () => {
    const form = await reopened(filled('quotation', { items: [item('999,999', '9,999,999,999')] }, 'none'));
    expect(form.pricing().totals?.total).toBe(9_999_989_999_000_001n);
    expect(toStored(form).lineItems[0].amount).toBe('9999989999000001');
    expect(totalProblem(form)?.severity).toBe('error');
  });

  test('any text comes back as typed, valid or not', () => {
    const text = fc.string({ unit: fc.constantFrom(...'1,. 가\0\n"\\\'', '\ud83d', '👍', '\u1100\u1161') });
    const columns = ['name', 'spec', 'unit', 'date', 'quantity', 'unitPrice', 'remark'];
    const rows = fc.array(fc.dictionary(fc.constantFrom(...columns), text), { maxLength: 12 });
    return holds(
      fc.asyncProperty(text, text, rows, async (date, note, items) => {
        const form = filled('transaction-statement', { date, note, partnerName: note, items });
        const { draft } = await reopened(form);
        expect({ ...draft, values: filledIn(draft.values) }).toEqual({
          ...form.draft,
          values: filledIn(form.draft.values),
        });
      }),
      100,
    );
  });

  test.each(['items', 'lines'])(
    'a newer form hides old keys, keeps them and starts new ones empty: %s',
    async (rows) => {
      const version = (number: number, changing: Record<string, unknown> & { key: string }) =>
        madeUpTemplate(
          [{ fields: [changing] }, { repeat: { key: rows }, fields: [{ key: 'name' }, changing] }],
          {
            version: number,
          },
        );
      const older = version(1, { key: 'old' });
      const newer = version(2, { key: 'added', initial: '처음 값' });
      const cells = [{ name: '첫째', old: '옛 칸 1' }, { name: '둘째', old: '옛 칸 2' }, { old: '옛 칸 3' }];

      const form = await reopened(filled(older, { old: '옛 값', [rows]: cells }), newer);
      expect(placesIn(form).map(({ key }) => form.read(key).text)).toEqual(['', '첫째', '', '둘째', '']);
      expect(indexDocument(form).searchText).not.toContain('옛');

      const values = withRows(form.draft.values, rows, rowsOf(form.draft.values, rows).reverse());
      const { draft } = await reopened(fillForm(newer, editDraft(newer, { ...form.draft, values }, TODAY)));
      expect(draft).toMatchObject({ templateVersion: 2, values: { old: '옛 값' } });
      expect(rowsOf(draft.values, rows).map(filledIn)).toEqual([...cells].reverse());
    },
  );
});

test('a short year keeps its meaning however late the document is reopened', () => {
  const { draft } = filled('resume', { birth: '200101' });
  const edited = { ...draft, updatedAt: new Date(2019, 5, 1).toISOString() };
  expect(fillForm(templateFor('resume'), edited).read('birth').text).toBe('1920. 1. 1.');
});
