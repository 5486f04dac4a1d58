import { clockText } from './dateText';
import { type Answer, askWhich, type ParsedValue, refuse, toPlainSymbols } from './parsedValue';

const TIME = /^(\D*)(\d{1,2}?)(?:[:.]?(\d{2})|시(?:(\d{1,2})분?|(반))?)?(am|pm)?$/;

/** The first and last hour that each word is used for. 밤 runs on to 5 the next morning. */
const PARTS_OF_DAY = [
  { word: '오전', first: 0, last: 11 },
  { word: 'am', first: 0, last: 11 },
  { word: '오후', first: 12, last: 24 },
  { word: 'pm', first: 12, last: 24 },
  { word: '새벽', first: 0, last: 7 },
  { word: '아침', first: 4, last: 11 },
  { word: '낮', first: 9, last: 18 },
  { word: '점심', first: 11, last: 15 },
  { word: '저녁', first: 16, last: 24 },
  { word: '밤', first: 18, last: 29 },
];

const SPOKEN_HOURS = '한 두 세 네 다섯 여섯 일곱 여덟 아홉 열 열한 열두'.split(' ');
const SPOKEN_HOUR = new RegExp(`(?:${SPOKEN_HOURS.join('|')})(?=시)`);

export const HALF_A_DAY = 12 * 60;
const A_DAY = 24 * 60;

/** 오후 2:30, which is stored as 14:30. */
export const timeAnswer = (minutes: number): Answer => ({
  label: `${minutes < HALF_A_DAY ? '오전' : '오후'} ${Math.floor(minutes / 60) % 12 || 12}${clockText(minutes).slice(2)}`,
  text: clockText(minutes),
});

const inFigures = (typed: string) =>
  toPlainSymbols(typed)
    .toLowerCase()
    .replace(/(\d)\s+(?=\d)/g, '$1:')
    .replace(/\s/g, '')
    .replace(/([ap])\.m\.?/, '$1m')
    .replace(/(정각)?(부터|까지|에|경|쯤)?$/, '')
    .replace(/^정오$/, '12:00')
    .replace(/^자정$/, '24:00')
    .replace(SPOKEN_HOUR, (hour) => String(SPOKEN_HOURS.indexOf(hour) + 1))
    // A spreadsheet adds the seconds.
    .replace(/(:\d\d):00(?!\d)/, '$1');

/** Undefined where the word is not used for that hour, as in 아침 1시. 밤 12시 is 24:00, the end of its day. */
function minutesIn({ first, last }: (typeof PARTS_OF_DAY)[number], typedHour: number, minute: number) {
  const meanings = typedHour > 12 ? [typedHour] : [0, 12, 24].map((start) => start + (typedHour % 12));
  const hour = meanings.find((meaning) => first <= meaning && meaning <= last);
  if (hour === undefined) return undefined;
  const minutes = hour * 60 + minute;
  return minutes > A_DAY && typedHour <= 12 ? minutes - A_DAY : minutes;
}

export function readTime(typed: string): ParsedValue {
  const text = inFigures(typed);
  if (/[\d시분반m](?:[~∼〜-]|부터)\D{0,2}\d/.test(text))
    return refuse(typed, '시작과 끝은 나누어, 시각 하나만 입력해 주십시오.');

  const [, before, hourText, clockMinute, spokenMinute, half, after] = TIME.exec(text) ?? [];
  const part = PARTS_OF_DAY.find(({ word }) => word === (before || after));
  if (!hourText || (before && !part)) return refuse(typed, '시각을 읽을 수 없습니다. 예: 1430');

  const hour = Number(hourText);
  const minute = half ? 30 : Number(clockMinute ?? spokenMinute ?? 0);
  const minutes = part ? minutesIn(part, hour, minute) : hour * 60 + minute;
  if (minutes === undefined || minute > 59 || minutes > A_DAY || (before && after))
    return refuse(typed, '없는 시각입니다.');
  // 230 is nearly always the afternoon, but a night shift does end at it. 0230 is clear.
  if (!part && /^[1-6]$/.test(hourText)) {
    return askWhich(
      typed,
      '오전인지 오후인지 골라 주십시오.',
      [minutes, minutes + HALF_A_DAY].map(timeAnswer),
    );
  }
  return { text: clockText(minutes), minutes };
}

/** 14:3 is unfinished, while the 143 that it would become is a time. */
export const regroupTime = (edited: string): string =>
  /^\d\d?:\d\d?$|^:\d\d?$/.test(edited) ? edited : edited.replace(':', '');
