// 한글 and Word keep some symbols as private-use characters, which only their own fonts can draw.
import { charactersOf } from './characters';
import { cautionOf, type Problem } from './parsedValue';

const CIRCLED = '①②③④⑤⑥⑦⑧⑨⑩⑪⑫⑬⑭⑮⑯⑰⑱⑲⑳';
const FILLED = '❶❷❸❹❺❻❼❽❾❿';

/** Each run's first code, and the symbols from there on. */
const tableOf = (runs: { firstCode: number; symbols: string }[]) =>
  new Map(
    runs.flatMap(({ firstCode, symbols }) =>
      [...symbols].map((symbol, at) => [firstCode + at, symbol] as const),
    ),
  );

const SYMBOLS = tableOf([
  // 한글's framed numbers and book brackets.
  { firstCode: 0xf02b0, symbols: `⓪${CIRCLED}` },
  { firstCode: 0xf02ce, symbols: FILLED },
  { firstCode: 0xf0854, symbols: '《》' },
  // Wingdings and Symbol, as Word's lists and AutoCorrect use them.
  { firstCode: 0xf020, symbols: ' ' },
  { firstCode: 0xf080, symbols: `⓪${CIRCLED.slice(0, 10)}⓿${FILLED}` },
  { firstCode: 0xf09e, symbols: '·•' },
  { firstCode: 0xf0b7, symbols: '•' },
  { firstCode: 0xf0df, symbols: '←→' },
  { firstCode: 0xf0e7, symbols: '←→' },
  { firstCode: 0xf0ef, symbols: '⇦⇨⇧⇩' },
  { firstCode: 0xf0fb, symbols: '×✓☒☑' },
]);

// Within a line these may be Symbol's letters and signs instead, and 10μm must not become 10○m.
const BULLETS = tableOf([
  { firstCode: 0xf046, symbols: '☞' },
  { firstCode: 0xf06c, symbols: '●○■□□□□' },
  { firstCode: 0xf075, symbols: '◆❖◆' },
  { firstCode: 0xf0a1, symbols: '○○○◉◎' },
  { firstCode: 0xf0a7, symbols: '▪□' },
  { firstCode: 0xf0ab, symbols: '★' },
  { firstCode: 0xf0b2, symbols: '◇' },
  { firstCode: 0xf0d8, symbols: '▶' },
]);

// U+FFFC stands for a picture that was not copied, and U+FFFD for a character that was lost.
const UNPRINTABLE = /[\ue000-\uf8ff\ufffc\ufffd\u{f0000}-\u{10ffff}]/gu;
const OPENING_A_LINE = /^([ \t]*)([\uf020-\uf0ff])(?=[ \t가-힣])/gm;

const replacedFrom = (table: Map<number, string>, symbol: string) =>
  table.get(symbol.codePointAt(0) ?? 0) ?? symbol;

/** Those whose meaning is known, as the standard characters that look like them. */
export const withStandardSymbols = (typed: string): string =>
  typed
    .replace(OPENING_A_LINE, (_, indent: string, bullet: string) => indent + replacedFrom(BULLETS, bullet))
    .replace(UNPRINTABLE, (symbol) => replacedFrom(SYMBOLS, symbol));

const QUOTED_CHARACTERS = 8;

/** Says where the first one is, since the field may show it as nothing at all. */
export function unprintableSymbolIn(text: string): Problem | undefined {
  const found = text.match(UNPRINTABLE);
  if (!found) return undefined;
  const lines = text.slice(0, text.search(UNPRINTABLE)).split('\n');
  const before = charactersOf(lines.at(-1) ?? '')
    .slice(-QUOTED_CHARACTERS)
    .join('')
    .trim();
  const where = `${text.includes('\n') ? `${lines.length}번째 줄 ` : ''}${before ? `‘${before}’ 뒤` : '맨 앞'}`;
  const others = found.length > 1 ? ` 외 ${found.length - 1}개` : '';
  return cautionOf(`${where}의 기호${others}는 네모(□)로 인쇄됩니다. 지우고 다시 입력해 주십시오.`);
}
