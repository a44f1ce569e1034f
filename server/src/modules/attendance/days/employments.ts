import type { Employment } from '@allone/domain/attendance';
import { prepareRemembered, type Db } from '#platform/database/index';

// One statement, so that a check-in does not pay for three. Nearly everybody has a single row.
const rowsOf = prepareRemembered((db, { userIds }: { userIds: string[] }) =>
  db
    .selectFrom('users')
    .leftJoin('earlierTerms as terms', 'terms.userId', 'users.id')
    .leftJoin('earlierEmployments as earlier', 'earlier.userId', 'users.id')
    .select(['users.id', 'users.startDate', 'users.lastDay', 'users.attendanceExempt'])
    .select(['terms.changedOn', 'terms.attendanceExempt as wasExempt'])
    .select(['earlier.startDate as earlierStart', 'earlier.lastDay as earlierEnd'])
    .where('users.id', 'in', userIds)
    .orderBy('users.id')
    .orderBy('terms.changedOn'),
);

/** By the person's id. Unknown ids are passed over. */
export async function employmentsOf(db: Db, userIds: string[]) {
  const people = new Map<string, Employment>();
  for (const row of await rowsOf(db, { userIds })) {
    const { id, startDate, lastDay, attendanceExempt, changedOn, earlierStart, earlierEnd } = row;
    const person = people.get(id) ?? {
      startDate,
      lastDay,
      attendanceExempt,
      earlierTerms: [],
      earlierEmployments: [],
    };
    people.set(id, person);
    if (changedOn)
      person.earlierTerms.push({ changedOn, attendanceExempt: row.wasExempt === true });
    if (earlierEnd)
      person.earlierEmployments.push({ startDate: earlierStart, lastDay: earlierEnd });
  }
  return people;
}
