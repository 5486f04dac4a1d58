import { type RefObject, useContext, useState } from 'react';
import { Keyboard, type ViewInstance } from 'react-native';

import { ColumnViewport } from '@/components/Column';

import { edgeScroll, placeAt } from './dragGeometry';

type Drag = { from: number; to: number; height: number };

/** A row that has been picked up. */
export type HeldRow = {
  /** Once a frame, with how far the finger has gone and the time since the last. `top` is within the table. */
  follow(travel: number, ms: number): { top: number; to: number };
  release(dropped: boolean): void;
};

/** A drag through the table whose first `count` children are its rows. */
export function useRowDrag(
  table: RefObject<ViewInstance | null>,
  count: number,
  onMove: (from: number, to: number) => void,
) {
  const viewport = useContext(ColumnViewport);
  const [drag, setDrag] = useState<Drag>();

  /** `y` is within the table. */
  function pickUp(y: number): HeldRow | undefined {
    const view = table.current;
    if (!view) return undefined;
    const origin = view.getBoundingClientRect().top;
    const rows = [...view.children].slice(0, count).map((child) => {
      const { top, bottom } = child.getBoundingClientRect();
      return { top: top - origin, bottom: bottom - origin };
    });
    const from = rows.findIndex(({ bottom }) => y < bottom);
    const held = rows[from];
    const end = rows.at(-1)?.bottom ?? 0;
    if (!held) return undefined;

    const height = held.bottom - held.top;
    let to = from;
    // The keyboard would hide the lower edge.
    Keyboard.dismiss();
    setDrag({ from, to, height });
    return {
      follow(travel, ms) {
        const scrolled = origin - view.getBoundingClientRect().top;
        const top = Math.min(Math.max(held.top + travel + scrolled, 0), end - height);
        const step = edgeScroll(viewport.edges(), origin + y + travel, ms);
        if (step < 0 ? top > 0 : step > 0 && top < end - height) viewport.scrollBy(step);
        const place = placeAt(rows, from, top);
        if (place !== to) setDrag({ from, to: place, height });
        to = place;
        return { top, to };
      },
      release(dropped) {
        setDrag(undefined);
        if (dropped && to !== from) onMove(from, to);
      },
    };
  }

  return { drag, pickUp };
}
