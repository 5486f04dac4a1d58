import * as fc from 'fast-check';

/** Checks a property on the same cases in every run. `FUZZ_SEED` picks others. */
export function holds<Case>(property: fc.IAsyncProperty<Case>, numRuns?: number): Promise<void>;
export function holds<Case>(property: fc.IProperty<Case>, numRuns?: number): void;
export function holds<Case>(property: fc.IRawProperty<Case>, numRuns = 300) {
  return fc.assert(property, { seed: Number(process.env.FUZZ_SEED ?? 2027), numRuns });
}
