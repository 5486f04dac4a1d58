import type { Photo, PixelBox, Pixels, PixelSize } from '@/lib/seal/pixels';

type Colour = [red: number, green: number, blue: number];

/** A made-up photograph of a round seal. Lengths are shares of the picture's shorter side. */
export type Scene = {
  /** Null for bare paper. */
  ink?: Colour | null;
  paper?: Colour;
  diameter?: number;
  /** As shares of the width and the height. */
  centre?: [x: number, y: number];
  /** Radians. */
  turn?: number;
  /** The share of the light that a shadow over the right half takes. */
  shadow?: number;
  /** What shows around the paper. */
  desk?: Colour;
  ruled?: boolean;
  /** Out of 255. */
  grain?: number;
  /** The paper is transparent. */
  cutOut?: boolean;
};

// Looked up once, not for each pixel.
const { abs, floor, hypot, max, min } = Math;

const RED_INK: Colour = [205, 45, 50];

const isOnBar = (place: number) => abs(place) < 0.06 || abs(place) > 0.44;

/** A ring around a 田, in a circle of radius 1. */
function isInked(x: number, y: number): boolean {
  const radius = hypot(x, y);
  if (radius > 0.88) return radius <= 1;
  return max(abs(x), abs(y)) < 0.56 && (isOnBar(x) || isOnBar(y));
}

/** Draws only what is read, so a 12-megapixel photograph costs no more than a small one. */
export function drawScene(
  scene: Scene,
  whole: PixelSize,
  part: PixelBox,
  { width, height }: PixelSize,
): Pixels {
  const { ink = RED_INK, paper = [245, 243, 238], diameter = 0.5, centre = [0.5, 0.5], turn = 0 } = scene;
  const { shadow = 0, desk, ruled, grain = 0, cutOut } = scene;
  const radius = (diameter * min(whole.width, whole.height)) / 2;
  const cos = Math.cos(turn);
  const sin = Math.sin(turn);
  const data = new Uint8ClampedArray(width * height * 4);
  let seed = 1;
  for (let at = 0; at < width * height; at++) {
    const u = (part.x + (((at % width) + 0.5) * part.width) / width) / whole.width;
    const v = (part.y + ((floor(at / width) + 0.5) * part.height) / height) / whole.height;
    const x = ((u - centre[0]) * whole.width) / radius;
    const y = ((v - centre[1]) * whole.height) / radius;
    const inked = ink && isInked(x * cos + y * sin, y * cos - x * sin) ? ink : undefined;
    const ground = desk && (u + v * 0.1 < 0.12 || v > 0.95) ? desk : paper;
    const light = (1 - 0.15 * v) * (u > 0.52 ? 1 - shadow : 1) * (ruled && (v * 12) % 1 < 0.04 ? 0.4 : 1);
    for (let channel = 0; channel < 3; channel++) {
      seed = (seed * 48271) % 2147483647;
      const lit = (light * ground[channel]! * (inked?.[channel] ?? 255)) / 255;
      data[at * 4 + channel] = lit + grain * (seed / 2147483647 - 0.5);
    }
    data[at * 4 + 3] = cutOut && !inked ? 0 : 255;
  }
  return { width, height, data };
}

export const sealPhoto = (scene: Scene, whole: PixelSize = { width: 3024, height: 4032 }): Photo => ({
  ...whole,
  read: async (part, size) => drawScene(scene, whole, part, size),
});
