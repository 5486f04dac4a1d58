import type { ExportJob, ExportOutcome } from '@/types/ports';

import { loadFrameFonts } from './loadFrameFonts';

/** A phone's browser returns from `print()` at once and reads the frame later, so the frame stays. */
let lastPrint: { documentId: string; discard(): void } | null = null;

/** Of the one document, if given. */
export function discardLastPrint(documentId?: string): void {
  if (documentId && lastPrint?.documentId !== documentId) return;
  lastPrint?.discard();
  lastPrint = null;
}

function createPrintFrame(html: string): HTMLIFrameElement {
  const frame = document.createElement('iframe');
  // No `allow-scripts`. The app needs the same origin to call `print()`, and the dialog is a modal.
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.setAttribute('aria-hidden', 'true');
  frame.title = '인쇄할 문서';
  frame.tabIndex = -1;
  // A frame with `display: none` prints blank.
  frame.style.cssText = 'position:fixed;left:0;top:0;width:0;height:0;border:0';
  frame.srcdoc = html;
  return frame;
}

/** Browsers suggest a file name from the title: some from the frame's, others from the tab's. */
function borrowTabTitle(title: string): () => void {
  const previous = document.title;
  document.title = title;
  const borrowed = document.title;
  return () => {
    if (document.title === borrowed) document.title = previous;
  };
}

export async function printInBrowser(
  { documentId, html, fileName }: ExportJob,
  onPresented: () => void,
): Promise<ExportOutcome> {
  discardLastPrint();
  // The browser adds the extension itself.
  const title = fileName.replace(/\.pdf$/, '');
  const frame = createPrintFrame(html);
  const returnTabTitle = borrowTabTitle(title);
  const page = await new Promise<Window | null>((resolve, reject) => {
    lastPrint = {
      documentId,
      discard() {
        frame.remove();
        returnTabTitle();
        resolve(null);
      },
    };
    frame.onload = () => void loadFrameFonts(frame).then(() => resolve(frame.contentWindow), reject);
    document.body.append(frame);
  });
  if (!page) return 'cancelled';
  page.document.title = title;
  page.addEventListener('afterprint', returnTabTitle);
  onPresented();
  page.print();
  return 'unknown';
}
