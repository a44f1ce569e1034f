import { sumFigures } from '@allone/domain/attendance';
import { dateIn, datesIn, monthOf, rangeOfMonth } from '@allone/domain/calendar';
import { presentPerson } from '#modules/staff/index';
import { wholeList } from '#platform/database/index';
import type { Input, Reading } from '#platform/features/index';
import { presentDay, presentRecord } from '../days/present';
import { daysOf, timelineOf } from '../days/read-days';
import { pageByName, requireVisible, seesAllLeaveTypes, visiblePeople } from './visible-people';

export async function listRecords(context: Reading, { query }: Input<'GET /attendance/records'>) {
  const { actor, company, now } = context;
  const month = query.month ?? monthOf(dateIn(company.zone, now));
  const timeline = await timelineOf(context, actor.id, rangeOfMonth(month));
  const records = timeline.records.filter(({ date }) => monthOf(date) === month);
  return wholeList(records.map((record) => presentRecord(timeline, record, now)));
}

export async function getMonth(context: Reading, { query }: Input<'GET /attendance/month'>) {
  const { person, seesLeaveType } = await requireVisible(context, query.userId);
  const range = rangeOfMonth(query.month);
  const timeline = await timelineOf(context, person.id, range);
  const days = datesIn(range).map((date) =>
    presentDay(timeline.dayOn(date), context.now, seesLeaveType),
  );
  return { person, days, totals: sumFigures(days.map(({ figures }) => figures)) };
}

export async function listTeam(context: Reading, { query }: Input<'GET /attendance/team'>) {
  const range = { from: query.date, to: query.date };
  const others = visiblePeople(context, range).where('users.id', '!=', context.actor.id);
  const { rows, nextCursor } = await pageByName(others, query);
  const days = await daysOf(
    context,
    rows.map(({ id }) => id),
    range,
  );
  const items = rows.flatMap((row) =>
    (days.get(row.id) ?? []).map((day) => ({
      ...presentDay(day, context.now, seesAllLeaveTypes(context)),
      person: presentPerson(row),
    })),
  );
  return { items, nextCursor };
}
