import { ImageError } from '@/lib/errors';

import { evenLight } from './evenLight';
import { findMark } from './findMark';
import { inkMapOf } from './inkMap';
import { liftInk } from './liftInk';
import { longestSideOf, type Photo, type Pixels, rescaled, shrunkTo } from './pixels';

/** 20 mm at 600 dpi. */
export const SEAL_SIDE = 480;
const OVERVIEW_SIDE = 640;
/** Bare paper around the mark, as a share of it, from which the close look learns the paper's colour. */
const SURROUND = 0.12;
/** A picture with more transparent pixels than this share has been cut out already. */
const CUT_OUT_ALREADY = 0.02;

function transparentShareOf({ data }: Pixels): number {
  let count = 0;
  for (let at = 3; at < data.length; at += 4) if (data[at]! < 128) count++;
  return count / (data.length / 4);
}

/**
 * A photographed seal as ink alone, cropped to the mark. The mark is found in a small overview and then read
 * again from the original, so that one that is small in the frame stays sharp.
 */
export async function cutOutSeal(photo: Photo): Promise<Pixels> {
  const whole = { x: 0, y: 0, width: photo.width, height: photo.height };
  const overview = await photo.read(whole, shrunkTo(OVERVIEW_SIDE, photo));
  const transparent = transparentShareOf(overview);
  if (transparent === 1) throw new ImageError('noMark');
  if (transparent > CUT_OUT_ALREADY) return photo.read(whole, shrunkTo(SEAL_SIDE, photo));

  const lit = evenLight(overview);
  const red = findMark(inkMapOf(lit, 'red'), true);
  const found = red ?? findMark(inkMapOf(lit, 'any'), false);
  if (!found) throw new ImageError('noMark');

  const mark = rescaled(found, overview, photo, 1);
  const part = rescaled(mark, photo, photo, longestSideOf(mark) * SURROUND);
  const side = (SEAL_SIDE * longestSideOf(part)) / longestSideOf(mark);
  const close = await photo.read(part, shrunkTo(side, part));
  const box = rescaled({ ...mark, x: mark.x - part.x, y: mark.y - part.y }, part, close);
  return liftInk(evenLight(close), box, red ? 'red' : 'any');
}
