/** The screen, language and time zone of every browser that runs the app. */
export const KOREAN_PHONE = {
  locale: 'ko-KR',
  timezoneId: 'Asia/Seoul',
  viewport: { width: 390, height: 844 },
};
