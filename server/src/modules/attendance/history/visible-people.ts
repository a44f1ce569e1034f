import { can } from '@allone/domain/permissions';
import type { DateRange } from '@allone/domain/calendar';
import type { InferResult } from 'kysely';
import { leads, maySee, peopleByIds, teamOf } from '#modules/staff/index';
import { fetchPage, type Db, type PageRequest } from '#platform/database/index';
import { forbidden, notFound } from '#platform/errors';
import type { Reading } from '#platform/features/index';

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

export const selectPeople = (db: Db) =>
  db
    .selectFrom('users')
    .innerJoin('departments', 'departments.id', 'users.departmentId')
    .select(['users.id', 'fullName', 'avatarKey', 'status', 'sortName', 'employeeCode'])
    .select(['departmentId', 'departments.name as department']);

export type PeopleQuery = ReturnType<typeof selectPeople>;
export type PersonRow = InferResult<PeopleQuery>[number];

/** The caller, their team or everyone. */
export function visiblePeople({ db, actor }: Reading): PeopleQuery {
  const everyone = selectPeople(db);
  if (can(actor, 'overseeCompany')) return everyone;
  if (!can(actor, 'leadTeam')) return everyone.where('users.id', '=', actor.id);
  return everyone.where((row) =>
    row('users.id', '=', actor.id).or('users.id', 'in', teamOf(db, actor.id)),
  );
}

/** Leavers are included, and so is anybody who worked or is owed something in the range. */
export function employedIn(people: PeopleQuery, { from, to }: DateRange): PeopleQuery {
  return people.where((row) =>
    row.or([
      row.and([
        row('startDate', 'is', null).or('startDate', '<=', to),
        row('lastDay', 'is', null).or('lastDay', '>=', from),
      ]),
      row.exists(
        row
          .selectFrom('attendanceRecords as records')
          .select('records.id')
          .whereRef('records.userId', '=', 'users.id')
          .where((record) => record.between('records.date', from, to)),
      ),
      row.exists(
        row
          .selectFrom('timesheetAdjustments as adjustments')
          .select('adjustments.date')
          .whereRef('adjustments.userId', '=', 'users.id')
          .where((adjustment) => adjustment.between('bookedOn', from, to)),
      ),
    ]),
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
