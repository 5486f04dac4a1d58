import type { BoxMark, Mark, PathMark, PictureMark, Run, TextMark } from '@/lib/page/marks';

import { type Markup, markup } from './markup';

const pixels = (length: number) => Math.round(length * 100) / 100;

const paintRun = ({ text, file, width }: Run, spacing: number): Markup =>
  file
    ? markup`${text}`
    : markup`<svg role="none" width="${pixels(width)}" height="1" style="margin-right:${pixels(spacing)}px"><text y="1" textLength="${pixels(width)}" lengthAdjust="spacingAndGlyphs">${text}</text></svg>`;

function paintText(mark: TextMark): Markup {
  const { runs, x, baseline, face, size, spacing, wordSpacing, color, role } = mark;
  if (runs.length === 0) return markup``;
  const tag = role === 'title' ? 'h1' : role === 'heading' ? 'h2' : 'p';
  const content = runs.every(({ file }) => file)
    ? runs.map(({ text }) => text).join('')
    : runs.map((run) => paintRun(run, spacing));
  const letters = spacing ? `;letter-spacing:${pixels(spacing)}px` : '';
  const words = wordSpacing ? `;word-spacing:${pixels(wordSpacing)}px` : '';
  return markup`<${tag} class="${face}" style="left:${pixels(x)}px;top:${baseline - size}px;font-size:${size}px;color:${color}${letters}${words}">${content}</${tag}>\n`;
}

const paintPicture = ({ uri, name, blends, x, y, width, height }: PictureMark): Markup =>
  markup`<img alt="${name}" src="${uri}" style="left:${x}px;top:${y}px;width:${width}px;height:${height}px${blends ? ';mix-blend-mode:multiply' : ''}">`;

const paintBox = ({ x, y, width, height, color, opacity }: BoxMark): Markup =>
  markup`<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${color}" fill-opacity="${opacity}"/>`;

function paintPath({ d, transform, fill = 'none', stroke }: PathMark): Markup {
  const placed = transform ? markup` transform="matrix(${transform.join()})"` : '';
  const dashed = stroke?.dash ? markup` stroke-dasharray="${stroke.dash.join()}"` : '';
  const rounded = stroke?.round ? markup` stroke-linecap="round" stroke-linejoin="round"` : '';
  const stroked = stroke ? markup` stroke="${stroke.color}" stroke-width="${stroke.width}"` : '';
  return markup`<path d="${d}" fill="${fill}"${placed}${stroked}${dashed}${rounded}/>`;
}

const isShape = (mark?: Mark) => mark?.kind === 'box' || mark?.kind === 'path';

/** What goes inside a sheet's element. Shapes that follow one another share a drawing. */
export function paintSheet(marks: Mark[]): Markup[] {
  return marks.map((mark, at) => {
    if (mark.kind === 'text') return paintText(mark);
    if (mark.kind === 'picture') return paintPicture(mark);
    const opening = isShape(marks[at - 1]) ? '' : markup`<svg aria-hidden="true">`;
    const closing = isShape(marks[at + 1]) ? '' : markup`</svg>`;
    return markup`${opening}${mark.kind === 'box' ? paintBox(mark) : paintPath(mark)}${closing}`;
  });
}
