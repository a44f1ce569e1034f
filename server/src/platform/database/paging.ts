import { attempt } from 'es-toolkit';
import { sql, type SelectQueryBuilder, type SqlBool, type StringReference } from 'kysely';
import { invalid } from '../errors';

export interface PageRequest {
  cursor?: string;
  limit: number;
}

export interface Ordering<Schema, From extends keyof Schema, Row> {
  /** Columns that are never null and together are unique, each with its kind of value. */
  by: [StringReference<Schema, From>, 'string' | 'number'][];
  direction?: 'asc' | 'desc';
  /** A row's values in those columns. */
  keyOf(row: Row): (string | number)[];
}

/** One page, found by its position in an index, so that a late page costs what the first does. */
export async function fetchPage<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  { cursor, limit }: PageRequest,
  ordering: Ordering<Schema, From, Row>,
) {
  const { by, direction = 'asc' } = ordering;
  let page = query.limit(limit + 1);
  for (const [column] of by) page = page.orderBy(column, direction);
  if (cursor) {
    const columns = sql.join(by.map(([column]) => sql.ref(column)));
    const kinds = by.map(([, kind]) => kind);
    const key = sql.join(readCursor(cursor, kinds));
    page = page.where(
      sql<SqlBool>`(${columns}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${key})`,
    );
  }

  return cutPage((await page.execute()) as Row[], limit, ordering.keyOf);
}

/** Cuts a page from rows that were fetched with a limit one higher. */
export function cutPage<Row>(
  found: Row[],
  limit: number,
  keyOf: (row: Row) => (string | number)[],
) {
  const rows = found.slice(0, limit);
  const last = found.length > limit ? rows.at(-1) : undefined;
  return { rows, nextCursor: last ? writeCursor(keyOf(last)) : null };
}

function writeCursor(key: (string | number)[]) {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

export function readCursor(cursor: string, kinds: string[]): unknown[] {
  const [, key] = attempt((): unknown => JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  const fits = (value: unknown, index: number) =>
    kinds[index] === 'number'
      ? Number.isSafeInteger(value)
      : typeof value === 'string' && !value.includes('\0');
  if (Array.isArray(key) && key.length === kinds.length && key.every(fits)) return key;
  throw invalid('cursor', 'Not a cursor of this list');
}

/** A list that is short enough to come whole. */
export function wholeList<Item>(items: Item[]) {
  return { items, nextCursor: null };
}
