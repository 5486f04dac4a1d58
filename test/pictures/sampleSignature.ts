import type { Strokes } from '@/types/signature';

const curve = (at: (share: number) => [number, number]) =>
  Array.from({ length: 41 }, (_, step) => at(step / 40));

/** Made-up loops with a flourish under them, within 260 × 120. */
export const sampleSignature: Strokes = [
  curve((t) => [50 + 170 * t - 22 * Math.sin(t * 25), 60 - (44 - 30 * t) * Math.cos(t * 25 + 3)]),
  curve((t) => [20 + 235 * t, 115 - 30 * t * t]),
];
