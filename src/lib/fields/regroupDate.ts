const numbersIn = (text: string): string[] => text.match(/\d+/g) ?? [];

/** The numbers that `count` of them were edited into, if the dots between them are taken lightly. */
function editedNumbers(edited: string, count: number): string[] {
  // The caret rests after a dot, so a 5 typed at the end of "1. 1." is meant to make the 15th.
  if (numbersIn(edited).length > count) return numbersIn(edited.replace(/\.(\d+)(?=\s|$)/, '$1'));
  if (numbersIn(edited).length < count) return numbersIn(edited.replace(/^\d{4}/, '$& '));
  return numbersIn(edited);
}

/** 0215 and 215 are 15 February, but 115 could be two days. */
function splitMonthAndDate(digits: string): string[] {
  const splits = [1, 2]
    .map((at) => [digits.slice(0, at), digits.slice(at)])
    .filter((split) => /^(0?[1-9]|1[0-2]),(0?[1-9]|[12]\d|3[01])$/.test(split.join()));
  return (digits.length > 2 && splits.length === 1 && splits[0]) || [digits];
}

// A year that has lost a digit or two is unfinished, and is not to be read as a short one.
const dotted = (numbers: string[], count: number) =>
  numbers.length === count && numbers[0]?.length === 4 ? `${numbers.join('. ')}.` : undefined;

export function regroupDate(edited: string): string {
  const [year = '', ...rest] = editedNumbers(edited, 3);
  return dotted([year, ...(rest.length === 1 ? splitMonthAndDate(rest.join()) : rest)], 3) ?? edited;
}

export const regroupYearMonth = (edited: string): string => dotted(editedNumbers(edited, 2), 2) ?? edited;
