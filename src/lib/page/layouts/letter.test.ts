import { after, formOf, linesOf } from '@test/pages/paperOf';

import { layOutPages } from '@/lib/page/layOutPages';

const letter = (typed) => linesOf('official-letter', { body: '협조하여 주시기 바랍니다.', ...typed });
const endings = (typed) => letter(typed).filter((line) => line.includes('끝.'));

test('ends with one 끝., which is the typed one if there is one', () => {
  expect(endings({})).toEqual(['협조하여 주시기 바랍니다.  끝.']);
  const body = '바랍니다. 끝.';
  expect(endings({ body })).toEqual([body]);
  expect(endings({ body, attachments: [{ name: '견적서' }] })).toEqual([body]);
});

test.each([
  [
    [
      '1. 귀사의 발전을 기원합니다.',
      '2. 2026. 12. 28.자 공문과 관련됩니다.',
      '3. 요청합니다.',
      '4. 2027. 1. 15.(금)까지 회신 바랍니다.',
    ],
  ],
  [['1. 기한', '2. 문의', '12. 15(수) 18:00까지', '02) 555-1234']],
  [['귀사의 무궁한 발전을', '기원합니다.', '협조 바랍니다.']],
  [['1. 일', '1) 이', '3) 삼', '5. 사', '-아래-', '나. 오']],
])('prints %j as typed', (lines) => {
  expect(after(letter({ subject: '건', body: `${lines.join('\n')}\n끝.` }), '건', lines.length)).toEqual(
    lines,
  );
});

test('puts 끝. after the last attachment, and numbers only two or more', () => {
  expect(endings({ attachments: [{ name: '견적서' }] })).toEqual(['견적서 1부.  끝.']);
  const attachments = [{ name: '견적서' }, { name: '도면', copies: '2' }];
  expect(after(letter({ attachments }), '붙임', 2)).toEqual(['1. 견적서 1부.', '2. 도면 2부.  끝.']);
});

test('names the sender without (인) and gives a number to quote', () => {
  const lines = letter({ number: '총무-2026-031' });
  expect(lines).toEqual(expect.arrayContaining(['가나상사 대표이사', '시행  총무-2026-031 (2026. 10. 14.)']));
  expect(lines.join()).not.toMatch(/\(인\)|공문/);
  expect(letter({ sealOmitted: true })).toContain('가나상사 대표이사 (직인 생략)');
});

test('lines up the columns of a pasted table', () => {
  const body = '1. 일정\n구분\t마감일\n매입 세금계산서\t월요일\n경비\t화요일\n2. 문의';
  const starts = layOutPages(formOf('official-letter', { body }), {})
    .sheets.flat()
    .flatMap((mark) => (mark.kind === 'text' && /^(마감일|.요일)$/.test(mark.text) ? mark.x : []));
  expect(starts).toEqual(Array(3).fill(starts[0]));
});

test.each(['일시\t\t월요일\n모이는 곳\t강당', `구분\t내용\n경비\t${'긴 설명 '.repeat(30)}`])(
  'makes no columns of tabs that only space words, or that would not fit',
  (body) => {
    expect(letter({ body })).toContain(body.split('\n')[0]?.replaceAll('\t', '    '));
  },
);

test('keeps no line in its foot for an address that it lacks', () => {
  const distanceToPhone = (issuerAddress: string) => {
    const form = formOf('official-letter', { issuerAddress, issuerPhone: '02-123-4567' });
    const [number = 0, phone = 0] = layOutPages(form, {})
      .sheets.flat()
      .flatMap((mark) => (mark.kind === 'text' && /^(시행|전화)/.test(mark.text) ? mark.baseline : []));
    return phone - number;
  };
  expect(distanceToPhone('가나구 다라로 12') / distanceToPhone('')).toBeCloseTo(2);
});
