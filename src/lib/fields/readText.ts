import { type ParsedValue, refuse, toPlainSymbols, withoutInvisibles } from './parsedValue';
import { unprintableSymbolIn, withStandardSymbols } from './pastedSymbols';

const cleanLines = (typed: string) =>
  withStandardSymbols(
    withoutInvisibles(typed)
      .normalize('NFC')
      .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n'),
  );

export const cleanLine = (typed: string) =>
  cleanLines(typed)
    .replace(/[\n\t]+/g, ' ')
    .trim();

function parsedWords(text: string): ParsedValue {
  const problem = unprintableSymbolIn(text);
  return problem ? { text, problem } : { text };
}

export const readLine = (typed: string) => parsedWords(cleanLine(typed));

// A first line's indent is part of the text.
export const readLines = (typed: string) =>
  parsedWords(
    cleanLines(typed)
      .replace(/^\s*\n/, '')
      .trimEnd(),
  );

export function readEmail(typed: string): ParsedValue {
  // Mail apps copy an address as a link, or as 홍길동 <hong@example.com>.
  const text = toPlainSymbols(typed).replace(/^mailto:|^[^<@]*<(.*)>$/i, '$1');
  return /^\w[\w.+'%=&-]*@[a-z\d가-힣-]+(\.[a-z\d가-힣-]+)+$/i.test(text)
    ? { text }
    : refuse(typed, '이메일은 이름@주소 꼴로 입력해 주십시오. 예: hong@example.com');
}
