import { prepare, type Db } from '#platform/database/index';

/** A subquery for everyone below a person, at any depth: `where('userId', 'in', teamOf(db, id))`. */
export const teamOf = (db: Db, leaderId: string) => teamsOf(db, [leaderId]);

export function teamsOf(db: Db, leaderIds: string[]) {
  return db
    .withRecursive('team(id)', (query) =>
      query
        .selectFrom('users')
        .select('id')
        .where('managerId', 'in', leaderIds)
        .union(
          query
            .selectFrom('team')
            // With an inner join and no statistics yet, SQLite reads all users for each member.
            .leftJoin('users', 'users.managerId', 'team.id')
            .select(({ ref }) => ref('users.id').$notNull().as('id')),
        ),
    )
    .selectFrom('team')
    .select('team.id')
    .where('team.id', 'is not', null);
}

const findLine = prepare((db, { personId }: { personId: string }) =>
  db
    .withRecursive('line(id, managerId, role, status)', (query) =>
      query
        .selectFrom('users')
        .select(['id', 'managerId', 'role', 'status'])
        .where('id', '=', personId)
        .union(
          query
            .selectFrom('line')
            .innerJoin('users', 'users.id', 'line.managerId')
            .select(['users.id', 'users.managerId', 'users.role', 'users.status']),
        ),
    )
    .selectFrom('line')
    .selectAll(),
);

/** Everyone above a person, nearest first, leavers included. */
export async function managersOf(db: Db, personId: string) {
  const line = new Map((await findLine(db, { personId })).map((row) => [row.id, row]));
  const managerOf = (id: string) => line.get(line.get(id)?.managerId ?? '');
  const managers = [];
  for (let next = managerOf(personId); next; next = managerOf(next.id)) managers.push(next);
  return managers;
}

/** Whether the leader is above the person, at any depth. */
export async function isAbove(db: Db, leaderId: string, personId: string) {
  return (await managersOf(db, personId)).some(({ id }) => id === leaderId);
}
