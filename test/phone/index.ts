export { disk } from './disk';
export { folderPicker } from './fileSystem';
export { photoLibrary, photoPicker } from './photos';
export { pdfRenderer, printDialog } from './print';
export { shareSheet } from './sharing';
