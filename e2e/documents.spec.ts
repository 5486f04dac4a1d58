import type { AppUser } from '@test/browser/AppUser';
import { expect, test } from '@test/browser/fixtures';
import { quotationOf, seedDocuments } from '@test/browser/seedDocuments';
import { editDatabase } from '@test/browser/storedFiles';

const cards = (user: AppUser) => user.page.getByRole('group').filter({ has: user.button(/ 메뉴$/) });

test('the list is newest first, searched over every text, and renamed in place', async ({ user }) => {
  await user.writeQuotation('다라물산');
  await user.fill({ 특기사항: "할인율 10%_'특가'" });
  await user.back();
  await user.start('사직서');
  await user.fill({ '문서 제목': '내 편지' });
  await user.showDocuments();
  await expect(cards(user)).toHaveText([
    /^내 편지사직서 ·오늘\s\d\d:\d\d작성 중/,
    /^다라물산견적서.*52,250원/,
  ]);

  for (const text of ['다라', '견적서', 'a4복사', '볼펜 특가', '%', '_', "'", '52250']) {
    await user.fill({ '서류 검색': '사직' });
    await expect(cards(user)).toHaveText([/^내 편지/]);
    await user.fill({ '서류 검색': text });
    await expect(cards(user)).toHaveText([/^다라물산/]);
  }

  await user.tap('입력 비우기');
  await user.actOn('다라물산', '이름 바꾸기');
  await user.fill({ '문서 제목': '봄 납품' });
  await user.answer('저장');
  await expect(cards(user)).toHaveText([/^봄 납품/, /^내 편지/]);
});

test('filters count and add up, and several are deleted together', async ({ user, page }) => {
  await user.showDocuments();
  await user.text('아직 작성한 서류가 없습니다').waitFor();
  const seedFor = (title: string, partnerName: string, templateId = 'quotation') => ({
    ...quotationOf(1, title),
    templateId,
    values: { partnerName },
  });
  await editDatabase(page, (db) =>
    seedDocuments(db, [
      seedFor('봄', '다라물산'),
      seedFor('여름', '마바유통'),
      seedFor('가을', '다라물산'),
      seedFor('겨울', '다라물산', 'invoice'),
    ]),
  );
  await user.showDocuments();
  await user.filterBy('거래처', '다라물산');
  await expect(user.text('3건 미수금 2,200원')).toBeVisible();
  await user.filterBy('서식', '견적서');
  await expect(user.text('2건 · 합계 4,400원')).toBeVisible();
  await user.filterBy('상태', '내보냄');
  await user.tap('조건 지우기');

  await user.tap('선택');
  await user.tick('봄');
  await user.fill({ '서류 검색': 'ㄷㄹ' });
  await expect(user.text('0건 선택')).toBeVisible();
  await user.tap('모두 선택');
  await user.tick('가을');
  await user.tap('삭제');
  await expect(page.getByRole('dialog')).toContainText('‘겨울’ 외 1건을 삭제합니다.');
  await user.answer('삭제');
  await user.tap('입력 비우기');
  await expect(cards(user)).toHaveText([/^가을/, /^여름/]);

  await user.fill({ '서류 검색': '가을' });
  await user.tap('설정');
  await user.tap('모든 데이터 삭제');
  await user.answer('계속');
  await user.answer('모두 삭제');
  await user.back();
  await expect(user.field('서류 검색')).toHaveValue('');
  await expect(user.text('아직 작성한 서류가 없습니다')).toBeVisible();
});

test('only 완료 marks a document exported, and only an edit after that marks it 수정됨', async ({ user }) => {
  await user.writeQuotation();
  await user.preview();
  await user.tap('인쇄');
  await expect(user.text('인쇄를 마치셨습니까?')).toBeVisible();
  await user.tap('아니요');
  await user.showDocuments();
  await expect(user.documentCard('다라물산')).toContainText('작성 중');

  await user.openDocument('다라물산');
  await user.preview();
  await user.savePdf();
  await expect(user.text('PDF를 저장했습니다.')).toBeVisible();
  await user.back();
  await user.field('수신').focus();
  await user.back();
  await expect(user.documentCard('다라물산')).toContainText('내보냄52,250원');

  await user.openDocument('다라물산');
  await user.fill({ '수량 2': '2' });
  await user.back();
  await expect(user.documentCard('다라물산')).toContainText('내보냄수정됨55,000원');
});

test('a long list is read by the page, and a cleared search keeps what the split view shows', async ({
  user,
  page,
}) => {
  await user.showDocuments();
  await user.text('아직 작성한 서류가 없습니다').waitFor();
  await editDatabase(page, (db) =>
    seedDocuments(
      db,
      Array.from({ length: 75 }, (_, index) => quotationOf(1, `서류 ${index + 1}`)),
    ),
  );
  await user.showDocuments();
  await expect(cards(user)).toHaveCount(30);
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(user.documentCard('서류 1')).toBeInViewport({ timeout: 200 });
  }).toPass();

  await user.fill({ '서류 검색': '견적' });
  await expect(user.documentCard('서류 75')).toBeInViewport();

  await page.setViewportSize({ width: 1180, height: 820 });
  await user.fill({ '서류 검색': `${new Date().getFullYear()}-002` });
  await expect(cards(user)).toHaveText([/^서류 2견적서/]);
  await user.tap('입력 비우기');
  await expect(user.documentCard('서류 75')).toBeVisible();
  await user.tap('열기');
  await expect(user.field('문서 제목')).toHaveValue('서류 2');
});

test("the browser's back button goes back one screen and saves the edit", async ({ user, page }) => {
  await user.writeQuotation();
  await user.preview();
  await page.goBack();
  await user.fill({ 수신: '마바유통' });
  await page.goBack();
  await expect(user.field('서식 검색')).toBeVisible();
  await user.showDocuments();
  await expect(user.documentCard('마바유통')).toBeVisible();
  await page.goBack();
  await expect(user.field('서식 검색')).toBeVisible();
});

test('새 서류 offers the common forms at first, then the recent ones', async ({ user, page }) => {
  await user.tap('새 서류');
  await user.answer('청구서');
  await user.field('청구일').waitFor();
  await user.showDocuments();
  await user.tap('새 서류');
  await expect(page.getByRole('dialog')).toContainText(/최근에 쓴 서식청구서.*많이 쓰는 서식견적서/);
});

test('the preview fits the width and zooms', async ({ user }) => {
  await user.writeQuotation();
  await user.preview();
  const width = async () => (await user.pagesFrame().boundingBox())!.width;
  await expect.poll(width).toBeGreaterThan(340);
  expect(await width()).toBeLessThan(390);
  await user.tap('확대');
  await expect.poll(width).toBeGreaterThan(500);
});
