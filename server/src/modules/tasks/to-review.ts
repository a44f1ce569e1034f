import { can, rolesWith } from '@allone/domain/permissions';
import { FIRST_CLOSED_PLACE } from '@allone/domain/tasks';
import { sql, type NotNull } from 'kysely';
import { prepare } from '#platform/database/index';
import type { Reading } from '#platform/features/index';
import { circleOf } from './circle';
import { hasStatus } from './task-shapes';

/** Goes down the reporting lines, but not past anybody who can review for those below them. */
const findNearest = prepare((db, { id }: { id: string }) =>
  db
    .withRecursive('below(id, role, status)', (query) =>
      query
        .selectFrom('users')
        .select(['id', 'role', 'status'])
        .where('managerId', '=', id)
        .union(
          query
            .selectFrom('below')
            // With an inner join and no statistics yet, SQLite reads all users for each member.
            .leftJoin('users', 'users.managerId', 'below.id')
            .select(['users.id', 'users.role', 'users.status'])
            .$narrowType<Record<'id' | 'role' | 'status', NotNull>>()
            .where((row) =>
              row('below.status', '=', 'disabled').or(
                'below.role',
                'not in',
                rolesWith('leadTeam'),
              ),
            ),
        ),
    )
    .selectFrom('below')
    .select('below.id')
    .where('below.id', 'is not', null),
);

const findLeftBehind = prepare((db) =>
  db
    .selectFrom('tasks')
    .select(['id', 'creatorId', 'assigneeId'])
    .where(
      'creatorId',
      'in',
      db.selectFrom('users').select('id').where('status', '=', sql.lit('disabled')),
    )
    .where('place', '<', FIRST_CLOSED_PLACE)
    .where(hasStatus('review')),
);

/** The people whose nearest manager is the caller. */
export async function nearestReports({ db, actor }: Reading) {
  return can(actor, 'leadTeam') ? (await findNearest(db, actor)).map(({ id }) => id) : [];
}

/** The tasks in review that fall to HR: their creator has left, and their assignee has no manager. */
export async function tasksLeftToHr({ db, actor }: Reading) {
  const tasks = can(actor, 'administer') ? await findLeftBehind(db, {}) : [];
  if (tasks.length === 0) return [];
  const { hasManager } = await circleOf(db, tasks);
  return tasks
    .filter(({ assigneeId }) => assigneeId !== actor.id && !hasManager(assigneeId))
    .map(({ id }) => id);
}
