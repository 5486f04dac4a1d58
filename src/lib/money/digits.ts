// Intl differs between phones, so digits are grouped here.
export const groupDigits = (whole: bigint | number | string): string =>
  String(whole).replace(/\B(?=(\d{3})+$)/g, ',');

export const formatWon = (won: bigint | string): string => `${groupDigits(won)}원`;

/** 250 is 2.5: no trailing zeros. */
export function formatHundredths(hundredths: bigint): string {
  if (hundredths < 0n) return `-${formatHundredths(-hundredths)}`;
  const decimals = String(hundredths % 100n)
    .padStart(2, '0')
    .replace(/0+$/, '');
  return groupDigits(hundredths / 100n) + (decimals && `.${decimals}`);
}
