// A spreadsheet seldom has a 면세 column. It says so with a 세액 of nothing, or an N under 과세 여부.
import { readPastedTick } from '@/lib/fields/pastedCells';
import type { FieldDef } from '@/types/template';

import { isVatHeading } from './columnWords';
import type { PastedTable } from './findTable';
import type { SourceLine } from './splitLines';
import { figureIn, isBlank, pricedFieldsOf } from './tableFields';

const ONE_WON = 100n;

/** By its heading, or else the column after the amounts if it holds a tenth of one. */
function vatColumnOf({ header, body, assigned = [] }: PastedTable, fields: FieldDef[]): number {
  if (header) return header.cells.findIndex((heading, at) => isVatHeading(heading) && !assigned[at]);
  const amount = pricedFieldsOf(fields)?.amount;
  const at = amount ? assigned.indexOf(amount) : -1;
  const holdsTenth = ({ cells }: SourceLine) => {
    const vat = figureIn(cells[at + 1] ?? '') ?? 0n;
    const gap = (figureIn(cells[at] ?? '') ?? 0n) / 10n - vat;
    return vat !== 0n && gap > -ONE_WON && gap < ONE_WON;
  };
  return at >= 0 && body.some(holdsTenth) ? at + 1 : -1;
}

/** Returns what a line's columns say of its tax, in the words of the 면세 box; undefined if they say nothing new. */
export function taxReaderFor(table: PastedTable, fields: FieldDef[], taxFree: FieldDef) {
  const markAt = table.assigned?.indexOf(taxFree) ?? -1;
  const asksIfTaxed = table.header?.cells[markAt]?.startsWith('과세');
  const vatAt = vatColumnOf(table, fields);
  // A 세액 column that nobody filled in says nothing.
  const hasVat = table.body.some(({ cells }) => figureIn(cells[vatAt] ?? ''));

  return ({ cells }: SourceLine): '면세' | '과세' | undefined => {
    const mark = cells[markAt];
    if (mark === '면세' || mark === '비과세') return '면세';
    if (mark) {
      const tick = readPastedTick(mark, taxFree);
      if (!asksIfTaxed || 'problem' in tick) return undefined;
      return tick.value || mark === '과세' ? '과세' : '면세';
    }
    const vat = cells[vatAt] ?? '';
    if (figureIn(vat)) return '과세';
    const isNothing = vat === '' ? hasVat : isBlank(vat) || figureIn(vat) === 0n;
    return isNothing ? '면세' : undefined;
  };
}
