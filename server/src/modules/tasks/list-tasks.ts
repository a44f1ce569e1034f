import type { TaskFilter } from '@allone/domain/tasks';
import { cutPage, fetchPage, prepare, type PageRequest } from '#platform/database/index';
import type { Reading } from '#platform/features/index';
import { filterTasks, hasDetails, resolveFilter } from './task-filter';
import { presentTasks, taskColumns, type TaskRow } from './task-queries';
import { perShape, tasksOfShape, type Bounds } from './task-shapes';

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

const firstPageOf = perShape((shape) =>
  prepare((db, bounds: Bounds & { limit: number }) =>
    tasksOfShape(db, shape, bounds, bounds.limit)
      .select(columns)
      .orderBy('place')
      .orderBy('id')
      .limit(bounds.limit),
  ),
);

/** What opening a list or the board asks for, and so nearly every call. */
async function fetchPlainFirstPage(context: Reading, query: TaskFilter & PageRequest) {
  const { shape, bounds } = await resolveFilter(context, query);
  const found = await firstPageOf(shape)(context.db, { ...bounds, limit: query.limit + 1 });
  return cutPage(found, query.limit, keyOf);
}
