import type { Mark } from '@/types/marks';

import { blankCanvas, marksOn } from './blocks/canvas';
import { row } from './blocks/row';
import { text, type TextStyle } from './blocks/text';
import type { Paper } from './paper';
import { runningHeadOf } from './sections/runningHead';
import { CUT_SHEET_MARGIN, disclaimerOf, MARGINS, type Sheet, sheetSizeOf } from './sheets';

const SMALL_PRINT: TextStyle = { size: 10, leading: 1.4, tone: 'muted', role: 'margin' };
const ABOVE_HEAD = 34;
const NUMBER_WIDTH = 60;
/** From the footer to the sheet's edge. A ceremonial sheet's stands outside its frame. */
const BELOW_FOOTER = { plain: 36, ceremonial: 20 };

function footerOf({ form, width }: Paper, { pageNumber = '', ornament, toBeCut }: Sheet) {
  const disclaimer = toBeCut ? '' : disclaimerOf(form.template);
  if (ornament) return text(disclaimer, width, { ...SMALL_PRINT, align: 'center' });
  return row([
    text(disclaimer, width - NUMBER_WIDTH, SMALL_PRINT),
    text(pageNumber, NUMBER_WIDTH, { ...SMALL_PRINT, align: 'right' }),
  ]);
}

/** A sheet's body between its margins, with what stands around it. */
export function drawSheet(paper: Paper, sheet: Sheet): Mark[] {
  const { body, ornament, toBeCut } = sheet;
  const canvas = blankCanvas();
  canvas.layers.fills.push(...(ornament ?? []));
  if (sheet.continues) {
    const head = text(runningHeadOf(paper), paper.width, { ...SMALL_PRINT, fit: { lines: 1, smallest: 6 } });
    head.draw(canvas, MARGINS.side, ABOVE_HEAD, head.height);
  }
  body.draw(canvas, MARGINS.side, toBeCut ? CUT_SHEET_MARGIN : MARGINS.top, body.height);
  const footer = footerOf(paper, sheet);
  const bottom = sheetSizeOf(paper.form.template).height - BELOW_FOOTER[ornament ? 'ceremonial' : 'plain'];
  footer.draw(canvas, MARGINS.side, bottom - footer.height, footer.height);
  return marksOn(canvas);
}
