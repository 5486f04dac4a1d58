import { inkedAreaOf } from '@/lib/page/blocks/moveClearOfText';
import { CUT_SHEET_MARGIN, MARGINS } from '@/lib/page/sheets';
import type { Layout, Mark, Rect, TextMark } from '@/types/marks';

import { textsOn } from './printedText';

// Edges may touch.
const OVERLAP = 0.5;
// 8 mm.
const SMALLEST_SEAL = 30;

const meet = (a: Rect, b: Rect) =>
  Math.min(a.x + a.width - b.x, b.x + b.width - a.x, a.y + a.height - b.y, b.y + b.height - a.y) > OVERLAP;

const quoted = ({ text }: TextMark) => `"${text.trim().slice(0, 30)}"`;

const bodyOf = (sheet: Mark[] = []) =>
  textsOn(sheet).filter(({ text, role }) => role !== 'margin' && text.trim() !== '');

function spills(sheet: Mark[], { width, height }: Layout): string[] {
  const rules = sheet.filter((mark) => mark.kind === 'box').filter(({ opacity }) => opacity === 1);
  const lines = bodyOf(sheet);
  return lines.flatMap((line, at) => {
    const ink = inkedAreaOf(line);
    if (line.baseline > height - CUT_SHEET_MARGIN) return `overflows with ${quoted(line)}`;
    const isOutside = Math.min(ink.x, width - ink.x - ink.width) < MARGINS.side - OVERLAP;
    if (isOutside || rules.some((rule) => meet(rule, ink))) return `spills ${quoted(line)}`;
    const under = lines.slice(at + 1).find((other) => meet(inkedAreaOf(other), ink));
    return under ? `prints ${quoted(under)} over ${quoted(line)}` : [];
  });
}

function sealFaults(sheet: Mark[], { width }: Layout): string[] {
  const seals = sheet.filter((mark) => mark.kind === 'picture').filter(({ blends }) => blends);
  return seals.flatMap((seal) => {
    if (seal.x + seal.width > width - MARGINS.side) return 'has a seal over the edge';
    if (seal.width < SMALLEST_SEAL) return `has a seal of ${seal.width} px`;
    const covered = bodyOf(sheet).filter((line) => meet(inkedAreaOf(line), seal));
    const other = covered.find(
      ({ baseline, size }) => Math.abs(baseline - (covered[0]?.baseline ?? 0)) > size * 0.8,
    );
    return other ? `has a seal over ${covered.map(quoted).join(', ')}` : [];
  });
}

function breakFaults(sheet: Mark[], before?: Mark[], after?: Mark[]): string[] {
  const lines = bodyOf(sheet);
  const isRuled = sheet.some(({ kind }) => kind === 'box' || kind === 'picture');
  if (lines.length === 0) return isRuled ? [] : ['is blank'];
  // A closing taller than half a sheet, with dozens of signers say, has to run on.
  const runsOn = bodyOf(before).some(({ role }) => role === 'closing');
  const hasCells = sheet.some((mark) => mark.kind === 'box' && mark.height > 2);
  if (!runsOn && !hasCells && lines.every(({ role }) => role === 'closing'))
    return ['holds only the closing'];
  const last = lines.at(-1);
  const hasRoomUnder = sheet.some((mark) => mark.kind === 'box' && last && mark.y > last.baseline + 30);
  return after && last?.role === 'heading' && !hasRoomUnder ? [`ends with the heading ${quoted(last)}`] : [];
}

function leaks(sheet: Mark[]): string[] {
  const printed = textsOn(sheet).map(({ text }) => text);
  const leak = /undefined|NaN|\bnull\b|\[object|\{[a-z][\w.:~|]*\}|\[\[/.exec(printed.join('\n'));
  return leak ? [`prints ${leak[0]}`] : [];
}

/** What an office would send back, as far as it shows in the marks. */
export const layoutFaults = (layout: Layout): string[] =>
  layout.sheets.flatMap((sheet, at, sheets) =>
    [
      ...spills(sheet, layout),
      ...sealFaults(sheet, layout),
      ...breakFaults(sheet, sheets[at - 1], sheets[at + 1]),
      ...leaks(sheet),
    ].map((fault) => `sheet ${at + 1} ${fault}`),
  );
