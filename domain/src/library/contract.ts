import { z } from 'zod';
import { uploadReference } from '../media/contract';
import { id, instant, instantInput, listOf, requiredText, type RouteTable } from '../wire';
import { MAX_BOOK_PAGES } from './rules';

export const readingProgress = z.object({
  userId: id,
  bookId: id,
  /** Counted from 1. */
  lastPage: z.number(),
  updatedAt: instant,
});
export type ReadingProgress = z.infer<typeof readingProgress>;

export const shelvedBook = z.object({
  id,
  companyId: id,
  title: z.string(),
  /** The first page. Null until that has been drawn. */
  coverUrl: z.string().nullable(),
  /** Empty means everyone. */
  departmentIds: z.array(id),
  /** A book made from a PDF is `preparing` while its pages are drawn. */
  status: z.enum(['preparing', 'ready', 'failed']),
  /** Why it failed, fit to show. */
  failure: z.string().nullable(),
  pageCount: z.number(),
  readyPages: z.number(),
  /** The caller's own. */
  progress: readingProgress.nullable(),
});
export type ShelvedBook = z.infer<typeof shelvedBook>;

/** `pageUrls` is empty until the book is ready. */
export const book = shelvedBook.extend({ pageUrls: z.array(z.string()) });
export type Book = z.infer<typeof book>;

export const bookFields = z.object({
  title: requiredText(120),
  departmentIds: z.array(id).max(500).optional(),
});

export const libraryRoutes = {
  'GET /books': {
    summary: 'List the books that one may read, newest first',
    reply: listOf(shelvedBook),
  },
  'GET /books/:id': { summary: 'One book, with its pages', reply: book },
  'POST /books': {
    summary: 'Make a book from uploaded page images, or from an uploaded PDF',
    access: 'administer',
    body: bookFields
      .extend({
        id: id.optional(),
        pageUrls: z.array(uploadReference).min(1).max(MAX_BOOK_PAGES).optional(),
        pdfUrl: uploadReference.optional(),
      })
      .refine(({ pageUrls, pdfUrl }) => !pageUrls !== !pdfUrl, {
        path: ['pageUrls'],
        message: 'Give either page images or a PDF',
      }),
    reply: book,
  },
  'PATCH /books/:id': {
    summary: 'Rename a book, or change who may read it',
    access: 'administer',
    body: bookFields.partial(),
    reply: book,
  },
  'DELETE /books/:id': { summary: 'Delete a book', access: 'administer' },
  'PUT /books/:id/progress': {
    summary: 'Remember the page. The latest reading wins, whichever device reports first',
    body: z.object({ lastPage: z.int().min(1), updatedAt: instantInput.optional() }),
    reply: readingProgress,
  },
} satisfies RouteTable;
