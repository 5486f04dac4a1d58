import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { housekeeping } from '@/lib/errors';
import { createTaskQueue } from '@/lib/taskQueue';
import type { ExportJob } from '@/types/ports';

import { removeIfPresent } from './removeIfPresent';

/** A4 in whole points. Without a size, both platforms make US Letter. */
const a4 = { short: 595, long: 842 };
/** Neither platform notices a dead renderer. */
const RENDER_TIMEOUT_MS = 30_000;

async function printToFile({ html, landscape }: ExportJob): Promise<File> {
  const { uri } = await printToFileAsync({
    html,
    width: landscape ? a4.long : a4.short,
    height: landscape ? a4.short : a4.long,
    // Otherwise Android applies the system's font scale to the paper.
    textZoom: 100,
  });
  const file = new File(uri);
  if (file.size > 0) return file;
  removeIfPresent(file);
  throw new Error('The PDF is empty');
}

function printToFileInTime(job: ExportJob): Promise<File> {
  return new Promise((resolve, reject) => {
    const printing = printToFile(job);
    const timer = setTimeout(() => {
      reject(new Error('The PDF took too long'));
      void housekeeping(printing.then(removeIfPresent));
    }, RENDER_TIMEOUT_MS);
    printing.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** One at a time, because parallel renders hang on Android. */
export const renderPdf = createTaskQueue()(printToFileInTime);
