import type { Page } from '@playwright/test';
import { drawSeal } from '@test/browser/drawSeal';
import { expect, test } from '@test/browser/fixtures';
import { closeApp, searchStoredFiles } from '@test/browser/storedFiles';

const PICK_SEAL = '도장 사진에서 고르기';

const storedImages = async (page: Page) =>
  Object.keys(await searchStoredFiles(page, '')).filter((path) => path.endsWith('.png'));

test('new documents take the profile and its VAT mode; old ones keep theirs', async ({ user, page }) => {
  await user.setProfile();
  await user.writeQuotation();
  await expect(user.button('공급자 펼치기')).toContainText('가나상사 · 홍길동 · 123-45-67891');
  await user.back();

  await user.tap('설정');
  await user.fill({ 상호: '새이름상회' });
  await user.radio('부가세 없음').click();
  await user.back();
  await user.start('견적서');
  await expect(user.radio('부가세 없음')).toBeChecked();
  await expect(user.button('공급자 펼치기')).toContainText('새이름상회');

  await page.reload();
  await user.showDocuments();
  await user.openDocument('다라물산');
  await expect(user.button('공급자 펼치기')).toContainText('가나상사');
  await expect(user.radio('부가세 별도')).toBeChecked();
  await user.back();
  await user.tap('설정');
  await expect(user.field('상호')).toHaveValue('새이름상회');
});

test('a company typed into a first document can be kept as the profile', async ({ user }) => {
  await user.start('견적서');
  await user.fill({ 상호: '가나상사' });
  await user.tap('내 정보로 저장');
  await user.fill({ 성명: '홍길동' });
  await user.back();
  await user.tap('설정');
  await expect(user.field('상호')).toHaveValue('가나상사');
  await expect(user.field('대표자')).toHaveValue('홍길동');
});

test('the offer to keep the company is made once', async ({ user }) => {
  await user.start('견적서');
  await user.fill({ 상호: '가나상사' });
  await user.preview();
  await expect(user.button('내 정보로 저장')).toBeVisible();
  await user.showDocuments();

  await user.start('견적서');
  await expect(user.field('상호')).toHaveValue('');
  await user.fill({ 상호: '가나상사' });
  await user.saved();
  await expect(user.button('내 정보로 저장')).toHaveCount(0);
});

test('a seal is stored small and transparent, printed unless switched off, and goes when unused', async ({
  user,
  page,
}) => {
  await user.setProfile();
  await user.tap('설정');
  await user.pickPicture(PICK_SEAL, await drawSeal(page, 2000));
  await user.answer('이대로 쓰기');
  await user.button('도장 바꾸기').waitFor();
  await user.back();
  await user.writeQuotation();
  await user.preview();
  const [uri] = (await user.pagesHtml()).match(/data:image\/png[^"')]+/)!;
  const stored = await page.evaluate(async (src) => {
    const image = Object.assign(new Image(), { src });
    await image.decode();
    const pen = new OffscreenCanvas(1, 1).getContext('2d')!;
    pen.drawImage(image, 0, 0);
    return { width: image.width, cornerAlpha: pen.getImageData(0, 0, 1, 1).data[3] };
  }, uri);
  expect(stored).toEqual({ width: 480, cornerAlpha: 0 });

  await user.back();
  await user.tap('공급자 펼치기');
  await page.getByRole('checkbox', { name: '이 서류에 도장 찍기' }).click();
  await user.preview();
  expect(await user.pagesHtml()).not.toContain(uri);

  await user.showDocuments();
  await user.tap('설정');
  await user.tap('도장 지우기');
  await user.back();
  await user.actOn('다라물산', '삭제');
  expect(await storedImages(page)).toHaveLength(1);
  await user.answer('삭제');
  await expect.poll(() => storedImages(page).catch(() => 'changing')).toEqual([]);
});

test('a broken picture is refused, and one of 50 megapixels is taken', async ({ user, page }) => {
  await user.tap('설정');
  await user.pickPicture(PICK_SEAL, Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText('읽을 수 없는 사진입니다');
  await user.pickPicture(PICK_SEAL, await drawSeal(page, 8660, 5774));
  await user.answer('이대로 쓰기');
  await expect(user.button('도장 바꾸기')).toBeVisible();
});

test('after 모든 데이터 삭제, asked twice, no stored byte holds what was typed', async ({ user, page }) => {
  const marker = 'marker7391';
  await user.setProfile({ 상호: marker });
  await user.tap('견적서 즐겨찾기');
  await user.writeQuotation(marker, [[marker, '1', '1']]);
  await user.pickPicture(PICK_SEAL, await drawSeal(page));
  await user.answer('이대로 쓰기');
  await user.button('도장 바꾸기').waitFor();
  await user.saved();
  await closeApp(page);
  expect(Object.values(await searchStoredFiles(page, marker))).toContain(true);

  await page.goto('/');
  await user.tap('설정');
  await user.tap('모든 데이터 삭제');
  await user.answer('계속');
  await user.answer('취소');
  await expect(user.field('상호')).toHaveValue(marker);
  await user.tap('모든 데이터 삭제');
  await user.answer('계속');
  await user.answer('모두 삭제');
  await expect(user.text('모든 데이터를 삭제했습니다.')).toBeVisible();
  await expect(user.field('상호')).toHaveValue('');
  await user.back();
  await expect(user.button('견적서 즐겨찾기')).toHaveAttribute('aria-pressed', 'false');

  await closeApp(page);
  expect(Object.values(await searchStoredFiles(page, marker))).not.toContain(true);
  expect(await storedImages(page)).toEqual([]);
});
