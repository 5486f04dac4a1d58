import { randomUUID } from 'expo-crypto';

import { ImageError } from '@/lib/errors';
import { SEAL_SIDE } from '@/lib/seal/cutOutSeal';
import { type PixelSize, shrunkTo } from '@/lib/seal/pixels';
import type { PictureKind } from '@/types/template';

export const imagesFolder = 'images';
export const jpegQuality = 0.8;

/** A seal and a logo keep their transparency; a photo spans the page at about 200 dpi. */
export const imageEncodings = {
  seal: { longestSide: SEAL_SIDE, format: 'png' },
  logo: { longestSide: 600, format: 'png' },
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
  return shrunkTo(imageEncodings[kind].longestSide, { width, height });
}

export function newImageName(kind: PictureKind): string {
  return `${randomUUID()}.${imageEncodings[kind].format}`;
}

export function imageDataUri(name: string, base64: string): string {
  return `data:image/${name.slice(name.lastIndexOf('.') + 1)};base64,${base64}`;
}
