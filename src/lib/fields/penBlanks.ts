// What a paper prints where a value is left to be written by hand.

export const PEN_LINE = '__________';
// Most of a clause's width, so that two of them never share a line.
const LONG_PEN_LINE = '_'.repeat(66);

export const penLines = (count: number) => Array<string>(count).fill(LONG_PEN_LINE).join(' ');

/** Room for a pen that draws no line. */
export const penSpace = (ems: number) => '\u3000'.repeat(ems);

export const BLANK_MONTH = `${penSpace(3)}년${penSpace(2)}월`;
export const BLANK_DAY = `${BLANK_MONTH}${penSpace(2)}일`;
