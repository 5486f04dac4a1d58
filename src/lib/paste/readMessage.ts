// A line as people write it in a message: 복사용지 3박스 15,000원, or - 볼펜 500원 x 10.
import { holdsDate, holdsMoney, holdsNumber, holdsPhone, holdsQuantity } from '@/lib/fields/fieldTypes';
import { toPlainSymbols } from '@/lib/fields/parsedValue';
import { particleAfter } from '@/lib/page/wording/particles';
import type { FieldDef } from '@/types/template';

import { isHeadingFor, UNIT_WORDS } from './columnWords';
import { LEAST_LIKELY_PRICE } from './guessColumns';
import { readHistoryLine } from './readHistoryLine';
import { readPersonLine } from './readPersonLine';
import type { Refusal, RowText } from './readRow';
import { readTaskLine } from './readTaskLine';
import { takeMarks } from './rowMarks';
import { DATE, figureIn, mainFieldOf, pricedFieldsOf, splitCount } from './tableFields';

type Figure = { text: string; start: number; kind: 'count' | 'money' | 'total' | 'bare' };

const LONGEST_LINE = 300;
/** As KakaoTalk copies a message, and as it exports one. */
const SENDER = /^\[[^\]]+\] \[[^\]]*\d:\d\d\] |^\d{4}[.년][^,]+\d:\d\d, [^:]+ : /;
const BULLET = /^(?:[-*•·▪○●■□▶※]\s*(?!\d)|[-*•·]\s+|\d{1,3}(?:\)\s*|\.\s+(?!\d))|[①-⑳]\s*)/;
const PHONE = /(?:^|\s)(0\d{1,3}[-. ]?\d{3,4}[-. ]?\d{4})(?=\s|$)/;
/** The x of 1200x600, where a price is still to come. */
const SIZE_SIGN = /(?<=\d)[x×*](?=\d[\d.x×*]{0,20} +[^= ])/gi;
const MEASURE = /^(kg|㎏|m|㎡|톤|평|인|인분|단|개월|p)$/i;
/** The 시간당 of 4시간 시간당 8만원, and the /kg of 3kg 9,000원/kg. Only the count's own unit: 식당 is a word. */
const PER_UNIT_BEFORE = new RegExp(String.raw`(\d\s?(${UNIT_WORDS})[\s,]+)(1?\2당)`, 'i');
const PER_UNIT_AFTER = new RegExp(String.raw`(\d\s?(${UNIT_WORDS})[\s,].*)/\s?\2$`, 'i');
const REQUEST =
  '(?:좀 ?)?(?:(?:보내|넣어|갖다|가져다) ?)?(?:주세요|주십시오)|부탁 ?(?:드립니다|드려요|합니다|해요)';
const ENDING = new RegExp(String.raw`\s*(?:씩|입니다|이요|요|${REQUEST})?[\s.,)~!^ㅎ]*$`);
/** Each at the place of its number, after a half. */
export const SPOKEN_COUNTS = ['반', '한', '두', '세', '네', '다섯', '여섯', '일곱', '여덟', '아홉', '열'];
/** Only units that make no word with a numeral, as 부 does in 두부. */
export const SPOKEN_UNITS = '박스|상자|망|판|단|포대|포기|봉지|봉|팩|개|마리|병|짝|모';
const SPOKEN_COUNT = new RegExp(
  String.raw`(?<=\S )(?:(${SPOKEN_COUNTS.join('|')})( ?(?:${SPOKEN_UNITS})| (?:${UNIT_WORDS}))|(\d+)(${SPOKEN_UNITS}) ?반)(?= +[\d₩]|${ENDING.source})`,
);

const BEFORE = String.raw`(?:[\s,/:(]+|^|(?<=[가-힣])(?<!\d[십백천만억])|(?=[×*@=])|(?<=\d)(?=x))`;
const SIGN = String.raw`([x×*@=]|수량|단가|개당|각|총|합계|금액)?[\s:]*`;
const NUMBER = String.raw`-?[₩\\]?\d(?:[\d.,]*\d)?(?:\s?[십백천만억]+(?:\s?\d+[십백천]+|\d+|\s\d{4}(?=원))?)*`;
const LAST_FIGURE = new RegExp(`${BEFORE}${SIGN}(${NUMBER}(?:\\s?(?:원|${UNIT_WORDS}))?)$`, 'i');

export const endsInFigure = (line: string) =>
  /\d\D{0,3}$/.test(line.slice(-LONGEST_LINE).replace(ENDING, ''));

/** 양파 두 망 as 양파 2망, and 1박스 반 as 1.5박스. Not where a count follows, as in 수박 반 통 2개. */
function withCountInDigits(line: string): string {
  const match = SPOKEN_COUNT.exec(line);
  if (!match) return line;
  const [whole, word = '', unit = '', digits, halvedUnit] = match;
  const after = endingFigures(line.slice(match.index + whole.length).replace(ENDING, ''));
  if (after.some((figure) => figure.kind === 'count' || isSmall(figure))) return line;
  const count = digits ? `${digits}.5${halvedUnit}` : `${SPOKEN_COUNTS.indexOf(word) || 0.5}${unit.trim()}`;
  return line.replace(SPOKEN_COUNT, count);
}

function kindOf(sign: string, text: string): Figure['kind'] {
  if (/=|총|합계|금액/.test(sign)) return 'total';
  if (splitCount(text).unit || sign === '수량') return 'count';
  return /[원₩\\천만억]/.test(text) || /@|단가|개당|각/.test(sign) ? 'money' : 'bare';
}

/** The figures that end a line, in their order. */
function endingFigures(line: string): Figure[] {
  const match = LAST_FIGURE.exec(line);
  if (!match) return [];
  const [, sign = '', text = ''] = match;
  const before = line.slice(0, match.index).replace(/\)$/, '');
  return [...endingFigures(before), { text, start: match.index, kind: kindOf(sign, text) }];
}

const isSmall = ({ text }: Figure) => (figureIn(text) ?? 0n) < LEAST_LIKELY_PRICE;

/** The 15 of 전화기 15, the 10kg of 사과 10kg, or the 2500매 of a box of paper. */
const mayBeInName = (count: Figure) =>
  count.kind === 'bare' || !isSmall(count) || MEASURE.test(splitCount(count.text).unit);

/** Which figure is the quantity and which the price. One that comes before both belongs to the name. */
function castFigures(figures: Figure[], takesCount: boolean, takesMoney: boolean) {
  const of = (kind: Figure['kind']) => figures.filter((figure) => figure.kind === kind);
  const bare = of('bare');
  const hasMoney = of('money').length > 0 || (of('total').length > 0 && bare.length === 1);
  const likelyCount = hasMoney
    ? bare.at(-1)
    : (bare.slice(-3).find(isSmall) ?? (bare.length > 1 || !takesMoney ? bare.slice(-3)[0] : undefined));
  const count = takesCount ? (of('count').at(-1) ?? likelyCount) : undefined;
  const inName = (figure: Figure) =>
    figure.kind === 'count' ||
    (figure.kind === 'bare' &&
      (count
        ? figure.start < count.start && (isSmall(figure) || figure !== figures.at(-2) || hasMoney)
        : figure !== figures.at(-1)));
  return { count, prices: takesMoney ? figures.filter((figure) => figure !== count && !inName(figure)) : [] };
}

/** Of several columns for money, the one that the line names: 문구 구입 지출 12,000원. */
function moneyFieldIn(words: string[], choices: FieldDef[]): FieldDef | undefined {
  if (choices.length === 1) return choices[0];
  const [named, other] = choices.filter((field) => words.some((word) => isHeadingFor(word, field)));
  return other ? undefined : named;
}

/** A line's text by field, with what had to be guessed; or why it is no row. */
export function readMessage(source: string, fields: FieldDef[]): RowText | Refusal {
  if (source.length > LONGEST_LINE && fields.some(holdsNumber)) return { problem: '한 줄이 너무 깁니다.' };
  const texts: RowText['texts'] = new Map();
  const notes: string[] = [];
  const typed = fields.filter(({ derive }) => !derive);
  let line = source.trim().replace(SENDER, '').replace(BULLET, '');
  const history = readHistoryLine(line, typed);
  if (history) return history;

  function take(field: FieldDef | undefined, pattern: RegExp) {
    const found = field && pattern.exec(line);
    if (!field || !found) return;
    texts.set(field, found[0].trim());
    line = line.replace(found[0], ' ').trim();
  }
  take(typed.find(holdsDate), new RegExp(`^${DATE.source}(?=\\s)`));
  take(typed.find(holdsPhone), PHONE);

  line = takeMarks(line, texts, fields);

  const priced = pricedFieldsOf(fields);
  if (priced) line = withCountInDigits(line);
  const countField = typed.find(holdsQuantity);
  const moneyFields = typed.filter(holdsMoney);
  // Character for character, so that a place in it is a place in the line.
  const plain = line
    .replace(/[！-～￦]/g, toPlainSymbols)
    .replace(/(?<=\d ?)(?:키로|킬로)|(?:키로|킬로)(?=당)/g, 'kg')
    .replace(SIZE_SIGN, '_')
    .replace(PER_UNIT_BEFORE, (_, count: string, _unit, per: string) => count + '@'.padStart(per.length))
    .replace(PER_UNIT_AFTER, '$1');
  const figures = typed.some(holdsNumber) ? endingFigures(plain.replace(ENDING, '')) : [];
  const { count, prices } = castFigures(figures, Boolean(countField), moneyFields.length > 0);
  const starts = [...prices, ...(count ? [count] : [])].map(({ start }) => start);
  let name = starts.length > 0 ? line.slice(0, Math.min(...starts)).replace(/[\s:–-]+$/, '') : line;

  const [price, amount, extra] = prices;
  if (extra || (amount && !priced) || (moneyFields.length > 0 && /\d[천만]?\s?원/.test(name))) {
    return { problem: '어느 숫자가 금액인지 알 수 없습니다. 한 줄에 하나씩, 금액을 끝에 적어 주십시오.' };
  }
  if (count && countField) texts.set(countField, count.text);
  // 3 x 15,000 and 500원 x 10 are clear.
  const isProduct = /[\d원\s][x×*]\s*\d/i.test(plain) && (price?.kind === 'money' || count === figures[0]);
  if (count && !isProduct && mayBeInName(count))
    notes.push(`${countField?.label} 칸에 ${count.text}${particleAfter(count.text, '을/를')} 넣습니다.`);
  if (price && priced) {
    texts.set(price.kind === 'total' && !amount ? priced.amount : priced.price, price.text);
    if (amount) texts.set(priced.amount, amount.text);
    if (!count) notes.push('수량이 없어 1로 넣습니다.');
  } else if (price) {
    const field = moneyFieldIn(name.split(/\s+/), moneyFields);
    const labels = moneyFields.map(({ label }) => label).join(', ');
    if (!field) return { problem: `${labels} 중 어느 것인지 금액 앞에 적어 주십시오.` };
    texts.set(field, price.text);
    if (moneyFields.length > 1)
      name = name.replace(new RegExp(`^${field.label}\\s+|\\s+${field.label}$`), '');
  }
  const main = mainFieldOf(fields);
  if (main) texts.set(main, name);
  for (const [field, text] of [...readPersonLine(name, typed), ...readTaskLine(name, typed)])
    texts.set(field, text);
  return { texts, notes };
}
