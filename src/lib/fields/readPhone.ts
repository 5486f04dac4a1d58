import { type Reading, refuse, toPlainSymbols } from './reading';

const NUMBER_PLANS = [
  /^(02)(\d{3,4})(\d{4})$/,
  /^(050\d)(\d{4})(\d{4})$/,
  /^(0[13-8]\d)(\d{3,4})(\d{4})$/,
  /^(1[568]\d\d)(\d{4})$/,
];

export function readPhone(typed: string): Reading {
  // Contacts apps copy numbers with the country code; only the 15xx, 16xx and 18xx lines have no leading 0.
  const text = toPlainSymbols(typed)
    .replace(/^\(?\+82\)?[\s.-]*(\(0\)\s*|0)?/, '0')
    .replace(/^0(?=1[568]\d\d\D?\d{4}$)/, '');
  const groups = /^[\d\s.()-]+$/.test(text) ? text.match(/\d+/g) : null;
  if (!groups) return refuse(typed, '전화번호는 숫자와 하이픈(-)으로 입력해 주십시오.');

  const digits = groups.join('');
  const planned = NUMBER_PLANS.map((plan) => plan.exec(digits)).find(Boolean);
  return { text: (planned?.slice(1) ?? groups).join('-') };
}
