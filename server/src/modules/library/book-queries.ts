import { toIso } from '@allone/domain/calendar';
import { maySeeBook, type Book, type ShelvedBook } from '@allone/domain/library';
import { mediaUrl } from '@allone/domain/media';
import { pick } from 'es-toolkit';
import type { InferResult } from 'kysely';
import { wholeList, type Db } from '#platform/database/index';
import { notFound } from '#platform/errors';
import type { Reading } from '#platform/features/index';

const selectBooks = ({ db, actor }: Reading) =>
  db
    .selectFrom('books')
    .leftJoin('bookPages as cover', (join) =>
      join.onRef('cover.bookId', '=', 'books.id').on('cover.number', '=', 1),
    )
    .leftJoin('readingProgress as progress', (join) =>
      join.onRef('progress.bookId', '=', 'books.id').on('progress.userId', '=', actor.id),
    )
    .selectAll('books')
    .select(['cover.mediaKey as coverKey', 'progress.lastPage', 'progress.updatedAt']);

type BookRow = InferResult<ReturnType<typeof selectBooks>>[number];

function presentBook(row: BookRow, userId: string): ShelvedBook {
  const { id: bookId, lastPage, updatedAt } = row;
  return {
    ...pick(row, ['id', 'companyId', 'title', 'departmentIds', 'status', 'failure']),
    ...pick(row, ['pageCount', 'readyPages']),
    coverUrl: mediaUrl(row.coverKey),
    progress: lastPage === null ? null : { userId, bookId, lastPage, updatedAt: toIso(updatedAt!) },
  };
}

export async function listBooks(context: Reading) {
  const { actor } = context;
  const rows = await selectBooks(context)
    .orderBy('books.createdAt', 'desc')
    .orderBy('books.id', 'desc')
    .execute();
  return wholeList(
    rows.filter((row) => maySeeBook(actor, row)).map((row) => presentBook(row, actor.id)),
  );
}

/** A book that is not for the actor is a 404, as if it did not exist. */
export async function requireBook(context: Reading, id: string) {
  const row = await selectBooks(context).where('books.id', '=', id).executeTakeFirst();
  if (!row || !maySeeBook(context.actor, row)) throw notFound('Book');
  return presentBook(row, context.actor.id);
}

export function pagesOf(db: Db, bookId: string) {
  return db
    .selectFrom('bookPages')
    .select(['number', 'mediaKey'])
    .where('bookId', '=', bookId)
    .orderBy('number')
    .execute();
}

export async function getBook(context: Reading, id: string): Promise<Book> {
  const book = await requireBook(context, id);
  const pages = book.status === 'ready' ? await pagesOf(context.db, id) : [];
  return { ...book, pageUrls: pages.map((page) => mediaUrl(page.mediaKey)) };
}
