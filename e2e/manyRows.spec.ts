import { AxeBuilder } from '@axe-core/playwright';
import type { AppUser } from '@test/browser/AppUser';
import { expect, test } from '@test/browser/fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const linesOf = (count: number) =>
  Array.from({ length: count }, (_, at) => `품목${at + 1}\t2\t1,500`).join('\r\n');

async function paste({ page }: AppUser, text: string) {
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await page.keyboard.press('ControlOrMeta+V');
}

async function expectAccessible({ page }: AppUser) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)).toEqual([]);
}

test('fifteen rows take one paste, and are undone in one step', async ({ user }) => {
  await user.start('견적서');
  await user.tap('표 붙여넣기');
  await expect(user.field('붙여넣을 내용')).toBeFocused();
  await paste(user, `${linesOf(15)}\r\n볼펜\t10\t5.000`);
  await expect(user.text(/^16번째 줄: 볼펜/)).toBeVisible();
  await user.tap(/^2열 /);
  await expectAccessible(user);
  await user.tap('15줄 넣기');
  await expect(user.totals()).toContainText('49,500원');
  await user.tap('되돌리기');
  await expect(user.field('품명 1')).toHaveValue('');
  await user.tap('표 붙여넣기');
  await expect(user.field('붙여넣을 내용')).toHaveValue('볼펜\t10\t5.000');
});

test("a table pasted into a row's field leads to the sheet, whatever kind of box it is", async ({ user }) => {
  await user.start('견적서');
  for (const name of ['품명 1', '단가 1']) {
    await user.field(name).click();
    await paste(user, linesOf(3));
    await expect(user.button('3줄 넣기')).toBeVisible();
    await user.answer('닫기');
    await expect(user.field(name)).toHaveValue('');
  }
  await user.field('품명 1').click();
  await paste(user, '복사용지\n친환경');
  await user.tap('한 칸에 그대로 넣기');
  await expect(user.field('품명 1')).toHaveValue(/복사용지\s친환경/);
});

test('megabytes are refused, and rows past 100 stay in the box', async ({ user }) => {
  await user.start('견적서');
  await user.tap('표 붙여넣기');
  await paste(user, linesOf(500_000));
  await expect(user.text(/^내용이 너무 깁니다/)).toBeVisible();
  await paste(user, linesOf(101));
  await user.tap('100줄 넣기');
  await expect(user.field('붙여넣을 내용')).toHaveValue('품목101\t2\t1,500');
  await expect(user.button('0줄 넣기')).toBeDisabled();
});

test("a 단가표's items are picked several at once", async ({ user, page }) => {
  await user.start('단가표');
  await user.radio('부가세 포함').click();
  await user.tap('표 붙여넣기');
  await paste(user, '품명\t규격\t단가\n복사용지\tA4\t16,500\n볼펜\t\t550\n토너\t\t88,000');
  await user.tap('3줄 넣기');
  await user.back();
  await user.start('견적서');
  await user.tap('여러 품목 고르기');
  await page.getByRole('checkbox', { name: '복사용지 A4' }).click();
  await user.button('복사용지 A4 수량 늘리기').dblclick();
  await user.fill({ '품목 검색': 'ㅂㅍ' });
  await page.getByRole('checkbox', { name: '볼펜' }).click();
  await user.fill({ '볼펜 수량': '10' });
  await expectAccessible(user);
  await user.tap('2줄 넣기');
  await expect(user.totals()).toContainText('55,000원');
});

test("attendees are typed in one line, keep their posts, and are offered as a task's 담당자", async ({
  user,
  page,
}) => {
  await user.start('회의록');
  await user.field('참석자').pressSequentially('홍길동, 성춘향');
  await user.tap('소속·직위 입력');
  await user.fill({ '직위 2': '대리' });
  await user.tap('이름만 한 줄로 보기');
  await user.fill({ 참석자: '심청, 성춘향, 홍길동', '할 일 1': '명단 정리' });
  await page.getByRole('checkbox', { name: '성춘향' }).click();
  await expect(user.field('담당자 1')).toHaveValue('성춘향');
  await expectAccessible(user);
  await user.preview();
  await expect(user.paper()).toContainText('심청, 성춘향 대리, 홍길동');
});

test('the page beside the form follows the typing, never blank and never scrolled', async ({
  user,
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 800 });
  await user.start('견적서');
  const desk = page.getByRole('group', { name: '작성 중인 서류' });
  const sheets = page.getByTitle('작성 중인 쪽');
  const shows = (text: string) => expect(sheets.last().contentFrame().locator('body')).toContainText(text);
  await shows('견적합니다');
  await desk.evaluate(async (view) => {
    const nextFrame = () => new Promise(requestAnimationFrame);
    function hasTextAndFonts() {
      const front = view.querySelector('iframe')?.contentDocument;
      return (
        front?.readyState === 'complete' &&
        front.querySelector('.sheet') &&
        [...front.fonts].every(({ status }) => status === 'loaded')
      );
    }
    async function watch() {
      while (hasTextAndFonts()) await nextFrame();
      view.dataset.flashed = 'yes';
    }
    // The very first sheet has no earlier one to load behind.
    while (!hasTextAndFonts()) await nextFrame();
    view.scrollTop = 80;
    void watch();
  });
  for (const customer of ['다라물산', '뚝딱식품']) {
    await user.fill({ 수신: customer });
    await shows(customer);
    await expect(sheets).toHaveCount(1);
  }
  await expect(desk).toHaveJSProperty('scrollTop', 80);
  await expect(desk).not.toHaveAttribute('data-flashed');
});

test("the browser's Back closes the paste sheet and keeps its text, and then leaves", async ({
  user,
  page,
}) => {
  await user.start('견적서');
  await user.tap('표 붙여넣기');
  await user.fill({ '붙여넣을 내용': '볼펜 10개 500원' });
  await page.evaluate(() => history.back());
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await user.tap('표 붙여넣기');
  await user.tap('1줄 넣기');
  await expect(user.text('합계 5,500원')).toBeVisible();
  await page.goBack();
  await expect(user.tab('내 서류')).toBeVisible();
});
