export const WEEKDAYS = ['일', '월', '화', '수', '목', '금', '토'] as const;

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** 2026. 10. */
export const dottedMonth = (day: Date) => `${day.getFullYear()}. ${day.getMonth() + 1}.`;
/** 2026. 10. 14. */
export const dottedDate = (day: Date) => `${dottedMonth(day)} ${day.getDate()}.`;
/** 2026년 10월 */
export const longMonth = (day: Date) => `${day.getFullYear()}년 ${day.getMonth() + 1}월`;
/** 2026년 10월 14일 */
export const longDate = (day: Date) => `${longMonth(day)} ${day.getDate()}일`;
/** 2026-10-14 */
export const isoDate = (day: Date) =>
  `${day.getFullYear()}-${twoDigits(day.getMonth() + 1)}-${twoDigits(day.getDate())}`;
/** 20261014 */
export const compactDate = (day: Date) => isoDate(day).replaceAll('-', '');

/** 14:05 */
export const clockText = (minutes: number) =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
export const timeOfDay = (moment: Date) => clockText(moment.getHours() * 60 + moment.getMinutes());
