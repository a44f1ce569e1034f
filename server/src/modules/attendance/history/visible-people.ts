import { can } from '@allone/domain/permissions';
import type { DateRange } from '@allone/domain/calendar';
import type { InferResult } from 'kysely';
import { leads, maySee, peopleByIds, teamOf } from '#modules/staff/index';
import { fetchPage, type PageRequest } from '#platform/database/index';
import { forbidden, notFound } from '#platform/errors';
import type { Reading } from '#platform/features/index';
import { peopleOf } from './people-of';

/** Somebody whose attendance the caller may see, and how much of it. */
export async function requireVisible({ db, actor }: Reading, userId = actor.id) {
  const person = (await peopleByIds(db, [userId])).get(userId);
  if (!person) throw notFound('Person');
  if (!(await maySee(db, actor, userId)))
    throw forbidden("You cannot see this person's attendance");
  const seesDetails = actor.id === userId || can(actor, 'administer');
  return { person, seesDetails, seesLeaveType: seesDetails || (await leads(db, actor, userId)) };
}

/** Leadership sees everyone's attendance, but the type of leave only within its own team. */
export const seesAllLeaveTypes = ({ actor }: Reading) =>
  can(actor, 'administer') || !can(actor, 'overseeCompany');

export type PeopleQuery = ReturnType<typeof peopleOf>;
export type PersonRow = InferResult<PeopleQuery>[number];

/** The caller, their team or everyone. */
export function visiblePeople(
  { db, actor }: Reading,
  range: DateRange,
  periodIds?: string[],
): PeopleQuery {
  const everyone = peopleOf(db, range, periodIds);
  if (can(actor, 'overseeCompany')) return everyone;
  if (!can(actor, 'leadTeam')) return everyone.where('users.id', '=', actor.id);
  return everyone.where((row) =>
    row('users.id', '=', actor.id).or('users.id', 'in', teamOf(db, actor.id)),
  );
}

export function pageByName(people: PeopleQuery, page: PageRequest) {
  return fetchPage(people, page, {
    by: [
      ['users.sortName', 'string'],
      ['users.id', 'string'],
    ],
    keyOf: (row) => [row.sortName, row.id],
  });
}
