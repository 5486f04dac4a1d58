import { filled, TODAY, type Typing } from '@test/logic/forms';

import { ledgerOf, openingValuesOf } from './ledgerLines';
import { readPaste } from './readPaste';

function pasted(lines: string[], typing: Typing = {}, id = 'cash-book') {
  const form = filled(id, typing);
  const section = form.template.sections.find(({ repeat }) => repeat)!;
  const ledger = ledgerOf(form, section);
  const target = { fields: section.fields, room: 100, today: TODAY, ledger };
  const paste = readPaste(lines.join('\n').replaceAll('→', '\t'), target);
  const rows = paste.rows.map(({ cells }) => cells);
  const after = filled(id, { ...typing, ...openingValuesOf(paste, ledger), [section.repeat!.key]: rows });
  return { ...paste, balance: ledgerOf(after, section)!.balance / 100n };
}

const HEADER = '일자→적요→입금→출금→잔액';
const ENTRIES = ['1/2→우편료→-→4,300→495,700', '1/4→이월 상품 판매→300,000→→795,700'];

test.each([
  ['1/1→전월이월→500,000→→500,000', '→차월이월→→795,700→'],
  ['1/1→이월금→500,000→→', '1/31→월 계→800,000→4,300→795,700'],
  ['→[전기 이월]→→→500,000', '1/31→1월 합계→300,000→4,300→'],
  ['기초잔액→→→→500,000', '차기이월→→→795,700→0'],
])('%j opens the book once, and %j moves nothing', (first, last) => {
  for (const opening of ['', '500,000'])
    expect(pasted([HEADER, first, ...ENTRIES, last], { opening })).toMatchObject({
      rows: { length: 2 },
      refused: [],
      balance: 795_700n,
      cautions: opening ? [] : ['이월 줄의 값(500,000)은 전기이월 칸에 넣습니다.'],
    });
});

test('a stock ledger is opened in the same way', () => {
  const lines = ['일자→적요→입고→출고→재고', '1/1→이월재고→40→→40', '1/4→영업팀→→15→25'];
  expect(pasted(lines, { opening: '40' }, 'inventory-ledger').balance).toBe(25n);
});

test('a later month brings nothing forward into a book that has rows', () => {
  const february = ['2/1→전월이월→795,700→→795,700', '2/2→택시비→→700→795,000'];
  expect(pasted([HEADER, ...ENTRIES, ...february], { opening: '500,000' }).balance).toBe(795_000n);
  const { openingBalance, cautions } = pasted([HEADER, ...february], { entries: [{ income: '795,700' }] });
  expect([openingBalance, cautions]).toEqual([undefined, []]);
});

test('says when the book will not end at the pasted balance', () => {
  expect(pasted([HEADER, ...ENTRIES]).cautions).toEqual([expect.stringMatching(/295,700.*795,700/)]);
});
