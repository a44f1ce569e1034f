import { parentPort, workerData } from 'node:worker_threads';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import type { PdfQuestion } from './open-pdf';

const opening = PDFiumLibrary.init().then((pdfium) =>
  pdfium.loadDocument(workerData as Uint8Array),
);

async function answer(question: PdfQuestion) {
  const document = await opening;
  if (question.ask === 'pageCount') return document.getPageCount();

  // A page that cannot be loaded has no size.
  if (question.ask === 'allPagesLoad') {
    return [...document.pages()].every((page) => page.getOriginalSize().originalWidth > 0);
  }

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

parentPort?.on('message', (question: PdfQuestion) => {
  void answer(question).then((result) => {
    const handedOver = typeof result === 'object' ? [result.pixels.buffer as ArrayBuffer] : [];
    parentPort?.postMessage(result, handedOver);
  });
});
