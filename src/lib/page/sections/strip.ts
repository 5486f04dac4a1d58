import { type Block, keepTogether, divideByWeights } from '@/lib/page/blocks/block';
import { ruledRow } from '@/lib/page/blocks/row';
import { framed } from '@/lib/page/blocks/stack';
import type { Paper } from '@/lib/page/paper';
import type { SectionOf } from '@/types/template';

import { gridStyle, labelCell, SMALLEST_SIZE, valueCell } from './cells';
import { entriesOf } from './entries';

const TALLEST_UNBROKEN_STRIP = 420;

/** Labels in one line, each over its value. */
export function printStrip(paper: Paper, section: SectionOf<'strip'>): Block | undefined {
  const entries = entriesOf(paper, { section });
  if (entries.length === 0) return undefined;
  const widths = divideByWeights(
    paper.width,
    entries.map(({ weight = 1 }) => weight),
  );
  const style = { ...gridStyle(paper), padX: 5 };
  const labelStyle = paper.compact
    ? { ...style, minHeight: 19, padY: 2 }
    : { ...style, size: 12.5, minHeight: 28 };
  const labels = entries.map(({ label }, at) => labelCell(label, widths[at] ?? 0, labelStyle, 3));
  const values = entries.map((entry, at) =>
    valueCell(paper, entry, widths[at] ?? 0, {
      ...style,
      align: 'center',
      fit: { lines: 1, smallest: paper.compact ? SMALLEST_SIZE : 11 },
    }),
  );
  return keepTogether(framed([ruledRow(values)], ruledRow(labels)), TALLEST_UNBROKEN_STRIP);
}
