import { chunk, difference, range } from 'es-toolkit';
import { prepareBitmap, readMedia, storeMedia } from '#modules/media/index';
import { lockRows, type Row } from '#platform/database/index';
import { Refusal } from '#platform/errors';
import type { Change, Unattended } from '#platform/features/index';
import { unusableFile } from '#platform/media/index';
import { openPdf, type Pdf } from '#platform/pdf/index';
import { pagesOf } from './book-queries';

/** Sharp on a phone at double zoom. */
const PAGE_SIDE = 2000;
/** The pages between two commits, and so between two reports of progress. */
const PAGES_PER_STEP = 10;

type Page = Pick<Row<'bookPages'>, 'number' | 'mediaKey'>;

/** Draws the pages that a book still lacks. It can be stopped, resumed, or run twice at once. */
export async function drawPages(context: Unattended, bookId: string, stop?: AbortSignal) {
  const { db } = context;
  const book = await db.selectFrom('books').selectAll().where('id', '=', bookId).executeTakeFirst();
  if (!book?.pdfKey || stop?.aborted) return;
  const drawn = (await pagesOf(db, bookId)).map((page) => page.number);
  const missing = difference(range(1, book.pageCount + 1), drawn);

  const pdf = openPdf((await readMedia(context, book.pdfKey)) ?? Buffer.alloc(0));
  try {
    for (const numbers of chunk(missing, PAGES_PER_STEP)) {
      const pages = await drawSome(context, book.createdBy, pdf, numbers);
      const wanted = await context.write((change) => addPages(change, bookId, pages));
      if (!wanted || stop?.aborted) return;
    }
  } catch (error) {
    // Anything else, such as a store that is down, passes and is tried again.
    if (!(error instanceof Refusal)) throw error;
    await context.write((change) => giveUp(change, bookId, error.message));
  } finally {
    await pdf.close();
  }
}

/** The next page is drawn while the last ones are encoded and stored. */
async function drawSome(context: Unattended, ownerId: string, pdf: Pdf, numbers: number[]) {
  const storing: Promise<Page>[] = [];
  try {
    for (const number of numbers) {
      const bitmap = await pdf.render(number - 1, PAGE_SIDE).catch(() => {
        throw unusableFile(
          'pdf_damaged',
          `Page ${number} could not be drawn. Export the PDF again`,
        );
      });
      // Only the cover is ever shown small.
      const encoded = prepareBitmap(`page-${number}`, bitmap, { thumbnail: number === 1 });
      const stored = encoded.then((image) => storeMedia(context, ownerId, image));
      storing.push(stored.then(({ key }) => ({ number, mediaKey: key })));
      // Its failure is reported below. Waiting here bounds the bitmaps in memory.
      storing.at(-1)?.catch(() => {});
      await storing.at(-3);
    }
  } finally {
    await Promise.allSettled(storing);
  }
  return Promise.all(storing);
}

/** Resolves to whether more pages are wanted. */
async function addPages(change: Change, bookId: string, pages: Page[]) {
  const { db, now } = change;
  await lockRows(db, 'books', [bookId]);
  const book = await db.selectFrom('books').selectAll().where('id', '=', bookId).executeTakeFirst();
  if (book?.status !== 'preparing') return false;

  const added = await db
    .insertInto('bookPages')
    .values(pages.map((page) => ({ ...page, bookId })))
    .onConflict((existing) => existing.doNothing())
    .returning('number')
    .execute();
  const readyPages = book.readyPages + added.length;
  const finished = readyPages === book.pageCount;
  await db
    .updateTable('books')
    .set({ readyPages, workedAt: now, ...(finished && { status: 'ready', pdfKey: null }) })
    .where('id', '=', bookId)
    .execute();

  change.markStale(finished ? 'everyone' : 'administer', '/books');
  return !finished;
}

async function giveUp(change: Change, bookId: string, failure: string) {
  await change.db
    .updateTable('books')
    .set({ status: 'failed', failure, pdfKey: null })
    .where('id', '=', bookId)
    .where('status', '=', 'preparing')
    .execute();
  change.markStale('administer', '/books');
}
