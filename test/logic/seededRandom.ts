import * as fc from 'fast-check';

const STEPS = 1_000_000;

/** Numbers from 0 to below 1, the same for the same seed. */
export function seededRandom(seed: number): () => number {
  const draws = fc.sample(fc.noBias(fc.infiniteStream(fc.nat(STEPS - 1), { noHistory: true })), {
    seed,
    numRuns: 1,
  })[0]!;
  return () => draws.next().value / STEPS;
}
