import { type AppUser, TWO_ITEMS } from '@test/browser/AppUser';
import { expect, test } from '@test/browser/fixtures';
import { closeApp, readDatabase, withDatabase } from '@test/browser/storedFiles';
import { setTextScale } from '@test/browser/textScale';

import { pdfFacts, pdfText } from '../scripts/samples/poppler';

const CATEGORIES = [
  '거래',
  '결재',
  '인사',
  '취업',
  '보고',
  '총무',
  '회계·경리',
  '계약',
  '증명·상장',
  '회의·공문',
];

const stars = (user: AppUser) => user.button(/ 즐겨찾기$/);
const listedNames = async (user: AppUser) =>
  (await stars(user).evaluateAll((buttons) => buttons.map((button) => button.ariaLabel ?? ''))).map((name) =>
    name.replace(' 즐겨찾기', ''),
  );

test('1. a fresh install lists 114 forms in 10 categories, and no documents', async ({ user }) => {
  await user.tap('전체');
  await expect(user.text('전체 서식 114개')).toBeVisible();
  await expect(stars(user)).toHaveCount(114);

  const names = new Set();
  for (const category of CATEGORIES) {
    await user.tap(category);
    const caption = await user.text(new RegExp(`^${category} 서식 \\d+개$`)).innerText();
    await expect(stars(user)).toHaveCount(Number(caption.match(/\d+/)?.[0]));
    for (const name of await listedNames(user)) names.add(name);
  }
  expect(names.size).toBe(114);

  await user.tab('내 서류').click();
  await expect(user.text('아직 작성한 서류가 없습니다')).toBeVisible();
  await user.tap('서식 고르러 가기');
  await expect(user.field('서식 검색')).toBeVisible();
});

test('2. separate VAT: 47,500 + 4,750 = 52,250, on screen and on one A4 page', async ({ user }) => {
  await user.writeQuotation();
  await expect(user.totals()).toContainText(
    '공급가액47,500원부가세4,750원합계금액52,250원일금 오만이천이백오십원정',
  );

  await user.preview();
  const { bytes } = await user.savePdf();
  const facts = await pdfFacts(bytes);
  expect(facts).toMatch(/Pages:\s+1\n/);
  expect(facts).toMatch(/Page size:.*\(A4\)/);
  const text = await pdfText(bytes);
  expect(text).toContain('52,250');
  expect(text).toContain('일금 오만이천이백오십원정');
});

test('3. included VAT: 11,000 is 10,000 + 1,000, on a receipt and on a switched quotation', async ({
  user,
}) => {
  const figures = '공급가액10,000원부가세1,000원합계금액11,000원일금 일만일천원정';
  await user.start('간이영수증');
  await expect(user.radio('부가세 포함')).toBeChecked();
  await user.addItems([['점심', '1', '11000']]);
  await expect(user.totals()).toContainText(figures);

  await user.back();
  await user.writeQuotation('다라물산', [['점심', '1', '11000']]);
  await user.radio('부가세 포함').click();
  await expect(user.totals()).toContainText(figures);
});

test('4. a title typed a second before the app is killed is there on reopening', async ({
  user,
  page,
  context,
}) => {
  await user.start('견적서');
  await user.fill({ '문서 제목': '꺼져도 남는 견적' });
  await page.waitForTimeout(1000);
  await user.saved();
  // A crash gives the page no event to save on.
  const crashed = page.waitForEvent('crash');
  (await context.newCDPSession(page)).send('Page.crash').catch(() => undefined);
  await crashed;

  const reopened = await context.newPage();
  await reopened.goto('/');
  await reopened.getByRole('tab', { name: '내 서류' }).click();
  await expect(reopened.getByRole('group', { name: '꺼져도 남는 견적' })).toBeVisible();
});

test('5. search finds forms by name or keyword only', async ({ user }) => {
  await user.fill({ '서식 검색': '영수증' });
  await expect.poll(() => listedNames(user)).toEqual(['간이영수증', '금전영수증', '입금표']);

  await user.fill({ '서식 검색': 'zzz' });
  await expect(user.text('일치하는 서식이 없습니다')).toBeVisible();
  await user.tap('검색어 지우기');
  await expect(user.field('서식 검색')).toHaveValue('');
  await expect(user.formCard('견적서')).toBeVisible();
});

test('6. a starred form is under 즐겨찾기, also after a restart', async ({ user, page }) => {
  await user.tap('즐겨찾기');
  await expect(user.text('즐겨찾기한 서식이 없습니다')).toBeVisible();
  await user.tap('전체');
  await user.tap('거래명세서 즐겨찾기');
  await user.tap('즐겨찾기');
  await expect.poll(() => listedNames(user)).toEqual(['거래명세서']);
  // This sheet is read from the database, so the star has been written by the time it shows.
  await user.tap('새 서류');
  await expect(page.getByRole('dialog')).toContainText('즐겨찾기거래명세서');

  await page.reload();
  await user.tap('즐겨찾기');
  await expect.poll(() => listedNames(user)).toEqual(['거래명세서']);
  await expect(user.button('거래명세서 즐겨찾기')).toHaveAttribute('aria-pressed', 'true');
});

test('7. a duplicate is a new draft with the same items, and the original is unchanged', async ({ user }) => {
  await user.start('청구서');
  await user.fill({ '문서 제목': '1월 청구' });
  await user.addItems([...TWO_ITEMS, ['배송비', '1', '3000']]);
  await user.preview();
  await user.savePdf();
  await user.showDocuments();
  await expect(user.documentCard('1월 청구')).toContainText('내보냄');
  const original = await user.documentCard('1월 청구').innerText();

  await user.actOn('1월 청구', '복제');
  await expect(user.documentCard('1월 청구 사본')).toContainText(/작성 중.*55,550원/);
  await user.openDocument('1월 청구 사본');
  const cells = {
    '품명 1': 'A4 복사용지',
    '수량 1': '3',
    '단가 1': '15,000',
    '품명 2': '볼펜',
    '단가 2': '2,500',
    '품명 3': '배송비',
    '단가 3': '3,000',
  };
  for (const [name, value] of Object.entries(cells)) await expect(await user.reach(name)).toHaveValue(value);
  await user.fill({ '수량 1': '4' });
  await user.back();

  await expect(user.documentCard('1월 청구 사본')).toContainText('72,050원');
  expect(await user.documentCard('1월 청구').innerText()).toBe(original);
});

// Checks 8 and 9 need the phone's share sheet and print dialog, and are in src/App.test.tsx.
// Check 10 restarts the browser, and is in offline.spec.ts.

test('11. a wide screen has a split view, and the largest text one column of full names', async ({
  user,
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await user.writeQuotation();
  await user.showDocuments();
  await expect(user.paper()).toContainText('일금 오만이천이백오십원정');
  const card = await user.documentCard('다라물산').boundingBox();
  const pages = await user.pagesFrame().boundingBox();
  expect(pages!.x).toBeGreaterThan(card!.x + card!.width);

  await user.tab('서식').click();
  const leftEdges = async () =>
    new Set([
      (await user.formCard('견적서').boundingBox())!.x,
      (await user.formCard('간이영수증').boundingBox())!.x,
    ]).size;
  expect(await leftEdges()).toBe(2);
  await setTextScale(page, 3.57);
  // The list mounts afresh for one column, and a card has no box meanwhile.
  await expect(async () => expect(await leftEdges()).toBe(1)).toPass();
  await user.fill({ '서식 검색': '개인정보' });
  const name = user.text('개인정보 수집·이용 동의서');
  await expect(name).toHaveCSS('font-size', '54px');
  expect(await name.evaluate((text) => text.scrollWidth <= text.clientWidth)).toBe(true);
});

test('12. a deleted document is gone from the list and from search, with its line items', async ({
  user,
  page,
}) => {
  await user.writeQuotation();
  await user.showDocuments();
  await user.actOn('다라물산', '삭제');
  await user.answer('취소');
  await expect(user.documentCard('다라물산')).toBeVisible();

  await user.actOn('다라물산', '삭제');
  await user.answer('삭제');
  await expect(user.text('아직 작성한 서류가 없습니다')).toBeVisible();
  await user.fill({ '서류 검색': '볼펜' });
  await expect(user.text('일치하는 서류가 없습니다')).toBeVisible();

  await closeApp(page);
  const { result } = await withDatabase(await readDatabase(page), (db) =>
    db.query('SELECT * FROM line_items'),
  );
  expect(result).toEqual([]);
});
