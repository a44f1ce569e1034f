import { can, type Role } from '@allone/domain/permissions';
import type { Person } from '@allone/domain/staff';
import { taskActionsOf } from '@allone/domain/tasks';
import { presentPerson } from '#modules/staff/index';
import { prepareRemembered, type Db } from '#platform/database/index';

interface Parties {
  creatorId: string;
  assigneeId: string;
}

const columns = [
  'users.id',
  'users.fullName',
  'users.avatarKey',
  'users.status',
  'users.role',
  'users.managerId',
] as const;

const findWithManagers = prepareRemembered((db, { ids }: { ids: string[] }) =>
  db
    .withRecursive('line', (query) =>
      query
        .selectFrom('users')
        .select(columns)
        .where('id', 'in', ids)
        .union(
          query.selectFrom('line').innerJoin('users', 'users.id', 'line.managerId').select(columns),
        ),
    )
    .selectFrom('line')
    .selectAll(),
);

export type Circle = Awaited<ReturnType<typeof circleOf>>;

/** The creators and assignees of some tasks, and everyone above them, read in one query. */
export async function circleOf(db: Db, tasks: Parties[]) {
  const ids = new Set<string>();
  for (const { creatorId, assigneeId } of tasks) ids.add(creatorId).add(assigneeId);
  const rows = await findWithManagers(db, { ids: [...ids] });
  const members = new Map(rows.map((row) => [row.id, { row, person: presentPerson(row) }]));

  const person = (id: string): Person => members.get(id)!.person;
  const hasLeft = (id: string) => person(id).status === 'disabled';
  const managerOf = (id: string) => members.get(id)?.row.managerId;

  function isAbove(leaderId: string, id: string) {
    let next = managerOf(id);
    while (next && next !== leaderId) next = managerOf(next);
    return next === leaderId;
  }

  /** Whether anybody above them is active and has a manager's rights. */
  function hasManager(id: string): boolean {
    const next = members.get(managerOf(id) ?? '')?.row;
    return !!next && ((next.status === 'active' && can(next, 'leadTeam')) || hasManager(next.id));
  }

  return {
    person,
    hasLeft,
    isAbove,
    hasManager,

    /** Null if the task is not theirs to see. */
    actionsOf: ({ id, role }: { id: string; role: Role }, { creatorId, assigneeId }: Parties) =>
      taskActionsOf({
        role,
        isCreator: id === creatorId,
        isAssignee: id === assigneeId,
        isAbove: isAbove(id, assigneeId) || isAbove(id, creatorId),
        ofLeaver: hasLeft(assigneeId) || hasLeft(creatorId),
      }),

    /** Who may see one of the tasks, apart from those who see the whole company's. */
    watcherIds: () =>
      rows.filter((row) => ids.has(row.id) || can(row, 'leadTeam')).map(({ id }) => id),
  };
}
