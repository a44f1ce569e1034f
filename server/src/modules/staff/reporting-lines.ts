import type { Db } from '#platform/database/index';

/** A subquery for everyone below a person, at any depth: `where('userId', 'in', teamOf(db, id))`. */
export function teamOf(db: Db, leaderId: string) {
  return db
    .withRecursive('team(id)', (query) =>
      query
        .selectFrom('users')
        .select('id')
        .where('managerId', '=', leaderId)
        .union(
          query
            .selectFrom('team')
            .innerJoin('users', 'users.managerId', 'team.id')
            .select('users.id'),
        ),
    )
    .selectFrom('team')
    .select('team.id');
}

/** Whether the leader is above the person, at any depth. */
export async function isAbove(db: Db, leaderId: string, personId: string) {
  const found = await db
    .withRecursive('above(id)', (query) =>
      query
        .selectFrom('users')
        .select('managerId as id')
        .where('id', '=', personId)
        .union(
          query
            .selectFrom('above')
            .innerJoin('users', 'users.id', 'above.id')
            .select('users.managerId as id'),
        ),
    )
    .selectFrom('above')
    .select('id')
    .where('id', '=', leaderId)
    .executeTakeFirst();
  return found !== undefined;
}
