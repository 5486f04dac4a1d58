// The fixture stands for what users of the first release have. If this fails, mend the app, not the fixture.
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openWorkspace } from '@test/logic/openWorkspace';
import { connectNodeSqlite } from '@test/storage/connectNodeSqlite';
import texts from '@test/storage/fixtures/format-1.json';

import { exportWarnings } from '@/lib/checks/problems';
import { placesIn } from '@/lib/document/fillForm';
import { createSqlRepository } from '@/lib/storage/createSqlRepository';

const folder = mkdtempSync(path.join(tmpdir(), 'first-format-'));
const file = path.join(folder, 'documents.db');
copyFileSync(require.resolve('@test/storage/fixtures/format-1.db'), file);
const db = connectNodeSqlite(file);
const opened = createSqlRepository(async () => db).then(async (repository) => ({
  repository,
  ...(await openWorkspace(repository)),
}));

afterAll(async () => {
  await db.close();
  rmSync(folder, { recursive: true });
});

const at = (second: number) => `2027-01-06T09:30:${String(second).padStart(2, '0')}.000Z`;

test('the list has every document, with its status, times and total', async () => {
  const rows = (await (await opened).listed()).map((row) => [
    row.id,
    row.templateId,
    row.title,
    row.status,
    row.updatedAt,
    row.lastExportedAt,
    row.total,
  ]);
  expect(rows).toEqual([
    ['id-8', 'meeting-minutes', '1월 첫 회의 사본', 'draft', at(17), null, null],
    ['id-7', 'meeting-minutes', '1월 첫 회의', 'draft', at(16), null, null],
    ['id-6', 'resume', '성춘향', 'draft', at(13), null, null],
    ['id-5', 'invoice', '마바공방', 'draft', at(11), null, null],
    ['id-3', 'transaction-statement', '다라물산 사무용품 납품', 'exported', at(9), at(8), '49500'],
    ['id-1', 'quotation', '다라물산 사무용품 납품', 'exported', at(4), at(5), '49500'],
  ]);
});

test('the people of its papers are remembered', async () => {
  const query = { kind: 'person', text: 'ㅅㅊ', exceptDocumentId: '', limit: 3 } as const;
  expect(await (await opened).workspace.listSuggestions(query)).toContainEqual(
    expect.objectContaining({ name: '성춘향' }),
  );
});

test.each(Object.entries(texts))('every value of %s is read by today’s form', async (id, expected) => {
  const form = await (await opened).open(id);
  const read = Object.fromEntries(placesIn(form).map(({ key }) => [key, form.read(key).text]));
  expect(read).toMatchObject(expected);
});

test('totals, invalid text and a copy’s origin are as they were left', async () => {
  const { open } = await opened;
  expect((await open('id-1')).pricing().totals).toEqual({ supply: 45_000n, vat: 4500n, total: 49_500n });
  expect((await open('id-3')).draft).toMatchObject({
    sourceDocumentId: 'id-1',
    vatMode: 'separate',
    values: { showSeal: false },
  });
  expect(exportWarnings(await open('id-5')).map(({ key }) => key)).toEqual(
    expect.arrayContaining(['date', 'partnerPhone', 'items.0.quantity', 'items.0.unitPrice']),
  );
  expect((await open('id-6')).draft).toMatchObject({ titleTyped: false, values: { birth: '951015' } });
  expect((await open('id-8')).draft).toMatchObject({
    title: '1월 첫 회의 사본',
    titleTyped: false,
    offersRenewal: true,
    sourceDocumentId: 'id-7',
  });
});

test('the profile, favourites, export records and images are there', async () => {
  const { workspace, repository } = await opened;
  expect(workspace.profile()).toEqual({
    companyName: '보기문구',
    bizNo: '123-45-67891',
    representative: '홍길동',
    phone: '02-000-0000',
    address: '서울시 보기구 예시로 1',
    businessType: '도소매',
    businessItem: '문구',
    fax: '02-000-0001',
    email: 'shop@example.com',
    bankName: '보기은행',
    accountNumber: '000-0000-0000',
    accountHolder: '홍길동',
    sealImagePath: 'seal-1.png',
    defaultVatMode: 'separate',
    keepOfferAnswered: true,
  });
  expect(await workspace.listFavourites()).toEqual([
    { templateId: 'resume', createdAt: at(2) },
    { templateId: 'quotation', createdAt: at(1) },
  ]);
  expect(await db.query('SELECT * FROM export_records ORDER BY created_at')).toMatchObject([
    {
      document_id: 'id-1',
      action: 'share',
      file_name: '"견적서_다라물산 사무용품 납품_20270106.pdf"',
      created_at: at(5),
    },
    { document_id: 'id-3', action: 'file', file_name: '"거래명세서.pdf"', created_at: at(8) },
  ]);
  expect(await repository.listImageNames()).toEqual(['photo-1.jpeg', 'seal-1.png']);
});

test('search and suggestions find what the first release wrote', async () => {
  const { workspace, listed } = await opened;
  expect((await listed('r&d 49,500원')).map(({ id }) => id)).toEqual(['id-1']);
  const suggest = (kind: 'item' | 'partner', text: string) =>
    workspace.listSuggestions({ kind, text, exceptDocumentId: '', limit: 5 });
  expect(await suggest('item', 'ㅂㅅ')).toEqual([
    {
      kind: 'item',
      name: '복사용지',
      details: { spec: 'A4', unit: '박스', unitPrice: '15,000', vatMode: 'separate' },
    },
  ]);
  expect(await suggest('partner', '달')).toMatchObject([
    { name: '다라물산', details: { 'partner.bizNo': '123-45-67800' } },
  ]);
});

test('numbering goes on past the quotation that was deleted', async () => {
  const { workspace, open } = await opened;
  expect((await workspace.renewalSeed(await open('id-1'))).serial).toBe(3);
});
