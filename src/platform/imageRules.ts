import { randomUUID } from 'expo-crypto';

import { ImageError } from '@/types/errors';
import type { PictureKind } from '@/types/template';

export type PixelSize = { width: number; height: number };

export const imagesFolder = 'images';
export const jpegQuality = 0.8;

/** A seal is 20 mm at 600 dpi and keeps its transparency; a photo spans the page at about 200 dpi. */
export const imageEncodings = {
  seal: { longestSide: 480, format: 'png' },
  photo: { longestSide: 1400, format: 'jpeg' },
} as const satisfies Record<PictureKind, unknown>;

/** Decoding takes four bytes a pixel. This admits 48, 50 and 64 megapixel cameras, and no more. */
const mostPixels = 65_000_000;

/** Judged from the file's header, before any pixel is decoded. */
export function refuseOversized({ width, height }: PixelSize): void {
  if (width * height > mostPixels) throw new ImageError('tooLarge');
}

export function storedSize({ width, height }: PixelSize, kind: PictureKind): PixelSize {
  if (!(width > 0 && height > 0)) throw new ImageError('unreadable');
  const scale = Math.min(1, imageEncodings[kind].longestSide / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

export function newImageName(kind: PictureKind): string {
  return `${randomUUID()}.${imageEncodings[kind].format}`;
}

export function imageDataUri(name: string, base64: string): string {
  return `data:image/${name.slice(name.lastIndexOf('.') + 1)};base64,${base64}`;
}
