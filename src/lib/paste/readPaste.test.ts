import { TODAY } from '@test/logic/forms';
import { holds } from '@test/logic/holds';
import * as fc from 'fast-check';

import { groupDigits } from '@/lib/money/digits';
import { templateFor } from '@/lib/workspace/formOf';

import type { Reassigned } from './pasteTypes';
import { leftoverOf, readPaste } from './readPaste';

const fieldsOf = (form: string) => templateFor(form).sections.find(({ repeat }) => repeat)?.fields ?? [];
const paste = (text: string, form = 'quotation', reassigned?: Reassigned) =>
  readPaste(text.replaceAll('→', '\t'), { fields: fieldsOf(form), room: 100, today: TODAY }, reassigned);
const cellsOf = (text: string, form?: string) => paste(text, form).rows.map(({ cells }) => cells);
const problemsOf = (text: string, form?: string) => paste(text, form).refused.map(({ problem }) => problem);

describe('a quotation', () => {
  it.each([
    '복사용지→3→15,000\n볼펜→10→500',
    '복사용지→15,000→3\n볼펜→500→10',
    '복사용지→A4→3→박스→15000→45000\n볼펜→→10→개→500→5000',
    '1→복사용지→A4→박스→3→15000→45000→4500\n2→볼펜→→개→10→500→5000→500',
    '1월 견적\n\n번호→품목→단가→수량\n1→복사용지→15,000→3\n2→볼펜→500→10\n3→→→\n합계→→→50,000',
    '품 명→수 량→단가(원)→공급가액→세액→합계\n복사용지→3→₩15,000→45,000→4,500→49,500\n볼펜→10→₩500→5,000→500→5,500',
    '복사용지→"A4\r\n80g"→3→15000\r\n볼펜→→10→500\r\n\r\n',
    '복사용지→"특가" A4→3→15000\n볼펜→27"→10→500',
    '\ufeff품명,수량,단가\n복사용지,3,"15,000"\n볼펜,10,500\n',
    '복사용지,3,15000\n볼펜,10,500',
    '복사용지;3;15,000\n볼펜;10;500',
    '복사용지, 3, 15,000\n볼펜, 10, 500',
    '| 품명 | 수량 | 단가 |\n|---|--:|--:|\n| 복사용지 | 3박스 | 15,000원 |\n| 볼펜 | 10 | 500원 |',
    '복사용지 3박스 15,000원\n- 볼펜 500원 x 10',
    '1. 복사용지 3박스, 1만5천원\n2. 볼펜 10개, 개당 500원',
    '[홍길동] [오후 2:30] 복사용지3박스 1.5만원입니다\n볼펜 10개 총 5,000원\n합계 50,000원',
    '복사용지 3 x 15,000 = 45,000\n볼펜: 500*10',
    '복사용지 ３박스 １５，０００원\n볼펜 / 10개 / 500원',
    '복사용지 3 15000 45000\n볼펜 500 10개',
  ])('reads %j', (text) => {
    expect(paste(text)).toMatchObject({
      rows: [
        { cells: { name: '복사용지', quantity: '3', unitPrice: '15,000' }, amount: 45_000n },
        { cells: { name: '볼펜', quantity: '10', unitPrice: '500' }, amount: 5000n },
      ],
      refused: [],
    });
  });

  it('keeps 규격 and 단위 apart, and the figures of a name in the name', () => {
    expect(cellsOf('복사용지→A4→3→박스→15000')).toMatchObject([{ spec: 'A4', unit: '박스' }]);
    expect(cellsOf('A4 용지 2500매 3박스 15,000원\n전화기 15 2대 90만원')).toMatchObject([
      { name: 'A4 용지 2500매', quantity: '3', unit: '박스' },
      { name: '전화기 15', quantity: '2', unitPrice: '900,000' },
    ]);
  });

  it.each([
    ['복사용지→3→15000→40000', '적힌 금액(40000)이 수량 × 단가(45,000원)와 다릅니다.'],
    ['복사용지 3박스 15,000원 40,000원', '다릅니다'],
    ['복사용지→3→15.000', '소수점인지'],
    ['복사용지→3→-500', '음수'],
    ['복사용지,3,15,000', '잘린 숫자|다릅니다'],
    ['품명,수량,단가\n복사용지,3,15,500', '칸이 머리글보다 많습니다'],
    ['품명→수량→단가(천원)\n복사용지→3→15', '천원'],
    ['복사용지 3박스 15,000원 볼펜 10개 500원', '한 줄에 하나씩'],
    ['복사용지 3박스 총 10,000원', '금액만으로는'],
    ['복사용지 3박스 1만5원', '끝자리'],
    [`${'가'.repeat(201)}→3→500`, '200자까지'],
  ])('refuses %j', (text, why) => {
    expect(paste(text).rows).toEqual([]);
    expect(problemsOf(text)[0]).toMatch(why.includes('|') ? new RegExp(why) : why);
  });

  it('says what it guessed', () => {
    expect(paste('전화기 15 900,000원').rows[0]?.notes).toEqual(['수량 칸에 15를 넣습니다.']);
    for (const text of ['사과 10kg 45,000원', '복사용지 2500매 15,000원'])
      expect(paste(text).rows[0]?.notes).toEqual([expect.stringContaining('수량 칸에')]);
    expect(paste('책상 1200x600 3만 5000원').rows).toMatchObject([
      { cells: { name: '책상 1200x600' }, amount: 35_000n, notes: ['수량이 없어 1로 넣습니다.'] },
    ]);
    for (const text of ['나사→1000→50', '복사용지→세 박스→15000→45000'])
      expect(paste(text).cautions).toEqual([expect.stringContaining('짐작')]);
    expect(paste('품명→주문→단가\n복사용지→3→15000').cautions).toEqual([expect.stringContaining('골라')]);
    expect(paste('1→복사용지→3→15000→45000→4500').cautions).toEqual([]);
    expect(paste('복사용지→3→45000\n합계→→45000').cautions).toEqual([expect.stringContaining('135,000원')]);
  });

  it('ticks 반품 for a negative quantity, and 면세 from its column', () => {
    expect(paste('품명→수량→단가→금액→면세\n쌀→-2→50000→-100000→O\n봉투→1→500→500→').rows).toMatchObject([
      { cells: { quantity: '2', returned: true, taxFree: true }, amount: -100_000n },
      { cells: { taxFree: false }, amount: 500n },
    ]);
    expect(cellsOf('쌀→2→50000→면세\n봉투→1→500→과세')).toMatchObject([
      { taxFree: true },
      { taxFree: false },
    ]);
  });

  it('leaves an empty quantity empty', () => {
    expect(paste('품명→수량→단가\n복사용지→→500').rows).toMatchObject([
      { cells: { quantity: '' }, notes: ['수량 칸은 넣은 뒤에 채워 주십시오.'] },
    ]);
  });

  it('takes a plain list of names, but not a greeting among priced lines', () => {
    expect(cellsOf('복사용지\n볼펜')).toEqual([{ name: '복사용지' }, { name: '볼펜' }]);
    expect(paste('안녕하세요\n볼펜 10개 500원').refused).toMatchObject([{ line: { number: 1 } }]);
  });

  it('gives a column to the field that the user chose, and takes that field from any other', () => {
    const price = fieldsOf('quotation').find(({ key }) => key === 'unitPrice') ?? null;
    const { columns } = paste('복사용지→300→15000', 'quotation', { 1: price });
    expect(columns.map(({ field }) => field?.key)).toEqual(['name', 'unitPrice', undefined]);
  });

  it('leaves what it did not add in the box, under the header', () => {
    const lines = Array.from({ length: 102 }, (_, at) => `품목${at}→1→500`);
    const read = paste(['품명→수량→단가', '볼펜→열→오백쯤', ...lines].join('\n'));
    expect([read.rows.length, read.overflow.length]).toEqual([100, 2]);
    expect(leftoverOf(read)).toBe('품명\t수량\t단가\n볼펜\t열\t오백쯤\n품목100\t1\t500\n품목101\t1\t500');
  });

  it('never reads another amount than the line holds', () => {
    const row = fc.tuple(fc.integer({ min: 1, max: 9999 }), fc.integer({ min: 1, max: 99_999_999 }));
    const shapes = [
      (q: number, p: string) => `볼펜→${q}→${p}`,
      (q: number, p: string) => `볼펜,${q},"${p}"`,
      (q: number, p: string) => `볼펜 ${q}개 ${p}원`,
      (q: number, p: string) => `볼펜 ${p}원 x ${q}`,
      (q: number, p: string) => `볼펜 ${q} ${p}`,
    ];
    holds(
      fc.property(fc.array(row, { minLength: 1 }), fc.constantFrom(...shapes), (rows, shape) => {
        const read = paste(rows.map(([q, p]) => shape(q, groupDigits(p))).join('\n'));
        expect(read.rows.map(({ amount }) => amount)).toEqual(rows.map(([q, p]) => BigInt(q) * BigInt(p)));
      }),
    );
  });
});

describe('a cash book', () => {
  const byLabel = (text: string) =>
    cellsOf(text, 'cash-book').map((cells) =>
      fieldsOf('cash-book')
        .filter(({ key }) => cells[key])
        .map(({ key, label }) => `${label} ${cells[key]}`)
        .join(', '),
    );

  it.each([
    '날짜→내용→입금→출금→잔액\n1/4→회비→50,000→-→50,000\n→문구→→12,000→38,000',
    '2027-01-04→회비→50000→\n2027-01-04→문구→→12000',
    '일자→구분→적요→금액\n1월 4일→수입→회비→50000\n1월 4일→지출→문구→12000',
    '1/4 회비 수입 5만원\n문구 지출 12,000원',
  ])('reads %j', (text) => {
    expect(byLabel(text)).toEqual([
      '일자 2027. 1. 4., 적요 회비, 수입 50,000',
      '일자 2027. 1. 4., 적요 문구, 지출 12,000',
    ]);
  });

  it('does not guess whether money came in or went out', () => {
    expect(byLabel('1/4→문구→→12000')).toEqual(['일자 2027. 1. 4., 적요 문구, 지출 12,000']);
    for (const text of ['1/4→문구→12000', '1/4→문구→12000→38000'])
      expect(paste(text, 'cash-book').cautions).toEqual([expect.stringContaining('골라 주십시오')]);
    expect(problemsOf('1/4 문구 12,000원', 'cash-book')).toEqual([expect.stringContaining('수입, 지출 중')]);
  });

  it('says which year it gave December, and that a balance alone is no row', () => {
    const read = paste(
      '일자→적요→수입→지출→잔액\n12/1→시재 확인→→→9000\n12/28→회비→500→→9500\n1229→회비→500→→10000',
      'cash-book',
    );
    expect(read.rows).toMatchObject(Array(2).fill({ notes: ['연도가 없어 2026년으로 읽었습니다.'] }));
    expect(read.refused).toMatchObject([{ problem: expect.stringContaining('잔액') }]);
  });
});

it('reads names in one line as one row each', () => {
  expect(cellsOf('홍길동, 성춘향, 심청', 'meeting-minutes').map(({ name }) => name)).toEqual([
    '홍길동',
    '성춘향',
    '심청',
  ]);
});

it('tells people from their posts in any order', () => {
  for (const text of ['영업팀→팀장→홍길동', '홍길동, 영업팀, 팀장', '이름→직급→부서\n홍길동→팀장→영업팀'])
    expect(cellsOf(text, 'meeting-minutes')).toEqual([
      { name: '홍길동', department: '영업팀', position: '팀장' },
    ]);
});
