import { expressionBuilder } from 'kysely';
import type { CompanyTables, Db } from '#platform/database/index';
import { idsMatching, searchLongShelf } from '#platform/search/index';
import { TASK_SHELF } from './store-task';

/** Up to this many are looked up one by one. For more, walking the list in order is the short way. */
const FEW_MATCHES = 500;
/** With more than this a page fills early, so only the tasks on the way to it are tested. */
const MOST_LISTED = 4000;

const task = expressionBuilder<CompanyTables, 'tasks'>();

interface Among {
  /** Otherwise they are some people's tasks, which are few enough to test each. */
  isCompanyWide: boolean;
  isPaged: boolean;
}

export async function searchTasks(db: Db, words: string, { isCompanyWide, isPaged }: Among) {
  const search = await searchLongShelf(db, TASK_SHELF, words);
  const ids = await search.idsUpTo(isCompanyWide ? MOST_LISTED : FEW_MATCHES);
  if (ids) return { areFew: ids.length <= FEW_MATCHES, condition: task('id', 'in', ids) };
  const oneByOne = isPaged || !isCompanyWide ? search.testOf('tasks.id') : null;
  return {
    areFew: false,
    condition: oneByOne ?? task('id', 'in', idsMatching(db, TASK_SHELF, words)),
  };
}
