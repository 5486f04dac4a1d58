import type { Locator } from '@playwright/test';
import type { AppUser } from '@test/browser/AppUser';
import { expect, test } from '@test/browser/fixtures';

const GAP_MS = 300;

const names = (user: AppUser) => user.rowTitles('품목');

for (const pointer of ['finger', 'mouse']) {
  test.describe(`with a ${pointer}`, () => {
    test.use({ hasTouch: pointer === 'finger' });

    /** The page's clock stands still but for the gaps, so a busy machine cannot stretch them. */
    async function tapQuickly(target: Locator, times = 2, between?: () => Promise<unknown>) {
      const page = target.page();
      await target.click({ trial: true });
      const box = (await target.boundingBox())!;
      await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
      for (let tap = 0; tap < times; tap++) {
        // A finger never lands twice on the same point.
        const x = box.x + box.width / 2 + 3 * tap;
        const y = box.y + box.height / 2 + 3 * tap;
        await (pointer === 'finger' ? page.touchscreen.tap(x, y) : page.mouse.click(x, y));
        await page.clock.runFor(GAP_MS);
        await between?.();
      }
      await page.clock.resume();
    }

    test.beforeEach(async ({ context }) => context.clock.install());

    test('hurried taps answer one question, and do not dismiss what they opened', async ({ user }) => {
      await user.tap('설정');
      await tapQuickly(user.button('모든 데이터 삭제'));
      await tapQuickly(user.button('계속'), 3);
      await expect(user.text('정말 삭제하시겠습니까?')).toBeVisible();
      await user.answer('모두 삭제');
      await expect(user.text('모든 데이터를 삭제했습니다.')).toBeVisible();
    });

    test('a double tap adds, deletes, restores or copies one thing', async ({ user, page }) => {
      await user.writeQuotation();
      await user.back();
      await user.writeQuotation(
        '마바유통',
        [...'가나다'].map((name) => [name, '1', '100']),
      );
      const suggestions = page.getByRole('group', { name: '전에 쓴 내용' });
      await tapQuickly(user.button('품목 추가'), 2, () => suggestions.waitFor());
      await expect(user.field('품명 4')).toBeFocused();
      expect(await names(user)).toEqual(['가', '나', '다', '']);

      await user.fill({ '품명 4': '라' });
      await tapQuickly(user.row('품목 1'));
      await tapQuickly(user.button('품목 1 삭제'));
      await expect.poll(() => names(user)).toEqual(['나', '다', '라']);
      await user.openRow('품목 2');
      await user.tap('품목 2 삭제');
      await tapQuickly(user.button('되돌리기'));
      await expect.poll(() => names(user)).toEqual(['나', '다', '라']);
      await user.tap('삭제한 품목 되돌리기 (1)');
      await expect.poll(() => names(user)).toEqual(['가', '나', '다', '라']);

      await user.showDocuments();
      const copies = page.getByRole('group', { name: / 사본$/ });
      await user.openMenu('다라물산');
      await tapQuickly(user.button('복제'), 2, () => copies.first().waitFor());
      await user.openDocument('마바유통');
      await user.back();
      await expect(copies).toHaveCount(1);
    });

    test('arrows and toggles count every tap, unless the toggle has gone', async ({ user, page }) => {
      await tapQuickly(user.button('견적서 즐겨찾기'), 3);
      await user.tap('거래명세서 즐겨찾기');
      await user.tap('즐겨찾기');
      const stars = user.button(/. 즐겨찾기$/);
      await expect(stars).toHaveCount(2);
      await tapQuickly(stars.first());
      await expect(stars).toHaveCount(1);

      await user.tap('전체');
      await user.start('견적서');
      await user.fill({ 견적일: '2027. 1. 5.' });
      await user.tap('견적일 달력');
      await tapQuickly(user.button('다음 달'), 3);
      await expect(page.getByRole('dialog')).toContainText('2027년 4월');
    });
  });
}
