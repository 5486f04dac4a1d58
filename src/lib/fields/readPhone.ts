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

// What a business card or a mail's signature puts before a number.
const LABEL =
  /^(?:[☎☏📞📱]\ufe0f?|tel|fax|phone|mobile|h\.?p|[tfm]|(?:대표|휴대)?\s?전화(?:번호)?|휴대폰|핸드폰|연락처|팩스)[\s.:)]*/iu;
const EXTENSION = /[,(]?\s?(?:내선(?:\s?번호)?|교환|ext|x|#)[\s.:]*(\d{1,5})\s?번?\)?$/i;
const BETWEEN_NUMBERS = /\s?[,/]\s*(?=[(+]?\d[\d\s.()-]{7})/;
const ABROAD = /^\+(?!82)[1-9][\d\s.()-]{5,}\d$/;

function readOneNumber(plain: string): ParsedValue | undefined {
  // Other countries group their digits in their own ways.
  if (ABROAD.test(plain)) return { text: plain };
  const lastOfRange = RANGE.exec(plain)?.[1];
  const range = lastOfRange ? `~${lastOfRange}` : '';
  // Contacts apps copy numbers with the country code; only the 15xx, 16xx and 18xx lines have no leading 0.
  const text = plain
    .replace(RANGE, '')
    .replace(/^\(?\+\s*82\)?[\s.-]*(\(0\)\s*|\(?0?)/, '0')
    .replace(/^0(?=1[568]\d\d\D?\d{4}$)/, '');
  const grouped = /^[\d\s.()-]+$/.test(text) && text.match(/\d+/g)?.join('-');
  if (!grouped) return undefined;

  // Hyphens are added but never moved: 02-1234-567 lacks a digit, and 02-123-4567 is someone else's.
  const planned = NUMBER_PLANS.map((plan) => plan.exec(grouped)).find(Boolean);
  if (planned) return { text: planned.slice(1).join('-') + range };
  return { text: grouped + range, problem: warningOf('지역번호와 자릿수가 맞는지 확인해 주십시오.') };
}

function readWithExtension(plain: string): ParsedValue | undefined {
  const extension = EXTENSION.exec(plain)?.[1];
  const number = readOneNumber(plain.replace(EXTENSION, '').trim());
  return number && extension ? { ...number, text: `${number.text} (내선 ${extension})` } : number;
}

export function readPhone(typed: string): ParsedValue {
  const plain = toPlainSymbols(typed).replace(LABEL, '');
  // Enough between colleagues.
  if (/^내선\s?\d{1,5}번?$/.test(plain)) return { text: plain };
  const numbers = plain.split(BETWEEN_NUMBERS).map(readWithExtension);
  if (!numbers.every((number) => number !== undefined))
    return refuse(typed, '전화번호는 숫자로 입력해 주십시오.');
  const doubtful = numbers.find(({ problem }) => problem);
  return { ...doubtful, text: numbers.map(({ text }) => text).join(', ') };
}

/** Until the digits make a number again, the hyphens show where one is missing. */
export function regroupPhone(edited: string): string {
  const digits = edited.replaceAll('-', '');
  return edited.includes('+') || readPhone(digits).problem ? edited : digits;
}
