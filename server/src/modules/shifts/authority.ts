import { can } from '@allone/domain/permissions';
import { mayDecideFor } from '#modules/staff/index';
import type { Reading } from '#platform/features/index';

/** Those of the people whom the actor may decide for. It walks up from them, not down a team. */
export async function arrangeableAmong({ db, actor }: Reading, userIds: string[]) {
  if (!can(actor, 'leadTeam') || userIds.length === 0) return new Set<string>();
  if (can(actor, 'administer')) {
    const withSelf = userIds.includes(actor.id) && (await mayDecideFor(db, actor, actor.id));
    return new Set(userIds.filter((id) => withSelf || id !== actor.id));
  }
  const led = await db
    .withRecursive('line(personId, leaderId)', (query) =>
      query
        .selectFrom('users')
        .select(['id as personId', 'managerId as leaderId'])
        .where('id', 'in', userIds)
        .union(
          query
            .selectFrom('line')
            .innerJoin('users', 'users.id', 'line.leaderId')
            .select(['line.personId', 'users.managerId as leaderId']),
        ),
    )
    .selectFrom('line')
    .select('personId')
    .where('leaderId', '=', actor.id)
    .execute();
  return new Set(led.map(({ personId }) => personId));
}
