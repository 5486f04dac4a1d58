import { openWorkspace } from '@test/logic/openWorkspace';
import { repositoriesUnderContract } from '@test/storage/repositoriesUnderContract';

import { exportWarnings } from '@/lib/checks/problems';
import type { FilledForm } from '@/lib/document/fillForm';

const AWARD = 'award-certificate';
const recipients = Array.from({ length: 20 }, (_, at) => ({ name: `수상자${at + 1}` }));

describe.each(repositoriesUnderContract)('twenty certificates on %s', (_, openRepository) => {
  async function setUp() {
    const opened = await openWorkspace(await openRepository());
    const { workspace, write } = opened;
    const many = await write(AWARD, { recipients });
    const nextNumber = async () => (await write(AWARD)).read('number').text;
    const cautionsOf = async (form: FilledForm) =>
      exportWarnings(form, await workspace.findDuplicateNumber(form)).flatMap(({ caution, message }) =>
        caution ? message : [],
      );
    return { ...opened, many, nextNumber, cautionsOf };
  }

  test('are followed by number 21, and found by any name or number', async () => {
    const { nextNumber, listed } = await setUp();
    for (const text of ['수상자17', '2027-017']) expect(await listed(text)).toHaveLength(1);
    expect(await nextNumber()).toBe('2027-021');
  });

  test('keep their numbers once exported, even if the document is deleted', async () => {
    const { workspace, many, nextNumber } = await setUp();
    await workspace.recordExport({ documentId: many.draft.id, fileName: '상장.pdf', action: 'file' });
    await workspace.remove(many.draft.id);
    expect(await nextNumber()).toBe('2027-021');
  });

  test('are told of a number within their range, and so is the paper that has it', async () => {
    const { write, edited, many, cautionsOf } = await setUp();
    expect(await cautionsOf(await write(AWARD, { name: '전우치', number: '2027-021' }))).toEqual([]);
    expect(await cautionsOf(many)).toEqual([]);

    const within = await write(AWARD, { name: '심청', number: '2027-020' });
    expect(await cautionsOf(within)).toEqual(['‘수상자1 외 19명’ 서류에도 같은 번호가 있습니다.']);
    expect(await cautionsOf(many)).toEqual(['‘심청’ 서류에도 같은 번호(2027-020)가 있습니다.']);
    expect(await cautionsOf(edited(many, { recipients: recipients.slice(1) }))).toEqual([]);
  });
});
