import { holds } from '@test/logic/holds';
import * as fc from 'fast-check';

import { featuredFirst } from '@/templates/catalogue';

import { initialsOf } from './hangulKeys';
import { searchForms } from './searchForms';

const namesFor = (text: string, forms = featuredFirst) => searchForms(forms, text).map(({ name }) => name);

describe('in the catalogue', () => {
  test.each([
    ...['견적', 'ㄱㅈㅅ', '견저', '견ㅈ', '견젃', ' 견 적 서 ', '견적서'.normalize('NFD')].map((text) => [
      text,
      '견적서',
    ]),
    ...['거래 명세서', '명세서 거래', '거래명세표', 'ㄱㄹㅁㅅㅅ'].map((text) => [text, '거래명세서']),
    ['견ㅈㆍ', '견적서'],
    ['개인정보수집이용', '개인정보 수집·이용 동의서'],
    ...['견적서 양식', '견적서양식', '견적서 야', '견적서 양ㅅ', '견적서ㅇ', '무료 견적서 샘플'].map(
      (text) => [text, '견적서'],
    ),
    ['nda', '비밀유지계약서'],
    ['자소서', '자기소개서'],
    ['cv', '이력서'],
  ])('%j finds %s first', (text, name) => {
    expect(namesFor(text)[0]).toBe(name);
  });

  test('영수증 finds exactly the forms that have it in a name or keyword', () => {
    const having = featuredFirst.filter(({ name, keywords }) =>
      [name, ...keywords].join().includes('영수증'),
    );
    expect(namesFor('영수증').sort()).toEqual(having.map(({ name }) => name).sort());
    expect(namesFor('영수증')).toContain('간이영수증');
  });

  test.each([
    ['총무', 'general-affairs'],
    ['경리', 'accounting'],
    ['회계 경리', 'accounting'],
    ['총무 서식', 'general-affairs'],
  ])('%s finds every form of its category', (text, category) => {
    const names = featuredFirst.filter(({ categoryId }) => categoryId === category).map(({ name }) => name);
    expect(namesFor(text)).toEqual(expect.arrayContaining(names));
  });

  test('a form that is found only by its category comes after those that have the word', () => {
    const having = searchForms(featuredFirst, '계약').map(({ name, keywords }) =>
      [name, ...keywords].join().includes('계약'),
    );
    expect(having.indexOf(false)).toBe(having.lastIndexOf(true) + 1);
  });

  test('양식 alone is any form', () => {
    expect(searchForms(featuredFirst, '양식')).toBe(featuredFirst);
  });

  test.each(['zzz 양식', 'zzz', '%', '_', "'", '.*', '\\'])('%j finds nothing', (text) => {
    expect(namesFor(text)).toEqual([]);
  });

  test('a blank search keeps the list as it is', () => {
    expect(searchForms(featuredFirst, ' \n')).toBe(featuredFirst);
  });

  test('every form is first by its name, and found by its 초성 and all the way through typing it', () => {
    for (const { name } of featuredFirst) {
      expect(namesFor(name)[0]).toBe(name);
      expect(namesFor(name.slice(0, -1) + initialsOf(name.slice(-1)))).toContain(name);
      expect(namesFor(name.replace(/[^가-힣\w]/g, ''))[0]).toBe(name);
      expect(namesFor(initialsOf(name))).toContain(name);
    }
  });

  test('any text gives forms of the catalogue, each once', () =>
    holds(
      fc.property(
        fc.string({ unit: fc.constantFrom(...'ㄱㄳㅘㅏㆍ서갃 (\0', '\ud83d', '👍', '\u1100') }),
        (text) => {
          const found = searchForms(featuredFirst, text);
          expect(featuredFirst.filter((form) => found.includes(form))).toHaveLength(found.length);
        },
      ),
    ));
});

describe('among made-up forms', () => {
  const forms = [
    ['비밀유지계약서', 'NDA'],
    ['공사계약서', '도급'],
    ['약정서', '계약'],
    ['계약해지통보서', "10%_'"],
    ['계약', '합의'],
  ].map(([name, ...keywords]) => ({ ...featuredFirst[0], id: name, name, keywords }));

  test.each(['NDA', 'nda', 'ＮＤＡ', 'n d a'])('%s is found whatever its case, width or spacing', (text) => {
    expect(namesFor(text, forms)).toEqual(['비밀유지계약서']);
  });

  test.each(['%', '_', "'"])('%s is matched as text', (text) => {
    expect(namesFor(text, forms)).toEqual(['계약해지통보서']);
  });

  test('the name itself comes first, then its start, a whole keyword, and the inside of a name', () => {
    expect(namesFor('계약', forms)).toEqual([
      '계약',
      '계약해지통보서',
      '약정서',
      '비밀유지계약서',
      '공사계약서',
    ]);
  });

  test.each([
    ['ㄳㄱㅇ', 'two 초성 that the keyboard has joined'],
    ['공삭', 'the next syllable’s 초성, still a 받침'],
  ])('%s finds 공사계약서: %s', (text) => {
    expect(namesFor(text, forms)).toEqual(['공사계약서']);
  });
});
