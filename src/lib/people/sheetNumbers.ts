const LAST_FIGURES = /\d+(?=\D*$)/;

/** `count` numbers that begin with the typed one: 2027-009, 2027-010. One with no figures gets some: 가-1, 가-2. */
export function sheetNumbers(first: string, count: number): string[] {
  if (first === '') return [];
  if (count <= 1) return [first];
  const start = LAST_FIGURES.test(first) ? first : `${first}-1`;
  return Array.from({ length: count }, (_, step) =>
    start.replace(LAST_FIGURES, (figures) =>
      String(BigInt(figures) + BigInt(step)).padStart(figures.length, '0'),
    ),
  );
}
