import { giveWay, inSteps } from '#platform/jobs/give-way';

const ITEMS_PER_STEP = 100;

/** `map` for thousands of items, with other requests served in between. */
export async function mapInSteps<Item, Result>(items: Item[], work: (item: Item) => Result) {
  const results: Result[] = [];
  for await (const some of inSteps(items, ITEMS_PER_STEP)) results.push(...some.map(work));
  // Whatever follows goes over the whole list too.
  await giveWay();
  return results;
}
