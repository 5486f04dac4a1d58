import { repositoriesUnderContract } from '@test/storage/repositoriesUnderContract';
import { atMinute, sampleDocument, sampleItem } from '@test/storage/sampleRecords';

describe.each(repositoriesUnderContract)('suggestions from %s', (_, open) => {
  let repository;
  beforeEach(async () => {
    repository = await open();
  });

  const save = (id, sketch?) => repository.upsertDocument(...sampleDocument(id, sketch));
  const suggest = (text, query?) =>
    repository.listSuggestions({ kind: 'item', text, exceptDocumentId: 'open', limit: 5, ...query });
  const suggestNames = async (text, query?) => (await suggest(text, query)).map(({ name }) => name);

  it.each([
    ['가나', ['(주)가나상사']],
    ['간', ['(주)가나상사']],
    ['ㄱㄴㅅ', ['(주)가나상사']],
    ['(주', ['(주)가나상사']],
    ['복사 용', ['A4 복사용지', 'B5복사용지']],
    ['ㅄ', ['A4 복사용지', 'B5복사용지']],
    ['a4', ['A4 복사용지']],
    ['사용', []],
    ['고노', []],
    ['%', []],
  ])('match %s from the start of a word', async (text, expected) => {
    await save('a', {
      suggestions: ['(주)가나상사', 'A4 복사용지', 'B5복사용지'].map((name) => sampleItem(name)),
    });
    expect(await suggestNames(text)).toEqual(expected);
  });

  it('come once each, most recent first, from other documents of the same kind', async () => {
    const partner = { kind: 'partner', name: '보기상사', details: {} };
    await save('a', {
      updatedAt: atMinute(1),
      suggestions: [sampleItem('볼펜', '500'), sampleItem('봉투')],
    });
    await save('b', {
      updatedAt: atMinute(2),
      suggestions: [sampleItem('봉투', '1'), sampleItem('봉투', '90'), partner],
    });
    await save('open', {
      updatedAt: atMinute(3),
      suggestions: [sampleItem('볼펜', '9'), sampleItem('보드')],
    });

    expect(await suggest('보')).toEqual([sampleItem('봉투', '90'), sampleItem('볼펜', '500')]);
    expect(await suggestNames('', { limit: 1 })).toEqual(['봉투']);
  });

  it('take the price that was typed last, not that of the paper that was touched last', async () => {
    await save('old', { updatedAt: atMinute(1), suggestions: [sampleItem('볼펜', '500')] });
    await save('new', { updatedAt: atMinute(2), suggestions: [sampleItem('볼펜', '600')] });
    await save('old', { updatedAt: atMinute(3), title: '고침', suggestions: [sampleItem('볼펜', '500')] });
    expect(await suggest('볼')).toEqual([sampleItem('볼펜', '600')]);

    await save('old', { updatedAt: atMinute(4), suggestions: [sampleItem('볼펜', '700')] });
    expect(await suggest('볼')).toEqual([sampleItem('볼펜', '700')]);
  });

  it('forget a half-typed name', async () => {
    await save('a', { suggestions: [sampleItem('볼')] });
    await save('a', { suggestions: [sampleItem('볼펜')] });
    expect(await suggestNames('ㅂ')).toEqual(['볼펜']);
  });

  it("merge a partner's details, and drop those of a deleted document", async () => {
    const partner = (phone, address) => ({
      kind: 'partner',
      name: '가나상사',
      details: { 'partner.phone': phone, 'partner.address': address },
    });
    const papers = [partner('1', '예시로 1'), partner('2', ''), partner('3', ''), partner('2', '')];
    for (const [minute, paper] of papers.entries()) {
      await save(`d${minute}`, { updatedAt: atMinute(minute), suggestions: [paper] });
    }
    expect(await suggest('가', { kind: 'partner' })).toEqual([partner('2', '예시로 1')]);

    await repository.deleteDocument('d3');
    expect(await suggest('가', { kind: 'partner' })).toEqual([partner('3', '예시로 1')]);
  });
});
