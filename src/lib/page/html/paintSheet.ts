import type { BoxMark, Mark, PathMark, PictureMark } from '@/types/marks';

import { type Markup, markup } from './markup';
import { paintText } from './paintText';
import { sharedClass } from './sharedPictures';

const FITS = { left: ';object-position:left', cover: ';object-fit:cover' };

function paintPicture(
  { uri, name, blends, fit, x, y, width, height }: PictureMark,
  shared: string[],
): Markup {
  const source = shared.includes(uri)
    ? markup`class="${sharedClass(shared.indexOf(uri))}"`
    : markup`src="${uri}"`;
  return markup`<img alt="${name}" ${source} style="left:${x}px;top:${y}px;width:${width}px;height:${height}px${blends ? ';mix-blend-mode:multiply' : ''}${fit ? FITS[fit] : ''}">`;
}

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

/** What goes inside a sheet's element. Shapes that follow one another share a drawing, and so do the texts. */
export function paintSheet(marks: Mark[], sharedPictures: string[] = []): Markup {
  const figures = marks.filter((mark) => mark.kind !== 'text');
  const drawn = figures.map((mark, at) => {
    if (mark.kind === 'picture') return paintPicture(mark, sharedPictures);
    const opening = isShape(figures[at - 1]) ? '' : markup`<svg aria-hidden="true">`;
    const closing = isShape(figures[at + 1]) ? '' : markup`</svg>`;
    return markup`${opening}${mark.kind === 'box' ? paintBox(mark) : paintPath(mark)}${closing}`;
  });
  const lines = marks.filter((mark) => mark.kind === 'text').map(paintText);
  return markup`${drawn}<svg role="group">${lines}</svg>`;
}
