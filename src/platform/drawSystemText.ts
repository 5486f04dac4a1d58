import type { SystemText } from '@/lib/pdf/paintText';

/** Draws in a browser as the preview does. Scripts send it to a browser, so it uses nothing from outside. */
export async function drawSystemText({ text, size, bold, color, width, above, below, beside }: SystemText) {
  // 384 dots to the inch.
  const scale = 4;
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.round((width + 2 * beside) * scale),
    height: (above + below) * scale,
    lang: 'ko',
  });
  const pen = canvas.getContext('2d', { willReadFrequently: true });
  if (!pen) throw new Error('There is no canvas');
  // Set large, not scaled up, so that emoji, which are bitmaps, stay sharp.
  pen.font = `${bold ? 700 : 400} ${size * scale}px sans-serif`;
  pen.fillStyle = color;
  pen.translate(beside * scale, above * scale);
  pen.scale((width * scale) / (pen.measureText(text).width || 1), 1);
  pen.fillText(text, 0, 0);
  return canvas.toDataURL();
}
