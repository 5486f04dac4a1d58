import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

type Item = [name: string, quantity: string, unitPrice: string];

const PROFILE = {
  상호: '가나상사',
  대표자: '홍길동',
  사업자등록번호: '123-45-67891',
  은행: '가나은행',
  예금주: '가나상사',
  계좌번호: '000-1234-567890',
};

export const TWO_ITEMS: Item[] = [
  ['A4 복사용지', '3', '15000'],
  ['볼펜', '1', '2500'],
];

/** Works the web build as a person would, by the controls' accessible names. */
export class AppUser {
  constructor(readonly page: Page) {}

  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
  field = (name: string | RegExp) => this.page.getByRole('textbox', { name, exact: true });
  tab = (name: string) => this.page.getByRole('tab', { name });
  radio = (name: string) => this.page.getByRole('radio', { name, exact: true });
  text = (text: string | RegExp) => this.page.getByText(text, { exact: true }).filter({ visible: true });
  formCard = (name: string) => this.button(new RegExp(`^${name}, `));
  row = (name: string) => this.button(new RegExp(`^${name}, `));
  documentCard = (title: string) => this.page.getByRole('group', { name: title, exact: true });
  totals = () => this.page.getByRole('group', { name: '합계', exact: true });
  savedMark = () => this.text(/^저장됨 \d\d:\d\d$/);
  pagesFrame = () => this.page.getByTitle('PDF 미리보기').filter({ visible: true });
  pagesHtml = async () => (await this.pagesFrame().getAttribute('srcdoc')) ?? '';
  paper = () => this.pagesFrame().contentFrame().locator('body');

  tap = (name: string | RegExp) => this.button(name).click();
  back = () => this.tap('뒤로');
  answer = (name: string) => this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  openMenu = (title: string) => this.tap(`${title} 메뉴`);
  actOn = (title: string, name: string) => this.openMenu(title).then(() => this.answer(name));
  /** `name` is 서식, 상태 or 거래처. */
  filterBy = (name: string, choice: string) =>
    this.tap(new RegExp(`^${name} 필터, `)).then(() => this.answer(choice));
  tick = (title: string) => this.documentCard(title).getByRole('checkbox').click();
  openDocument = (title: string) => this.documentCard(title).getByRole('button').first().click();
  saved = () => expect(this.savedMark()).toBeVisible();

  /** `품목 3`, which must be closed. */
  openRow = (name: string) => this.row(name).click();

  /** What each row of a table is called, in order: a closed one's title, or the open one's first field. */
  rowTitles = (rowName: string) =>
    this.button(new RegExp(`^${rowName} \\d+(, | 접기)`)).evaluateAll((headings) =>
      headings.map(
        (heading) =>
          heading.parentElement?.parentElement?.querySelector<HTMLInputElement>('input, textarea')?.value ??
          heading.ariaLabel?.split(', ')[1],
      ),
    );

  /** Opens the closed row that holds a field such as `단가 3`, in whichever table that is. */
  async reach(name: string) {
    const field = this.field(name);
    const number = / \d+$/.exec(name)?.[0];
    if (!number) return field;
    const rows = this.button(new RegExp(`^[^,]+${number}, `)).and(this.page.locator('[aria-expanded]'));
    await field.or(rows).first().waitFor();
    while (!(await field.isVisible())) await rows.first().click();
    return field;
  }

  async fill(values: Record<string, string>) {
    for (const [name, value] of Object.entries(values)) await (await this.reach(name)).fill(value);
  }

  async start(formName: string) {
    await this.tab('서식').click();
    if (!(await this.formCard(formName).isVisible())) await this.field('서식 검색').fill(formName);
    await this.formCard(formName).click();
    await expect(this.field('문서 제목')).toBeVisible();
  }

  async addItems(items: Item[]) {
    for (const [index, [name, quantity, unitPrice]] of items.entries()) {
      const row = index + 1;
      if (index > 0) await this.tap('품목 추가');
      await this.fill({ [`품명 ${row}`]: name, [`수량 ${row}`]: quantity, [`단가 ${row}`]: unitPrice });
    }
  }

  async setProfile(values: Record<string, string> = PROFILE) {
    await this.tap('설정');
    await this.fill(values);
    await this.back();
  }

  async writeQuotation(customer = '다라물산', items = TWO_ITEMS) {
    await this.start('견적서');
    await this.fill({ 수신: customer });
    await this.addItems(items);
  }

  /** Opens every closed section and every 더 보기 of the editor. */
  async unfoldAll() {
    const folded = this.button(/ 펼치기$|^더 보기|^금액 조정$/);
    while ((await folded.count()) > 0) await folded.first().click();
  }

  /** Goes on past any warning. */
  async preview() {
    await this.tap('미리보기');
    await this.button('계속 내보내기').or(this.button('인쇄')).waitFor();
    if (await this.button('계속 내보내기').isVisible()) await this.tap('계속 내보내기');
    await expect(this.pagesFrame()).toBeVisible();
  }

  async savePdf(button = '파일에 저장') {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(button)]);
    await this.text('PDF를 저장했습니다.').waitFor();
    return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
  }

  async pickPicture(button: string, buffer: Buffer) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (await chooser).setFiles({ name: 'picture.png', mimeType: 'image/png', buffer });
  }

  async showDocuments() {
    while (!(await this.tab('내 서류').isVisible())) await this.back();
    await this.tab('내 서류').click();
  }
}
