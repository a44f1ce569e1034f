import {
  companyDate,
  personDay,
  type CompanyDate,
  type DayFacts,
  type PersonDay,
  type WorkRecord,
} from '@allone/domain/attendance';
import { datesIn, type CalendarDate, type DateRange } from '@allone/domain/calendar';
import { withNeighbours } from '@allone/domain/shifts';
import { groupBy, memoize } from 'es-toolkit';
import { schedulesOf } from '#modules/shifts/index';
import { prepare } from '#platform/database/index';
import { notFound } from '#platform/errors';
import type { Scope } from '#platform/features/index';
import { keepRecent } from '#platform/keep-recent';
import { employmentsOf } from './employments';
import { fullRecordsOf, recordsOfPeople, type FullRecord, type StoredRecord } from './records';

/** What is stored about one person around a range of dates. */
export interface Timeline<Record extends WorkRecord = StoredRecord> extends DayFacts<Record> {
  userId: string;
  dayOn(date: CalendarDate): PersonDay<Record>;
  /** Brings it up to date with a record that was just saved. */
  put(record: Record): void;
}

const requestsOf = prepare((db, asked: DateRange & { userIds: string[] }) =>
  db
    .selectFrom('attendanceRequests')
    .select(['userId', 'date', 'kind', 'status', 'minutes'])
    .where('userId', 'in', asked.userIds)
    .where((row) => row.between('date', asked.from, asked.to)),
);

const inOrder = <Record extends WorkRecord>(records: Record[]) =>
  records.sort(
    (first, second) => first.checkInAt - second.checkInAt || (first.id < second.id ? -1 : 1),
  );

/** An export asks for the same dates at each of its thousand steps. */
const keptDate = keepRecent<CompanyDate>(2000);

function datesOfCompany({ company }: Scope, holidays: CalendarDate[]) {
  const calendar = [company.timezone, ...holidays].join();
  return memoize((date: CalendarDate) =>
    keptDate(`${date} ${calendar}`, () => companyDate(company.zone, date, holidays)),
  );
}

async function assemble<Record extends StoredRecord>(
  scope: Scope,
  userIds: string[],
  around: DateRange,
  records: Record[],
): Promise<Timeline<Record>[]> {
  const { db, now } = scope;
  const people = await employmentsOf(db, userIds);
  const schedules = await schedulesOf(scope, userIds, around);
  const requests = groupBy(await requestsOf(db, { ...around, userIds }), ({ userId }) => userId);
  const recordsByPerson = groupBy(records, ({ userId }) => userId);
  const on = datesOfCompany(scope, [...schedules.holidays.keys()]);

  return [...people].map(([userId, person]) => {
    const timeline: Timeline<Record> = {
      userId,
      person,
      schedule: schedules.daysOf(userId),
      records: inOrder(recordsByPerson[userId] ?? []),
      requests: requests[userId] ?? [],
      dayOn: (date) => personDay(timeline, on(date), now),
      put(record) {
        const others = timeline.records.filter(({ id }) => id !== record.id);
        timeline.records = inOrder([...others, record]);
      },
    };
    return timeline;
  });
}

/** Many people in a fixed number of queries. Unknown ids are passed over. */
export async function timelinesOf(scope: Scope, userIds: string[], range: DateRange) {
  const around = withNeighbours(range);
  return assemble(scope, userIds, around, await recordsOfPeople(scope.db, { ...around, userIds }));
}

/** One person, with their punches. */
export async function timelineOf(scope: Scope, userId: string, range: DateRange) {
  const around = withNeighbours(range);
  const records = await fullRecordsOf(scope.db, { ...around, userId });
  return theOne(await assemble<FullRecord>(scope, [userId], around, records));
}

/** One person, for their figures alone. */
export async function plainTimelineOf(scope: Scope, userId: string, range: DateRange) {
  return theOne(await timelinesOf(scope, [userId], range));
}

function theOne<Found>([timeline]: Found[]) {
  if (!timeline) throw notFound('Person');
  return timeline;
}

export type StoredDay = PersonDay<StoredRecord>;

/** Each person's days, one for each date of the range. Ask for a few hundred people at a time. */
export async function daysOf(scope: Scope, userIds: string[], range: DateRange) {
  const dates = datesIn(range);
  const timelines = await timelinesOf(scope, userIds, range);
  return new Map<string, StoredDay[]>(
    timelines.map(({ userId, dayOn }) => [userId, dates.map(dayOn)]),
  );
}
