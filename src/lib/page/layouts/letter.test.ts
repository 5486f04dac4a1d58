import { after, linesOf } from '@test/pages/paperOf';

const letter = (typed) => linesOf('official-letter', { body: '협조하여 주시기 바랍니다. 끝.', ...typed });
const endings = (typed) => letter(typed).filter((line) => line.includes('끝.'));

test('ends the body with one 끝., although it was typed too', () => {
  expect(endings({})).toEqual(['협조하여 주시기 바랍니다.  끝.']);
});

test('moves 끝. after the last attachment, and numbers only two or more', () => {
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
