import { applyEdit, changesBetween, FIRST_CLOSED_PLACE, isOpen } from '@allone/domain/tasks';
import { notifyEach } from '#modules/notifications/index';
import { handOver } from '#modules/staff/index';
import type { Db } from '#platform/database/index';
import { circleOf } from './circle';
import { markTasksStale, saveTask } from './store-task';
import { lockAll, recordOf } from './task-queries';

const openTasksOf = (db: Db, assigneeId: string) =>
  db
    .selectFrom('tasks')
    .select(['id', 'title'])
    .where('assigneeId', '=', assigneeId)
    .where('place', '<', FIRST_CLOSED_PLACE)
    .orderBy('place')
    .execute();

export const taskHandOver = handOver.provide({
  kind: 'tasks',
  heldBy: ({ db }, leaver) => openTasksOf(db, leaver.id),

  async move(change, leaver, successor) {
    const { db, company, now } = change;
    const locked = await lockAll(db, await openTasksOf(db, leaver.id));
    const rows = locked.filter((row) => row.assigneeId === leaver.id && isOpen(row.status));
    for (const row of rows) {
      const before = recordOf(row, company.id);
      const after = applyEdit(before, { assigneeId: successor.id }, { zone: company.zone, now });
      await saveTask(change, row, after, changesBetween(before, after));
    }

    await notifyEach(
      change,
      rows.map(({ id }) => ({ kind: 'tasks.assigned', subjectId: id, userIds: [successor.id] })),
    );
    const moved = { creatorId: leaver.id, assigneeId: successor.id };
    markTasksStale(change, await circleOf(db, [...rows, moved]));
  },
});
