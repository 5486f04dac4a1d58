/** Where a row, or the column that scrolls, begins and ends. */
type Span = { top: number; bottom: number };

// How near an edge the column begins to scroll, and how fast it goes at the edge itself.
const EDGE = 72;
const POINTS_PER_MS = 1.2;

/** The place that a row takes when its top is dragged to `top`: it passes another at that one's middle. */
export function placeAt(rows: readonly Span[], from: number, top: number): number {
  const held = rows[from];
  const bottom = held ? top + held.bottom - held.top : top;
  return rows.filter((row, at) => at !== from && (row.top + row.bottom) / 2 < (at < from ? top : bottom))
    .length;
}

/** How far to scroll in this much time, with a finger at `y`. Negative is up. */
export function edgeScroll(viewport: Span, y: number, ms: number): number {
  const depth = (beyond: number) => Math.min(Math.max(beyond / EDGE, 0), 1);
  return (depth(y - viewport.bottom + EDGE) - depth(viewport.top + EDGE - y)) * POINTS_PER_MS * ms;
}

/** How far a row gives way to one of this height that is on its way from `from` to `to`. */
export function shiftOf(row: number, { from, to, height }: { from: number; to: number; height: number }) {
  if (row > from && row <= to) return -height;
  return row < from && row >= to ? height : 0;
}
