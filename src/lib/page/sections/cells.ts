import { holdsPicture, isMultiline } from '@/lib/fields/fieldTypes';
import { blank, type Block } from '@/lib/page/blocks/block';
import { picture } from '@/lib/page/blocks/picture';
import { ruledRow } from '@/lib/page/blocks/row';
import { SIGNATURE, withSignature } from '@/lib/page/blocks/signature';
import { BODY_SIZE, text, type TextStyle, widthFor } from '@/lib/page/blocks/text';
import { emsOf } from '@/lib/page/fonts/measureText';
import { compactRow, type Paper, stretchBetween, SEAL_SIZES } from '@/lib/page/paper';
import type { Face } from '@/types/marks';

import type { Entry } from './entries';

const PROSE_LEADING = 1.65;
const NARROWEST_JUSTIFIED = 400;
const PICTURE_LINES = 10;
export const SMALLEST_SIZE = 9;

/** The cells of a grid across the page. */
export const gridStyle = (paper: Paper): TextStyle =>
  paper.compact
    ? { size: 11, leading: 1.3, padX: 5, ...compactRow(paper, 22) }
    : { size: BODY_SIZE, padX: 10, padY: 5, minHeight: stretchBetween(paper, 30, 38) };

/** The letter spacing that spreads a short label of syllables to a width in ems, as on printed forms. */
export const letterSpacingFor = (label: string, ems: number, face?: Face): number =>
  /^[가-힣]{2,}$/.test(label) ? Math.max(0, ems - emsOf(label, { face })) / (label.length - 1) : 0;

export function labelCell(label: string, width: number, style: TextStyle, spread = 4): Block {
  const { size = BODY_SIZE, padY, minHeight } = style;
  const syllables = Math.max(0, Math.min(spread, Math.floor((width - (spread < 4 ? 24 : 12)) / size)));
  const cell = text(label, width, {
    size,
    padY,
    minHeight,
    padX: 3,
    leading: 1.3,
    align: 'center',
    border: 'cell',
    shaded: true,
    tone: 'label',
    spacing: letterSpacingFor(label, emsOf('가'.repeat(syllables))),
    fit: { lines: label.includes(' ') || label.includes('\n') ? 2 : 1, smallest: size - 2.5 },
  });
  return { ...cell, repeatsAfterBreak: true };
}

/** A label written downwards, beside several rows. */
export function sideLabel(label: string, width: number, size: number): Block {
  const letters = [...label.replace(/\s/g, '')].join('\n');
  const leading = label.length > 3 ? 1.25 : 1.7;
  return {
    ...text(letters, width, { size, leading, align: 'center', border: 'cell', shaded: true, tone: 'label' }),
    repeatsAfterBreak: true,
  };
}

/** An entry's value, with the room that it asks for and its place to sign. */
export function valueCell(
  paper: Paper,
  entry: Entry,
  width: number,
  style: TextStyle,
  usualLines = 3,
): Block {
  const { size = BODY_SIZE, padY = 0 } = style;
  const isProse = entry.field !== undefined && isMultiline(entry.field);
  const isPicture = entry.field !== undefined && holdsPicture(entry.field);
  const textLines = isProse ? usualLines : 1;
  const lines = entry.lines ?? (isPicture ? PICTURE_LINES : textLines);
  const heightOf = (count: number) => Math.round(count * size * PROSE_LEADING) + 2 * padY;
  if (entry.image) return picture(entry.image, entry.label, width, heightOf(lines));

  const room = lines > 1 ? stretchBetween(paper, heightOf(Math.ceil(lines / 3)), heightOf(lines)) : 0;
  const cellStyle: TextStyle = {
    ...style,
    ...(isProse &&
      !paper.compact && {
        leading: PROSE_LEADING,
        padY: padY + 2,
        alignTop: style.alignTop ?? lines > 3,
        fit: undefined,
      }),
    minHeight: Math.max(style.minHeight ?? 0, room),
    hanging: isProse,
    align: entry.align ?? style.align ?? (isProse && width >= NARROWEST_JUSTIFIED ? 'justify' : 'left'),
    border: 'cell',
    face: entry.strong ? 'sansBold' : style.face,
  };
  if (!entry.mark) return text(entry.text, width, cellStyle);

  if (entry.signature) {
    const markWidth = Math.min(SIGNATURE.width, Math.floor(width * 0.55));
    const minHeight = paper.compact
      ? stretchBetween(paper, 22, 32)
      : stretchBetween(paper, 32, SIGNATURE.height);
    const name = text(entry.text, width - markWidth, { ...cellStyle, border: 'openCell' });
    return ruledRow([name, withSignature(blank(markWidth, minHeight, 'cell'), entry.signature)]);
  }

  const markStyle: TextStyle = {
    size: size - 1.5,
    padX: entry.takesSeal ? 0 : 3,
    border: 'cell',
    tone: 'muted',
    seal: entry.seal,
  };
  const ownWidth = widthFor(entry.mark, markStyle);
  // A seal may lie over the end of the name, but not over the rule at its right.
  const idealWidth = entry.takesSeal
    ? Math.max(ownWidth, Math.ceil((ownWidth + SEAL_SIZES.boxed) / 2))
    : ownWidth;
  const markWidth = Math.min(idealWidth, Math.floor(width * 0.6));
  // A higher row lets the seal keep its size between the lines above and below.
  const sealRoom = entry.takesSeal ? stretchBetween(paper, 0, 10) : 0;
  const nameCell = (name: string) => text(name, width - markWidth, { ...cellStyle, border: 'openCell' });
  const name = nameCell(entry.text);
  // Beside a name of several lines it has only its own cell.
  const withinCell: TextStyle | false = name.height > nameCell('').height && {
    align: 'center',
    seal: entry.seal && { ...entry.seal, size: Math.min(entry.seal.size, markWidth) },
  };
  const minHeight = (style.minHeight ?? 0) + sealRoom;
  return ruledRow([name, text(entry.mark, markWidth, { ...markStyle, ...withinCell, minHeight })]);
}
