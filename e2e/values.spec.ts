import type { AppUser } from '@test/browser/AppUser';
import { expect, test } from '@test/browser/fixtures';

/** Through the clipboard, so that the browser does to the text what it does to any paste. */
async function pasteOver(user: AppUser, name: string, text: string) {
  await user.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await user.page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await user.field(name).click();
  await user.page.keyboard.press('ControlOrMeta+a');
  await user.page.keyboard.press('ControlOrMeta+v');
}

test('two cells pasted into a price are asked about, and so is 1,5 pasted over 1,500', async ({
  user,
  page,
}) => {
  await user.writeQuotation('다라물산', [['볼펜', '1', '']]);
  await pasteOver(user, '단가 1', '500\r\n700\r\n');
  await expect(user.text('합계 확인 필요')).toBeVisible();
  await user.tap('700');
  await expect(user.field('단가 1')).toHaveValue('700');
  await expect(user.totals()).toContainText('770원');

  await user.fill({ '단가 1': '1500' });
  await user.field('단가 1').blur();
  await pasteOver(user, '단가 1', '1,5');
  await expect(page.getByRole('alert')).toContainText('쉼표');
});

test('formatted values are corrected with digits alone, and the caret stays put', async ({ user, page }) => {
  await user.writeQuotation('다라물산', [['볼펜', '1', '15000']]);
  await user.fill({ 견적일: '20270101', 전화: '021234567' });
  const corrections = [
    ['단가 1', '0', '15,0000', '150,000'],
    ['단가 1', 'Home ArrowRight 2 3', '12350,000', '12,350,000'],
    ['단가 1', 'Backspace Backspace', '12,350,0', '123,500'],
    ['견적일', '5', '2027. 1. 1.5', '2027. 1. 15.'],
    ['전화', '8', '02-123-45678', '02-1234-5678'],
  ] as const;
  for (const [name, keys, shown, tidy] of corrections) {
    await user.field(name).press('End');
    for (const key of keys.split(' ')) await page.keyboard.press(key);
    await expect(user.field(name)).toHaveValue(shown);
    await user.field(name).blur();
    await expect(user.field(name)).toHaveValue(tidy);
  }
});

test('a time that could be night or day is settled with one tap', async ({ user }) => {
  await user.start('회의록');
  await user.fill({ '시작 시각': '230' });
  await expect(user.button('오전 2:30')).toBeVisible();
  await user.tap('오후 2:30');
  await expect(user.field('시작 시각')).toHaveValue('14:30');
  await expect(user.button('오전 2:30')).toBeHidden();
});
