import path from 'node:path';

import { GlobalFonts, loadImage, Path2D, type SKRSContext2D as Context } from '@napi-rs/canvas';

import type { BoxMark, Mark, PathMark, PictureMark, TextMark } from '@/types/marks';

import { fontsFolder } from '../fonts/fontsFolder';

const registered = new Set<string>();

/** Each slice of a face is a family of its own here, named after its file. */
function familyOf(file: string): string {
  if (!registered.has(file) && !GlobalFonts.registerFromPath(path.join(fontsFolder, file), file))
    throw new Error(`${file} could not be loaded`);
  registered.add(file);
  return file;
}

/** A run outside the bundled faces is left out, so that no font of this computer shows. */
function paintText(context: Context, { runs, baseline, size, spacing, color }: TextMark) {
  context.fillStyle = color;
  context.letterSpacing = `${spacing}px`;
  for (const { text, x, file } of runs) {
    if (!file) continue;
    context.font = `${size}px "${familyOf(file)}"`;
    context.fillText(text, x, baseline);
  }
}

function paintBox(context: Context, { x, y, width, height, color, opacity }: BoxMark) {
  context.fillStyle = color;
  context.globalAlpha = opacity;
  context.fillRect(x, y, width, height);
}

function paintPath(context: Context, { d, transform, fill, stroke }: PathMark) {
  const outline = new Path2D(d);
  if (transform) context.transform(...transform);
  if (fill) {
    context.fillStyle = fill;
    context.fill(outline);
  }
  if (stroke) {
    context.strokeStyle = stroke.color;
    context.lineWidth = stroke.width;
    context.setLineDash(stroke.dash ?? []);
    context.stroke(outline);
  }
}

async function paintPicture(context: Context, { uri, blends, fit, x, y, width, height }: PictureMark) {
  const picture = await loadImage(uri);
  const scale = (fit === 'cover' ? Math.max : Math.min)(width / picture.width, height / picture.height);
  const across = picture.width * scale;
  const down = picture.height * scale;
  if (blends) context.globalCompositeOperation = 'multiply';
  context.beginPath();
  context.rect(x, y, width, height);
  context.clip();
  context.drawImage(
    picture,
    fit === 'left' ? x : x + (width - across) / 2,
    y + (height - down) / 2,
    across,
    down,
  );
}

export async function paintMarks(context: Context, marks: Mark[]) {
  for (const mark of marks) {
    context.save();
    if (mark.kind === 'text') paintText(context, mark);
    else if (mark.kind === 'box') paintBox(context, mark);
    else if (mark.kind === 'path') paintPath(context, mark);
    else await paintPicture(context, mark);
    context.restore();
  }
}
