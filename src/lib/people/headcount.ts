import { joinFamilyNames } from '@/lib/fields/personWords';

// 김, 민수.
const FAMILY_NAME_FIRST = /((?:^|,)\s*)[가-힣]\s*,(?=\s*[가-힣]{1,2}\s*(?:,|외|$))/g;
const SUFFIX = /,\s*(?:jr|sr|ph\.?d|m\.?d|ltd|inc)\b\.?/gi;

/** The people that one cell names: 홍길동, 심청 is two, and 홍길동 외 2명 is three, but Kim, Minsu is one. */
export function headcountOf(names: string): number {
  // A comma in brackets belongs to a title, as in 홍길동(영업, 기획).
  const bare = names
    .replace(/[(（][^)）]*[)）]/g, '')
    .replace(/[，、]/g, ',')
    .replace(SUFFIX, '');
  const others = /외\s*(\d{1,4})\s*[명인]/.exec(bare)?.[1] ?? 0;
  const parts = bare.replace(FAMILY_NAME_FIRST, '$1').split(',');
  const named = joinFamilyNames(parts.filter((name) => name.trim() !== '')).length;
  return names === '' ? 0 : Math.max(1, named) + Number(others);
}
