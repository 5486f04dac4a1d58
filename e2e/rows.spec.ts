import { AxeBuilder } from '@axe-core/playwright';
import type { AppUser } from '@test/browser/AppUser';
import { expect, test } from '@test/browser/fixtures';
import { quotationOf, seedDocuments } from '@test/browser/seedDocuments';
import { editDatabase } from '@test/browser/storedFiles';

async function openQuotationOf(user: AppUser, rows: number) {
  await user.showDocuments();
  await user.text('아직 작성한 서류가 없습니다').waitFor();
  await editDatabase(user.page, (db) => seedDocuments(db, [quotationOf(rows)]));
  await user.showDocuments();
  await user.openDocument(`${rows}줄 견적`);
  await user.row('품목 1').waitFor();
}

/** Each text, and the next key after it. */
async function typeOn({ page }: AppUser, ...texts: string[]) {
  for (const text of texts) {
    await page.keyboard.insertText(text);
    await page.keyboard.press('Enter');
  }
}

test('the next key writes fifteen rows, which then read on about one screen', async ({ user, page }) => {
  await user.start('견적서');
  await user.field('품명 1').click();
  for (let row = 1; row <= 15; row++) await typeOn(user, '복사용지', '3', '15000', 'A4', '박스');
  await expect(user.field('품명 16')).toBeFocused();
  await expect(user.field('품명 16')).toBeInViewport();
  await page.keyboard.press('Enter');
  await expect(user.field('상호')).toBeFocused();

  expect(await user.rowTitles('품목')).toHaveLength(15);
  const last = await user.button('품목 15, 복사용지 · A4, 3박스 × 15,000, 45,000원').boundingBox();
  const first = await user.row('품목 1').boundingBox();
  expect(last!.y + last!.height - first!.y).toBeLessThanOrEqual(1000);
});

test('a key that comes before any timer replaces the proposed quantity, as after a tap', async ({
  user,
  page,
}) => {
  await user.start('견적서');
  await user.field('수량 1').evaluate((box) => {
    box.focus();
    document.execCommand('insertText', false, '3');
  });
  await page.waitForTimeout(50);
  await page.keyboard.type('0');
  await expect(user.field('수량 1')).toHaveValue('30');

  await user.tap('품목 추가');
  await user.field('수량 2').click({ position: { x: 4, y: 20 }, delay: 60 });
  await page.keyboard.type('7');
  await expect(user.field('수량 2')).toHaveValue('7');
  await user.tap('품목 추가');
  await user.field('수량 3').click();
  await page.keyboard.type('5');
  await expect(user.field('수량 3')).toHaveValue('5');
});

test('a syllable that is still being composed stays in its row when another is opened', async ({
  user,
  page,
}) => {
  await user.writeQuotation();
  await user.field('품명 2').click();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.imeSetComposition', { text: '심', selectionStart: 1, selectionEnd: 1 });
  await user.openRow('품목 1');
  expect(await user.rowTitles('품목')).toEqual(['A4 복사용지', '볼펜심']);
});

test('a closed row is marked, and 합계 확인 필요 and 수정하기 lead into it', async ({ user, page }) => {
  await user.writeQuotation('다라물산', [
    ['볼펜', '1', '15.000'],
    ['클립', '1', '500'],
  ]);
  await expect(user.row('품목 1')).toHaveAccessibleName(/단가 확인 필요$/);
  expect((await new AxeBuilder({ page }).setLegacyMode().analyze()).violations).toEqual([]);
  await user.tap('합계 확인 필요');
  await expect(user.field('단가 1')).toBeFocused();
  await expect(user.row('품목 2')).toBeVisible();

  await user.openRow('품목 2');
  await user.tap('미리보기');
  await user.tap('수정하기');
  await expect(user.field('단가 1')).toBeFocused();
});

test('row 100 goes to place 50 by its menu, and rows are copied and inserted there', async ({ user }) => {
  await openQuotationOf(user, 100);
  await user.openRow('품목 100');
  await user.tap('품목 100 메뉴');
  await user.fill({ '옮길 자리': '50' });
  await user.answer('옮기기');
  await expect(user.field('품명 50')).toHaveValue('부품 100');
  await expect(user.field('품명 50')).toBeInViewport();

  for (const row of ['품목 2', '품목 1']) {
    await user.openRow(row);
    await user.tap(`${row} 삭제`);
  }
  await expect(user.row('품목 1')).toBeFocused();
  await user.openRow('품목 1');
  await user.tap('품목 1 메뉴');
  await user.answer('복제');
  await user.tap('품목 2 메뉴');
  await user.answer('위에 줄 넣기');
  await expect(user.field('품명 2')).toBeFocused();
  expect((await user.rowTitles('품목')).slice(0, 4)).toEqual(['부품 3', '', '부품 3', '부품 4']);
});

test("a ledger's new row has the date above it, and is not printed if left so", async ({ user }) => {
  await user.start('현금출납장');
  await user.field('일자 1').click();
  await typeOn(user, '20270104', '현금 매출', '5000', '');
  await expect(user.field('적요 2')).toBeFocused();
  await expect(user.field('일자 2')).toHaveValue('2027. 1. 4.');
  await user.preview();
  await user.back();
  expect(await user.rowTitles('내역')).toEqual(['현금 매출']);
});

test('a row is dragged by its number, and the table scrolls at the edge', async ({ user, page }) => {
  await openQuotationOf(user, 30);
  await page.getByTestId('rowHandles').waitFor();
  async function hold(row: string, to: (y: number) => number) {
    const { x, y } = (await user.row(row).boundingBox())!;
    await page.mouse.move(x + 22, y + 30);
    await page.mouse.down();
    await page.mouse.move(x + 22, to(y + 30), { steps: 5 });
  }

  await hold('품목 1', (y) => y + 120);
  await page.mouse.up();
  expect((await user.rowTitles('품목')).slice(0, 4)).toEqual(['부품 2', '부품 3', '부품 1', '부품 4']);

  await hold('품목 1', () => 790);
  // The row in the hand shows the number that it would get, and the last row gives that up.
  await expect(user.row('품목 30')).toHaveText(/^29부품 30/);
  await expect(user.text('30')).toHaveCount(1);
  await page.mouse.up();
  expect((await user.rowTitles('품목')).slice(-2)).toEqual(['부품 30', '부품 2']);
});
