import { repositoriesUnderContract } from '@test/storage/repositoriesUnderContract';
import { atMinute, sampleDocument } from '@test/storage/sampleRecords';

import type { BillingFigures } from '@/types/billing';

const figures = (customer: string, due = '110000'): BillingFigures => ({
  customer,
  date: '2026-01-05',
  createdAt: atMinute(0),
  number: '2026-001',
  hasSource: false,
  total: due,
  owedBefore: null,
  received: '0',
  due,
  deadline: null,
  statements: [],
});

const invoice = (id: string, billing: BillingFigures | null, title = '청구') =>
  sampleDocument(id, { templateId: 'invoice', title, billing });

const INVOICES = { templateId: 'invoice' };
const PAYMENT = { day: '2026-01-09', markedAt: atMinute(9), due: '110000' };

describe.each(repositoriesUnderContract)('%s', (_, open) => {
  test.each(['가나상사', 'a"b\\c\n', '😀\ud83d\0'])('finds the papers of the customer %j', async (name) => {
    const repository = await open();
    await repository.upsertDocument(...invoice('a', figures(name), name));
    await repository.upsertDocument(...invoice('other', figures('다라물산')));
    await repository.upsertDocument(...invoice('blank', null));
    await repository.upsertDocument(...sampleDocument('quotation', { billing: figures(name) }));

    expect(await repository.listBillingPapers(INVOICES)).toHaveLength(2);
    expect(await repository.listBillingPapers({ ...INVOICES, customer: name })).toEqual([
      { ...figures(name), id: 'a', title: name, payment: null },
    ]);
  });

  test('keeps a payment through saves and unsaved edits, until it is taken back or the paper goes', async () => {
    const repository = await open();
    const paymentsOf = async () =>
      (await repository.listBillingPapers(INVOICES)).map(({ payment }) => payment);
    await repository.upsertDocument(...invoice('a', figures('가나')));
    await repository.setPayment('a', PAYMENT);
    expect((await repository.getDocument('a'))?.document.updatedAt).toBe(atMinute(0));

    const [{ document }, index] = invoice('a', figures('가나', '5'));
    expect(await repository.listBillingPapers(INVOICES, [{ document, index }])).toMatchObject([
      { due: '5', payment: PAYMENT },
    ]);
    await repository.upsertDocument(...invoice('a', figures('가나', '7')));
    expect(await paymentsOf()).toEqual([PAYMENT]);
    await repository.setPayment('a', null);
    expect(await paymentsOf()).toEqual([null]);

    await repository.setPayment('a', PAYMENT);
    await repository.deleteDocument('a');
    await repository.setPayment('a', PAYMENT);
    await repository.upsertDocument(...invoice('a', figures('가나')));
    expect(await paymentsOf()).toEqual([null]);
  });

  test('lists only among the given documents', async () => {
    const repository = await open();
    for (const id of ['a', 'b', 'c']) await repository.upsertDocument(...invoice(id, null));
    const found = await repository.listDocuments({ text: '', among: ['a', 'c', 'gone'], limit: 9 });
    expect(found.map(({ id }) => id)).toEqual(['c', 'a']);
    expect((await repository.tallyDocuments({ text: '', among: [] })).count).toBe(0);
  });
});
