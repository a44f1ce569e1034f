import { MOCK_BLOCKED } from '@allone/domain/attendance';
import { dateIn, type CalendarDate, type Instant } from '@allone/domain/calendar';
import { requireUser } from '#modules/staff/index';
import { audit } from '#platform/audit';
import { lockRows, type Db } from '#platform/database/index';
import type { Writing } from '#platform/features/index';
import { newId } from '#platform/ids';

export const waitingAlerts = (db: Db) => db.selectFrom('mockAlerts').where('review', 'is', null);

export function findAlert(db: Db, id: string) {
  return db.selectFrom('mockAlerts').selectAll().where('id', '=', id).executeTakeFirst();
}

/** However often somebody tries, one day has one alert waiting. */
export async function raiseMockAlert(change: Writing, at: Instant) {
  const { db, actor, company } = change;
  const key = { userId: actor.id, date: dateIn(company.zone, at) };
  await lockRows(db, 'users', [actor.id]);
  const waiting = waitingAlerts(db)
    .select('id')
    .where((row) => row.and(key));
  if (await waiting.executeTakeFirst()) return;

  await db
    .insertInto('mockAlerts')
    .values({ ...key, id: newId(), at })
    .execute();
  change.markStale('overseeCompany', '/attendance/exceptions');
}

export async function reviewMockAlert(change: Writing, id: string, note: string | null) {
  const { db, actor, now } = change;
  const alert = await db
    .updateTable('mockAlerts')
    .set({ review: JSON.stringify({ by: actor.id, at: now, note }) })
    .where('id', '=', id)
    .where('review', 'is', null)
    .returning(['userId', 'date'])
    .executeTakeFirst();
  if (!alert) return;

  await audit(change, {
    action: 'attendance_exception.cleared',
    subject: { id, name: (await requireUser(db, alert.userId)).fullName },
    after: { date: alert.date, flags: [MOCK_BLOCKED] },
  });
  change.markStale([alert.userId], '/attendance/day');
}

export async function mockReviewsOn(db: Db, userId: string, date: CalendarDate) {
  const alerts = await db
    .selectFrom('mockAlerts')
    .select('review')
    .where((row) => row.and({ userId, date }))
    .orderBy('at')
    .execute();
  return alerts.flatMap(({ review }) => review ?? []);
}
