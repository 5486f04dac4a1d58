import { expect, test } from '@test/browser/fixtures';
import { closeApp, editDatabase, readDatabase, withDatabase, writeDatabase } from '@test/browser/storedFiles';

test.beforeEach(async ({ user }) => {
  await user.writeQuotation();
  await user.saved();
});

test('a second tab is told so, and works once the first is closed', async ({ page, context }) => {
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('다른 탭에서 열려 있습니다')).toBeVisible();
  await page.close();
  await second.getByRole('button', { name: '다시 시도' }).click();
  await second.getByRole('tab', { name: '내 서류' }).click();
  await expect(second.getByRole('group', { name: '다라물산' })).toBeVisible();
});

for (const file of ['finishStartUp-*.js', 'worker-*.js']) {
  test(`a start without ${file} says so, and can be tried again`, async ({ user, page, context }) => {
    await context.route(`**/${file}`, (route) => route.abort());
    await page.reload();
    await expect(user.text('저장소를 열지 못했습니다')).toBeVisible();
    await context.unrouteAll();
    await user.tap('다시 시도');
    await user.showDocuments();
    await expect(user.documentCard('다라물산')).toBeVisible();
  });
}

const spoilers = {
  '앱을 업데이트해 주십시오': async (bytes: Buffer) =>
    (await withDatabase(bytes, (db) => db.exec('PRAGMA user_version = 999'))).bytes,
  '저장된 데이터가 손상되었습니다': async (bytes: Buffer) => bytes.fill(0x55, 0, 100),
};

for (const [message, spoil] of Object.entries(spoilers)) {
  test(`"${message}" leaves the database as it is`, async ({ user, page }) => {
    await closeApp(page);
    const spoilt = await spoil(await readDatabase(page));
    await writeDatabase(page, spoilt);
    await page.goto('/');
    await expect(user.text(message)).toBeVisible();
    await closeApp(page);
    expect((await readDatabase(page)).equals(spoilt)).toBe(true);
  });
}

test('one unreadable document, or a missing image, takes nothing else down', async ({ user, page }) => {
  await user.back();
  await user.writeQuotation('마바유통');
  await user.saved();
  await editDatabase(page, (db) =>
    db.exec(`UPDATE document_contents SET content = CASE WHEN content LIKE '%다라물산%' THEN '{'
             ELSE json_set(content, '$.values.seal', 'gone.png') END`),
  );
  await user.showDocuments();
  await user.openDocument('다라물산');
  await expect(user.text('서류를 열 수 없습니다')).toBeVisible();
  await user.back();
  await user.openDocument('마바유통');
  await expect(user.text('이미지를 찾을 수 없습니다.')).toBeVisible();
  await user.tap('미리보기');
  await expect(user.button(/^도장: 이미지를 찾을 수 없어/)).toBeVisible();
  await user.tap('계속 내보내기');
  await expect(user.paper()).toContainText('52,250');
});

test("an older template's unknown keys are hidden and kept, and new fields start empty", async ({
  user,
  page,
}) => {
  await editDatabase(page, (db) =>
    db.exec(`UPDATE document_contents SET content =
             json_remove(json_set(content, '$.templateVersion', 0, '$.values.retired', '예전 값'), '$.values.validDays')`),
  );
  await user.showDocuments();
  await user.openDocument('다라물산');
  await expect(user.field('유효기간')).toHaveValue('');
  await user.fill({ '수량 1': '4' });
  await user.saved();
  await user.preview();
  await expect(user.paper()).toContainText('68,750');
  await expect(user.paper()).not.toContainText('예전 값');
  await closeApp(page);
  const { result } = await withDatabase(await readDatabase(page), (db) =>
    db.query(`SELECT content ->> '$.values.retired' AS kept FROM document_contents`),
  );
  expect(result).toEqual([{ kept: '예전 값' }]);
});
