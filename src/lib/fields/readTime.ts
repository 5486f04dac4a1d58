import { clockText } from './dateText';
import { type Answer, askWhich, type ParsedValue, refuse, toPlainSymbols } from './parsedValue';

const TIME = /^(오전|오후|am|pm)?(\d{1,2}?)(?:[:.]?(\d{2})|시(?:(\d{1,2})분?|(반))?)?(am|pm)?$/;

export const HALF_A_DAY = 12 * 60;

/** 오후 2:30, which is stored as 14:30. */
export const timeAnswer = (minutes: number): Answer => ({
  label: `${minutes < HALF_A_DAY ? '오전' : '오후'} ${Math.floor(minutes / 60) % 12 || 12}${clockText(minutes).slice(2)}`,
  text: clockText(minutes),
});

export function readTime(typed: string): ParsedValue {
  const text = toPlainSymbols(typed)
    .toLowerCase()
    .replace(/(\d)\s+(?=\d)/g, '$1:')
    .replace(/\s/g, '')
    // A spreadsheet adds the seconds.
    .replace(/(:\d\d):00(?!\d)/, '$1');
  const match = TIME.exec(text);
  if (!match) return refuse(typed, '시각을 읽을 수 없습니다. 예: 1430');

  const [, before, hourText, clockMinute, spokenMinute, half, after] = match;
  const period = before ?? after;
  const typedHour = Number(hourText);
  const afternoon = period === '오후' || period === 'pm';
  const hour = period && typedHour <= 12 ? (typedHour % 12) + (afternoon ? 12 : 0) : typedHour;
  const minute = half ? 30 : Number(clockMinute ?? spokenMinute ?? 0);
  const minutes = hour * 60 + minute;
  const contradicts = Boolean(before && after) || (period !== undefined && !afternoon && typedHour > 12);
  if (minute > 59 || minutes > 24 * 60 || contradicts) return refuse(typed, '없는 시각입니다.');
  // 230 is nearly always the afternoon, but a night shift does end at it. 0230 is clear.
  if (!period && /^[1-6]$/.test(hourText ?? '')) {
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
