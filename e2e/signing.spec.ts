import type { Page } from '@playwright/test';
import { drawSeal } from '@test/browser/drawSeal';
import { expect, test } from '@test/browser/fixtures';
import { sampleSignature } from '@test/pictures/sampleSignature';

test.use({ hasTouch: true });

/** Real touches, which a browser would turn into scrolling if the pad let it. */
async function signWithFinger(page: Page) {
  const pad = page.getByRole('img', { name: '서명하는 칸' });
  await pad.hover();
  const corner = (await pad.boundingBox())!;
  const devTools = await page.context().newCDPSession(page);
  for (const stroke of sampleSignature) {
    for (const [at, [x, y]] of stroke.entries()) {
      const touchPoints = [{ x: corner.x + 30 + x, y: corner.y + 30 + y }];
      await devTools.send('Input.dispatchTouchEvent', { type: at ? 'touchMove' : 'touchStart', touchPoints });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}

test("another person's signature prints on both copies, and goes only with an agreed change", async ({
  user,
  page,
}) => {
  const printed = user.paper().locator('path[stroke-linecap="round"]');
  await user.setProfile();
  await user.formCard('거래명세서').click();
  await user.fill({ '품명 1': '볼펜', '단가 1': '11000' });
  await user.tap('서명하기');
  await user.answer('인수자');
  await expect(user.button('이대로 쓰기')).toBeDisabled();
  await signWithFinger(page);
  await user.answer('이대로 쓰기');

  await user.fill({ '단가 1': '12000' });
  await user.answer('취소');
  await expect(user.field('단가 1')).toHaveValue('11,000');
  await user.preview();
  await expect(printed).toHaveCount(2);
  expect((await printed.first().getAttribute('d'))!.split('C').length).toBeGreaterThan(20);

  await user.back();
  await user.fill({ '단가 1': '12000' });
  await user.answer('서명 지우고 고치기');
  await user.preview();
  expect(await user.pagesHtml()).toContain('12,000');
  await expect(printed).toHaveCount(0);
});

test('on a phone on its side the buttons are in sight, and a stray touch loses no signature', async ({
  user,
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await user.tap('설정');
  await user.pickPicture('도장 사진에서 고르기', await drawSeal(page));
  await expect(user.button('이대로 쓰기')).toBeInViewport({ ratio: 1 });
  await user.answer('이대로 쓰기');
  await user.tap('내 서명 만들기');
  await signWithFinger(page);
  await user.answer('이대로 쓰기');
  await user.back();

  await user.start('휴가신청서');
  await user.tap('서명하기');
  await user.answer('신청인');
  await expect(user.button('보관한 내 서명 넣기')).toBeInViewport({ ratio: 1 });
  await expect(user.button('이대로 쓰기')).toBeInViewport({ ratio: 1 });
  await signWithFinger(page);
  await page.touchscreen.tap(20, 300);
  await user.answer('이대로 쓰기');
  await expect(user.button('신청인 서명 지우기')).toBeVisible();
});
