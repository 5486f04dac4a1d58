import { formatHundredths } from '@/lib/money/digits';
import { MAX_TOTAL } from '@/lib/money/totals';
import type { FieldDef } from '@/types/template';

import { dropsItsLastUnit, readKoreanNumeral, SCALE, scaleDecimal } from './koreanNumerals';
import { askWhich, type ParsedValue, refuse, toPlainSymbols } from './parsedValue';

type NumberField = Pick<FieldDef, 'type' | 'unit' | 'max' | 'signed'>;

const CELL_BREAK = /[\t-\r\u2028\u2029]+/;
const MOST_ANSWERS = 4;

const DECIMALS_MESSAGE = '소수는 둘째 자리까지만 입력할 수 있습니다.';
const WHOLE_WON_MESSAGE = '1원 미만은 입력할 수 없습니다.';

export const parsedNumber = (hundredths: bigint): ParsedValue => ({
  text: formatHundredths(hundredths),
  hundredths,
});

export const withoutCommas = (text: string) => text.replaceAll(',', '');

// A closing dash keeps digits from being added. On a bare number it could be a ledger's minus sign.
const withoutWonSigns = (text: string) =>
  text
    .replace(/\.\s*-$|^([₩\\].*\d|.*원)\s*-$/, '$1')
    .replace(/^([-△+]?)\s*(₩|\\|KRW|일금|금)/i, '$1')
    .replace(/(원\s*[정整]?|₩|KRW)$/i, '');

function withoutUnit(text: string, field: NumberField): string {
  if (field.type === 'won') return withoutWonSigns(text);
  const unit = toPlainSymbols(field.unit ?? '').toLowerCase();
  return unit && text.toLowerCase().endsWith(unit) ? text.slice(0, -unit.length) : text;
}

/** Why a text has no value, and the numbers that it may have been meant as. */
type Doubt = { message: string; guesses?: string[] };

// A single-line box on iOS or in a browser turns the line break between two pasted cells into a space.
// So spaces group digits only where a group could not be a number of its own, as in 15 000.
function doubtAboutSpaces(spaced: string): Doubt | undefined {
  if (CELL_BREAK.test(spaced)) {
    return {
      message: '여러 칸의 값이 함께 들어 있습니다. 하나만 남겨 주십시오.',
      guesses: spaced.split(CELL_BREAK),
    };
  }
  if (!/\d[\s.]*\s[\s.]*\d/.test(spaced)) return undefined;
  const inThrees = /^[1-9]\d{0,2}(\s\d{3})+(\.\d*)?$/.test(spaced);
  if (inThrees && /\s0/.test(spaced)) return undefined;
  const parts = spaced.split(/\s+/);
  return {
    message: '숫자 사이에 빈칸이 있어 한 값인지 여러 값인지 알 수 없습니다.',
    guesses: [...(inThrees ? [parts.join('')] : []), ...parts.filter((part) => !/^0\d/.test(part))],
  };
}

/** The value times `SCALE`. */
function readMagnitude(spaced: string, isWon: boolean, spelledInFull: boolean): bigint | Doubt {
  const spaces = doubtAboutSpaces(spaced);
  if (spaces) return spaces;
  const text = spaced.replace(/\s/g, '');
  if (/^[\d.]+e[+-]?\d+$/i.test(text))
    return { message: '지수 표기는 쓸 수 없습니다. 숫자를 모두 적어 주십시오.' };
  if (isWon && /^\d{1,3}(\.\d{3})+[천만억조]?$/.test(text)) {
    return {
      message: '점이 소수점인지 자릿점인지 알 수 없습니다. 숫자만 입력해 주십시오.',
      guesses: [text.replaceAll('.', ''), text.replace(/\.?0+(?=\D?$)/, '')],
    };
  }
  if (!/^[\d.,]*\d[\d.,]*$/.test(text)) {
    const spoken = text ? readKoreanNumeral(text) : null;
    if (spoken === null) return { message: '숫자로 읽을 수 없는 글자가 있습니다. 숫자만 입력해 주십시오.' };
    return !spelledInFull && dropsItsLastUnit(text)
      ? { message: '끝자리의 단위가 분명하지 않습니다. 숫자로 모두 적어 주십시오.' }
      : spoken;
  }
  const [whole = '', fraction = '', ...extra] = text.split('.');
  if (extra.length > 0) return { message: '소수점이 두 개 이상 있습니다.' };
  if (fraction.includes(',') || !/^(\d*|[1-9]\d{0,2}(,\d{3})+)$/.test(whole)) {
    return {
      message: '쉼표의 자리가 맞지 않습니다. 쉼표 없이 입력해 주십시오.',
      guesses: [withoutCommas(text), text.replace(',', '.')],
    };
  }
  if (fraction.length > 2) return { message: isWon ? WHOLE_WON_MESSAGE : DECIMALS_MESSAGE };
  return scaleDecimal(text);
}

/** A guess is offered only if the field would take it. */
function askWhichNumber(typed: string, field: NumberField, message: string, guesses: string[]): ParsedValue {
  const readable = guesses
    .filter((guess) => guess !== typed)
    .slice(0, MOST_ANSWERS)
    .map((guess) => readNumber(guess, field))
    .filter(({ unreadable }) => !unreadable);
  const texts = [...new Set(readable.map(({ text }) => text))];
  return askWhich(
    typed,
    message,
    texts.map((text) => ({ label: text, text })),
  );
}

/** Reads a number or a won amount as people type it. */
export function readNumber(typed: string, field: NumberField): ParsedValue {
  const isWon = field.type === 'won';
  const plain = toPlainSymbols(typed);
  const signedText = withoutUnit(plain, field).trim();
  const negative = /^[-△]/.test(signedText);
  if (negative && !field.signed)
    return refuse(typed, '음수는 입력할 수 없습니다. 빼기 기호 없이 입력해 주십시오.');
  if (isWon && plain.endsWith('%')) return refuse(typed, '비율이 아닌 금액으로 입력해 주십시오.');

  const scaled = readMagnitude(signedText.replace(/^[-△+]\s*/, ''), isWon, /^일?금|[정整]$/.test(plain));
  if (typeof scaled !== 'bigint') {
    // The sign stood before the first of them, and whether it is the others' too is not known.
    const guesses = (scaled.guesses ?? []).slice(0, negative ? 1 : undefined);
    return askWhichNumber(
      typed,
      field,
      scaled.message,
      guesses.map((guess) => (negative ? `-${guess}` : guess)),
    );
  }
  if (isWon && scaled % SCALE !== 0n) return refuse(typed, WHOLE_WON_MESSAGE);
  if ((scaled * 100n) % SCALE !== 0n) return refuse(typed, DECIMALS_MESSAGE);

  const hundredths = (scaled * 100n) / SCALE;
  const max = field.max === undefined ? MAX_TOTAL * 100n : BigInt(Math.round(field.max * 100));
  if (hundredths <= max) return parsedNumber(negative ? -hundredths : hundredths);
  const bound = negative ? `${formatHundredths(-max)} 이상으로` : `${formatHundredths(max)} 이하로`;
  return refuse(typed, `${bound} 입력해 주십시오.`);
}
