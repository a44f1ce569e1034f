import type { Book } from '@allone/domain/library';
import { chunk, partition, uniq } from 'es-toolkit';

import { forgetMedia, keepMedia } from '@/features/media';
import { canKeepCopies } from '@/platform/device/files/copies';
import { createAccountStore } from '@/platform/session';

const MAX_KEPT = 20;
/** Few enough to leave room for the page that is being read. */
const PAGES_AT_ONCE = 4;

/** The books that this phone keeps for offline reading, the last opened first. */
export const useKeptBooks = createAccountStore('kept-books', { books: [] as Book[] });

const isKept = (id: string) => useKeptBooks.getState().books.some((book) => book.id === id);
const downloading = new Set<string>();

/** Downloads the pages that are missing. If that breaks off, the next call goes on from there. */
export async function keepBook(book: Book) {
  if (!canKeepCopies || book.status !== 'ready') return;
  const others = useKeptBooks.getState().books.filter(({ id }) => id !== book.id);
  useKeptBooks.setState({ books: [book, ...others] });
  dropBooks(others.slice(MAX_KEPT - 1).map(({ id }) => id));

  if (downloading.has(book.id)) return;
  downloading.add(book.id);
  try {
    for (const urls of chunk(book.pageUrls, PAGES_AT_ONCE)) {
      await Promise.all(uniq(urls).map(keepMedia));
      if (!isKept(book.id)) return forgetMedia(urls);
    }
  } catch {
    // The reader shows which pages are missing, and offers to try again.
  } finally {
    downloading.delete(book.id);
  }
}

export function dropBooks(ids: string[]) {
  const [dropped, books] = partition(useKeptBooks.getState().books, ({ id }) => ids.includes(id));
  if (dropped.length === 0) return;
  useKeptBooks.setState({ books });
  forgetMedia(dropped.flatMap((book) => book.pageUrls));
}

export function patchKeptBook(id: string, patch: Partial<Book>) {
  if (!isKept(id)) return;
  useKeptBooks.setState(({ books }) => ({
    books: books.map((book) => (book.id === id ? { ...book, ...patch } : book)),
  }));
}
