import { queryTerms } from '@allone/domain/search';
import { sql, type SqlBool } from 'kysely';
import { prepare, type Db } from '../database';

const MAX_QUERY_TERMS = 8;
/** A word that begins more terms than this is not looked for under each of them. */
const MAX_COMPLETIONS = 8;

/** Sorts after any character that a term can hold. */
const AFTER_ALL = '\u{10ffff}';

/** A query of nothing but punctuation finds nothing. */
function startsIn(query: string) {
  const [first = AFTER_ALL, ...rest] = queryTerms(query).slice(0, MAX_QUERY_TERMS);
  return [first, ...rest] as const;
}

const entriesOn = (db: Db, shelves: string[]) =>
  db.selectFrom('searchTerms').where('shelf', 'in', shelves);

const beginningWith = (entries: ReturnType<typeof entriesOn>, start: string) =>
  entries.where('term', '>=', start).where('term', '<', start + AFTER_ALL);

/** A subquery of the `shelf` and `recordId` of each record that has every word of the query. */
export function searchShelves(db: Db, shelves: string[], query: string) {
  const having = (start: string) =>
    beginningWith(entriesOn(db, shelves), start).select(['shelf', 'recordId']);
  const [first, ...rest] = startsIn(query);
  return having(first).distinct().intersect(rest.map(having));
}

/** The same for one shelf, as in `where('id', 'in', idsMatching(db, 'people', query))`. */
export function idsMatching(db: Db, shelf: string, query: string) {
  return db.selectFrom(searchShelves(db, [shelf], query).as('found')).select('found.recordId');
}

const firstTerm = prepare((db, asked: { shelf: string; from: string; before: string }) =>
  db
    .selectFrom('searchTerms')
    .select('term')
    .where('shelf', '=', asked.shelf)
    .where('term', '>=', asked.from)
    .where('term', '<', asked.before)
    .orderBy('term')
    .limit(1),
);

/** The terms that begin so, found by skipping from one to the next. Null if there are many. */
async function completionsOf(db: Db, shelf: string, start: string) {
  const terms: string[] = [];
  for (let from = start; terms.length <= MAX_COMPLETIONS;) {
    const [next] = await firstTerm(db, { shelf, from, before: start + AFTER_ALL });
    if (!next) return terms;
    terms.push(next.term);
    // A space sorts before any character that a term can hold.
    from = `${next.term} `;
  }
  return null;
}

/**
 * For a shelf on which a word may have 100,000 records. The index lists a whole term's records in
 * order, so with the words completed, neither way of searching has to read them all.
 */
export async function searchLongShelf(db: Db, shelf: string, query: string) {
  const entries = entriesOn(db, [shelf]);
  async function wordFor(start: string) {
    const terms = await completionsOf(db, shelf, start);
    const own = terms ? entries.where('term', 'in', terms) : beginningWith(entries, start);
    return { ids: own.select('recordId'), isWhole: terms !== null };
  }
  const [first, ...rest] = startsIn(query);
  const words = [await wordFor(first), ...(await Promise.all(rest.map(wordFor)))] as const;

  return {
    /** The matching ids, or null if there are more than that many. */
    async idsUpTo(most: number) {
      const [{ ids }, ...others] = words;
      const all = ids.distinct().intersect(others.map((other) => other.ids));
      const rows = await all
        .orderBy('recordId')
        .limit(most + 1)
        .execute();
      return rows.length > most ? null : rows.map(({ recordId }) => recordId);
    },

    /** Tests the record whose id is in that column by itself. Null if a word is too open for that. */
    testOf(column: string) {
      if (!words.every(({ isWhole }) => isWhole)) return null;
      // Given `exists`, a planner would start from the word's records and sort them all.
      const tests = words.map(
        ({ ids }) =>
          sql`${ids.where('recordId', '=', sql.ref<string>(column)).limit(1)} is not null`,
      );
      return sql<SqlBool>`${sql.join(tests, sql` and `)}`;
    },
  };
}
