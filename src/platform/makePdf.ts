// The browser's PDF writer, loaded as a chunk of its own. No phone bundle includes it.
import { paintPdf } from '@/lib/pdf/paintPdf';
import type { Fonts, Layout } from '@/types/marks';

import { drawSystemText } from './drawSystemText';

/** Less than a frame. */
const STRETCH_MS = 12;

/** A message, because a hidden tab's timers fire only once a second. */
function nextTask(): Promise<void> {
  const { port1, port2 } = new MessageChannel();
  return new Promise((resolve) => {
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
}

export function makePdf(layout: Layout, fonts: Fonts) {
  let due = performance.now() + STRETCH_MS;
  async function pause() {
    await nextTask();
    due = performance.now() + STRETCH_MS;
  }
  return paintPdf(layout, fonts, {
    drawSystemText,
    yieldIfBusy: () => (performance.now() > due ? pause() : undefined),
  });
}
