import { invalid } from '#platform/errors';
import type { Input, Writing } from '#platform/features/index';
import { requireBook } from './book-queries';

export async function saveProgress(
  change: Writing,
  { params, body: { lastPage, ...body } }: Input<'PUT /books/:id/progress'>,
) {
  const { db, actor, now } = change;
  const { id: bookId, pageCount } = await requireBook(change, params.id);
  if (lastPage > pageCount) throw invalid('lastPage', `The book ends at page ${pageCount}`);

  // A phone that read offline reports late, and one with a fast clock must not win for ever.
  const updatedAt = Math.min(body.updatedAt ?? now, now);
  await db
    .insertInto('readingProgress')
    .values({ bookId, userId: actor.id, lastPage, updatedAt })
    .onConflict((existing) =>
      existing
        .columns(['companyId', 'bookId', 'userId'])
        .doUpdateSet({ lastPage, updatedAt })
        .where('readingProgress.updatedAt', '<=', updatedAt),
    )
    .execute();

  return (await requireBook(change, bookId)).progress!;
}
