import type { AppUser } from '@test/browser/AppUser';
import { expect, test } from '@test/browser/fixtures';

import { pdfText } from '../scripts/samples/poppler';

const tick = (user: AppUser, name: string) => user.page.getByRole('checkbox', { name, exact: true }).click();

async function savedText(user: AppUser): Promise<string> {
  await user.preview();
  return (await pdfText((await user.savePdf()).bytes)).replace(/\s+/g, ' ');
}

async function carryTo(user: AppUser, form: string) {
  await user.tap('다른 서식으로 이어 쓰기');
  await user.answer(form);
}

test('10% off and 절사, then a fixed total, which a partial delivery points out', async ({ user }) => {
  await user.writeQuotation('다라물산', [
    ['책상', '10', '300000'],
    ['설치비', '1', '425700'],
  ]);
  await user.tap('금액 조정');
  await user.fill({ 할인율: '10' });
  await expect(user.text('합계 3,391,443원')).toBeInViewport();
  await user.radio('만 원 미만 절사').click();
  await expect(user.totals()).toContainText(
    '품목 합계3,425,700원할인 10%-342,570원단수 조정-1,312원공급가액3,081,818원부가세308,182원합계금액3,390,000원',
  );
  await user.radio('만 원 미만 절사').click();
  await user.fill({ 할인율: '', '맞출 합계': '300만' });
  const printed = await savedText(user);
  for (const text of ['단수 조정', '-698,427', '2,727,273', '272,727', '일금 삼백만원정'])
    expect(printed).toContain(text);

  await user.back();
  await carryTo(user, '납품서');
  await user.openRow('품목 2');
  await user.tap('품목 2 삭제');
  await expect(
    user.text('품목 합계가 3,425,700원일 때 정한 금액입니다. 지금은 3,000,000원입니다.'),
  ).toBeVisible();
  await user.tap('지우기');
  await expect(user.text('합계 3,300,000원')).toBeVisible();
});

test('a tax-free row and a typed minus, on a statement and on its 입금표', async ({ user }) => {
  await user.start('거래명세서');
  await user.fill({ '품명 1': '양파', '단가 1': '76000' });
  await tick(user, '면세 1');
  await user.tap('품목 추가');
  await user.fill({ '품명 2': '식용유', '수량 2': '3', '단가 2': '26000' });
  await user.tap('품목 추가');
  await user.fill({ '품명 3': '식용유', '단가 3': '26000', '수량 3': '-1' });
  await user.tap('반품으로 입력');
  await expect(user.field('수량 3')).toHaveValue('1');
  await expect(user.totals()).toContainText(
    '과세 공급가액52,000원면세 공급가액76,000원부가세5,200원합계금액133,200원',
  );
  const printed = await savedText(user);
  for (const text of ['[반품] 식용유', '-26,000', '면세 소계', '₩133,200']) expect(printed).toContain(text);

  await user.back();
  await carryTo(user, '입금표');
  await expect(user.field('내용')).toHaveValue('양파 외 2건');
  await expect(user.text('5,200원')).toBeVisible();
});

test('a freelancer finds 3.3, and the bar, the PDF and the list show what is to be paid', async ({
  user,
}) => {
  await user.field('서식 검색').fill('3.3%');
  await user.formCard('청구서').click();
  await user.fill({ 수신: '다라물산', 성명: '심청' });
  await user.addItems([['로고 디자인', '1', '1234567']]);
  await user.tap('금액 조정');
  await tick(user, '원천징수');
  await expect(user.text('청구금액 1,193,837원')).toBeVisible();
  const printed = await savedText(user);
  for (const text of ['37,030', '3,700', '실지급액', '₩1,193,837']) expect(printed).toContain(text);
  expect(printed.replaceAll(' ', '')).not.toMatch(/등록번호|업태|종목/);
  await user.showDocuments();
  await expect(user.documentCard('다라물산')).toContainText('1,193,837원');
});
