import type { AppUser } from '@test/browser/AppUser';
import { expect, test } from '@test/browser/fixtures';

const suggestions = (user: AppUser) =>
  user.page.getByRole('group', { name: '전에 쓴 내용' }).getByRole('button');

test.beforeEach(({ user }) => user.setProfile());

test('an invoice from a statement asks for its balance, into today’s account', async ({ user }) => {
  await user.start('거래명세서');
  await user.fill({ '공급받는자 상호': '다라물산' });
  await user.addItems([['복사용지', '1', '130000']]);
  await user.tap('잔액과 인수 펼치기');
  await user.fill({ 전잔금: '100000', 입금액: '80000' });
  await user.back();
  await user.setProfile({ 계좌번호: '999-9999' });

  await user.showDocuments();
  await user.actOn('다라물산', '다른 서식으로 이어 쓰기');
  await expect(user.page.getByRole('dialog')).not.toContainText('발주서');
  await user.answer('청구서');
  await expect(user.text(/바뀐 칸: 계좌번호$/)).toBeVisible();
  await expect(user.field('기수령액')).toHaveValue('80,000');
  await user.preview();
  await expect(user.paper()).toContainText('163,000');
  await expect(user.paper()).toContainText('999-9999');

  await user.back();
  await user.tap('원래 서류의 정보로 되돌리기');
  await user.preview();
  await expect(user.paper()).toContainText('000-1234-567890');

  await user.showDocuments();
  await user.tap(/^다라물산, 거래명세서/);
  await user.tap('미리보기');
  await user.tap(/^입금계좌: .*999-9999/);
  await user.tap('지금 계좌로 바꾸기');
  await user.tap('미리보기');
  await expect(user.paper()).toContainText('999-9999');
});

test('a renewed report moves on a week and starts empty, which can be undone', async ({ user }) => {
  await user.start('업무보고서');
  await user.fill({ '보고기간 시작일': '2026. 12. 28.', '보고기간 종료일': '2027. 1. 1.', 요약: '지난주' });
  await user.showDocuments();
  await user.actOn('2026. 12. 28.~2027. 1. 1.', '복제');
  await user.tap('사본 열기');
  await expect(user.text(/비우는 칸: 요약$/)).toBeVisible();
  await user.tap('오늘 날짜로 바꾸기');
  await expect(user.field('문서 제목')).toHaveValue('2027. 1. 4.~1. 8.');
  await expect(user.field('요약')).toHaveValue('');

  await user.tap('되돌리기');
  await expect(user.field('문서 제목')).toHaveValue('2026. 12. 28.~2027. 1. 1. 사본');
  await expect(user.field('요약')).toHaveValue('지난주');
});

test('a renewed copy shows what the profile changed, and goes out under its own customer', async ({
  user,
}) => {
  await user.writeQuotation();
  await user.fill({ '문서 제목': '다라물산 급한 건' });
  await user.showDocuments();
  await user.setProfile({ 계좌번호: '999-9999' });
  await user.actOn('다라물산 급한 건', '복제');
  await user.tap('사본 열기');
  await user.tap('오늘 날짜와 새 번호로 바꾸기');

  const notice = await user.text(/바뀐 칸/).boundingBox();
  const undo = await user.button('되돌리기').boundingBox();
  expect(undo!.y + undo!.height).toBeLessThan(notice!.y);

  await user.fill({ 수신: '마바유통' });
  await user.preview();
  expect((await user.savePdf()).name).toMatch(/^견적서_마바유통_\d{8}\.pdf$/);
});

test('a pick leaves a typed address, tells sizes apart and replaces the item before it', async ({ user }) => {
  await user.start('견적서');
  await user.fill({
    수신: '다라물산',
    '품명 1': '복사용지',
    '단가 1': '15000',
    '규격 1': 'A4',
    '단위 1': '박스',
  });
  await user.tap('품목 추가');
  await user.fill({ '품명 2': '복사용지', '단가 2': '30000', '규격 2': 'A3' });
  await user.back();

  await user.start('견적서');
  await user.unfoldAll();
  await user.fill({ '받는 곳 주소': '예시로 2', 수신: 'ㄷ' });
  await user.tap('다라물산');
  await expect(user.field('받는 곳 주소')).toHaveValue('예시로 2');

  await user.fill({ '품명 1': '복' });
  await expect(suggestions(user)).toHaveText([/A3 · 30,000원/, /A4 · 박스 · 15,000원/]);
  await suggestions(user).last().click();
  await expect(user.field('단위 1')).toHaveValue('박스');
  await user.fill({ '품명 1': '복사용지 a3' });
  await expect(suggestions(user)).toHaveCount(1);
  await suggestions(user).click();
  await expect(user.field('단가 1')).toHaveValue('30,000');
  await expect(user.field('단위 1')).toHaveValue('');
});
