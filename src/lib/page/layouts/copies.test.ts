import { after, linesOf, sheetsOf, timesIn } from '@test/pages/paperOf';

const items = [
  { name: '용지', quantity: '3', unitPrice: '15000', date: '2026-10-06' },
  { name: '토너', unitPrice: '2500' },
];
const rows = (length) => Array.from({ length }, () => items[1]);

describe('거래명세서', () => {
  const statement = (typed) => sheetsOf('transaction-statement', typed);
  const strip = (typed) => after(statement(typed)[0], '인수자', 4);

  test('has two labelled copies of up to eleven rows on one sheet, each with its disclaimer', () => {
    const [lines, ...more] = statement({ items: rows(11) });
    expect(more).toEqual([]);
    expect(lines).toEqual(expect.arrayContaining(['(공급받는자 보관용)', '(공급자 보관용)']));
    expect(lines.join('').match(/세금계산서를 대신하지/g)).toHaveLength(2);
  });

  test('keeps to one sheet with five rows, a discount and all that a quotation hands on', () => {
    const typed = {
      issuerName: '주식회사 가나종합인테리어',
      issuerAddress: '경기도 가나시 다라구 마바로 123번길 45, 가나빌딩 1층 102호 (사아동)',
      issuerBusinessItem: '실내건축, 인테리어 자재',
      subject: '매장 공사',
      partnerContact: '이몽룡 점장',
      paymentTerms: '월말 결제',
      issuerContact: '임꺽정',
      items: rows(5),
      discount: '500',
    };
    expect(sheetsOf('transaction-statement', typed, { vatMode: 'included' })).toHaveLength(1);
  });

  test('dates a row by the statement unless it has its own day', () => {
    const [lines] = statement({ items });
    expect([after(lines, '10. 6.'), after(lines, '10. 14.')]).toEqual([['용지'], ['토너']]);
  });

  test('carries the balance apart from the total, and only when there is one', () => {
    expect(strip({ items, previous: '100000', paid: '50000' })).toEqual([
      '100,000',
      '52,250',
      '50,000',
      '102,250',
    ]);
    expect(strip({ items, paid: '60000' })).toEqual(['', '52,250', '60,000', '-7,750']);
    expect(strip({ items })).toEqual(['', '52,250', '', '']);
  });

  test('of 100 rows has the header on every page and totals once per copy', () => {
    const sheets = statement({ items: rows(100) });
    for (const lines of sheets) expect(lines).toContain('품목');
    expect([timesIn(sheets.flat(), '토너'), timesIn(sheets.flat(), '합계')]).toEqual([200, 2]);
    expect(sheets[sheets.length / 2]).toContain('(공급자 보관용)');
  });

  test("can be the buyer's copy alone", () => {
    const lines = statement({ items, firstCopyOnly: true }).flat();
    expect([timesIn(lines, '(공급받는자 보관용)'), timesIn(lines, '(공급자 보관용)')]).toEqual([1, 0]);
  });
});

describe('간이영수증', () => {
  test('prints the price paid on two slips, with the split in one small line', () => {
    const [lines, ...more] = sheetsOf('simple-receipt', { items: [{ name: '용지', unitPrice: '11000' }] });
    expect(more).toEqual([]);
    for (const line of ['₩11,000', '위 금액을 정히 영수함.', '공급가액 10,000원 · 부가세 1,000원']) {
      expect(timesIn(lines, line)).toBe(2);
    }
    expect(lines).not.toContain('세액');
  });

  test('adds its share of VAT to each row of prices that are without it', () => {
    const lines = linesOf('simple-receipt', { items, kind: '청구' }, { vatMode: 'separate' });
    expect(after(lines, '용지', 3)).toEqual(['3', '15,000', '49,500']);
    expect(after(lines, '합계')).toEqual(['52,250']);
    expect(lines).toEqual(expect.arrayContaining(['단가는 부가세 별도', '위 금액을 정히 청구함.']));
  });

  test('lengthens its slips, and takes whole pages for each copy only when they would pass the sheet', () => {
    expect(sheetsOf('simple-receipt', { items: rows(35) })).toHaveLength(1);
    const sheets = sheetsOf('simple-receipt', { items: rows(40) });
    expect(sheets.map((lines) => lines.includes('영수증'))).toEqual([true, false, true, false]);
  });
});
