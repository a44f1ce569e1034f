export { inspectPdf } from './inspect-pdf';
export { openPdf, type Bitmap, type Pdf } from './open-pdf';
export { writePdf, type PlainPage } from './write-pdf';
