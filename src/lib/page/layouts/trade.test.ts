import { seedOf } from '@test/logic/forms';
import { after, formOf, linesOf, sheetsOf, timesIn } from '@test/pages/paperOf';

import { exportWarnings } from '@/lib/checks/problems';
import { fillForm } from '@/lib/document/fillForm';
import { carryOver } from '@/lib/reuse/carryOver';
import { findTemplate } from '@/templates/findTemplate';

const item = (quantity, unitPrice, name = '용지') => ({ name, quantity, unitPrice });
const items = [item('3', '15000'), item('1', '2500', '토너')];

describe('견적서', () => {
  test('of two rows is one page, with the total in words and digits', () => {
    const [lines, ...more] = sheetsOf('quotation', { items });
    expect(more).toEqual([]);
    expect(after(lines, '합계금액', 2)).toEqual(['(부가세 포함)', '일금 오만이천이백오십원정 (₩52,250)']);
    expect(lines).toContain('단가는 부가세 별도');
    expect(after(lines, '- 이하 여백 -', 3)).toEqual(['합계', '47,500', '4,750']);
    expect(after(lines, '유효기간')).toEqual(['견적일로부터 30일 (2026년 11월 13일까지)']);
  });

  test('needs only the customer, an item and the name of the issuer', () => {
    const typed = { partnerName: '다라물산', items, issuerName: '가나상사', issuerRepresentative: '홍길동' };
    expect(exportWarnings(formOf('quotation', typed, { profile: null }))).toEqual([]);
    const statement = formOf('transaction-statement', typed, { profile: null });
    expect(exportWarnings(statement).map(({ key }) => key)).toEqual(['issuerBizNo']);
  });

  test.each([
    ['1.15', '1350', 'none', '일금 일천오백오십삼원정 (₩1,553)'],
    ['1', '96297', 'separate', '일금 일십만오천구백이십육원정 (₩105,926)'],
    ['1', '100000000', 'none', '일금 일억원정 (₩100,000,000)'],
    ['1', '11000', 'included', '일금 일만일천원정 (₩11,000)'],
    ['1', '0', 'none', '일금 영원정 (₩0)'],
    ['999999', '9999999999', 'separate', '₩10,999,988,998,900,001'],
  ])('prints %s × %s, %s, as %s', (quantity, price, vatMode, headline) => {
    expect(linesOf('quotation', { items: [item(quantity, price)] }, { vatMode })).toContain(headline);
  });

  test('explains a 공급가액 below quantity times price when the prices hold VAT', () => {
    const lines = linesOf('quotation', { items: [item('2', '16500')] }, { vatMode: 'included' });
    expect(lines).toContain('단가는 부가세 포함 (수량 × 단가 = 공급가액 + 세액)');
  });

  test('has a 세액 column that adds up', () => {
    const lines = linesOf('quotation', { items: ['가', '나', '다'].map((name) => item('1', '1005', name)) });
    expect(['가', '나', '다'].map((name) => after(lines, name, 4)[3])).toEqual(['100', '101', '100']);
    expect(after(lines, '합계', 2)).toEqual(['3,015', '301']);
  });

  test.each([
    ['separate', ['-2,500', '-250'], ['45,000', '4,500']],
    ['included', ['-2,500', '-2,273', '-227'], ['40,909', '4,091']],
    ['none', ['-2,500'], ['45,000']],
  ])('prints a discount as a last row when VAT is %s', (vatMode, shares, sums) => {
    const lines = linesOf('quotation', { items, discount: '2500' }, { vatMode });
    expect(after(lines, '할인', shares.length)).toEqual(shares);
    expect(after(lines, '합계', sums.length)).toEqual(sums);
    expect(lines.includes('세액')).toBe(vatMode !== 'none');
  });

  test.each([[[]], [[item('1', '15.000')]]])('prints no total that it does not know: %j', (rows) => {
    const lines = linesOf('quotation', { items: rows });
    expect(after(lines, '(부가세 포함)')).toEqual(['']);
    expect(after(lines, '합계', 2)).toEqual(['', '']);
  });

  test('of 100 rows has the header and a number on every page, and totals once', () => {
    const sheets = sheetsOf('quotation', { items: Array.from({ length: 100 }, () => item('1', '1005')) });
    sheets.forEach((lines, at) => {
      expect(lines).toContain('품명');
      expect(lines.join('')).toContain(`${at + 1} / ${sheets.length}`);
    });
    expect([timesIn(sheets.flat(), '용지'), timesIn(sheets.flat(), '합계')]).toEqual([100, 1]);
    expect(sheets.flat()).not.toContain('- 이하 여백 -');
  });
});

describe('청구서', () => {
  test('spells out what is due after arrears and a deposit', () => {
    const lines = linesOf('invoice', { items, arrears: '100000', received: '50000' });
    expect(lines).toContain('일금 일십만이천이백오십원정 (₩102,250)');
    expect(after(lines, '기수령액', 7).slice(1)).toEqual([
      '47,500',
      '4,750',
      '52,250',
      '100,000',
      '50,000',
      '₩102,250',
    ]);
    expect(after(lines, '입금계좌')).toEqual(['가나은행 000-1234-567890 (예금주: 가나상사)']);
  });

  test('warns of a deposit above what is owed, and prints the excess as a signed figure', () => {
    const typed = (received) => ({ partnerName: '다라물산', items, arrears: '10000', received });
    const warned = (received) => exportWarnings(formOf('invoice', typed(received))).map(({ key }) => key);
    expect([warned('62250'), warned('62251')]).toEqual([[], ['received']]);
    expect(after(linesOf('invoice', typed('70000')), '(부가세 포함)')).toEqual([
      '일금 마이너스 칠천칠백오십원정 (-₩7,750)',
    ]);
  });

  test('does not call an amount free of VAT when it holds a 전월 미수금', () => {
    const taxFree = items.map((row) => ({ ...row, taxFree: true }));
    const remarkWith = (arrears) => after(linesOf('invoice', { items: taxFree, arrears }), '청구금액');
    expect(['', '0', '11000'].flatMap(remarkWith)).toEqual([
      '(부가세 없음)',
      '(부가세 없음)',
      '(미수금 포함)',
    ]);
  });

  test('keeps the 경칭, terms and contact of a 견적서 by way of a 거래명세서', () => {
    const typed = { honorific: '귀중', paymentTerms: '월말 결제', issuerContact: '임꺽정' };
    const next = (source, id) => fillForm(findTemplate(id), carryOver(source, findTemplate(id), seedOf()));
    const statement = next(formOf('quotation', { items, ...typed }), 'transaction-statement');
    expect(next(statement, 'invoice').draft.values).toMatchObject(typed);
    expect(next(formOf('transaction-statement', { items }), 'invoice').read('honorific').text).toBe('귀하');
  });

  test('hides the adjustments that are empty, and VAT when there is none', () => {
    expect(linesOf('invoice', { items }, { vatMode: 'none' }).join()).not.toMatch(/미수금|기수령액|세액/);
  });

  test('warns of a deadline before its date', () => {
    const form = formOf('invoice', { partnerName: '다라물산', items, dueDate: '2026-10-13' });
    expect(exportWarnings(form).map(({ key }) => key)).toEqual(['dueDate']);
  });
});

test.each(['quotation', 'transaction-statement', 'delivery-note', 'invoice'])(
  '%s holds the terms and the contact that are handed on from paper to paper',
  (id) => {
    const lines = linesOf(id, { paymentTerms: '월말 결제', issuerContact: '임꺽정' });
    expect([after(lines, '결제조건'), after(lines, '담당자')]).toEqual([['월말 결제'], ['임꺽정']]);
  },
);
