import { expect, test } from '@test/browser/fixtures';

test('only the thumbnails near the screen are fetched, and one opens its sample', async ({ user, page }) => {
  const thumbnail = user.button('예시 보기: 견적서').locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 264);
  await user.formCard('안내문').waitFor({ state: 'attached' });
  const fetched = await page.evaluate(
    () => performance.getEntriesByType('resource').filter(({ name }) => name.endsWith('.webp')).length,
  );
  expect(fetched).toBeLessThan(50);

  await thumbnail.click();
  await expect(user.paper()).toContainText('다라물산');
  await user.back();
  await user.showDocuments();
  await expect(user.text('아직 작성한 서류가 없습니다')).toBeVisible();
});

test('results start at the best match, however far the list was scrolled', async ({ user }) => {
  await user.formCard('안내문').scrollIntoViewIfNeeded();
  await user.field('서식 검색').fill('계약');
  await expect(user.text(/^검색 결과 \d+개$/)).toBeInViewport();
});

test('the draft last worked on appears without moving a card', async ({ user, page }) => {
  const top = async () => (await user.formCard('견적서').boundingBox())?.y;
  const sizes = [
    { width: 320, height: 640 },
    { width: 844, height: 390 },
  ];
  async function tops() {
    const found = [];
    for (const size of sizes) {
      await page.setViewportSize(size);
      await page.evaluate(
        () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
      );
      found.push(await top());
    }
    return found;
  }
  const before = await tops();
  await user.writeQuotation('이름이 아주 긴 주식회사 다라물산 서울 제2지점', []);
  await user.back();
  await expect(user.button(/^쓰던 서류 열기: 이름이/)).toBeVisible();
  expect(await tops()).toEqual(before);
});
