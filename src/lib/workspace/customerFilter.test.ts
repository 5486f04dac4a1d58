import { item } from '@test/logic/forms';
import { openWorkspace } from '@test/logic/openWorkspace';
import { repositoriesUnderContract } from '@test/storage/repositoriesUnderContract';

describe.each(repositoriesUnderContract)('on %s', (_, openRepository) => {
  test('the filter takes every spelling of a customer, as the books do', async () => {
    const { workspace, write } = await openWorkspace(await openRepository());
    for (const partnerName of ['(주)다라물산', '다라물산 부산점', '다라 물산']) {
      await write('invoice', { partnerName, items: [item('1', '1,000')] });
    }

    expect((await workspace.listFilterChoices()).customers).toEqual(['다라 물산', '다라물산 부산점']);
    expect(await workspace.list({ text: '', customer: '다라 물산', limit: 9 })).toMatchObject([
      { customer: '다라 물산' },
      { customer: '(주)다라물산' },
    ]);
    expect(await workspace.tally({ text: '', customer: '(주)다라물산' })).toMatchObject({
      count: 2,
      owed: { sum: '2200' },
    });
    expect(await workspace.tally({ text: '', customer: '없는 곳' })).toMatchObject({ count: 0 });
  });
});
