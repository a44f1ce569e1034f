import type { PageRequest } from '#platform/database/index';
import { invalid } from '#platform/errors';

/** A page of a list held in memory. A rank rises along the list, and stays when others leave it. */
export function pageOf<Row>(
  all: Iterable<Row>,
  { cursor, limit }: PageRequest,
  rankOf: (row: Row) => number,
) {
  if (cursor !== undefined && !/^\d{1,9}$/.test(cursor)) {
    throw invalid('cursor', 'Not a cursor of this list');
  }
  const rows: Row[] = [];
  let reached = Number(cursor ?? -1);
  for (const row of all) {
    if (rankOf(row) <= reached) continue;
    if (rows.length === limit) return { rows, nextCursor: String(reached) };
    rows.push(row);
    reached = rankOf(row);
  }
  return { rows, nextCursor: null };
}
