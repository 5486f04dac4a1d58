import * as fc from 'fast-check';

/** Checks a property on the same cases in every run. `FUZZ_SEED` picks others. */
export const holds = <Case>(property: fc.IRawProperty<Case>, numRuns = 300) =>
  fc.assert(property, { seed: Number(process.env.FUZZ_SEED ?? 2027), numRuns });
