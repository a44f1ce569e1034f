import { queryTerms, searchTerms } from '@allone/domain/search';
import { chunk, difference } from 'es-toolkit';
import type { Db } from '../database';

const MAX_QUERY_TERMS = 8;

/** Sorts after any character that a term can hold. */
const AFTER_ALL = '\u{10ffff}';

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

  for (const rows of chunk(added, 500)) {
    await db
      .insertInto('searchTerms')
      .values(rows)
      .onConflict((existing) => existing.doNothing())
      .execute();
  }
}

/** A subquery of the `shelf` and `recordId` of each record that has every word of the query. */
export function searchShelves(db: Db, shelves: string[], query: string) {
  const beginningWith = (start: string) =>
    db
      .selectFrom('searchTerms')
      .select(['shelf', 'recordId'])
      .where('shelf', 'in', shelves)
      .where('term', '>=', start)
      .where('term', '<', start + AFTER_ALL);

  // A query of nothing but punctuation finds nothing.
  const [first = AFTER_ALL, ...rest] = queryTerms(query).slice(0, MAX_QUERY_TERMS);
  return beginningWith(first).distinct().intersect(rest.map(beginningWith));
}

/** The same for one shelf, as in `where('id', 'in', idsMatching(db, 'people', query))`. */
export function idsMatching(db: Db, shelf: string, query: string) {
  return db.selectFrom(searchShelves(db, [shelf], query).as('found')).select('found.recordId');
}
