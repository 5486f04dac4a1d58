import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { AppUser } from '@test/browser/AppUser';
import { expect, test } from '@test/browser/fixtures';
import { setTextScale } from '@test/browser/textScale';

const COMMON_FORMS = [
  '견적서',
  '간이영수증',
  '거래명세서',
  '청구서',
  '이력서',
  '자기소개서',
  '공문',
  '사직서',
  '회의록',
  '업무보고서',
  '상장',
  '수료증',
  '재직증명서',
];

/** Stops at every screen, sheet and state. */
async function tour(user: AppUser, inspect: (screen: string) => Promise<void>) {
  await user.formCard('견적서').waitFor();
  await inspect('catalogue');
  await user.tap('예시 보기: 견적서');
  await user.pagesFrame().waitFor();
  await inspect('sample');
  await user.back();
  await user.tap('새 서류');
  await user.button('모든 서식 보기').waitFor();
  await inspect('new document sheet');
  await user.answer('닫기');
  await user.tab('내 서류').click();
  await user.button('서식 고르러 가기').waitFor();
  await inspect('no documents');
  await user.writeQuotation('다라물산', [
    ['A4 복사용지', '3', '15000'],
    ['볼펜', '1.234', '2500'],
  ]);
  await user.fill({ 상호: '가나상사' });
  await user.text('소수는 둘째 자리까지만 입력할 수 있습니다.').waitFor();
  await inspect('editor');
  await user.fill({ '수량 2': '1' });
  await user.tap('견적일 달력');
  await inspect('calendar');
  await user.answer('닫기');
  await user.tap('미리보기');
  await user.button('수정하기').waitFor();
  await inspect('warnings');
  await user.tap('계속 내보내기');
  await user.tap('인쇄');
  await user.button('완료').waitFor();
  await inspect('preview');
  await user.tap('완료');
  await user.showDocuments();
  await user.documentCard('다라물산').waitFor();
  await inspect('documents');
  await user.actOn('다라물산', '이름 바꾸기');
  await inspect('rename');
  await user.answer('취소');
  await user.tap('설정');
  await user.field('상호').waitFor();
  await inspect('settings');
  await user.tap('모든 데이터 삭제');
  await inspect('confirmation');
}

/** Text that is cut or off the side of the screen, and targets too small for a thumb. */
const layoutFaults = (page: Page) =>
  page.evaluate(() => {
    const shown = (selector: string) =>
      [...document.querySelectorAll(selector)].filter(
        (element) => element.checkVisibility() && !element.closest('[aria-hidden=true], [aria-label="분류"]'),
      );
    const misfits = shown('div[dir], h1, h2, input, textarea, button').filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const cut = !element.matches('input, button') && element.scrollWidth > element.clientWidth + 1;
      return left < -1 || right > innerWidth + 1 || cut;
    });
    const small = shown('button, input, textarea, [role=tab], [role=radio], [role=checkbox]').filter(
      (element) => {
        const { width, height } = element.getBoundingClientRect();
        return width < 43.5 || height < 43.5;
      },
    );
    return [...misfits, ...small].map((element) => element.ariaLabel ?? element.textContent);
  });

for (const width of [390, 1180]) {
  test(`axe finds no violation on any screen at ${width} wide`, async ({ user, page }) => {
    test.slow();
    await page.setViewportSize({ width, height: 844 });
    await tour(user, async (screen) => {
      // The pages run no script, so axe cannot enter them.
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ iframes: false })
        .analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
          screen,
        )
        .toEqual([]);
    });
  });
}

for (const [width, scale] of [
  [360, 1],
  [360, 2],
  [768, 1],
  [768, 2],
] as const) {
  test(`nothing is cut or too small at ${width} wide and ${scale * 100}% text`, async ({ user, page }) => {
    await page.setViewportSize({ width, height: 740 });
    await setTextScale(page, scale);
    await tour(user, async (screen) => expect.soft(await layoutFaults(page), screen).toEqual([]));
  });
}

test('Tab never reaches a screen that another one covers', async ({ user, page }) => {
  const reachesSearch = async () => {
    for (let press = 0; press < 40; press++) {
      await page.keyboard.press('Tab');
      if (await page.evaluate(() => document.activeElement?.ariaLabel === '서식 검색')) return true;
    }
    return false;
  };
  await user.formCard('견적서').waitFor();
  expect(await reachesSearch()).toBe(true);
  await user.showDocuments();
  expect(await reachesSearch()).toBe(false);
  await user.start('간이영수증');
  expect(await reachesSearch()).toBe(false);
});

test('the catalogue and the featured editors fit at 357% text', async ({ user, page }) => {
  test.slow();
  await setTextScale(page, 3.57);
  await expect(user.text('견적서')).toHaveCSS('font-size', '54px');
  expect.soft(await layoutFaults(page), 'catalogue').toEqual([]);
  for (const name of COMMON_FORMS) {
    await user.start(name);
    await user.unfoldAll();
    expect.soft(await layoutFaults(page), name).toEqual([]);
    await user.back();
  }
});
