import { datesIn, type DateRange } from '@allone/domain/calendar';
import { notify, withdrawNotifications } from '#modules/notifications/index';
import { audit } from '#platform/audit';
import { wholeList, type Db } from '#platform/database/index';
import { conflict, notFound } from '#platform/errors';
import type { Change, Input } from '#platform/features/index';
import { newId } from '#platform/ids';
import { dateLabel, rangeLabel } from '../labels';
import { announceSchedules } from '../schedule/changes';

export function holidaysIn(db: Db, { from, to }: DateRange) {
  return db
    .selectFrom('holidays')
    .select(['id', 'date', 'name'])
    .where((eb) => eb.between('date', from, to))
    .orderBy('date')
    .execute();
}

/** A holiday touches only those who have a pattern then. */
async function tellPatternWorkers(
  change: Change,
  { from, to }: DateRange,
  notice: Parameters<typeof notify>[2],
) {
  const rows = await change.db
    .selectFrom('patternAssignments')
    .select('userId')
    .where('fromDate', '<=', to)
    .where('toDate', '>=', from)
    .execute();
  await notify(
    change,
    rows.map(({ userId }) => userId),
    notice,
  );
  await announceSchedules(change, 'everyone', { from, to });
}

export async function addHoliday(
  change: Change,
  { body }: Pick<Input<'POST /shifts/holidays'>, 'body'>,
) {
  const { name } = body;
  const [taken] = await holidaysIn(change.db, body);
  if (taken)
    throw conflict('holiday_exists', `${dateLabel(taken.date)} is already ${taken.name}`, 'from');
  const holidays = datesIn(body).map((date) => ({ id: newId(), date, name }));
  await change.db.insertInto('holidays').values(holidays).execute();

  const { id } = holidays[0]!;
  await audit(change, {
    action: 'holiday.added',
    subject: { id, name },
    after: { dates: rangeLabel(body) },
  });
  await tellPatternWorkers(change, body, { kind: 'shifts.holidayAdded', subjectId: id });
  return wholeList(holidays);
}

export async function removeHoliday(
  change: Change,
  { params }: Input<'DELETE /shifts/holidays/:id'>,
) {
  const holiday = await change.db
    .deleteFrom('holidays')
    .where('id', '=', params.id)
    .returning(['id', 'date', 'name'])
    .executeTakeFirst();
  if (!holiday) throw notFound('Holiday');

  const { id, date } = holiday;
  await withdrawNotifications(change, id);
  await audit(change, {
    action: 'holiday.removed',
    subject: holiday,
    before: { dates: dateLabel(date) },
  });
  // The record is gone, so the date is what the notice is about.
  await tellPatternWorkers(
    change,
    { from: date, to: date },
    { kind: 'shifts.holidayRemoved', subjectId: date },
  );
}
