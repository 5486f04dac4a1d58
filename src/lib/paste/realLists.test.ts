import { TODAY } from '@test/logic/forms';

import { templateFor } from '@/lib/workspace/formOf';
import type { VatMode } from '@/types/template';

import { readPaste } from './readPaste';

function paste(text: string, form = 'quotation', table = '품목', vatMode?: VatMode) {
  const fields = templateFor(form).sections.find(({ title }) => title === table)?.fields ?? [];
  return readPaste(text.replaceAll('→', '\t'), { fields, room: 100, today: TODAY, vatMode });
}

it.each([
  ['양파 15kg 2망 18,000원', '양파 15kg', 36_000n],
  ['대파 10단 단당 2,500', '대파', 25_000n],
  ['촬영 4시간, 시간당 8만원', '촬영', 320_000n],
  ['1. 삼겹살 3.5kg 21,000원/kg', '삼겹살', 73_500n],
  ['상세페이지 3p x 20만', '상세페이지', 600_000n],
  ['구내 식당 5,000원', '구내 식당', 5000n],
  ['할인 쿠폰 100장 200원', '할인 쿠폰', 20_000n],
  ['2027. 1. 5. 오후 2:33, 홍길동 : 피스 2봉 4,000원', '피스', 8000n],
  ['두부 3모 1,500원', '두부', 4500n],
  ['쌀 20kg 2포대 58,000원', '쌀 20kg', 116_000n],
  ['목살 2.5키로 키로당 16,000원', '목살', 40_000n],
  ['양파 두망 18000원', '양파', 36_000n],
  ['상추 반 박스 12,000원', '상추', 6000n],
  ['상추 1박스반 12,000원', '상추', 18_000n],
  ['수박 반 통 2개 9,000원', '수박 반 통', 18_000n],
  ['국산 두부 3,000원', '국산 두부', 3000n],
  ['두부 2판 반품 9,000원', '두부', -18_000n],
  ['두부 2판 9,000원 (면세, 반품)', '두부', -18_000n],
  ['품명→수량→단가→금액\n두부→(2)→9,000→(18,000)', '두부', -18_000n],
  ['품명→수량→단가→금액\n두부→2→9,000→-18,000', '두부', -18_000n],
  ['1/4→양파→2→망→18,000', '양파', 36_000n],
])('reads %j', (text, name, amount) => {
  expect(paste(text).rows).toMatchObject([{ cells: { name }, amount }]);
});

it.each([
  ['면세', { taxFree: true }, 116_000n],
  ['반품', { returned: true }, -116_000n],
])('ticks %s wherever a list says it', (word, ticked, amount) => {
  for (const text of [
    `품명→수량→단가→비고\n쌀→2→58000→${word}`,
    `쌀(${word}) 2포 58,000원`,
    `[${word}] 쌀→2→58000`,
    `쌀 2포 58,000원 ${word}`,
  ])
    expect(paste(text).rows).toMatchObject([{ cells: { name: '쌀', ...ticked }, amount, notes: [] }]);
});

it.each([
  '품명→수량→단가→공급가액→세액\n쌀→2→58,000→116,000→0\n콜라→1→42,000→42,000→4,200',
  '품명→수량→단가→부가세\n쌀→2→58,000→\n콜라→1→42,000→4,200',
  '쌀→2→58,000→116,000→-\n콜라→1→42,000→42,000→4,200',
  '품명→수량→단가→과세 여부\n쌀→2→58,000→N\n콜라→1→42,000→Y',
  '품명→수량→단가→과세구분\n쌀→2→58,000→비과세\n콜라→1→42,000→과세',
  '쌀 2포 58,000원 비과세\n콜라 1박스 42,000원 과세',
  '면세\n쌀 2포 58,000원\n과세\n콜라 1박스 42,000원',
  '<면세 품목>\n쌀 2포 58,000원\n\n콜라 1박스 42,000원',
])('takes only the rice as 면세 in %j', (text) => {
  const { rows, refused } = paste(text);
  expect([rows.map(({ cells }) => Boolean(cells.taxFree)), refused]).toEqual([[true, false], []]);
});

it('takes nothing from a 세액 column that was left empty', () => {
  expect(paste('품명→수량→단가→세액\n콜라→1→42,000→').rows[0]?.cells.taxFree).toBeUndefined();
});

it('keeps a size that reads like a quantity', () => {
  expect(paste('쌀→20kg→2→58,000→116,000').rows).toMatchObject([{ cells: { spec: '20kg', quantity: '2' } }]);
});

it.each(['전잔금 120,000원', '입금 50,000원', '미수금 30만원'])('never sells %j', (text) => {
  expect(paste(text)).toMatchObject({ rows: [], refused: [{ problem: expect.stringContaining('받은 돈') }] });
});

it.each([
  '양파 2망, 계란 3판',
  '양파 두 망, 계란 3판',
  '양파2망/계란3판',
  '양파 2망 부탁드려요\n계란 세 판 보내주세요^^',
])('reads the order %j', (text) => {
  expect(paste(text).rows.map(({ cells }) => cells)).toEqual([
    { name: '양파', quantity: '2', unit: '망' },
    { name: '계란', quantity: '3', unit: '판' },
  ]);
});

describe('a known item', () => {
  const known = [
    ['양파', { spec: '15kg', unit: '망', unitPrice: '18,000', taxFree: true }],
    ['콜라', { spec: '', unit: '박스', unitPrice: '22,000' }],
    ['쌀', { spec: '10kg', unit: '포', unitPrice: '30,000', taxFree: true }],
    ['쌀', { spec: '20kg', unit: '포', unitPrice: '58,000', taxFree: true }],
  ] as const;
  const target = {
    fields: templateFor('quotation').sections.find(({ title }) => title === '품목')?.fields ?? [],
    room: 100,
    today: TODAY,
    vatMode: 'separate' as const,
    known: known.map(([name, details]) => ({
      kind: 'item' as const,
      name,
      details: { ...details, vatMode: 'included' as const },
    })),
  };

  it.each([
    ['양파 2망', '18,000', true],
    ['양파 2망 19,000원', '19,000', true],
    ['양파 2망 19,000원 과세', '19,000', false],
    ['양파 3kg', undefined, true],
    ['콜라 1박스', '20,000', undefined],
    ['쌀 20kg 2포', '58,000', true],
    ['쌀 2포', undefined, true],
    ['양파즙 2박스', undefined, undefined],
  ])('gives %j only what it leaves out, and what is certain', (text, unitPrice, taxFree) => {
    const [row] = readPaste(text, target).rows;
    expect([row.cells.unitPrice, row.cells.taxFree]).toEqual([unitPrice, taxFree]);
  });
});

it('only points out a 반품 that may be part of the name', () => {
  expect(paste('반품 배송비 1건 3,000원').rows).toMatchObject([
    { amount: 3000n, notes: ['반품 품목이면 넣은 뒤에 반품을 선택해 주십시오.'] },
  ]);
});

it.each(['할인 -5,000원', '특별 할인 5,000원', '품명→수량→단가→금액\n에누리→→→-5,000', '쌀→1→-58000'])(
  'never charges for %j',
  (text) => {
    expect(paste(text)).toMatchObject({
      rows: [],
      refused: [{ problem: expect.stringContaining('금액 조정') }],
    });
  },
);

it('cautions when the prices treat VAT otherwise than the paper', () => {
  const cautionsOn = (vatMode: VatMode) =>
    paste('품명→수량→단가(VAT포함)\n식용유→1→57,200', 'quotation', '품목', vatMode).cautions;
  expect(cautionsOn('separate')).toEqual([expect.stringContaining('부가세 포함')]);
  expect(cautionsOn('included')).toEqual([]);
});

it.each(['', '근무 기간→근무처→직위\n'])("reads a résumé's periods under %j", (header) => {
  const text = `${header}2015.03 ~ 2019.02→가나상사→사원\n2019.03~현재→다라물산→대리`;
  expect(paste(text, 'resume', '경력').rows.map(({ cells }) => cells)).toEqual([
    { from: '2015. 3.', to: '2019. 2.', company: '가나상사', position: '사원' },
    { from: '2019. 3.', to: '', company: '다라물산', position: '대리' },
  ]);
});

it.each([
  '- 견적서 재발송 (홍길동, 1/15까지)',
  '견적서 재발송: 홍길동 ~1/15',
  '1. 견적서 재발송 / 홍길동 / 2027-01-15',
])('reads the task %j', (text) => {
  expect(paste(text, 'meeting-minutes', '후속 조치').rows.map(({ cells }) => cells)).toEqual([
    { task: '견적서 재발송', owner: '홍길동', due: '2027. 1. 15.' },
  ]);
});
