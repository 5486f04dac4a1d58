import type { Page } from '@playwright/test';

/** A red ring on a transparent ground, as a PNG. */
export async function drawSeal(page: Page, width = 600, height = width): Promise<Buffer> {
  const uri = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pen = canvas.getContext('2d')!;
      Object.assign(pen, { strokeStyle: '#d21f26', lineWidth: size.height / 16 });
      pen.arc(size.width / 2, size.height / 2, size.height * 0.44, 0, 2 * Math.PI);
      pen.stroke();
      return canvas.toDataURL();
    },
    { width, height },
  );
  return Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64');
}
