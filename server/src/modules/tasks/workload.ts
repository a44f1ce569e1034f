import { assignableBy, FIRST_CLOSED_PLACE } from '@allone/domain/tasks';
import { keyBy } from 'es-toolkit';
import { presentPerson, teamOf } from '#modules/staff/index';
import { fetchPage } from '#platform/database/index';
import type { Input, Reading } from '#platform/features/index';

export async function listWorkload(
  { db, actor, now }: Reading,
  { query }: Input<'GET /tasks/workload'>,
) {
  const active = db.selectFrom('users').selectAll().where('status', '=', 'active');
  const people =
    assignableBy(actor) === 'everyone' ? active : active.where('id', 'in', teamOf(db, actor.id));
  const { rows, nextCursor } = await fetchPage(people, query, {
    by: [
      ['sortName', 'string'],
      ['id', 'string'],
    ],
    keyOf: ({ sortName, id }) => [sortName, id],
  });

  const ids = rows.map(({ id }) => id);
  const counts = await db
    .selectFrom('tasks')
    .select(({ fn }) => [
      'assigneeId',
      fn.countAll<number>().as('open'),
      fn.countAll<number>().filterWhere('status', '=', 'review').as('inReview'),
      fn.countAll<number>().filterWhere('place', '<', now).as('overdue'),
    ])
    .where('assigneeId', 'in', ids)
    .where('place', '<', FIRST_CLOSED_PLACE)
    .groupBy('assigneeId')
    .execute();

  const byPerson = keyBy(counts, ({ assigneeId }) => assigneeId);
  const items = rows.map((row) => {
    const { open = 0, inReview = 0, overdue = 0 } = byPerson[row.id] ?? {};
    return { person: presentPerson(row), open, inReview, overdue };
  });
  return { items, nextCursor };
}
