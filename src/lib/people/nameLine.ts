// A table of people, typed as names in one line.
import { typedAt } from '@/lib/document/values';
import { isDepartment, isPosition, joinFamilyNames } from '@/lib/fields/personWords';
import { cleanLine } from '@/lib/fields/readText';
import type { Values } from '@/types/document';

// A comma in brackets belongs to a title, as in 홍길동(영업, 기획).
const BETWEEN_NAMES = /[,，、;\n\t](?![^(（]*[)）])/;

/** 홍길동 성춘향 is two people, but 홍길동 팀장 and 남궁 민수 are one each. */
function splitAtSpaces(part: string): string[] {
  const words = part.split(/\s+/);
  const shape = words.length > 2 ? /^[가-힣]{2,4}$/ : /^[가-힣]{3}$/;
  const areNames = words.every((word) => shape.test(word) && !isPosition(word) && !isDepartment(word));
  return areNames ? words : [part];
}

export const namesIn = (line: string): string[] =>
  joinFamilyNames(line.split(BETWEEN_NAMES).map(cleanLine).filter(Boolean)).flatMap(splitAtSpaces);

const namesOf = (rows: Values[], column: string) => rows.map((cells) => cleanLine(typedAt(cells, column)));

export const lineOf = (rows: Values[], column: string) => namesOf(rows, column).filter(Boolean).join(', ');

/** False where the line would lose something: a 소속 with no name, or two names in one cell. */
export const fitsInLine = (rows: Values[], column: string): boolean =>
  rows.every((cells) => {
    const names = namesIn(typedAt(cells, column));
    return names.length === 1 || (names.length === 0 && !Object.values(cells).some(Boolean));
  });

/** 홍길돈 mended to 홍길동, or either while its last syllable is being typed again. */
function isRespelling(old: string, name: string): boolean {
  const differing = [...name].filter((letter, at) => letter !== old[at]).length;
  return name.length > 1 && differing + Math.max(0, old.length - name.length) <= 1;
}

/** The line's rows. A name keeps the other cells that it had in `known`, also when its spelling is mended. */
export function rowsFromLine(line: string, known: Values[], column: string): Values[] {
  const names = namesIn(line);
  const free: (string | null)[] = namesOf(known, column);
  const take = (at: number) => {
    if (at >= 0) free[at] = null;
    return known[at];
  };
  return names
    .map((name) => take(free.indexOf(name)))
    .map((cells, at) => {
      const name = names[at] ?? '';
      const old = free[at];
      return { ...(cells ?? (old && isRespelling(old, name) ? take(at) : {})), [column]: name };
    });
}

/** The text with a name added to it, or taken out if it is there. */
export function toggleName(text: string, name: string): string {
  const names = namesIn(text);
  return (names.includes(name) ? names.filter((other) => other !== name) : [...names, name]).join(', ');
}
