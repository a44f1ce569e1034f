import { SECOND } from '@allone/domain/calendar';

import { countRefetches, markStale } from './client';

const SHORTEST_REST = SECOND / 2;
/** Keeps refetching to half of the calls that the server allows one person. */
const REST_PER_CALL = SECOND / 10;

const changedPaths = new Set<string>();
let resting = false;

/**
 * Acts on the first change at once, and then gathers others during a rest. Somebody who hears of
 * the whole company's changes, far down a long list, would otherwise meet their rate limit.
 */
export function refetchChanged(paths: string[]) {
  for (const path of paths) changedPaths.add(path);
  if (!resting) refetchAndRest();
}

function refetchAndRest() {
  const paths = [...changedPaths];
  changedPaths.clear();
  resting = paths.length > 0;
  if (!resting) return;

  setTimeout(refetchAndRest, Math.max(SHORTEST_REST, countRefetches(paths) * REST_PER_CALL));
  void markStale(paths);
}
