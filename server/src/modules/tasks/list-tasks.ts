import type { TaskFilter } from '@allone/domain/tasks';
import { memoize } from 'es-toolkit';
import { cutPage, fetchPage, prepare, type PageRequest } from '#platform/database/index';
import type { Reading } from '#platform/features/index';
import { filterTasks, hasDetails, resolveFilter } from './task-filter';
import { presentTasks, taskColumns, type TaskRow } from './task-queries';
import { tasksOfShape, type Bounds, type Shape } from './task-shapes';

const columns = [...taskColumns, 'place'] as const;
const keyOf = ({ place, id }: TaskRow & { place: number }) => [place, id];

export async function listTasks(context: Reading, query: TaskFilter & PageRequest) {
  const fetch = query.cursor || hasDetails(query) ? fetchAnyPage : fetchPlainFirstPage;
  const { rows, nextCursor } = await fetch(context, query);
  return { items: await presentTasks(context, rows), nextCursor };
}

async function fetchAnyPage(context: Reading, query: TaskFilter & PageRequest) {
  const tasks = await filterTasks(context, query);
  return fetchPage(tasks.select(columns), query, {
    by: [
      ['place', 'number'],
      ['id', 'string'],
    ],
    keyOf,
  });
}

const firstPageOf = memoize(
  (shape: Shape) =>
    prepare((db, bounds: Required<Bounds>) =>
      tasksOfShape(db, shape, bounds)
        .select(columns)
        .orderBy('place')
        .orderBy('id')
        .limit(bounds.limit),
    ),
  { getCacheKey: ({ whose, status }: Shape) => `${whose} ${status}` },
);

/** What opening a list or the board asks for, and so nearly every call. */
async function fetchPlainFirstPage(context: Reading, query: TaskFilter & PageRequest) {
  const { shape, bounds } = await resolveFilter(context, query);
  const found = await firstPageOf(shape)(context.db, { ...bounds, limit: query.limit + 1 });
  return cutPage(found, query.limit, keyOf);
}
