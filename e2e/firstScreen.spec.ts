import { expect, test } from '@test/browser/fixtures';

const KEYBOARD = 300;
const STATUS_BAR = 47;

test("a quotation's customer, first item, total and 미리보기 all fit above a keyboard", async ({
  user,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 844 - STATUS_BAR - KEYBOARD });
  await user.start('견적서');
  const parts = [user.field('수신'), user.field('품명 1'), user.text('합계 0원'), user.button('미리보기')];
  for (const part of [...parts, user.text(/세금계산서를 대신하지/)])
    await expect(part).toBeInViewport({ ratio: 1 });
  // The bar begins a little above its button.
  const price = await user.field('단가 1').boundingBox();
  const button = await user.button('미리보기').boundingBox();
  expect(price!.y + price!.height).toBeLessThanOrEqual(button!.y - 5);
});

test('a new form says its name once, and its lone row has no arrows', async ({ user, page }) => {
  await user.start('견적서');
  const heading = page.getByRole('heading', { name: '견적서' });
  await expect(heading).toHaveText('거래');
  await expect(user.button(/위로|아래로/)).toHaveCount(0);
  await user.fill({ 수신: '다라물산' });
  await expect(heading).toHaveText('견적서');
});

test('an example shows only in the empty field that has the focus', async ({ user }) => {
  await user.start('견적서');
  const example = user.text('예: 다라물산').locator('..');
  await expect(example).toHaveCSS('opacity', '0');
  await user.field('수신').click();
  await expect(example).toHaveCSS('opacity', '1');
  await user.fill({ 수신: '마' });
  await expect(example).toHaveCount(0);
});

test('오늘, 지금 and 이번 주 fill what is empty', async ({ user, page }) => {
  await page.clock.setFixedTime(new Date('2027-01-06T14:05:00+09:00'));
  await user.start('업무보고서');
  await user.tap('이번 주');
  await expect(user.field('보고기간 시작일')).toHaveValue('2027. 1. 4.');
  await expect(user.field('보고기간 종료일')).toHaveValue('2027. 1. 8.');
  await user.tap('완료예정일 1 오늘');
  await expect(user.field('완료예정일 1')).toHaveValue('2027. 1. 6.');
  await user.back();
  await user.start('회의록');
  await user.tap('시작 시각 지금');
  await expect(user.field('시작 시각')).toHaveValue('14:05');
});
