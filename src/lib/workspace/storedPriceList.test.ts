import { seedDocuments } from '@test/browser/seedDocuments';
import { withTyping } from '@test/logic/forms';
import { openWorkspace } from '@test/logic/openWorkspace';
import { connectNodeSqlite } from '@test/storage/connectNodeSqlite';
import { toFirstFormat } from '@test/storage/toFirstFormat';

import { createSqlRepository } from '@/lib/storage/createSqlRepository';

test('a 단가표 that version 1.1.0 stored offers its items', async () => {
  const db = connectNodeSqlite(':memory:');
  const values = withTyping({}, { vatTerms: '부가세 별도', prices: [{ name: '볼펜', price: '500' }] });
  await seedDocuments(db, [{ templateId: 'price-list', title: '단가표', values }]);
  await db.exec('DELETE FROM suggestion_uses; DELETE FROM suggestion_names');
  await toFirstFormat(db);

  const { workspace } = await openWorkspace(await createSqlRepository(async () => db));
  expect(
    await workspace.listSuggestions({ kind: 'item', text: 'ㅂ', exceptDocumentId: '', limit: 3 }),
  ).toEqual([
    { kind: 'item', name: '볼펜', details: { spec: '', unit: '', unitPrice: '500', vatMode: 'separate' } },
  ]);
  await db.close();
});
