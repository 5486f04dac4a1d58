import { singleFieldsOf } from '@/lib/document/places';
import { blank, type Block } from '@/lib/page/blocks/block';
import { row } from '@/lib/page/blocks/row';
import { imageNamed, type Paper } from '@/lib/page/paper';

/** The share of the width that a logo may take, and its greatest height. */
const SHARE = 0.22;
const HEIGHT = { plain: 48, compact: 30 };
const CLEARANCE = 10;

export function logoOf(paper: Paper): string | undefined {
  const field = singleFieldsOf(paper.form.template).find(({ picture }) => picture === 'logo');
  return field && imageNamed(paper, paper.form.read(field.key).text);
}

/** The logo at the left of a width. Nothing for a paper without one. */
export function printLogo(paper: Paper, width: number): Block | undefined {
  const uri = logoOf(paper);
  if (!uri) return undefined;
  const height = HEIGHT[paper.compact ? 'compact' : 'plain'];
  return {
    width,
    height,
    draw(canvas, x, y, filled) {
      const box = { x, y: y + Math.floor((filled - height) / 2), width: width - CLEARANCE, height };
      canvas.layers.fills.push({ kind: 'picture', uri, name: '로고', fit: 'left', ...box });
    },
  };
}

/** A title across a width, still in its middle when a logo stands at its left. */
export function besideLogo(paper: Paper, width: number, printTitle: (width: number) => Block): Block {
  const logo = printLogo(paper, Math.round(width * SHARE));
  return logo ? row([logo, printTitle(width - 2 * logo.width), blank(logo.width)]) : printTitle(width);
}
