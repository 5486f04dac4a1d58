import type { Page } from '@playwright/test';
import { expect, test } from '@test/browser/fixtures';
import { quotationOf, seedDocuments } from '@test/browser/seedDocuments';
import { editDatabase } from '@test/browser/storedFiles';

async function keyboardOf(page: Page) {
  const session = await page.context().newCDPSession(page);
  return {
    /** Each stage of one syllable in the making. */
    async compose(...stages: string[]) {
      for (const text of stages)
        await session.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
    },
    commit: (text: string) => session.send('Input.insertText', { text }),
  };
}

test('a value is echoed while typed and tidied on leaving', async ({ user }) => {
  await user.start('견적서');
  const typed = {
    '단가 1': ['1만5천', '15,000'],
    견적일: ['27.1.6', '2027. 1. 6.'],
    등록번호: ['1234567891', '123-45-67891'],
    전화: ['0212345678', '02-1234-5678'],
  } as const;
  for (const [name, [text, tidy]] of Object.entries(typed)) {
    await user.field(name).fill(text);
    await expect(user.field(name)).toHaveValue(text);
    await user.field(name).blur();
    await expect(user.field(name)).toHaveValue(tidy);
  }
});

test('an ambiguous price names its cause, leaves no total, and is saved as typed', async ({ user, page }) => {
  await user.writeQuotation('다라물산', [['볼펜', '1', '15.000']]);
  await expect(page.getByRole('alert')).toContainText('소수점인지 자릿점인지');
  await expect(user.text('합계 확인 필요')).toBeVisible();
  await user.saved();

  await page.reload();
  await user.showDocuments();
  await user.openDocument('다라물산');
  await expect(user.field('단가 1')).toHaveValue('15.000');
  await expect(user.field('단가 1')).toHaveAttribute('aria-invalid', 'true');
});

test('a field that is hidden while it is the last one typed in keeps its text', async ({ user }) => {
  await user.start('해고통지서');
  await user.radio('지급').click();
  await user.fill({ '수당 금액': '3000000' });
  await user.radio('지급').click();
  await expect(user.field('수당 금액')).toHaveCount(0);
  await user.preview();
  await user.back();
  await user.radio('지급').click();
  await expect(user.field('수당 금액')).toHaveValue('3,000,000');
});

test('the largest line is exact, over the limit, and reopens intact', async ({ user, page }) => {
  await user.writeQuotation('다라물산', [['금괴', '999999', '9999999999']]);
  await user.radio('부가세 없음').click();
  await user.saved();
  await page.reload();
  await user.showDocuments();
  await expect(user.documentCard('다라물산')).toContainText('9,999,989,999,000,001원');
  await user.openDocument('다라물산');
  await expect(user.totals()).toContainText('합계금액은 999,999,999,999원을 넘을 수 없습니다.');
  await user.tap('미리보기');
  await expect(user.button(/^합계금액: /)).toBeVisible();
});

test('syllables stay whole and the caret in place while an autosave fires', async ({ user, page }) => {
  await user.start('견적서');
  await user.fill({ '품명 1': 'A4 용지' });
  await user.field('품명 1').evaluate((input: HTMLInputElement) => input.setSelectionRange(3, 3));
  const keyboard = await keyboardOf(page);
  await keyboard.compose('ㄱ', '고', '곡');
  await user.saved();
  await keyboard.commit('고');
  await keyboard.compose('그');
  await user.saved();
  await keyboard.compose('급');
  await keyboard.commit('급');
  await page.keyboard.press('Space');

  await expect(user.field('품명 1')).toHaveValue('A4 고급 용지');
  expect(await user.field('품명 1').evaluate((input: HTMLInputElement) => input.selectionStart)).toBe(6);
});

test('the 200th syllable can be finished, and the 201st is refused', async ({ user, page }) => {
  await user.start('견적서');
  await user.fill({ 수신: '가'.repeat(199) });
  const keyboard = await keyboardOf(page);
  await keyboard.compose('ㅍ', '푸', '풋');
  await keyboard.commit('풋');
  await expect(user.field('수신')).toHaveValue(`${'가'.repeat(199)}풋`);
  await keyboard.commit('콩');
  await expect(user.field('수신')).toHaveValue(`${'가'.repeat(199)}풋`);
  await expect(page.getByRole('alert')).toHaveText('200자까지 입력할 수 있어 1자는 넣지 않았습니다.');
});

test('a paste past the limit keeps 5,000 characters and says how many were left out', async ({
  user,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await user.start('견적서');
  for (const [length, leftOut] of [
    [6000, '1,000자'],
    [3_500_000, '나머지'],
  ] as const) {
    await user.fill({ 특기사항: '' });
    await page.evaluate((count) => navigator.clipboard.writeText('가'.repeat(count)), length);
    await page.keyboard.press('ControlOrMeta+V');
    await expect(page.getByRole('alert')).toHaveText(
      `5,000자까지 입력할 수 있어 ${leftOut}는 넣지 않았습니다.`,
    );
    await expect(user.field('특기사항')).toHaveValue('가'.repeat(5000));
  }
});

test('the next key walks the fields, past those folded away', async ({ user, page }) => {
  await user.start('견적서');
  await user.field('문서 제목').focus();
  for (const name of ['수신', '견적일', '견적번호', '품명 1', '수량 1', '단가 1']) {
    await page.keyboard.press('Enter');
    await expect(user.field(name)).toBeFocused();
  }
  await expect(user.field('단가 1')).toHaveAttribute('inputmode', 'numeric');
  await expect(user.field('수량 1')).toHaveValue('1');
});

test('a date is picked from the calendar', async ({ user }) => {
  await user.start('견적서');
  await user.fill({ 견적일: '20280131' });
  await user.tap('견적일 달력');
  await user.answer('다음 달');
  await user.answer('2028년 2월 29일');
  await expect(user.field('견적일')).toHaveValue('2028. 2. 29.');
});

test('rows are reordered, deleted and brought back, with the total in sight', async ({ user }) => {
  await user.writeQuotation();
  await expect(user.text('합계 52,250원')).toBeInViewport();
  await user.tap('품목 2 위로');
  await expect(user.field('품명 1')).toHaveValue('볼펜');
  await expect(user.button('품목 2, A4 복사용지, 3 × 15,000, 45,000원')).toBeVisible();

  await user.tap('품목 1 삭제');
  await expect(user.text('합계 49,500원')).toBeVisible();
  await user.tap('되돌리기');
  await expect(user.field('품명 1')).toHaveValue('볼펜');
  await expect(user.text('합계 52,250원')).toBeVisible();
});

test('the 100th row is added and the 101st refused', async ({ user, page }) => {
  await user.showDocuments();
  await user.text('아직 작성한 서류가 없습니다').waitFor();
  await editDatabase(page, (db) => seedDocuments(db, [quotationOf(99)]));
  await user.showDocuments();
  await user.openDocument('99줄 견적');
  await user.tap('품목 추가');
  await expect(user.field('품명 100')).toBeFocused();
  await user.tap('품목 추가');
  await expect(page.getByRole('alert')).toHaveText('품목 줄은 100개까지 넣을 수 있습니다.');
  await expect(user.field('품명 101')).toHaveCount(0);
  await expect(user.text('합계 217,800원')).toBeVisible();
});

test('a deletion moves every row of a long table up, and undoing it moves them back', async ({
  user,
  page,
}) => {
  await user.showDocuments();
  await user.text('아직 작성한 서류가 없습니다').waitFor();
  await editDatabase(page, (db) => seedDocuments(db, [quotationOf(40)]));
  await user.showDocuments();
  await user.openDocument('40줄 견적');
  const names = () => user.rowTitles('품목');
  const all = Array.from({ length: 40 }, (_, row) => `부품 ${row + 1}`);
  await expect.poll(names).toEqual(all);

  await user.openRow('품목 2');
  await user.tap('품목 2 삭제');
  await expect.poll(names).toEqual(all.toSpliced(1, 1));
  await user.tap('되돌리기');
  await user.tap('품목 2 접기');
  await expect.poll(names).toEqual(all);
});

test('a discount comes off before VAT, and one larger than the sum is an error', async ({ user, page }) => {
  await user.writeQuotation();
  await user.tap('금액 조정');
  await user.fill({ '할인 금액': '2500' });
  await expect(user.totals()).toContainText('할인-2,500원공급가액45,000원부가세4,500원합계금액49,500원');
  await user.fill({ '할인 금액': '47501' });
  await expect(page.getByRole('alert')).toHaveText('할인이 품목 금액의 합보다 큽니다.');
});

test('수정하기 goes to the first field that the warning lists', async ({ user }) => {
  await user.start('견적서');
  await user.tap('미리보기');
  await expect(user.button(/^(수신|품목|상호|성명): /)).toHaveCount(4);
  await user.tap('수정하기');
  await expect(user.field('수신')).toBeFocused();
  await expect(user.field('상호')).toHaveAttribute('aria-invalid', 'true');

  await user.tap('품목 1 삭제');
  await user.tap('미리보기');
  await user.tap(/^품목: /);
  await expect(user.field('품명 1')).toBeFocused();
});

test('markup in a field is printed as text, in a frame that runs no script', async ({ user }) => {
  await user.writeQuotation('<img src=x>', [['</style>{{name}}$&', '1', '1']]);
  await user.fill({ 특기사항: '두께<5mm\nR&D 포함' });
  await user.preview();
  for (const text of ['<img src=x>', '</style>{{name}}$&', '두께<5mm', 'R&D 포함'])
    await expect(user.paper()).toContainText(text);
  await expect(user.paper().locator('img, a, script')).toHaveCount(0);
  await expect(user.pagesFrame()).toHaveAttribute('sandbox', 'allow-same-origin');
});

test("a ledger's balances follow an edit above them, and end on the last one", async ({ user, page }) => {
  await user.start('현금출납장');
  await user.fill({ 전기이월: '1000', '수입 1': '500' });
  await user.tap('내역 추가');
  await user.fill({ '지출 2': '200', '수입 1': '700' });
  await expect(user.row('내역 2')).toContainText('잔액 1,500원');
  // The figure under the table, and 차기이월.
  await expect(user.text('1,500원')).toHaveCount(2);
  await expect(page.getByRole('main')).toContainText('수입 합계700원지출 합계200원잔액1,500원');
});
