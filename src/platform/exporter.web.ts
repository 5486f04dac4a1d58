import type { Fonts, Layout } from '@/types/marks';
import type { Exporter, ExportOutcome } from '@/types/ports';

import { discardLastPrint, printInBrowser } from './printInBrowser';

const PDF = { type: 'application/pdf' };
/** Safari reads a download's address only once the user has allowed it. */
const DOWNLOAD_LIFE_MS = 60_000;
/** The pages get on screen first. */
const PREPARE_DELAY_MS = 200;

/** Kept for as long as their pages are. */
const pdfs = new WeakMap<Layout, Promise<Uint8Array<ArrayBuffer>>>();

function pdfOf(layout: Layout, fonts: Fonts) {
  const pdf = pdfs.get(layout) ?? import('./makePdf').then(({ makePdf }) => makePdf(layout, fonts));
  pdfs.set(layout, pdf);
  // One that failed is made anew at the next tap, which reports what happens then.
  pdf.catch(() => pdfs.delete(layout));
  return pdf;
}

function download(file: File): ExportOutcome {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LIFE_MS);
  return 'done';
}

async function share(file: File): Promise<ExportOutcome> {
  // A tap opens the sheet for a few seconds only.
  if (navigator.userActivation?.isActive === false) return 'needsTap';
  try {
    await navigator.share({ files: [file] });
    return 'done';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
    throw error;
  }
}

const sharesFiles = navigator.canShare?.({ files: [new File(['%PDF'], 'any.pdf', PDF)] });

export const exporter: Exporter = {
  actions: sharesFiles ? ['file', 'share', 'print'] : ['file', 'print'],
  saveHint: null,

  prepare(layout, fonts) {
    // Fetching and parsing happen off this thread, so they need not wait. A tap reports a failure.
    void Promise.allSettled([import('./makePdf')]);
    const timer = setTimeout(() => pdfOf(layout, fonts), PREPARE_DELAY_MS);
    return () => clearTimeout(timer);
  },

  async run(action, job, onPresented) {
    if (action === 'print') return printInBrowser(job, onPresented);
    const file = new File([await pdfOf(job.layout, job.fonts)], job.fileName, PDF);
    onPresented();
    return action === 'share' ? share(file) : download(file);
  },

  forget: async (documentId) => discardLastPrint(documentId),
  sweep: async () => discardLastPrint(),
};
