import { openWorkspace } from '@test/logic/openWorkspace';
import { repositoriesUnderContract } from '@test/storage/repositoriesUnderContract';

import { numberOf } from '@/lib/checks/duplicateNumber';

type Opened = Awaited<ReturnType<typeof openWorkspace>>;

const DAY = 24 * 60 * 60 * 1000;

describe.each(repositoriesUnderContract)('on %s', (_, openRepository) => {
  const begin = async () => openWorkspace(await openRepository());
  const serials = async ({ workspace }: Opened, templateId = 'quotation') =>
    (await workspace.list({ text: '', templateId, limit: 10 })).map(({ number }) => number.slice(5)).sort();

  test('after three looks at a form and a restart, the first real paper is the only one, and number 001', async () => {
    const repository = await openRepository();
    const first = await openWorkspace(repository);
    for (const form of ['quotation', 'resume', 'quotation', 'resume', 'quotation'])
      await first.workspace.start(form);
    const again = await openWorkspace(repository);
    await again.write('quotation', { partnerName: '다라물산' });
    expect(await serials(again)).toEqual(['001']);
    expect(await again.listed()).toHaveLength(2);
  });

  test("the next paper has today's profile and date, and in a new year that year's number", async () => {
    const { workspace, clock, open, listed } = await begin();
    const before = await open(await workspace.start('quotation'));
    await workspace.updateProfile({ companyName: '보기문구' });
    clock.time += 366 * DAY;
    const after = await open(await workspace.start('quotation'));
    expect(Object.values(after.draft.values)).toContain('보기문구');
    expect(after.read('date').text).not.toBe(before.read('date').text);
    expect(numberOf(after)).toBe(`${new Date(clock.time).getFullYear()}-001`);
    expect(await listed()).toHaveLength(1);
  });

  test('a new paper is at hand for its editor, and later screens read it afresh', async () => {
    const { workspace, open } = await begin();
    const id = await workspace.start('quotation');
    expect(workspace.justMade(id)).toBe(await open(id));
    expect(workspace.justMade('another')).toBeUndefined();
    workspace.keepOpen(id);
    expect(workspace.justMade(id)).toBeUndefined();
    // A copy stays in the list, where it can be renamed before it is opened.
    expect(workspace.justMade(await workspace.duplicate(id))).toBeUndefined();
  });

  const uses: Record<string, (opened: Opened, id: string) => unknown> = {
    edited: async ({ workspace, open, edited }, id) => workspace.save(edited(await open(id), {})),
    previewed: ({ workspace }, id) => workspace.markUsed(id),
    'previewed, and saved again by its editor': async ({ workspace, open }, id) => {
      const inEditor = await open(id);
      await workspace.markUsed(id);
      await workspace.save(inEditor);
    },
    exported: ({ workspace }, id) =>
      workspace.recordExport({ documentId: id, action: 'file', fileName: 'a' }),
    renamed: ({ workspace }, id) => workspace.rename(id, '빈 양식'),
    copied: async ({ workspace }, id) => workspace.remove(await workspace.duplicate(id)),
    'carried over': ({ workspace }, id) => workspace.carryOver(id, 'invoice'),
    open: ({ workspace }, id) => workspace.keepOpen(id),
  };

  test.each(Object.keys(uses))('a blank draft that is %s stays', async (use) => {
    const opened = await begin();
    await uses[use](opened, await opened.workspace.start('quotation'));
    await opened.workspace.start('quotation');
    expect(await serials(opened)).toEqual(['001', '002']);
  });

  test('a preview leaves the time of change, and a closed draft gives way again', async () => {
    const opened = await begin();
    const { workspace, open } = opened;
    const { id, updatedAt } = (await open(await workspace.start('quotation'))).draft;
    await workspace.markUsed(id);
    expect((await open(id)).draft.updatedAt).toBe(updatedAt);
    workspace.keepOpen(await workspace.start('quotation'))();
    await workspace.start('quotation');
    expect(await serials(opened)).toEqual(['001', '002']);
  });

  test('a carry-over and a renewed copy take its number, and then stay', async () => {
    const opened = await begin();
    const { workspace, write, open } = opened;
    const { id } = (await write('quotation', { partnerName: '다라물산' })).draft;
    await workspace.start('invoice');
    await workspace.carryOver(id, 'invoice');
    expect(await serials(opened, 'invoice')).toEqual(['001']);
    await workspace.start('invoice');
    expect(await serials(opened, 'invoice')).toEqual(['001', '002']);

    const blank = await workspace.start('quotation');
    const { serial } = await workspace.renewalSeed(await open(await workspace.duplicate(id)));
    expect([serial, await workspace.open(blank)]).toEqual([2, null]);
  });

  test.each([
    ['050', '051'],
    ['002', '003'],
  ])('once %s is typed into another paper, the next is %s', async (typed, next) => {
    const opened = await begin();
    const { workspace, write, edited } = opened;
    const real = await write('quotation');
    await workspace.start('quotation');
    await workspace.save(edited(real, { number: numberOf(real).replace(/001$/, typed) }));
    await workspace.start('quotation');
    expect(await serials(opened)).toEqual([typed, next]);
  });
});
