import { queryTerms } from '@allone/domain/search';
import { expressionBuilder, sql } from 'kysely';
import { prepare, type Db } from '../database';

const MAX_QUERY_TERMS = 8;
/** A word that begins more terms than this is not looked for under each of them. */
const MAX_COMPLETIONS = 8;
/** Up to this many are looked up one by one. For more, walking the list in order is the short way. */
const FEW_MATCHES = 500;
/** With more than this a page fills early, so only the rows on the way to it are tested. */
const MOST_LISTED = 4000;

/** Sorts after any character that a term can hold. */
const AFTER_ALL = '\u{10ffff}';

const expression = expressionBuilder();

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

/** The index lists a whole term's records in order, so a completed word need not be read to its end. */
async function wordFor(db: Db, shelf: string, start: string) {
  const entries = entriesOn(db, [shelf]);
  const terms = await completionsOf(db, shelf, start);
  const own = terms ? entries.where('term', 'in', terms) : beginningWith(entries, start);
  return { ids: own.select('recordId'), isWhole: terms !== null };
}

type Word = Awaited<ReturnType<typeof wordFor>>;

const areWhole = (words: readonly Word[]) => words.every(({ isWhole }) => isWhole);

/** The ids of the records that have every word, or null if there are more than that many. */
async function idsUpTo(most: number, words: readonly [Word, ...Word[]]) {
  const [first, ...rest] = words;
  const rows = await first.ids
    .distinct()
    .intersect(rest.map(({ ids }) => ids))
    // In the index's own order the reading can stop early. Any other order means a sort.
    .$if(areWhole(words), (all) => all.orderBy('recordId'))
    .limit(most + 1)
    .execute();
  return rows.length > most ? null : rows.map(({ recordId }) => recordId);
}

interface Search {
  shelf: string;
  query: string;
  /** Such as `users.id`. */
  idColumn: string;
  /** What the list would read without the search: a few rows, one page of many, or all of them. */
  reads: 'few' | 'page' | 'all';
}

/**
 * A condition that narrows a list to the records with every word of the query. A word may have
 * 100,000 records, so its form depends on how many match and on what the list reads.
 */
export async function searchCondition(db: Db, { shelf, query, idColumn, reads }: Search) {
  const id = sql.ref<string>(idColumn);
  const [first, ...rest] = startsIn(query);
  const words = await Promise.all([
    wordFor(db, shelf, first),
    ...rest.map((start) => wordFor(db, shelf, start)),
  ]);

  const ids = await idsUpTo(reads === 'few' ? FEW_MATCHES : MOST_LISTED, words);
  if (ids) return { areFew: ids.length <= FEW_MATCHES, condition: expression(id, 'in', ids) };

  if (reads !== 'all' && areWhole(words)) {
    // Given `exists`, a planner would start from the word's records and sort them all.
    const has = (word: Word) =>
      expression(word.ids.where('recordId', '=', id).limit(1), 'is not', null);
    return { areFew: false, condition: expression.and(words.map(has)) };
  }

  const found = db.selectFrom(searchShelves(db, [shelf], query).as('found'));
  return { areFew: false, condition: expression(id, 'in', found.select('found.recordId')) };
}
