import type { Page } from '@playwright/test';
import { AppUser } from '@test/browser/AppUser';
import { expect, test } from '@test/browser/fixtures';

import { pdfFacts, pdfImages, pdfText } from '../scripts/samples/poppler';

declare const shareSheet: { answer?: string; slow?: boolean; files: File[] };

/** Chromium on Linux has no share sheet. This one refuses by the names that the Web Share standard gives. */
async function previewWithShareSheet(page: Page) {
  await page.addInitScript(() => {
    Object.assign(window, { shareSheet: { files: [] } });
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => {
      if (shareSheet.answer) throw new DOMException('', shareSheet.answer);
      shareSheet.files.push(...files);
    };
    Object.defineProperty(navigator.userActivation, 'isActive', { get: () => !shareSheet.slow });
  });
  await page.goto('/');
  const user = new AppUser(page);
  await user.writeQuotation();
  await user.preview();
  return user;
}

test('파일에 저장 downloads the PDF under its name and marks the document, with no question', async ({
  user,
}) => {
  await user.writeQuotation('다라/물산', [['떡 🎉', '1', '11000']]);
  await user.preview();
  await expect(user.button('공유')).toBeHidden();
  const { name, bytes } = await user.savePdf();
  expect(name).toMatch(/^견적서_다라_물산_\d{8}\.pdf$/);
  expect(await pdfFacts(bytes)).toMatch(/Pages:\s+1\n/);
  expect(await pdfText(bytes)).toMatch(/₩12,100[^]*떡 🎉/);
  expect(await pdfImages(bytes)).toContain(' image ');
  await expect(user.button('완료')).toBeHidden();
  await user.showDocuments();
  await expect(user.documentCard('다라/물산')).toContainText('내보냄');
});

test('a PDF that cannot be made says so, changes nothing, and can be tried again', async ({ user, page }) => {
  await page.route('**/makePdf-*.js', (route) => route.abort());
  await user.writeQuotation();
  await user.preview();
  await user.tap('파일에 저장');
  await expect(user.text('PDF 생성에 실패했습니다')).toBeVisible();
  await user.showDocuments();
  await expect(user.documentCard('다라물산')).toContainText('작성 중');

  await user.openDocument('다라물산');
  await user.preview();
  await user.tap('파일에 저장');
  await user.button('다시 시도').waitFor();
  await page.unrouteAll();
  expect(await pdfText((await user.savePdf('다시 시도')).bytes)).toContain('52,250');
});

test('공유 hands over the file; closing the sheet changes nothing, and a refusal is a failure', async ({
  page,
}) => {
  const user = await previewWithShareSheet(page);
  await page.evaluate(() => (shareSheet.answer = 'AbortError'));
  await user.tap('공유');
  await user.text('A4 1쪽').waitFor();
  await expect(user.text(/^PDF(를 공유했| 생성에 실패했)습니다/)).toBeHidden();

  await page.evaluate(() => (shareSheet.answer = 'DataError'));
  await user.tap('공유');
  await user.text('PDF 생성에 실패했습니다').waitFor();

  await page.evaluate(() => (shareSheet.answer = undefined));
  await user.tap('다시 시도');
  await user.text('PDF를 공유했습니다.').waitFor();
  const shared = await page.evaluate(() =>
    Promise.all(shareSheet.files.map(async (file) => [file.name, file.type, await file.slice(0, 5).text()])),
  );
  expect(shared).toEqual([
    [expect.stringMatching(/^견적서_다라물산_\d{8}\.pdf$/), 'application/pdf', '%PDF-'],
  ]);
  await user.showDocuments();
  await expect(user.documentCard('다라물산')).toContainText('내보냄');
});

test('a PDF that outlasts the tap is shared by one more', async ({ page }) => {
  const user = await previewWithShareSheet(page);
  await page.evaluate(() => (shareSheet.slow = true));
  await user.tap('공유');
  await user.text('PDF가 준비되었습니다.').waitFor();
  await page.evaluate(() => (shareSheet.slow = false));
  await user.tap('지금 공유');
  await expect(user.text('PDF를 공유했습니다.')).toBeVisible();
});
