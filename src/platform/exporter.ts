import type { File } from 'expo-file-system';
import { Orientation, printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { StorageError } from '@/lib/errors';
import type { ExportAction } from '@/types/document';
import type { Exporter, ExportJob, ExportOutcome } from '@/types/ports';

import { failedOnFullDisk } from './diskFull';
import { cachePdf, emptyCache, removeIdlePdfs } from './pdfCache';
import { renderPdf } from './renderPdf';
import { saveToFolder } from './saveToFolder';
import { unlessCancelled } from './unlessCancelled';

const onAndroid = Platform.OS === 'android';

const dialogs: Record<ExportAction, (pdf: File, job: ExportJob) => Promise<ExportOutcome>> = {
  file: (pdf, job) => saveToFolder(pdf, job.fileName),

  async share(pdf, { anchor }) {
    await shareAsync(pdf.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', anchor });
    // Both platforms resolve alike whether the user sent the file or closed the sheet.
    return 'unknown';
  },

  async print(pdf, { landscape }) {
    const orientation = landscape ? Orientation.landscape : Orientation.portrait;
    // Android resolves as soon as it has asked for the dialog.
    const outcome = onAndroid ? 'unknown' : 'done';
    const printing = printAsync({ uri: pdf.uri, orientation }).then((): ExportOutcome => outcome);
    return (await unlessCancelled(printing)) ?? 'cancelled';
  },
};

async function present(action: ExportAction, job: ExportJob, onPresented: () => void) {
  const pdf = await cachePdf(await renderPdf(job), job);
  let stillRead = false;
  try {
    onPresented();
    const outcome = await dialogs[action](pdf.file, job);
    // Android's print service and share targets open the file after the call has resolved.
    stillRead = onAndroid && outcome === 'unknown';
    return outcome;
  } finally {
    if (!stillRead) pdf.release();
  }
}

export const exporter: Exporter = {
  actions: ['file', 'share', 'print'],
  saveHint: onAndroid
    ? '다운로드 폴더 자체는 선택할 수 없습니다. 그 안의 폴더나 문서 폴더를 선택해 주십시오.'
    : null,

  async run(action, job, onPresented) {
    try {
      return await present(action, job, onPresented);
    } catch (error) {
      // A native message quotes the file name, which holds the title, so it goes no further.
      throw failedOnFullDisk(error) ? new StorageError('diskFull') : new Error('The export failed');
    }
  },

  forget: async (documentId) => removeIdlePdfs(documentId),
  sweep: async () => emptyCache(),
};
