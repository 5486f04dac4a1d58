import { openWorkspace } from '@test/logic/openWorkspace';
import { repositoriesUnderContract } from '@test/storage/repositoriesUnderContract';
import { unreliableRepositories } from '@test/storage/unreliableRepositories';

import { numberOf } from '@/lib/checks/duplicateNumber';
import { exportWarnings } from '@/lib/checks/problems';
import { fillForm } from '@/lib/document/fillForm';
import { StorageError } from '@/lib/errors';
import { renewDraft } from '@/lib/reuse/renewDraft';

const priced = (unitPrice: string, name = '볼펜') => [{ name, quantity: '1', unitPrice }];

describe.each(repositoriesUnderContract)('on %s', (_, openRepository) => {
  async function archive() {
    const opened = await openWorkspace(await openRepository());
    await opened.workspace.updateProfile({ companyName: '보기문구', address: '서울시 강남구 예시로 1' });
    await opened.write('quotation', { partnerName: '강남상사', date: '2026. 1. 6.', items: priced('1,000') });
    await opened.write('quotation', {
      partnerName: '다라물산',
      date: '2026. 11. 6.',
      note: '강남역 납품 [급] a*b',
      items: priced('2,000', '복사용지'),
    });
    await opened.write('invoice', { partnerName: '마바유통', date: '2025. 1. 16.', items: priced('3,000') });
    return opened;
  }

  test.each([
    ['강남', ['강남상사', '다라물산']],
    ['보기문구', []],
    ['ㄱㄴㅅㅅ', ['강남상사']],
    ['ㅂㅅㅇㅈ', ['다라물산']],
    ['ㅄㅇㅈ', ['다라물산']],
    ['ㄴㅍ', []],
    ['다ㄹ', ['다라물산']],
    ['보', ['마바유통', '다라물산', '강남상사']],
    ['급', ['다라물산']],
    ['그', []],
    ['달', ['다라물산']],
    ['다라무', ['다라물산']],
    ['다라묽', []],
    ['납푸', ['다라물산']],
    ['납푸 다라', []],
    ['2026년 1월 6일', ['강남상사']],
    ['2026. 1. 6.', ['강남상사']],
    ['2026-01-06', ['강남상사']],
    ['20261106', ['다라물산']],
    ['1월 6일', ['강남상사']],
    ['2026년 1월', ['강남상사']],
    ['2026년 11월 다라', ['다라물산']],
    ['[급]', ['다라물산']],
    ['a*b', ['다라물산']],
    ['다*산', []],
    ['다?물', []],
  ])('a search for %s', async (text, titles) => {
    expect((await (await archive()).listed(text)).map(({ title }) => title)).toEqual(titles);
  });

  test("a writer's own address finds nothing", async () => {
    const { write, listed } = await openWorkspace(await openRepository());
    await write('resume', { name: '성춘향', address: '서울시 강남구 예시로 2' });
    expect([await listed('춘향'), await listed('강남')]).toMatchObject([[{ templateId: 'resume' }], []]);
  });

  test('pages go on from the matches in names to the others', async () => {
    const { workspace } = await archive();
    const [first] = await workspace.list({ text: '강남', limit: 1 });
    const rest = await workspace.list({ text: '강남', limit: 9, after: first });
    expect([first, ...rest]).toMatchObject([
      { title: '강남상사', rank: 1 },
      { title: '다라물산', rank: 0 },
    ]);
  });

  test('filters combine, and one form has a sum', async () => {
    const { workspace, listed } = await archive();
    const [, exported] = await listed();
    await workspace.recordExport({ documentId: exported!.id, fileName: 'a.pdf', action: 'file' });
    const tally = (filter: object) => workspace.tally({ text: '', ...filter });

    expect(await tally({})).toMatchObject({ count: 3, sum: null });
    expect(await tally({ templateId: 'quotation' })).toMatchObject({ count: 2, sum: '3300' });
    expect(await tally({ templateId: 'quotation', status: 'exported' })).toMatchObject({ sum: '2200' });
    expect(await tally({ templateId: 'quotation', text: '볼펜' })).toMatchObject({ sum: '1100' });
    expect(await tally({ customer: '다라물산', status: 'draft' })).toMatchObject({ count: 0 });
    expect(await workspace.listFilterChoices()).toEqual({
      templateIds: ['invoice', 'quotation'],
      customers: ['마바유통', '다라물산', '강남상사'],
    });
  });

  test('a sum counts a balance brought forward no second time, and is exact past 2^63', async () => {
    const { workspace, write } = await openWorkspace(await openRepository());
    const largest = { name: '철근', quantity: '999,999', unitPrice: '9,999,999,999' };
    const items = Array.from({ length: 100 }, () => largest);
    for (let count = 0; count < 10; count++) await write('invoice', { items, arrears: '500' });
    expect(await workspace.tally({ text: '', templateId: 'invoice' })).toMatchObject({
      count: 10,
      sum: String(999_999n * 9_999_999_999n * 1100n),
      differsFromListed: true,
    });
  });

  test.each([
    ['2027-050', '2027-051'],
    ['2027-999', '2027-1000'],
    ['2027-1234', '2027-1235'],
    ['2026-050', '2027-002'],
    ['2027-0106', '2027-002'],
    ['2027-050-1', '2027-002'],
  ])('a typed %s is followed by %s', async (number, next) => {
    const { write } = await openWorkspace(await openRepository());
    await write('quotation', { number });
    expect(numberOf(await write('invoice'))).toBe('2027-001');
    expect(numberOf(await write('quotation'))).toBe(next);
  });

  test('only a full disk lets a paper start without its number', async () => {
    const repository = await openRepository();
    const { workspace } = await openWorkspace(repository);
    jest.spyOn(repository, 'takeNumber').mockRejectedValueOnce(new StorageError('damaged'));
    await expect(workspace.start('quotation')).rejects.toThrow('damaged');
  });
});

test.each(unreliableRepositories)(
  'an edit that %s could not write is filtered and added up',
  async (_, open) => {
    let full = false;
    const { workspace, write, edited, listed } = await openWorkspace((await open(() => full)).repository);
    const form = await write('quotation', { partnerName: '다라물산', items: priced('1,000') });
    await workspace.recordExport({ documentId: form.draft.id, fileName: 'a.pdf', action: 'file' });
    full = true;
    const changed = edited(form, { partnerName: '마바 "😀"', items: priced('2,000') });
    await expect(workspace.save(changed)).rejects.toThrow();

    const filter = {
      text: 'ㅁㅂ',
      templateId: 'quotation',
      customer: '마바 "😀"',
      status: 'exported',
    } as const;
    expect(await workspace.tally(filter)).toMatchObject({ count: 1, sum: '2200' });
    expect((await workspace.listFilterChoices()).customers).toEqual([filter.customer]);
    expect(await listed('다라')).toEqual([]);
  },
);

test.each(unreliableRepositories)('a paper that %s had no room to number says so', async (_, open) => {
  let full = false;
  const opened = await openWorkspace((await open(() => full)).repository);
  const { workspace } = opened;
  const copy = await opened.open(await workspace.duplicate((await opened.write('quotation')).draft.id));
  full = true;
  const started = await opened.open(await workspace.start('invoice'));
  const renewed = fillForm(copy.template, renewDraft(copy, await workspace.renewalSeed(copy)));

  for (const form of [started, renewed]) {
    expect(numberOf(form)).toBe('');
    expect(exportWarnings(form).find(({ key }) => key === 'number')?.message).toMatch('저장 공간이 부족해');
  }
});
