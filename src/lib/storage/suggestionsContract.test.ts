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

  it('keep what was paid for an item apart from what was charged', async () => {
    const bought = (item) => ({ ...item, details: { ...item.details, bought: true } });
    await save('sale', { updatedAt: atMinute(1), suggestions: [sampleItem('볼펜', '500')] });
    const ordered = [sampleItem('볼펜', '300'), sampleItem('봉투', '40')];
    await save('order', { updatedAt: atMinute(2), suggestions: ordered.map(bought) });
    expect(await suggest('보')).toEqual([sampleItem('볼펜', '500'), sampleItem('봉투', '')]);
    expect(await suggest('보', { buying: true })).toEqual(ordered);
  });

  it('take the price that was typed last, not that of the paper that was touched last', async () => {
    await save('old', { updatedAt: atMinute(1), suggestions: [sampleItem('볼펜', '500')] });
    await save('new', { updatedAt: atMinute(2), suggestions: [sampleItem('볼펜', '600')] });
    await save('old', { updatedAt: atMinute(3), title: '고침', suggestions: [sampleItem('볼펜', '500')] });
    expect(await suggest('볼')).toEqual([sampleItem('볼펜', '600')]);

    await save('old', { updatedAt: atMinute(4), suggestions: [sampleItem('볼펜', '700')] });
    expect(await suggest('볼')).toEqual([sampleItem('볼펜', '700')]);
  });

  it('tell the sizes of an item apart, also within one paper', async () => {
    const a3 = sampleItem('복사용지', '30,000', 'A3');
    const a4 = sampleItem('복사용지', '15,000', 'A4');
    await save('a', { suggestions: [a4, a3] });
    expect(await suggest('복')).toEqual([a3, a4]);
    expect(await suggest('복사용지 a4')).toEqual([a4]);
    expect(await suggest('a4')).toEqual([]);
  });

  it('keep a known price in sight of a row without one', async () => {
    const known = [sampleItem('복사용지', '15,000', 'A4'), sampleItem('볼펜', '500')];
    await save('a', { updatedAt: atMinute(1), suggestions: [...known, sampleItem('볼펜', '')] });
    const unpriced = [sampleItem('복사용지', '', 'A4'), sampleItem('복사용지', ''), sampleItem('볼펜', '')];
    await save('b', { updatedAt: atMinute(2), suggestions: [...unpriced, sampleItem('봉투', '')] });
    expect(await suggest('ㅂ')).toEqual([...known, sampleItem('봉투', '')]);
  });

  it('do not take a copied price for a new one until it is changed', async () => {
    const at = (minute, price) => ({ updatedAt: atMinute(minute), suggestions: [sampleItem('볼펜', price)] });
    const copy = { sourceDocumentId: 'old', createdAt: atMinute(3) };
    await save('old', at(1, '500'));
    await save('new', at(2, '600'));
    await save('copy', { ...copy, ...at(3, '500') });
    await save('copy', { ...copy, ...at(4, '500') });
    expect(await suggest('볼')).toEqual([sampleItem('볼펜', '600')]);

    await save('copy', { ...copy, ...at(5, '550') });
    expect(await suggest('볼')).toEqual([sampleItem('볼펜', '550')]);
  });

  it('forget a half-typed name', async () => {
    await save('a', { suggestions: [sampleItem('볼')] });
    await save('a', { suggestions: [sampleItem('볼펜')] });
    expect(await suggestNames('ㅂ')).toEqual(['볼펜']);
  });

  it("merge a partner's details, and drop those of a deleted document", async () => {
    const partner = (phone, address?) => ({
      kind: 'partner',
      name: '가나상사',
      details: { 'partner.phone': phone, ...(address !== undefined && { 'partner.address': address }) },
    });
    const papers = [partner('1', '예시로 1'), partner('2'), partner('3'), partner('2')];
    for (const [minute, paper] of papers.entries()) {
      await save(`d${minute}`, { updatedAt: atMinute(minute), suggestions: [paper] });
    }
    expect(await suggest('가', { kind: 'partner' })).toEqual([partner('2', '예시로 1')]);

    await repository.deleteDocument('d3');
    expect(await suggest('가', { kind: 'partner' })).toEqual([partner('3', '예시로 1')]);

    await save('cleared', { updatedAt: atMinute(9), suggestions: [partner('3', '')] });
    expect(await suggest('가', { kind: 'partner' })).toEqual([partner('3')]);
  });
});
