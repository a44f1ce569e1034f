import { toIso } from '@allone/domain/calendar';
import type { TimelineEntry } from '@allone/domain/tasks';
import { orderBy } from 'es-toolkit';
import { pageOfComments, presentComments } from '#modules/comments/index';
import { peopleByIds } from '#modules/staff/index';
import { cutPage, fetchPage, type Row } from '#platform/database/index';
import type { Input, Reading } from '#platform/features/index';
import { requireTask } from './task-queries';

const keyOf = (row: { createdAt: number; serial: string }) => [row.createdAt, row.serial];

/** Changes and comments share a kind of cursor, so a page is the newest of a page of each. */
export async function listTimeline(
  context: Reading,
  { params, query }: Input<'GET /tasks/:id/timeline'>,
) {
  const { db } = context;
  const { task } = await requireTask(context, params.id);
  const page = { cursor: query.cursor, limit: query.limit + 1 };
  const comments = await pageOfComments(db, { parentType: 'task', parentId: task.id }, page);
  const changes = await fetchPage(
    db.selectFrom('taskChanges').selectAll().where('taskId', '=', task.id),
    page,
    {
      by: [
        ['createdAt', 'number'],
        ['serial', 'string'],
      ],
      direction: 'desc',
      keyOf: (row) => keyOf(row),
    },
  );

  const presented = [
    ...(await presentComments(context, comments.rows, { moderates: false })).map(
      (comment): TimelineEntry => ({ ...comment, type: 'comment' }),
    ),
    ...(await presentChanges(context, changes.rows)),
  ];
  const merged = [...comments.rows, ...changes.rows].map(({ createdAt, serial }, index) => ({
    createdAt,
    serial,
    entry: presented[index]!,
  }));
  const newestFirst = orderBy(merged, ['createdAt', 'serial'], ['desc']);
  const { rows, nextCursor } = cutPage(newestFirst, query.limit, (row) => keyOf(row));
  return { items: rows.map(({ entry }) => entry), nextCursor };
}

async function presentChanges({ db }: Reading, rows: Row<'taskChanges'>[]) {
  const newAssigneeId = ({ changes }: Row<'taskChanges'>) =>
    changes.find((change) => change.kind === 'assignee')?.assigneeId;
  const people = await peopleByIds(
    db,
    rows.flatMap((row) => [row.authorId, newAssigneeId(row)]),
  );
  return rows.map((row): TimelineEntry => ({
    type: 'change',
    id: row.serial,
    author: people.get(row.authorId ?? '') ?? null,
    assignee: people.get(newAssigneeId(row) ?? '') ?? null,
    changes: row.changes,
    createdAt: toIso(row.createdAt),
  }));
}
