import { openWorkspace } from '@test/logic/openWorkspace';
import { sampleSignature } from '@test/pictures/sampleSignature';
import { connectNodeSqlite } from '@test/storage/connectNodeSqlite';

import { fillForm } from '@/lib/document/fillForm';
import { altersSignedPaper } from '@/lib/signature/signedPaper';
import { createSqlRepository } from '@/lib/storage/createSqlRepository';

const signatures = {
  issuerRepresentative: { strokes: sampleSignature, own: true },
  receiver: { strokes: sampleSignature, own: false },
};

async function setUp() {
  const repository = await createSqlRepository(async () => connectNodeSqlite());
  const app = await openWorkspace(repository);
  const { template, draft } = await app.write('transaction-statement', {
    partnerName: '다라물산',
    items: [{ name: '볼펜', quantity: '1', unitPrice: '11000' }],
  });
  const signed = fillForm(template, { ...draft, signatures });
  await app.workspace.save(signed);
  return { ...app, repository, signed, id: draft.id };
}

test('signatures stay with their paper through a rename and a restart, and reach no other', async () => {
  const { workspace, repository, open, id } = await setUp();
  const others = [await workspace.duplicate(id), await workspace.carryOver(id, 'delivery-note')];
  for (const other of others) expect((await open(other)).draft.signatures).toBeUndefined();
  await workspace.rename(id, '1월 납품');
  expect((await (await openWorkspace(repository)).open(id)).draft.signatures).toEqual(signatures);
});

test('only a change to what the paper says counts as altering it', async () => {
  const { signed, edited } = await setUp();
  const changed = (change: object) => fillForm(signed.template, { ...signed.draft, ...change });
  const alters = (after: typeof signed) => altersSignedPaper(signed, after);
  expect(alters(edited(signed, { 'items.0.unitPrice': '11,000', 'items.rows': 2 }))).toBe(false);
  expect(alters(changed({ title: '새 제목' }))).toBe(false);
  expect(alters(edited(signed, { 'items.0.unitPrice': '11001' }))).toBe(true);
  expect(alters(changed({ vatMode: 'none' }))).toBe(true);
});

test('a picture is not put on a signed paper behind the editor', async () => {
  const { workspace, open, id } = await setUp();
  workspace.images.choose = async () => ({ store: async () => 'logo.png' });
  await workspace.pickPicture('logo', { documentId: id, key: 'logo' });
  expect((await open(id)).draft.values.logo).toBeUndefined();
});

test('a logo lasts as long as the profile or a paper has it', async () => {
  const { workspace, files, write, open } = await setUp();
  files.add('old.png').add('new.png');
  await workspace.updateProfile({ companyName: '가나상사', logoImagePath: 'old.png' });
  const { draft } = await write('quotation');
  workspace.holdProfile({ logoImagePath: 'new.png' });
  await workspace.removeUnusedImages();
  expect([...files]).toEqual(['old.png', 'new.png']);

  const invoice = await open(await workspace.carryOver(draft.id, 'invoice'));
  expect([(await open(draft.id)).draft.values.logo, invoice.draft.values.logo]).toEqual([
    'old.png',
    'new.png',
  ]);
  await workspace.remove(invoice.draft.id);
  await workspace.remove(draft.id);
  expect([...files]).toEqual(['new.png']);
});
