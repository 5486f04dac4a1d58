import type { Layout } from '@/lib/page/marks';
import type { Exporter, ExportJob, ExportOutcome } from '@/types/ports';

import { discardLastPrint, printInBrowser } from './printInBrowser';

const PDF = { type: 'application/pdf' };
/** Safari reads a download's address only once the user has allowed it. */
const DOWNLOAD_LIFE_MS = 60_000;
/** The pages get on screen first. */
const WARM_UP_DELAY_MS = 200;

const loadWriter = () => import('./makePdf');

/** For as long as their pages are on show, so that a second tap is answered at once. */
const made = new WeakMap<Layout, Uint8Array<ArrayBuffer>>();

async function pdfOf({ layout, fonts, fileName }: ExportJob): Promise<File> {
  const bytes = made.get(layout) ?? (await (await loadWriter()).makePdf(layout, fonts));
  made.set(layout, bytes);
  return new File([bytes], fileName, PDF);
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

  // A writer that fails to load is asked for again at the tap, which reports it.
  warmUp: () => void setTimeout(() => loadWriter().catch(() => undefined), WARM_UP_DELAY_MS),

  async run(action, job, onPresented) {
    if (action === 'print') return printInBrowser(job, onPresented);
    const file = await pdfOf(job);
    onPresented();
    return action === 'share' ? share(file) : download(file);
  },

  forget: async (documentId) => discardLastPrint(documentId),
  sweep: async () => discardLastPrint(),
};
