import { openWorkspace } from '@test/logic/openWorkspace';
import { repositoriesUnderContract } from '@test/storage/repositoriesUnderContract';

import { StorageError } from '@/lib/errors';

const RESUME = {
  name: '성춘향',
  phone: '010-0000-5678',
  field: '영업 관리',
  career: [{ company: '다라물산', from: '2020. 3.', to: '2023. 2.', position: '대리' }],
};

describe.each(repositoriesUnderContract)('on %s', (_, openRepository) => {
  async function setUp() {
    const opened = await openWorkspace(await openRepository());
    const started = async (id: string) => (await opened.open(await opened.workspace.start(id))).draft.values;
    return { ...opened, started };
  }

  test('a job application takes from the latest 이력서 that was written in, while there is one', async () => {
    const { workspace, write, started } = await setUp();
    const resume = await write('resume', RESUME);
    await workspace.start('resume');

    expect(await started('self-introduction')).toMatchObject({ name: '성춘향', field: '영업 관리' });
    expect(await started('career-description')).toMatchObject({
      phone: '010-0000-5678',
      'jobs.rows': 1,
      'jobs.0.company': '다라물산',
      'jobs.0.end': '2023. 2.',
    });

    await workspace.remove(resume.draft.id);
    expect((await started('self-introduction')).name).toBeUndefined();
  });

  test("it takes today's phone number, and offers the 이력서's back", async () => {
    const { workspace, write, open } = await setUp();
    await write('resume', RESUME);
    await workspace.updateProfile({ person: { name: '성춘향', phone: '010-0000-2222' } });
    expect((await open(await workspace.start('career-description'))).draft).toMatchObject({
      title: '성춘향',
      values: { phone: '010-0000-2222' },
      replacedDetails: { phone: '010-0000-5678' },
    });
  });

  test('an unreadable 이력서 is passed over, and any other failure is passed on', async () => {
    const repository = await openRepository();
    const { workspace, write, open } = await openWorkspace(repository);
    await write('resume', RESUME);
    await write('quotation');
    const getDocument = jest.spyOn(repository, 'getDocument');

    getDocument.mockRejectedValueOnce(new StorageError('other'));
    await expect(workspace.start('self-introduction')).rejects.toThrow('other');

    getDocument.mockRejectedValueOnce(new StorageError('unreadableDocument'));
    const started = await open(await workspace.start('self-introduction'));
    expect(started.draft.values.name).toBeUndefined();
  });

  test("the profile fills the gaps of the user's own 이력서, and of nobody else's", async () => {
    const { workspace, write, started } = await setUp();
    await write('resume', RESUME);
    await workspace.updateProfile({ person: { name: '성춘향', email: 'me@example.com' } });
    expect(await started('career-description')).toMatchObject({ name: '성춘향', email: 'me@example.com' });

    await workspace.updateProfile({ person: { name: '월매', email: 'me@example.com' } });
    expect(await started('career-description')).toMatchObject({ name: '성춘향', email: '' });
  });
});
