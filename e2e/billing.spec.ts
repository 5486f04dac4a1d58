import type { AppUser } from '@test/browser/AppUser';
import { expect, test } from '@test/browser/fixtures';

import { pdfText } from '../scripts/samples/poppler';

async function writeStatement(user: AppUser, title: string, customer: string, unitPrice: string) {
  await user.start('거래명세서');
  await user.fill({ '문서 제목': title, '공급받는자 상호': customer });
  await user.addItems([['복사용지', '1', unitPrice]]);
}

test('statements run on, are billed together once, and are paid', async ({ user, page }) => {
  await writeStatement(user, '첫 납품', '(주)다라물산', '12345');
  await user.fill({ 거래일: '2020. 11. 5.' });
  await user.back();
  await writeStatement(user, '둘째 납품', '다라물산', '12345');
  await user.tap('전잔금 13,579원 넣기');
  await user.unfoldAll();
  await expect(user.field('전잔금')).toHaveValue('13,579');
  await user.fill({ 입금액: '7000' });
  await user.back();
  await writeStatement(user, '다른 집', '마바상회', '500');
  await user.showDocuments();

  await user.tap('선택');
  await user.tap('모두 선택');
  await user.text('3건 선택').waitFor();
  await user.tap('묶어서 청구하기');
  await expect(page.getByRole('dialog')).toContainText('거래처가 서로 다릅니다');
  await user.answer('확인');
  await user.tick('다른 집');
  await user.button('묶어서 청구하기').dblclick();
  await user.fill({ '문서 제목': '이달 청구' });
  await user.preview();
  expect(await pdfText((await user.savePdf()).bytes)).toMatch(/24,690\s+2,468\s+27,158\s+7,000\s+₩20,158/);

  await user.showDocuments();
  await expect(user.documentCard('첫 납품')).toContainText('거래일 2020. 11. 5.청구함');
  await expect(user.documentCard('둘째 납품')).not.toContainText('거래일');
  await user.actOn('첫 납품', '다른 서식으로 이어 쓰기');
  await user.answer('청구서');
  await expect(page.getByRole('dialog')).toContainText('두 번 청구하게 됩니다');
  await user.answer('취소');

  await user.filterBy('상태', '미수');
  await user.text('1건 · 미수금 20,158원').waitFor();
  await user.actOn('이달 청구', '입금 확인');
  await user.answer('확인');
  await user.text('입금을 기다리는 청구서가 없습니다').waitFor();
  await page.reload();
  await user.showDocuments();
  await expect(user.documentCard('이달 청구')).toContainText(/내보냄입금 \d{4}\./);
  await user.actOn('이달 청구', '삭제');
  await expect(page.getByRole('dialog')).toContainText(/입금 확인 기록도 지워집니다.*미청구/s);
  await user.answer('취소');
  await user.actOn('이달 청구', '입금 확인 취소');
  await expect(user.documentCard('이달 청구')).toContainText('미수');
});

test('a bundle opens with what is still owed from before in sight', async ({ user }) => {
  await writeStatement(user, '납품', '다라물산', '10000');
  await user.unfoldAll();
  await user.fill({ 전잔금: '5000' });
  await user.showDocuments();
  await user.tap('선택');
  await user.tick('납품');
  await user.tap('묶어서 청구하기');
  await expect(user.button('전월 미수금 5,000원 넣기')).toBeInViewport();
  await user.tap('전월 미수금 5,000원 넣기');
  await expect(user.text('청구금액 16,000원')).toBeVisible();

  await user.fill({ '문서 제목': '청구' });
  await user.back();
  await writeStatement(user, '다음 납품', '다라물산', '20000');
  await user.tap('전잔금 16,000원 넣기');
  await user.unfoldAll();
  await user.fill({ 입금액: '4000' });
  await user.showDocuments();
  await user.actOn('청구', '다른 서식으로 이어 쓰기');
  await user.answer('입금표');
  await user.field('입금자').waitFor();
  await user.tap('입금 확인');
  await user.answer('예, 그 청구서의 대금입니다');
  await user.showDocuments();
  await expect(user.documentCard('청구')).toContainText(/입금 \d{4}\./);
  await writeStatement(user, '셋째 납품', '다라물산', '500');
  await expect(user.button('전잔금 22,000원 넣기')).toBeVisible();
});
