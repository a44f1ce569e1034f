import type { DateRange } from '@allone/domain/calendar';
import { expressionBuilder, sql, type ExpressionBuilder, type SqlBool } from 'kysely';
import { prepare, prepareRemembered, type CompanyTables, type Db } from '#platform/database/index';

type Kind = 'pattern' | 'slot' | 'exception' | 'leave' | 'holiday';
type Asked = DateRange & { userIds: string[] };

const kind = (name: Kind) => sql.lit<Kind>(name).as('kind');
const noCrew = sql.lit<number>(0).as('crew');

type Assignments = ExpressionBuilder<CompanyTables, 'patternAssignments' | 'users'>;

/** Somebody who came back with a new start date keeps the patterns that had ended before it. */
const isOfEarlierEmployment = (eb: Assignments) =>
  eb.and([
    eb('toDate', '<', eb.ref('startDate').$notNull()),
    eb.exists(
      eb
        .selectFrom('earlierEmployments as earlier')
        .select('earlier.lastDay')
        .whereRef('earlier.userId', '=', 'users.id')
        .whereRef('earlier.lastDay', '>=', 'patternAssignments.fromDate'),
    ),
  ]);

/** A pattern applies only while the person is employed. */
const whileEmployed = (eb: Assignments) => [
  eb
    .case()
    .when(isOfEarlierEmployment(eb))
    .then(eb.ref('fromDate'))
    .when('startDate', '>', eb.ref('fromDate'))
    .then(eb.ref('startDate').$notNull())
    .else(eb.ref('fromDate'))
    .end()
    .as('from'),
  eb
    .case()
    .when('lastDay', '<', eb.ref('toDate'))
    .then(eb.ref('lastDay').$notNull())
    .else(eb.ref('toDate'))
    .end()
    .as('to'),
];

/** One statement finds what applies to whom, so that a check-in does not pay for five. */
function selectEntries(db: Db, { from, to }: DateRange, userIds?: string[]) {
  const ofThosePeople = userIds
    ? expressionBuilder<CompanyTables, 'leaveRequests'>()('userId', 'in', userIds)
    : sql.lit<SqlBool>(true);

  const patterns = db
    .selectFrom('patternAssignments')
    .innerJoin('users', 'users.id', 'patternAssignments.userId')
    .select([kind('pattern'), 'userId', 'patternId as ref', 'crew'])
    .select(whileEmployed)
    .where(ofThosePeople)
    .where('fromDate', '<=', to)
    .where('toDate', '>=', from);
  const places = db
    .selectFrom('shiftRegistrations')
    .select([kind('slot'), 'userId', 'slotId as ref', noCrew, 'date as from', 'date as to'])
    .where('status', '=', 'approved')
    .where(ofThosePeople)
    .where((eb) => eb.between('date', from, to));
  const exceptions = db
    .selectFrom('patternExceptions')
    .select([kind('exception'), 'userId', 'id as ref', noCrew, 'date as from', 'date as to'])
    .where(ofThosePeople)
    .where((eb) => eb.between('date', from, to));
  const leave = db
    .selectFrom('leaveRequests')
    .select([kind('leave'), 'userId', 'id as ref', noCrew, 'fromDate as from', 'toDate as to'])
    .where(ofThosePeople)
    .where('status', '=', 'approved')
    .where('toDate', '>=', from)
    .where('fromDate', '<=', to);
  const holidays = db
    .selectFrom('holidays')
    .select([kind('holiday'), 'id as userId', 'name as ref', noCrew, 'date as from', 'date as to'])
    .where((eb) => eb.between('date', from, to));

  return patterns.unionAll(places).unionAll(exceptions).unionAll(leave).unionAll(holidays);
}

const ofPeople = prepareRemembered((db, asked: Asked) => selectEntries(db, asked, asked.userIds));
const ofEveryone = prepare((db, range: DateRange) => selectEntries(db, range));

export type People = string[] | 'everyone';

export function scheduleEntries(db: Db, people: People, range: DateRange) {
  return people === 'everyone'
    ? ofEveryone(db, range)
    : ofPeople(db, { ...range, userIds: people });
}
