import { randomUUID } from 'node:crypto';

import type { FilePrintOptions, PrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import { codedError } from './codedError';
import { disk, pathOf, uriOf } from './disk';
import { SystemDialog } from './systemDialog';

/** The hidden web view that makes the PDF. `cancel` stands for a renderer that writes nothing. */
export const pdfRenderer = new SystemDialog<FilePrintOptions>();
export const printDialog = new SystemDialog<PrintOptions & { path: string }>();

export const expoPrint = {
  Orientation: { portrait: 'portrait', landscape: 'landscape' },

  /** The "PDF" is a header followed by the HTML, so that a test can look for text in it. */
  async printToFileAsync(options: FilePrintOptions) {
    const answer = await pdfRenderer.open(options);
    if (answer === 'fail') throw codedError('ERR_PDF_NOT_RENDERED', 'Error occurred while printing to PDF');
    const path = `/cache/Print/${randomUUID()}.pdf`;
    // Android makes the file first. Neither platform says why writing failed.
    if (Platform.OS === 'android') disk.write(path, '');
    if (disk.full) throw codedError('ERR_PDF_SAVING', 'Error occurred while saving the PDF');
    disk.write(path, answer === 'cancel' ? '' : `%PDF-1.4\n${options.html}`);
    return { uri: uriOf(path), numberOfPages: 1 };
  },

  async printAsync(options: PrintOptions) {
    const path = pathOf(options.uri ?? '');
    if (!disk.bytes(path)) throw codedError('ERR_INVALID_URL', 'The specified url is not valid for printing');
    if (Platform.OS === 'android') {
      if (printDialog.answer === 'fail') throw codedError('ERR_UNEXPECTED_PRINT', 'Could not print the file');
      // It resolves once the dialog is asked for, whatever the user then does.
      void printDialog.open({ ...options, path });
      return;
    }
    if (printDialog.isOpen) throw new Error('Another print request is already in progress');
    const answer = await printDialog.open({ ...options, path });
    if (answer === 'cancel') throw codedError('ERR_PRINT_INCOMPLETE', 'Printing did not complete');
    if (answer === 'fail') throw codedError('ERR_PRINTING_JOB_FAILED', 'Printing job encountered an error');
  },
};
