import { clockText } from './dateText';
import { type Reading, refuse, toPlainSymbols } from './reading';

const TIME = /^(오전|오후|am|pm)?(\d{1,2}?)(?:[:.]?(\d{2})|시(?:(\d{1,2})분?|(반))?)?(am|pm)?$/;

export function readTime(typed: string): Reading {
  const text = toPlainSymbols(typed)
    .toLowerCase()
    .replace(/(\d)\s+(?=\d)/g, '$1:')
    .replace(/\s/g, '')
    // A spreadsheet adds the seconds.
    .replace(/(:\d\d):00(?!\d)/, '$1');
  const match = TIME.exec(text);
  if (!match) return refuse(typed, '시각을 읽을 수 없습니다. 예: 1430, 오후 2시 30분');

  const [, before, hourText, clockMinute, spokenMinute, half, after] = match;
  const period = before ?? after;
  const typedHour = Number(hourText);
  // Said aloud, 2시 is nearly always the afternoon, but a night shift does end at it.
  if (!period && /^[1-6]시/.test(text)) {
    return refuse(
      typed,
      `오전인지 오후인지 함께 입력해 주십시오. 예: 오후 ${typedHour}시, ${typedHour + 12}00`,
    );
  }
  const afternoon = period === '오후' || period === 'pm';
  const hour = period && typedHour <= 12 ? (typedHour % 12) + (afternoon ? 12 : 0) : typedHour;
  const minute = half ? 30 : Number(clockMinute ?? spokenMinute ?? 0);
  const minutes = hour * 60 + minute;
  const contradicts = Boolean(before && after) || (period !== undefined && !afternoon && typedHour > 12);
  if (minute > 59 || minutes > 24 * 60 || contradicts) return refuse(typed, '없는 시각입니다.');
  return { text: clockText(minutes), minutes };
}
