import { type ParsedValue, refuse, toPlainSymbols, warningOf } from './parsedValue';

const NUMBER_PLANS = [
  /^(02)-?(\d{3,4})-?(\d{4})$/,
  /^(010)-?(\d{4})-?(\d{4})$/,
  /^(050\d)-?(\d{3,4})-?(\d{4})$/,
  /^(01[1-9]|0[3-8]\d)-?(\d{3,4})-?(\d{4})$/,
  /^(1[568]\d\d)-?(\d{4})$/,
];

// 02-123-4567~8 is a number and its neighbours.
const RANGE = /\s*[~∼〜]\s*(\d{1,4})$/;

export function readPhone(typed: string): ParsedValue {
  const plain = toPlainSymbols(typed);
  const lastOfRange = RANGE.exec(plain)?.[1];
  const range = lastOfRange ? `~${lastOfRange}` : '';
  // Contacts apps copy numbers with the country code; only the 15xx, 16xx and 18xx lines have no leading 0.
  const text = plain
    .replace(RANGE, '')
    .replace(/^tel[\s.:]*/i, '')
    .replace(/^\(?\+\s*82\)?[\s.-]*(\(0\)\s*|\(?0?)/, '0')
    .replace(/^0(?=1[568]\d\d\D?\d{4}$)/, '');
  const grouped = /^[\d\s.()-]+$/.test(text) && text.match(/\d+/g)?.join('-');
  if (!grouped) return refuse(typed, '전화번호는 숫자로 입력해 주십시오.');

  // Hyphens are added but never moved: 02-1234-567 lacks a digit, and 02-123-4567 is someone else's.
  const planned = NUMBER_PLANS.map((plan) => plan.exec(grouped)).find(Boolean);
  if (planned) return { text: planned.slice(1).join('-') + range };
  return { text: grouped + range, problem: warningOf('지역번호와 자릿수가 맞는지 확인해 주십시오.') };
}

/** Until the digits make a number again, the hyphens show where one is missing. */
export function regroupPhone(edited: string): string {
  const digits = edited.replaceAll('-', '');
  return readPhone(digits).problem ? edited : digits;
}
