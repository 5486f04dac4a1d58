import { type ParsedValue, toPlainSymbols, warningOf } from './parsedValue';

const WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5];

function hasValidCheckDigit(digits: string): boolean {
  const weighted = WEIGHTS.reduce((sum, weight, index) => sum + weight * Number(digits[index]), 0);
  const sum = weighted + Math.floor(Number(digits[8]) / 2);
  return (10 - (sum % 10)) % 10 === Number(digits[9]);
}

export function readBizNo(typed: string): ParsedValue {
  const digits = toPlainSymbols(typed).replace(/[\s.-]/g, '');
  if (!/^\d{10}$/.test(digits)) {
    return { text: typed, problem: warningOf('사업자등록번호는 숫자 10자리입니다.') };
  }
  const text = digits.replace(/(\d{3})(\d{2})/, '$1-$2-');
  // Tax office codes start at 101 and no part is all zeros, although 000-00-00000 passes the arithmetic.
  const isIssued = digits >= '101' && !/-00-|-0000\d/.test(text);
  if (isIssued && hasValidCheckDigit(digits)) return { text };
  const cause = isIssued ? '검증 번호가 맞지 않습니다.' : '쓰이지 않는 번호입니다.';
  return { text, problem: warningOf(`${cause} 사업자등록증과 비교해 주십시오.`) };
}
