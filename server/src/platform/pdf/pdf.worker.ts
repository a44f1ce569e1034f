import { parentPort, workerData } from 'node:worker_threads';
import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';
import type { PdfQuestion } from './open-pdf';

const opening = PDFiumLibrary.init().then((pdfium) =>
  pdfium.loadDocument(workerData as Uint8Array),
);

async function answer(question: PdfQuestion) {
  const document = await opening;
  if (question.ask === 'pageCount') return document.getPageCount();

  if (question.ask === 'allPagesLoad') return allPagesLoad(document);

  const page = document.getPage(question.index);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = question.longSide / Math.max(originalWidth, originalHeight);
  const { width, height, data } = await page.render({
    width: Math.ceil(originalWidth * scale),
    height: Math.ceil(originalHeight * scale),
    renderFormFields: true,
    render: 'bitmap',
  });
  return { width, height, pixels: data };
}

async function allPagesLoad(document: PDFiumDocument) {
  for (const page of document.pages()) {
    // A page that cannot be loaded has no size.
    if (page.getOriginalSize().originalWidth === 0) return false;
    // The library frees a page only after drawing it, and drawing no pixels costs nothing.
    await page.render({ width: 0, height: 0 });
  }
  return true;
}

parentPort?.on('message', (question: PdfQuestion) => {
  void answer(question).then((result) => {
    const handedOver = typeof result === 'object' ? [result.pixels.buffer as ArrayBuffer] : [];
    parentPort?.postMessage(result, handedOver);
  });
});
