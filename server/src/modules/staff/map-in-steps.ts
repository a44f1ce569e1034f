import { inSteps } from '#platform/jobs/give-way';

const ITEMS_PER_STEP = 250;

/** `map` for thousands of items, with other requests served in between. */
export async function mapInSteps<Item, Result>(items: Item[], work: (item: Item) => Result) {
  const results: Result[] = [];
  for await (const some of inSteps(items, ITEMS_PER_STEP)) results.push(...some.map(work));
  return results;
}
