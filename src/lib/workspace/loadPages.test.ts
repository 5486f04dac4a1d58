import { openWorkspace } from '@test/logic/openWorkspace';
import { createMemoryRepository } from '@test/storage/createMemoryRepository';

import { loadPages } from './loadPages';

const noFonts = async () => ({});

test('a picture is put inside the pages, and a missing one is left out', async () => {
  const { workspace, files, write } = await openWorkspace(createMemoryRepository());
  const form = await write('quotation', { issuerRepresentative: '홍길동', seal: 'seal.png' });

  const { html } = await loadPages(form, workspace.images, noFonts);
  expect(html).toContain('홍길동');
  expect(html).not.toContain('data:image/png');

  files.add('seal.png');
  expect((await loadPages(form, workspace.images, noFonts)).html).toContain(
    await workspace.images.read('seal.png'),
  );
});
