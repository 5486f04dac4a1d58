import type { FieldDef } from '@/types/template';

import { distanceOf, isSerialHeading, isHeadingFor } from './columnWords';
import type { SourceLine } from './splitLines';
import { figureIn } from './tableFields';

/** Each pasted column's field, or undefined for one that is left out. */
export type Assignment = (FieldDef | undefined)[];

// A whole paper may have been copied, with its parties above the table.
const LINES_SEARCHED = 30;

/** The closest pairs are made first, so that 금액 beats 합계 and each field gets one column. */
export function assignByHeadings(headings: string[], fields: FieldDef[]): Assignment {
  const pairs = headings
    .flatMap((heading, at) => fields.map((field) => ({ at, field, distance: distanceOf(heading, field) })))
    .filter(({ distance }) => distance < Infinity)
    .sort((a, b) => a.distance - b.distance);
  const assigned: Assignment = headings.map(() => undefined);
  for (const { at, field } of pairs) if (!assigned[at] && !assigned.includes(field)) assigned[at] = field;
  return assigned;
}

/** The line that names the most columns. One name is enough only for a first line that holds no more. */
export function findHeader(lines: SourceLine[], fields: FieldDef[]): SourceLine | undefined {
  const scores = lines.slice(0, LINES_SEARCHED).map(({ cells }, at) => {
    const words = cells.filter(Boolean);
    const known = words.filter(
      (word) => isSerialHeading(word) || fields.some((field) => isHeadingFor(word, field)),
    );
    const isEnough = known.length > 1 || (at === 0 && known.length === words.length);
    return isEnough && words.every((word) => figureIn(word) === undefined) ? known.length : 0;
  });
  const best = Math.max(0, ...scores);
  return best > 0 ? lines[scores.indexOf(best)] : undefined;
}
