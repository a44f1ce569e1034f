import { setImmediate as nextTurn } from 'node:timers/promises';
import { chunk } from 'es-toolkit';

const ITEMS_PER_STEP = 250;

/** `map` for thousands of items, with other requests served in between. */
export async function mapInSteps<Item, Result>(items: Item[], work: (item: Item) => Result) {
  const results: Result[] = [];
  for (const some of chunk(items, ITEMS_PER_STEP)) {
    results.push(...some.map(work));
    await nextTurn();
  }
  return results;
}
