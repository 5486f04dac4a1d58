import { openWorkspace } from '@test/logic/openWorkspace';
import { repositoriesUnderContract } from '@test/storage/repositoriesUnderContract';
import { unreliableRepositories } from '@test/storage/unreliableRepositories';

import { exportWarnings } from '@/lib/checks/problems';

describe.each(repositoriesUnderContract)('on %s', (_, openRepository) => {
  test('a copy left as it is shares its number until it gets another, or its original goes', async () => {
    const { workspace, write, open, edited } = await openWorkspace(await openRepository());
    const original = await write('quotation', { partnerName: '다라물산' });
    expect(await workspace.findDuplicateNumber(original)).toBeNull();

    const copy = await open(await workspace.duplicate(original.draft.id));
    const duplicate = await workspace.findDuplicateNumber(copy);
    expect(exportWarnings(copy, duplicate).filter(({ caution }) => caution)).toMatchObject([
      { key: 'number', message: '‘다라물산’ 서류에도 같은 번호가 있습니다.' },
    ]);

    const renumbered = edited(copy, { number: '2027-002' });
    expect(exportWarnings(renumbered, duplicate).filter(({ caution }) => caution)).toEqual([]);
    expect(await workspace.findDuplicateNumber(renumbered)).toBeNull();

    await workspace.remove(original.draft.id);
    expect(await workspace.findDuplicateNumber(copy)).toBeNull();
  });

  test.each([
    ['the same number with spaces around it', 'quotation', { number: ' 영업-7 ' }, '영업-7', true],
    ['quotes and an emoji', 'quotation', { number: '"7" 😀' }, '"7" 😀', true],
    ['a longer number', 'quotation', { number: '영업-77' }, '영업-7', false],
    ['the number in another field', 'quotation', { note: '영업-7' }, '영업-7', false],
    ['another form', 'invoice', { number: '영업-7' }, '영업-7', false],
    ['no number on either', 'quotation', { number: '' }, '', false],
  ])('%s', async (_, otherForm, typing, number, shared) => {
    const { workspace, write } = await openWorkspace(await openRepository());
    await write(otherForm, typing);
    expect((await workspace.findDuplicateNumber(await write('quotation', { number }))) !== null).toBe(shared);
  });
});

test.each(unreliableRepositories)('a number that a full disk kept from %s counts', async (_, open) => {
  let full = false;
  const { workspace, write, edited } = await openWorkspace((await open(() => full)).repository);
  const first = await write('quotation', { number: '가' });
  const second = await write('quotation');
  full = true;
  await expect(workspace.save(edited(first, { number: '나' }))).rejects.toThrow();
  expect(await workspace.findDuplicateNumber(edited(second, { number: '가' }))).toBeNull();
  expect(await workspace.findDuplicateNumber(edited(second, { number: '나' }))).toMatchObject({
    number: '나',
  });
});
