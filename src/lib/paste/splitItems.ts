import { UNIT_WORDS } from './columnWords';
import { SPOKEN_COUNTS, SPOKEN_UNITS } from './readMessage';

const LONGEST_ORDER = 1000;
const BETWEEN_ITEMS = /\s*[,/]\s*(?!수량|총)(?=[가-힣])/;
const COUNT = String.raw`^.+(?:\d\s?(?:${UNIT_WORDS})| (?:${SPOKEN_COUNTS.join('|')}) ?(?:${SPOKEN_UNITS}))`;
const WITHOUT_PRICE = new RegExp(String.raw`${COUNT}\D*$`, 'i');
const WITH_PRICE = new RegExp(String.raw`${COUNT}\s+\d[\d,.만천]*\D*$`, 'i');

/** Gives each item of 양파 2망, 대파 3단 a line. The parts must be alike: 사과 10kg, 특품 3박스 9,000원 is one item. */
export const withOneItemEach = (text: string): string =>
  text.replace(/.+/g, (line) => {
    if (line.length > LONGEST_ORDER || /[\t|;"]/.test(line)) return line;
    const parts = line.split(BETWEEN_ITEMS);
    const areItems =
      parts.length > 1 &&
      [WITHOUT_PRICE, WITH_PRICE].some((shape) => parts.every((part) => shape.test(part)));
    return areItems ? parts.join('\n') : line;
  });
