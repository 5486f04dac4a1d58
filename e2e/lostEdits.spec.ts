import type { Page } from '@playwright/test';
import { AppUser } from '@test/browser/AppUser';
import { drawSeal } from '@test/browser/drawSeal';
import { expect, test } from '@test/browser/fixtures';
import { closeApp, searchStoredFiles } from '@test/browser/storedFiles';

const rescueCopies = (page: Page) => page.evaluate(() => localStorage.length);

/** Leaves the origin `spareBytes` more than it uses now. */
async function limitQuota(page: Page, spareBytes: number) {
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  const { usage } = await session.send('Storage.getUsageAndQuota', { origin });
  await session.send('Storage.overrideQuotaForOrigin', {
    origin,
    quotaSize: Math.max(1, usage + spareBytes),
  });
}

test('a reload or a close straight after a key loses nothing', async ({ user, page, context }) => {
  await user.writeQuotation();
  await user.fill({ 특기사항: '새로 고침 직전' });
  await page.reload();
  await user.showDocuments();
  await user.openDocument('다라물산');
  await expect(user.field('특기사항')).toHaveValue('새로 고침 직전');
  await expect.poll(() => rescueCopies(page)).toBe(0);

  await user.back();
  await user.tap('설정');
  await user.fill({ 상호: '닫기 직전' });
  await page.close();
  const again = new AppUser(await context.newPage());
  await again.page.goto('/');
  await again.tap('설정');
  await expect(again.field('상호')).toHaveValue('닫기 직전');
  await expect.poll(() => rescueCopies(again.page)).toBe(0);
});

test('with the quota full, deleting a document makes room for what was waiting', async ({ user, page }) => {
  await user.writeQuotation('마바유통');
  await user.back();
  await user.writeQuotation();
  await user.saved();
  // Open files hold space in advance, which only a restart gives back.
  await closeApp(page);
  await limitQuota(page, 0);
  await page.goto('/');
  await user.tap('설정');
  await user.fill({ 상호: 'marker7391' });
  await expect(user.text(/^기기의 저장 공간이 부족합니다/)).toBeVisible();

  await user.showDocuments();
  await user.actOn('마바유통', '삭제');
  await user.answer('삭제');
  await expect(user.text('삭제했습니다.')).toBeVisible();
  await user.openDocument('다라물산');
  for (let edit = 1; edit <= 6; edit++) {
    await user.fill({ 특기사항: `${edit}`.repeat(5000) });
    await user.saved();
  }
  await closeApp(page);
  expect(await rescueCopies(page)).toBe(0);
  expect(Object.values(await searchStoredFiles(page, 'marker7391'))).toContain(true);
});

test('far over the quota, a deletion and the wipe still work, and leave no rescue copy', async ({
  user,
  page,
}) => {
  await user.writeQuotation('마바유통');
  await user.back();
  await user.writeQuotation('marker7391');
  await user.saved();
  await closeApp(page);
  await limitQuota(page, -Infinity);
  await page.goto('/');
  await user.showDocuments();
  await user.openDocument('marker7391');
  await user.fill({ 특기사항: '쓰지 못한 내용' });
  await expect(user.text('저장 안 됨')).toBeVisible();
  await page.reload();

  await user.showDocuments();
  await user.actOn('마바유통', '삭제');
  await user.answer('삭제');
  await expect(user.documentCard('마바유통')).toBeHidden();
  await user.openDocument('marker7391');
  await expect(user.field('특기사항')).toHaveValue('쓰지 못한 내용');
  await user.back();
  await user.tap('설정');
  await user.tap('모든 데이터 삭제');
  await user.answer('계속');
  await user.answer('모두 삭제');
  await expect(user.text('모든 데이터를 삭제했습니다.')).toBeVisible();
  await closeApp(page);
  expect(await rescueCopies(page)).toBe(0);
  expect(Object.values(await searchStoredFiles(page, 'marker7391'))).not.toContain(true);
});

test('a seal that is still being stored when 설정 is left is on the next paper', async ({ user, page }) => {
  await user.setProfile();
  await user.tap('설정');
  const seal = await drawSeal(page);
  const writing = await page.evaluateHandle(() => {
    const { createWritable } = FileSystemFileHandle.prototype;
    const gate = { open: () => {} };
    const opened = new Promise<void>((resolve) => (gate.open = resolve));
    FileSystemFileHandle.prototype.createWritable = function () {
      return opened.then(() => createWritable.call(this));
    };
    return gate;
  });
  await user.pickPicture('도장 사진에서 고르기', seal);
  await user.answer('이대로 쓰기');
  await user.back();
  await user.formCard('견적서').click();
  await writing.evaluate((gate) => gate.open());
  await user.preview();
  await expect(user.paper().locator('img')).toHaveCount(1);
});
