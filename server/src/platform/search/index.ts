import { searchTerms } from '@allone/domain/search';
import { difference } from 'es-toolkit';
import { perStatement, type Db } from '../database';

export { searchCondition, searchShelves } from './find-records';

export interface TextChange {
  /** What is searched together: `people`, `tasks`, or one conversation. */
  shelf: string;
  recordId: string;
  /** The text that was indexed until now, if any. */
  before?: string | null;
  /** Left out, the record leaves the index. */
  after?: string | null;
}

/** Brings the word index in line with records' texts. Doing it twice does no harm. */
export async function reindex(db: Db, changes: TextChange[]) {
  const added = [];
  for (const { shelf, recordId, before, after } of changes) {
    const terms = searchTerms(after ?? '');
    const dropped = before ? difference(searchTerms(before), terms) : [];
    if (dropped.length > 0) {
      await db
        .deleteFrom('searchTerms')
        .where('shelf', '=', shelf)
        .where('term', 'in', dropped)
        .where('recordId', '=', recordId)
        .execute();
    }
    for (const term of terms) added.push({ shelf, term, recordId });
  }

  for (const rows of perStatement(added)) {
    await db
      .insertInto('searchTerms')
      .values(rows)
      .onConflict((existing) => existing.doNothing())
      .execute();
  }
}
