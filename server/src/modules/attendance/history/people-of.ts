import type { DateRange } from '@allone/domain/calendar';
import { sql, type ExpressionBuilder } from 'kysely';
import type { CompanyTables, Db } from '#platform/database/index';

/** For `peopleOf`: the department that a person was in at the end of the range. */
export const departmentThen = sql<string>`coalesce(${sql.ref('terms.departmentId')}, ${sql.ref('users.departmentId')})`;

/** The people of a range, with those whose figures these locked periods have stored. */
export function peopleOf(db: Db, range: DateRange, periodIds: string[] = []) {
  return db
    .selectFrom('users')
    .where((person) => belongsIn(person, range, periodIds))
    .leftJoin('earlierTerms as terms', (join) =>
      join
        .onRef('terms.userId', '=', 'users.id')
        .on('terms.changedOn', '=', ({ selectFrom }) =>
          selectFrom('earlierTerms as next')
            .select('next.changedOn')
            .whereRef('next.userId', '=', 'users.id')
            .where('next.changedOn', '>', range.to)
            .orderBy('next.changedOn')
            .limit(1),
        ),
    )
    .leftJoin('departments', (join) => join.on('departments.id', '=', departmentThen))
    .select(['users.id', 'fullName', 'avatarKey', 'status', 'sortName', 'employeeCode'])
    .select(({ fn }) => [
      departmentThen.as('departmentId'),
      fn.coalesce('departments.name', 'terms.department').$notNull().as('department'),
    ]);
}

/** Leavers do, and so does anybody who worked or is owed something in the range. */
function belongsIn(
  person: ExpressionBuilder<CompanyTables, 'users'>,
  { from, to }: DateRange,
  periodIds: string[],
) {
  const { selectFrom, exists } = person;
  return person.or([
    person.and([
      person('users.startDate', 'is', null).or('users.startDate', '<=', to),
      person('users.lastDay', 'is', null).or('users.lastDay', '>=', from),
    ]),
    exists(
      selectFrom('earlierEmployments as earlier')
        .select('earlier.lastDay')
        .whereRef('earlier.userId', '=', 'users.id')
        .whereRef('earlier.lastDay', '<', 'users.startDate')
        .where('earlier.lastDay', '>=', from)
        .where((row) => row('earlier.startDate', 'is', null).or('earlier.startDate', '<=', to)),
    ),
    exists(
      selectFrom('attendanceRecords as records')
        .select('records.id')
        .whereRef('records.userId', '=', 'users.id')
        .where((record) => record.between('records.date', from, to)),
    ),
    exists(
      selectFrom('timesheetLines as stored')
        .select('stored.periodId')
        .whereRef('stored.userId', '=', 'users.id')
        .where('stored.periodId', 'in', periodIds),
    ),
    exists(
      selectFrom('timesheetAdjustments as adjustments')
        .select('adjustments.date')
        .whereRef('adjustments.userId', '=', 'users.id')
        .where((adjustment) => adjustment.between('bookedOn', from, to)),
    ),
  ]);
}
