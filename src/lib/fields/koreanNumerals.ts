import { DIGIT_WORDS } from '@/lib/money/amountInWords';

const PLACES: Record<string, bigint> = { 십: 10n, 백: 100n, 천: 1000n };
const GROUPS: Record<string, bigint> = { 만: 1_0000n, 억: 1_0000_0000n, 조: 1_0000_0000_0000n };

/** Fine enough that 1.2345만 stays exact. */
export const SCALE = 1_0000_0000n;

export const scaleDecimal = (decimal: string): bigint => {
  const [whole = '', fraction = ''] = decimal.replaceAll(',', '').split('.');
  return BigInt(whole + fraction.padEnd(8, '0'));
};

const NUMBER = String.raw`(?:[1-9]\d{0,2}(?:,\d{3})+|\d+)(?:\.\d{1,8})?`;
const TERM = new RegExp(`(${NUMBER}|[${DIGIT_WORDS}])?([십백천])?`, 'g');

/** Below one 만: 5천, 오천삼백, 1.5, 2,500. */
function readGroup(text: string): bigint | null {
  const terms = [...text.matchAll(TERM)].filter(([term]) => term);
  if (terms.map(([term]) => term).join('') !== text) return null;
  let sum = 0n;
  let room: bigint | null = null;
  for (const [, digits = '1', placeWord = ''] of terms) {
    const place = PLACES[placeWord] ?? 1n;
    const spoken = DIGIT_WORDS.indexOf(digits);
    const value = scaleDecimal(spoken < 0 ? digits : String(spoken)) * place;
    if (room !== null && (value >= room || room === SCALE)) return null;
    sum += value;
    room = place * SCALE;
  }
  return sum;
}

/** 1만5천, 1.5만 or 일만오천, times `SCALE`. Null unless the units fall from left to right. */
export function readKoreanNumeral(text: string): bigint | null {
  // A fraction already fills the places below its unit, so nothing can follow 1.5만.
  if (/\./.test(text) && !/^[^.]*\.\d+[십백천]?[만억조]?$/.test(text)) return null;
  let sum = 0n;
  let room: bigint | null = null;
  for (const [part, digits = '', groupWord = ''] of text.matchAll(/([^만억조]*)([만억조]?)/g)) {
    if (!part) continue;
    const size = GROUPS[groupWord] ?? 1n;
    // Only the first unit may stand without a number, as in 만 원.
    if (!digits && room !== null) return null;
    const group = digits ? readGroup(digits) : SCALE;
    if (group === null || (room !== null && group * size >= room)) return null;
    sum += group * size;
    room = size * SCALE;
  }
  return sum;
}

/** In speech 1만5 is 15,000 and 1억5천 is 150,000,000; as written they are not. */
export const dropsItsLastUnit = (text: string): boolean =>
  /[백천만][\d일이삼사오육칠팔구]$|[억조][^만억]+$/.test(text);
