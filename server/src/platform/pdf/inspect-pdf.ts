import { MAX_PDF_PAGES } from '@allone/domain/media';
import { limitAsync } from 'es-toolkit';
import { unusableFile } from '../media';
import { openPdf } from './open-pdf';

/** Readers accept this much before a PDF's first line. */
const HEADER_WINDOW = 1024;
const AT_ONCE = 2;

const damaged = () =>
  unusableFile('pdf_damaged', 'This PDF is damaged. Save or export it again, and upload the copy');

/** Refuses, with the reason, a file that could not be shown later. */
export async function inspectPdf(bytes: Buffer) {
  if (!bytes.subarray(0, HEADER_WINDOW).includes('%PDF-')) {
    throw unusableFile('not_pdf', 'This file is not a PDF. Save it as a PDF, and upload that');
  }
  // pdfium would open a file that was cut short, and silently show less of it.
  if (bytes.lastIndexOf('%%EOF') < bytes.lastIndexOf('endobj')) throw damaged();
  return { pageCount: await countPages(bytes) };
}

const countPages = limitAsync(async (bytes: Buffer) => {
  const pdf = openPdf(bytes);
  try {
    const pageCount = await pdf.pageCount().catch(refuseUnreadable);
    if (pageCount > MAX_PDF_PAGES) {
      const limit = MAX_PDF_PAGES.toLocaleString('en');
      throw unusableFile('pdf_too_long', `This PDF has over ${limit} pages. Split it into parts`);
    }
    if (pageCount < 1 || !(await pdf.allPagesLoad().catch(refuseUnreadable))) throw damaged();
    return pageCount;
  } finally {
    await pdf.close();
  }
}, AT_ONCE);

function refuseUnreadable(error: NodeJS.ErrnoException): never {
  // Node's own errors, such as a thread that cannot start, are not the file's fault.
  if (error.code?.startsWith('ERR_')) throw error;
  // The library tells its failures apart only by their messages.
  if (!/password|security/i.test(error.message)) throw damaged();
  throw unusableFile('pdf_locked', 'This PDF needs a password. Save a copy without one');
}
