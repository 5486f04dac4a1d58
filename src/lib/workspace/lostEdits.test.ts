import { openWorkspace } from '@test/logic/openWorkspace';
import { connectNodeSqlite } from '@test/storage/connectNodeSqlite';

import { StorageError } from '@/lib/errors';
import { createSqlRepository } from '@/lib/storage/createSqlRepository';
import type { Repository } from '@/types/repository';

import { missingPictures } from './missingPictures';

async function setUp() {
  const sqlite = await createSqlRepository(async () => connectNodeSqlite());
  const disk = { full: false };
  const refuse = () => Promise.reject(new StorageError('diskFull'));
  const repository: Repository = {
    ...sqlite,
    upsertDocument: (...args) => (disk.full ? refuse() : sqlite.upsertDocument(...args)),
    upsertProfile: (profile) => (disk.full ? refuse() : sqlite.upsertProfile(profile)),
  };
  const app = await openWorkspace(repository);
  const form = await app.write('quotation', { partnerName: '처음' });

  /** An edit to the paper and one to the profile, neither of them written. */
  async function editInVain() {
    disk.full = true;
    await Promise.allSettled([
      app.workspace.save(app.edited(form, { partnerName: '못 쓴 내용' })),
      app.workspace.updateProfile({ companyName: '못 쓴 상호' }),
    ]);
    disk.full = false;
    return app.rescue.read();
  }

  const stored = async () => [
    (await sqlite.getDocument(form.draft.id))?.document.values.partnerName,
    (await sqlite.getProfile())?.companyName,
  ];
  const restart = (copy: unknown) => openWorkspace(repository, copy);
  return { ...app, form, id: form.draft.id, editInVain, stored, restart };
}

describe('the rescue copy', () => {
  test('is there before a save has begun, and gone once it is done', async () => {
    const { workspace, rescue, edited, form } = await setUp();
    const saving = workspace.save(edited(form, { partnerName: '막 친 글자' }));
    expect(JSON.stringify(rescue.read())).toContain('막 친 글자');
    await saving;
    expect(rescue.read()).toBeNull();
  });

  test('is written at the next start, and then removed', async () => {
    const { editInVain, restart, stored } = await setUp();
    const { rescue } = await restart(await editInVain());
    expect([await stored(), rescue.read()]).toEqual([['못 쓴 내용', '못 쓴 상호'], null]);
  });

  test('never overwrites what was saved after it', async () => {
    const { workspace, edited, form, editInVain, restart, stored } = await setUp();
    const old = await editInVain();
    await workspace.save(edited(form, { partnerName: '나중' }));
    await workspace.updateProfile({ companyName: '나중 상호' });
    await restart(old);
    expect(await stored()).toEqual(['나중', '나중 상호']);
  });

  test('goes with a deleted document, and never brings it back', async () => {
    const { workspace, rescue, id, editInVain, restart } = await setUp();
    const old = await editInVain();
    await workspace.remove(id);
    expect(rescue.read()).toBeNull();
    expect(await (await restart(old)).listed()).toEqual([]);
  });

  test('goes with the wipe, and brings nothing back after it', async () => {
    const { workspace, rescue, editInVain, restart, stored } = await setUp();
    await workspace.updateProfile({ companyName: '가나상사' });
    const old = await editInVain();
    await workspace.wipe();
    expect(rescue.read()).toBeNull();
    await restart(old);
    expect(await stored()).toEqual([undefined, undefined]);
  });

  test.each([['text'], [{ format: 0 }], [{ drafts: [null], profile: 7 }]])(
    'is dropped when it is %j',
    async (spoilt) => {
      const { editInVain, restart, stored } = await setUp();
      const copy = await editInVain();
      const { rescue } = await restart(typeof spoilt === 'string' ? spoilt : { ...Object(copy), ...spoilt });
      expect([await stored(), rescue.read()]).toEqual([['처음', undefined], null]);
    },
  );
});

test('a profile and a paper that could not be written are each retried with any next save', async () => {
  const first = await setUp();
  await first.editInVain();
  await first.write('invoice');
  expect(await first.stored()).toEqual(['못 쓴 내용', '못 쓴 상호']);

  const second = await setUp();
  await second.editInVain();
  await second.workspace.updateProfile({ phone: '02-000-0000' });
  expect(await second.stored()).toEqual(['못 쓴 내용', '못 쓴 상호']);
});

describe('a picture that is still being processed', () => {
  async function pickSlowly(target: 'profile' | 'paper') {
    const app = await setUp();
    let finish = () => {};
    const finished = new Promise<void>((resolve) => (finish = resolve));
    app.workspace.images.choose = async () => ({
      async store() {
        app.files.add('seal.png');
        await finished;
        return 'seal.png';
      },
    });
    void app.workspace.pickPicture(
      'seal',
      target === 'profile' ? target : { documentId: app.id, key: 'seal' },
    );
    await new Promise((resolve) => setTimeout(resolve));
    const swept = app.workspace.removeUnusedImages();
    setTimeout(finish);
    return { ...app, swept };
  }

  test('outlives the sweep on leaving 설정, and is on a paper started meanwhile', async () => {
    const { write, files } = await pickSlowly('profile');
    expect((await write('invoice')).draft.values.seal).toBe('seal.png');
    expect([...files]).toEqual(['seal.png']);
  });

  test('is written to its paper with no editor open', async () => {
    const { id, swept, files, restart } = await pickSlowly('paper');
    await swept;
    expect((await (await restart(null)).open(id)).draft.values.seal).toBe('seal.png');
    expect([...files]).toEqual(['seal.png']);
  });

  test('does not outlive a wipe', async () => {
    const { workspace, files } = await pickSlowly('profile');
    await workspace.wipe();
    expect([workspace.profile().sealImagePath, files.size]).toEqual([null, 0]);
  });
});

test('export warns of a picture that should print and is missing', async () => {
  const { workspace, files, edited, form } = await setUp();
  const missing = async (typing: Parameters<typeof edited>[1]) =>
    (await missingPictures(edited(form, typing), workspace.images)).map(({ key }) => key);
  files.add('here.png');
  expect(await missing({ seal: 'gone.png' })).toEqual(['seal']);
  expect(await missing({ seal: 'here.png' })).toEqual([]);
  expect(await missing({ seal: 'gone.png', showSeal: false })).toEqual([]);
  expect(await missing({})).toEqual([]);
});
