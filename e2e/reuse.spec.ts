import type { Page } from '@playwright/test';
import type { AppUser } from '@test/browser/AppUser';
import { expect, test } from '@test/browser/fixtures';

const CARRY_OVER = '다른 서식으로 이어 쓰기';

/** Counts, inside the page, the taps on anything but a field and the fields that are typed into. */
async function startCounting(page: Page) {
  const counted = await page.evaluateHandle(() => {
    const effort = { taps: 0, fields: new Set<string | null>(), characters: 0 };
    addEventListener(
      'click',
      ({ target }) => (effort.taps += (target as Element).matches('input, textarea') ? 0 : 1),
      true,
    );
    addEventListener(
      'input',
      (event) => {
        effort.fields.add((event.target as Element).ariaLabel);
        effort.characters += (event as InputEvent).data!.length;
      },
      true,
    );
    return effort;
  });
  return () => counted.evaluate((effort) => ({ ...effort, fields: [...effort.fields] }));
}

const suggestions = (user: AppUser) =>
  user.page.getByRole('group', { name: '전에 쓴 내용' }).getByRole('button');

test.beforeEach(({ user }) => user.setProfile());

test('a quotation for a new customer takes 6 fields and 4 taps', async ({ user, page }) => {
  const effort = await startCounting(page);
  await user.formCard('견적서').click();
  await user.fill({ 수신: '다라물산', '품명 1': 'A4 복사용지', '수량 1': '3', '단가 1': '15000' });
  await user.tap('품목 추가');
  await user.fill({ '품명 2': '볼펜', '단가 2': '2500' });
  await user.tap('미리보기');
  await expect(user.paper()).toContainText('52,250');
  const { name } = await user.savePdf();

  const { taps, fields } = await effort();
  expect([fields.length, taps]).toEqual([6, 4]);
  expect(name).toBe(
    `견적서_다라물산_${new Date().toLocaleDateString('sv', { timeZone: 'Asia/Seoul' }).replaceAll('-', '')}.pdf`,
  );
});

test('a known customer and known items take only first letters and quantities', async ({ user, page }) => {
  await user.writeQuotation();
  await user.fill({ '규격 1': '80g', '단위 1': '박스' });
  await user
    .button(/^더 보기/)
    .first()
    .click();
  await user.fill({ 참조: '구매팀 성춘향' });
  await user.back();

  const effort = await startCounting(page);
  await user.formCard('견적서').click();
  await user.fill({ 수신: 'ㄷ' });
  await expect(suggestions(user)).toHaveCount(1);
  await expect(user.field('수신')).toHaveValue('ㄷ');
  await user.tap('다라물산');
  await expect(user.field('참조')).toHaveValue('구매팀 성춘향');
  await user.fill({ '품명 1': 'a' });
  await user.tap('A4 복사용지');
  await expect(user.field('수량 1')).toBeFocused();
  await user.fill({ '수량 1': '3' });
  await expect(user.field('규격 1')).toHaveValue('80g');
  await expect(user.field('단위 1')).toHaveValue('박스');
  await user.tap('품목 추가');
  await user.fill({ '품명 2': '보' });
  await user.tap('볼펜');
  await user.tap('미리보기');
  await expect(user.paper()).toContainText('52,250');
  await user.savePdf();

  expect(await effort()).toMatchObject({ fields: ['수신', '품명 1', '수량 1', '품명 2'], characters: 4 });
});

test('a price from another VAT mode is converted, and a deleted document suggests nothing', async ({
  user,
}) => {
  await user.writeQuotation();
  await user.back();
  await user.start('간이영수증');
  await user.fill({ '문서 제목': '영수증', '품명 1': 'ㅂㅍ' });
  await expect(suggestions(user)).toHaveText([/볼펜2,750원 \(부가세 별도 2,500원에서 환산\)/]);

  await user.showDocuments();
  await user.actOn('다라물산', '삭제');
  await user.answer('삭제');
  await user.start('견적서');
  await user.fill({ '품명 1': 'ㅂ' });
  // The receipt's half-typed name is all that is left.
  await expect(suggestions(user)).toHaveText([/^ㅂㅍ/]);
});

test('a quotation becomes a statement in 3 taps, and keeps its total down to the receipt', async ({
  user,
  page,
}) => {
  await user.writeQuotation();
  await user.tap('금액 조정');
  await user.fill({ '할인 금액': '2503' });

  const effort = await startCounting(page);
  await user.tap(CARRY_OVER);
  await user.answer('거래명세서');
  await page.getByRole('heading', { name: '거래명세서' }).waitFor();
  await user.tap('미리보기');
  await expect(user.paper()).toContainText('49,496');
  await expect(user.paper()).toContainText('다라물산');
  expect(await effort()).toMatchObject({ taps: 3, fields: [] });

  await user.tap(CARRY_OVER);
  await expect(page.getByRole('dialog')).toContainText('간이영수증');
  await expect(page.getByRole('dialog')).not.toContainText('구매요청서');
  await user.answer('청구서');
  await page.getByRole('heading', { name: '청구서' }).waitFor();
  await user.showDocuments();
  await user
    .documentCard('다라물산')
    .filter({ hasText: '청구서' })
    .getByRole('button', { name: '메뉴' })
    .click();
  await user.answer(CARRY_OVER);
  await user.answer('간이영수증');
  await page.getByRole('heading', { name: '간이영수증' }).waitFor();
  await user.back();
  await expect(user.documentCard('다라물산')).toHaveText([
    /간이영수증.*49,496원/,
    /청구서.*49,496원/,
    /거래명세서.*49,496원/,
    /견적서.*49,496원/,
  ]);
});

test('a number is never proposed twice, and a copy takes a new one in one tap', async ({ user }) => {
  await user.setProfile();
  await user.writeQuotation('지울 거래처');
  await expect(user.field('견적번호')).toHaveValue(/^\d{4}-001$/);
  await user.showDocuments();
  await user.actOn('지울 거래처', '삭제');
  await user.answer('삭제');

  await user.writeQuotation();
  await expect(user.field('견적번호')).toHaveValue(/-002$/);
  const today = await user.field('견적일').inputValue();
  await user.fill({ 견적일: '2020. 3. 2.' });
  await user.showDocuments();
  await user.actOn('다라물산', '복제');
  await user.tap('사본 열기');
  await expect(user.field('견적일')).toHaveValue('2020. 3. 2.');
  await expect(user.field('견적번호')).toHaveValue(/-002$/);
  // 미리보기 comes before the database has given the number.
  await user
    .button(/^(오늘 날짜와 새 번호로 바꾸기|미리보기)$/)
    .evaluateAll((buttons: HTMLElement[]) => buttons.forEach((button) => button.click()));
  await expect(user.paper()).toContainText(/\d{4}-003/);
  await user.back();
  await expect(user.field('견적번호')).toHaveValue(/-003$/);
  await expect(user.field('견적일')).toHaveValue(today);

  await user.fill({ 수신: '마바유통' });
  await expect(user.field('문서 제목')).toHaveValue('마바유통');
});

test('the title follows the customer until the user types one', async ({ user }) => {
  await user.start('견적서');
  await user.fill({ 수신: '다라물산' });
  await expect(user.field('문서 제목')).toHaveValue('다라물산');
  await user.fill({ '문서 제목': '급한 건', 수신: '마바유통' });
  await expect(user.field('문서 제목')).toHaveValue('급한 건');
  await user.fill({ '문서 제목': '' });
  await user.field('문서 제목').blur();
  await expect(user.field('문서 제목')).toHaveValue('마바유통');
});

test("a copy of a work report starts from last period's plans", async ({ user }) => {
  await user.start('업무보고서');
  await user.fill({ '문서 제목': '1주차' });
  await user.field(/실적 업무 1$/).fill('끝난 일');
  await user.field(/계획 업무 1$/).fill('할 일');
  await user.showDocuments();
  await user.actOn('1주차', '복제');
  await user.tap('사본 열기');
  await user.tap('지난 계획을 실적으로 옮겨 새로 쓰기');
  await expect(user.field(/실적 업무 1$/)).toHaveValue('할 일');
  await expect(user.field(/계획 업무 1$/)).toHaveValue('');
});
