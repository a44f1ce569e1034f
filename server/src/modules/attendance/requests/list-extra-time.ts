import type { DayRequest } from '@allone/domain/attendance';
import { closeRequests, openRequest } from '#modules/approvals/index';
import type { Change } from '#platform/features/index';
import { newId } from '#platform/ids';
import type { StoredDay } from '../days/read-days';

interface PersonDays {
  userId: string;
  days: StoredDay[];
  requests: DayRequest[];
}

/** Keeps one request waiting for each day that has extra time to decide, and none for the others. */
export async function listExtraTime(change: Change, { userId, days, requests }: PersonDays) {
  const { db, now } = change;
  for (const { date, extraToDecide: minutes } of days) {
    const waiting = requests.find(
      (request) =>
        request.date === date && request.kind === 'extra_time' && request.status === 'pending',
    );
    if (minutes === (waiting?.minutes ?? 0)) continue;

    // Other minutes get another id, so that nobody approves more than the inbox showed them.
    if (waiting) {
      const replaced = await db
        .deleteFrom('attendanceRequests')
        .where('userId', '=', userId)
        .where('date', '=', date)
        .where('kind', '=', 'extra_time')
        .where('status', '=', 'pending')
        .returning('id')
        .execute();
      await closeRequests(
        change,
        replaced.map(({ id }) => id),
      );
    }
    if (minutes > 0) {
      const request = { id: newId(), kind: 'extra_time', userId } as const;
      await db
        .insertInto('attendanceRequests')
        .values({ ...request, date, status: 'pending', minutes, createdAt: now })
        .execute();
      await openRequest(change, { ...request, quiet: true });
    }
  }
}
