import { holds } from '@test/logic/holds';
import { repositoriesUnderContract } from '@test/storage/repositoriesUnderContract';
import {
  atMinute,
  sampleDocument,
  sampleExport,
  sampleItem,
  sampleProfile,
} from '@test/storage/sampleRecords';
import * as fc from 'fast-check';

describe.each(repositoriesUnderContract)('%s', (_, open) => {
  let repository;
  beforeEach(async () => {
    repository = await open();
  });

  const save = (id, sketch?) => repository.upsertDocument(...sampleDocument(id, sketch));
  const find = async (text, query?) =>
    (await repository.listDocuments({ text, limit: 50, ...query })).map(({ id }) => id);
  const suggest = (text) =>
    repository.listSuggestions({ kind: 'item', text, exceptDocumentId: 'open', limit: 5 });

  describe('documents', () => {
    it('come back whole, with an amount past 2^53', async () => {
      const [stored, index] = sampleDocument('a', {
        values: { note: '첫 줄\n둘째 줄', 'career.rows': 2, agreed: true, seal: null },
        items: [
          { quantity: 999998.99, amount: '9999989899000001' },
          { quantityText: '두 개', quantity: null },
        ],
        sourceDocumentId: 'gone',
      });
      await repository.upsertDocument(stored, index);
      expect(await repository.getDocument('a')).toEqual(stored);
      expect(await repository.getDocument('b')).toBeNull();
    });

    it('follow reordered and removed rows', async () => {
      await save('a', { items: [{ id: 'x' }, { id: 'y' }, { id: 'z' }] });
      await save('a', { items: [{ id: 'z' }, { id: 'x' }] });
      expect((await repository.getDocument('a')).lineItems.map(({ id }) => id)).toEqual(['z', 'x']);
    });

    it('keep their export through a later save, and their time through an export', async () => {
      await save('a');
      await repository.recordExport(sampleExport('a', 1));
      await repository.recordExport(sampleExport('a', 2));
      expect((await repository.getDocument('a')).document.updatedAt).toBe(atMinute(0));

      await save('a', { updatedAt: atMinute(3), total: '52250' });
      expect(await repository.listDocuments({ text: '', limit: 1 })).toEqual([
        {
          id: 'a',
          templateId: 'quotation',
          title: '가나상사 견적',
          status: 'exported',
          updatedAt: atMinute(3),
          lastExportedAt: atMinute(2),
          total: '52250',
          customer: '',
          number: '',
          documentDate: null,
          rank: 1,
        },
      ]);
    });

    it('take everything of theirs along when deleted, in the order of the calls', async () => {
      void save('a', { items: [{}], imageNames: ['a.png'], suggestions: [sampleItem('볼펜')] });
      void repository.recordExport(sampleExport('a', 1));
      void repository.deleteDocument('a');
      void repository.recordExport(sampleExport('a', 2));

      expect(await repository.getDocument('a')).toBeNull();
      expect(await find('')).toEqual([]);
      expect(await repository.listImageNames()).toEqual([]);
      expect(await suggest('볼')).toEqual([]);
    });

    it('keep any text exactly', async () => {
      const awkward = fc.constantFrom(
        ...'\0\n\ufeff\u2028\uffff"\'\\%각ㄱ😀',
        '\ud83d',
        '!\ude00',
        '\\u0000',
      );
      const property = fc.asyncProperty(fc.string({ unit: awkward }), async (text) => {
        const item = sampleItem(`펜${text}`, text);
        const sketch = { title: text, values: { text }, items: [{ name: text }], suggestions: [item] };
        await save('a', sketch);
        expect(await repository.getDocument('a')).toEqual(sampleDocument('a', sketch)[0]);
        expect(await repository.listDocuments({ text, limit: 1 })).toMatchObject([{ title: text }]);
        expect(await suggest(item.name)).toEqual([item]);

        await repository.upsertProfile(sampleProfile({ address: text }));
        expect((await repository.getProfile()).address).toBe(text);
      });
      await holds(property, 60);
    });
  });

  describe('the list', () => {
    it('pages newest first, through equal times', async () => {
      for (const [id, minute] of Object.entries({ a: 2, b: 1, c: 1, d: 1, e: 3 })) {
        await save(id, { updatedAt: atMinute(minute) });
      }
      expect(await find('', { limit: 3 })).toEqual(['e', 'a', 'd']);
      expect(await find('', { after: { rank: 1, updatedAt: atMinute(1), id: 'd' } })).toEqual(['c', 'b']);
    });

    it.each([
      ['거래 명세서', ['a']],
      [' 명세서  가나 ', ['a']],
      ['가나 없는말', []],
      ['nda', ['b']],
      ['15000', ['a']],
      ['%', ['b']],
      ['_', ['c']],
      ["'", ['c']],
      ['가나'.normalize('NFD'), ['a']],
      ['  ', ['c', 'b', 'a']],
      ['가나 '.repeat(2000), ['a']],
    ])('answers search %#', async (text, expected) => {
      await save('a', { title: '가나상사 거래명세서', values: { price: '15,000' } });
      await save('b', { title: 'NDA 10% 할인' });
      await save('c', { title: "kim's_memo" });
      expect(await find(text)).toEqual(expected);
    });

    it('names each recent form once', async () => {
      for (const [minute, templateId] of ['receipt', 'invoice', 'quotation', 'invoice'].entries()) {
        await save(`d${minute}`, { templateId, updatedAt: atMinute(minute) });
      }
      expect(await repository.listRecentTemplateIds(2)).toEqual(['invoice', 'quotation']);
      expect(await repository.listRecentTemplateIds(9)).toEqual(['invoice', 'quotation', 'receipt']);
    });
  });

  it('keeps favourites newest first', async () => {
    for (const [minute, templateId] of ['invoice', 'receipt', 'report', 'invoice'].entries()) {
      await repository.upsertFavourite({ templateId, createdAt: atMinute(minute) });
    }
    await repository.deleteFavourite('report');
    expect(await repository.listFavourites()).toEqual([
      { templateId: 'invoice', createdAt: atMinute(3) },
      { templateId: 'receipt', createdAt: atMinute(1) },
    ]);
  });

  it('counts per form and year, even for overlapping calls', async () => {
    const series = [
      ['quotation', 2026],
      ['quotation', 2026],
      ['invoice', 2026],
      ['quotation', 2027],
    ];
    expect(await Promise.all(series.map((each) => repository.takeNumber(...each)))).toEqual([1, 2, 1, 1]);
  });

  it('knows the images that documents and the profile still use', async () => {
    await save('a', { imageNames: ['old.png', 'shared.png'] });
    await save('a', { imageNames: ['new.png', 'shared.png', 'shared.png'] });
    await save('b', { imageNames: ['shared.png'] });
    await repository.upsertProfile(sampleProfile({ sealImagePath: 'seal.png' }));
    expect(await repository.listImageNames()).toEqual(['new.png', 'seal.png', 'shared.png']);
  });

  it('is as new after a wipe', async () => {
    await save('a', { imageNames: ['a.png'], suggestions: [sampleItem('볼펜')] });
    await repository.recordExport(sampleExport('a', 1));
    await repository.upsertFavourite({ templateId: 'invoice', createdAt: atMinute(0) });
    await repository.upsertProfile(sampleProfile());
    await repository.takeNumber('quotation', 2026);
    await repository.wipe();

    const lists = [find(''), suggest(''), repository.listFavourites(), repository.listImageNames()];
    expect((await Promise.all(lists)).flat()).toEqual([]);
    expect(await repository.getProfile()).toBeNull();
    expect(await repository.takeNumber('quotation', 2026)).toBe(1);
  });
});
