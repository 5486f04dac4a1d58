import { filled, item, type Typing } from '@test/logic/forms';
import { openWorkspace } from '@test/logic/openWorkspace';
import { repositoriesUnderContract } from '@test/storage/repositoriesUnderContract';

import { plainField } from '@/lib/fields/plainField';
import { textToStore } from '@/lib/fields/typing';

import { indexDocument } from './indexDocument';
import { toStored } from './storedDocument';

const DECEMBER = new Date(2026, 11, 20);
const JANUARY = new Date(2027, 0, 6);
const AUGUST = new Date(2027, 7, 20);

describe.each(repositoriesUnderContract)('in %s', (_, openRepository) => {
  /** A value as it reads on opening, and in August after a rename, in a copy and after another edit. */
  async function parsedValuesOf(
    templateId: string,
    typing: Typing,
    key: string,
    savedOn: Date,
    byFirstRelease = true,
  ) {
    const repository = await openRepository();
    const form = filled(templateId, typing);
    const { document, lineItems } = toStored(form);
    const asksWhenInDoubt = byFirstRelease ? undefined : true;
    const saved = { ...document, updatedAt: savedOn.toISOString(), asksWhenInDoubt } as const;
    await repository.upsertDocument({ document: saved, lineItems }, indexDocument(form));

    const { workspace, clock, open, edited } = await openWorkspace(repository);
    const opened = await open(document.id);
    clock.time = AUGUST.getTime();
    const copy = await open(await workspace.duplicate(document.id));
    await workspace.rename(document.id, '새 이름');
    const afterRestart = await (await openWorkspace(repository)).open(document.id);
    const forms = [opened, copy, afterRestart, edited(afterRestart, { note: '덧붙임' })];
    return [...new Set(forms.map(({ read }) => (read(key).unreadable ? 'in doubt' : read(key).text)))];
  }

  test.each([
    ['quotation', 'date', '12/28', '2026. 12. 28.'],
    ['quotation', 'date', '12/11/26', '2012. 11. 26.'],
    ['quotation', 'date', '26.12.28', '2026. 12. 28.'],
    ['quotation', 'date', '12/28/26', 'in doubt'],
    ['quotation', 'date', '1/6/2027', 'in doubt'],
    ['quotation', 'date', '1/20', 'in doubt'],
    ['resume', 'birth', '270107', '1927. 1. 7.'],
    ['resume', 'birth', '05/10/01', '2005. 10. 1.'],
    ['employment-contract', 'endTime', '600', '06:00'],
    ['employment-contract', 'endTime', '2:00', '02:00'],
    ['employment-contract', 'endTime', '2시', 'in doubt'],
    ['payment-slip', 'supply', '500 700', '500,700'],
    ['payment-slip', 'supply', '₩ 500 700원', '500,700'],
    ['payment-slip', 'supply', '500 70', 'in doubt'],
    ['payment-slip', 'supply', '500\n700', 'in doubt'],
    ['payment-slip', 'supply', '1,5', 'in doubt'],
  ])('a %s of 1.1.0 whose %s is %j keeps its meaning: %s', async (id, key, typed, meaning) => {
    expect(await parsedValuesOf(id, { [key]: typed }, key, DECEMBER)).toEqual([meaning]);
  });

  test('and its total', async () => {
    const typing = { items: [item('2', '500 700')] };
    expect(await parsedValuesOf('quotation', typing, 'items.0.amount', DECEMBER)).toEqual(['1,001,400']);
  });

  test.each([
    ['December', DECEMBER, '2026. 12. 28.'],
    ['January', JANUARY, 'in doubt'],
  ])('12/28, typed in %s and left in its field, never changes', async (_month, day, meaning) => {
    const date = textToStore(plainField({ key: 'date', label: '날짜', type: 'date' }), '12/28', day);
    expect(await parsedValuesOf('quotation', { date }, 'date', day, false)).toEqual([meaning]);
  });

  test('a time that was left unanswered is still asked', async () => {
    const parsedValues = await parsedValuesOf(
      'employment-contract',
      { endTime: '600' },
      'endTime',
      DECEMBER,
      false,
    );
    expect(parsedValues).toEqual(['in doubt']);
  });
});
