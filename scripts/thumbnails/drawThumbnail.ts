import { createCanvas } from '@napi-rs/canvas';

import { theme } from '@/theme/theme';
import type { Layout } from '@/types/marks';

import { paintMarks } from './paintMarks';

const PIXELS_PER_POINT = 3;
const EDGE = 2;
const WEBP_QUALITY = 80;

/** The first sheet, upright or on its side, with its shadow, in the middle of a clear picture. */
export async function drawThumbnail(layout: Layout): Promise<Buffer> {
  const { width, height } = theme.size.thumbnail;
  const canvas = createCanvas(width * PIXELS_PER_POINT, height * PIXELS_PER_POINT);
  const context = canvas.getContext('2d');
  const margin = (layout.landscape ? 5 : 9) * PIXELS_PER_POINT;
  const scale = Math.min(
    (canvas.width - 2 * margin) / layout.width,
    (canvas.height - 2 * margin) / layout.height,
  );
  const across = Math.round(layout.width * scale);
  const down = Math.round(layout.height * scale);
  const left = Math.round((canvas.width - across) / 2);
  const top = Math.round((canvas.height - down) / 2);

  context.save();
  context.shadowColor = 'rgba(23,34,27,0.18)';
  context.shadowBlur = 3 * PIXELS_PER_POINT;
  context.shadowOffsetY = PIXELS_PER_POINT;
  context.fillStyle = theme.color.desk;
  context.fillRect(left - EDGE, top - EDGE, across + 2 * EDGE, down + 2 * EDGE);
  context.restore();

  const sheet = createCanvas(across, down);
  const paper = sheet.getContext('2d');
  paper.fillStyle = theme.color.card;
  paper.fillRect(0, 0, across, down);
  paper.scale(scale, scale);
  await paintMarks(paper, layout.sheets[0] ?? []);
  context.drawImage(sheet, left, top);
  // Lines thinner than a pixel come out pale, so the sheet is printed twice.
  context.globalCompositeOperation = 'multiply';
  context.drawImage(sheet, left, top);
  return canvas.encode('webp', WEBP_QUALITY);
}
