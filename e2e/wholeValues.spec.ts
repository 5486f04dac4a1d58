import type { Locator, Page } from '@playwright/test';
import { drawSeal } from '@test/browser/drawSeal';
import { expect, test } from '@test/browser/fixtures';
import { setTextScale } from '@test/browser/textScale';

const ADDRESS = '경기도 마바시 사아구 자차카타로 123번길 45, 가나지식산업센터 에이동 1203호';
const COMPANY = '주식회사 가나다라마바종합물산';
const EMAIL = 'gildong.hong.sales@ganadara-trading.example.com';

/** Boxes that hide some of their text, and figures that are broken over lines or leave the screen. */
const cutValues = (page: Page) =>
  page.evaluate(() => {
    const shown = (element: Element | null) =>
      element?.checkVisibility() && !element.closest('[inert], [aria-hidden=true]:not([dir])');
    const boxes = [...document.querySelectorAll<HTMLInputElement>('input, textarea')]
      .filter((box) => shown(box) && box.value !== '')
      .filter((box) => box.scrollWidth > box.clientWidth || box.scrollHeight > box.clientHeight + 1)
      .map((box) => `${box.ariaLabel}: ${box.value}`);

    const figures: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let text = texts.nextNode(); text; text = texts.nextNode()) {
      if (!shown(text.parentElement)) continue;
      for (const { 0: figure, index } of (text.textContent ?? '').matchAll(/-?\d[\d,]*원?/g)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + figure.length);
        const lines = [...range.getClientRects()].filter(({ width }) => width > 0);
        if (lines.length > 1 || lines.some(({ right }) => right > innerWidth)) figures.push(figure);
      }
    }
    return [...boxes, ...figures];
  });

async function expectWholeAtEverySize(page: Page, widths = [390, 360, 320]) {
  await page.evaluate(() => (document.activeElement as HTMLElement).blur());
  const captions = page.getByRole('heading', { level: 2 }).filter({ visible: true });
  for (const scale of [3.57, 2, 1.3, 1]) {
    await setTextScale(page, scale);
    await expect(captions.first()).toHaveCSS('font-size', `${(12 * Math.round(16 * scale)) / 16}px`);
    for (const width of widths) {
      await page.setViewportSize({ width, height: 740 });
      await expect.poll(() => cutValues(page), `${width} wide at ${scale}`).toEqual([]);
    }
  }
}

test('설정 shows its longest ordinary values whole', async ({ user, page }) => {
  await user.tap('설정');
  await user.fill({
    상호: COMPANY,
    대표자: '남궁가나다, 제갈라마바',
    사업자등록번호: '888-88-88888',
    주소: ADDRESS,
    업태: '도매 및 소매업, 서비스업',
    전화: '010-0000-8888',
    팩스: '0504-0000-8888',
    이메일: EMAIL,
    예금주: COMPANY,
    계좌번호: '000000-00-000000-000',
  });
  await expectWholeAtEverySize(page);
});

test('so does a quotation, with its totals in the editor and in the list', async ({ user, page }) => {
  test.slow();
  await user.writeQuotation(COMPANY, [
    ['신사옥 사무용 가구 제작과 설치 공사 일체', '88', '9,888,888,888'],
    ['나사', '888,888.88', '1,250'],
  ]);
  await user.unfoldAll();
  await user.fill({
    견적일: '20281228',
    견적번호: '영업1팀-2028-0888',
    '받는 곳 등록번호': '888-88-88888',
    '받는 곳 전화': '010-0000-8888',
    '할인 금액': '1,250,000',
    특기사항: ADDRESS,
  });
  await expectWholeAtEverySize(page);
  await user.showDocuments();
  await user.documentCard(COMPANY).waitFor();
  await expectWholeAtEverySize(page, [768, 390, 360, 320]);
});

for (const [form, values] of Object.entries({
  이력서: { 생년월일: '19881228', 이메일: EMAIL, 연락처: '01000008888' },
  급여명세서: { '귀속 연월': '202812', '지급 내역 금액 1': '888,888,888', '총 근로시간': '208.88' },
  연장근무신청서: { '일자 1': '20281228', '시작 1': '18:00', '종료 1': '20:08', '휴게 1': '20' },
})) {
  test(`and so does ${form}`, async ({ user, page }) => {
    await user.start(form);
    await user.unfoldAll();
    await user.fill(values);
    await expectWholeAtEverySize(page);
  });
}

test('a phone on its side gives the lists most of its height, and keeps the search going', async ({
  user,
  page,
}) => {
  const between = async (above: Locator) => {
    const top = await above.boundingBox();
    const bottom = await user.button('새 서류').boundingBox();
    return (bottom?.y ?? 0) - (top?.y ?? 0) - (top?.height ?? 0);
  };
  await user.field('서식 검색').click();
  await page.setViewportSize({ width: 740, height: 360 });
  await expect.poll(() => between(page.getByRole('group', { name: '분류' }))).toBeGreaterThan(200);
  await expect(user.field('서식 검색')).toBeFocused();
  await user.tab('내 서류').click();
  expect(await between(user.field('서류 검색'))).toBeGreaterThan(250);
});

test('at large text on a small or sideways phone, selecting has the screen and a seal its buttons', async ({
  user,
  page,
}) => {
  await user.writeQuotation();
  await user.showDocuments();
  await setTextScale(page, 2);
  for (const size of [
    { width: 320, height: 568 },
    { width: 844, height: 390 },
  ]) {
    await page.setViewportSize(size);
    await user.tap('선택');
    await expect(user.tab('서식')).toBeHidden();
    await expect(user.documentCard('다라물산')).toBeInViewport({ ratio: 0.99 });
    await user.tap('선택 취소');
    await expect(user.tab('서식')).toBeVisible();
  }
  await user.tap('설정');
  await user.pickPicture('도장 사진에서 고르기', await drawSeal(page));
  await expect(user.button('이대로 쓰기')).toBeInViewport({ ratio: 0.99 });
});
