import type { PageRequest } from '#platform/database/index';
import { invalid } from '#platform/errors';

/** A page of a list held in memory. A rank rises along the list, and stays when others leave it. */
export function pageOf<Row>(
  all: Row[],
  { cursor, limit }: PageRequest,
  rankOf: (row: Row) => number,
) {
  if (cursor !== undefined && !/^\d{1,9}$/.test(cursor)) {
    throw invalid('cursor', 'Not a cursor of this list');
  }
  const rest = cursor === undefined ? all : all.filter((row) => rankOf(row) > Number(cursor));
  const rows = rest.slice(0, limit);
  const last = rest.length > limit ? rows.at(-1) : undefined;
  return { rows, nextCursor: last === undefined ? null : String(rankOf(last)) };
}
