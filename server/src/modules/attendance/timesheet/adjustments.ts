import {
  figuresBetween,
  isBlank,
  noFigures,
  sumFigures,
  type Figures,
} from '@allone/domain/attendance';
import { dateIn, type CalendarDate, type DateRange } from '@allone/domain/calendar';
import { groupBy } from 'es-toolkit';
import type { Db } from '#platform/database/index';
import type { Change } from '#platform/features/index';
import type { StoredDay } from '../days/read-days';
import { firstOpenDateAfter, lockOn, locksIn, type Lock } from './locks';

interface PersonDays {
  userId: string;
  days: StoredDay[];
}

/** Where a locked day no longer equals what was stored and paid, the next period gets the difference. */
export async function bookAdjustments(change: Change, people: PersonDays[], range: DateRange) {
  // Only a period that has ended can be locked.
  if (range.from >= dateIn(change.company.zone, change.now)) return;
  for (const lock of await locksIn(change.db, range)) await bookAgainst(change.db, lock, people);
}

async function bookAgainst(db: Db, lock: Lock, people: PersonDays[]) {
  const userIds = people.map(({ userId }) => userId);
  const bookedOn = await firstOpenDateAfter(db, lock);
  const stored = await db
    .selectFrom('timesheetLines')
    .select(['userId', 'lines'])
    .where('periodId', '=', lock.id)
    .where('userId', 'in', userIds)
    .execute();
  const booked = await db
    .selectFrom('timesheetAdjustments')
    .select(['userId', 'date', 'bookedOn', 'figures'])
    .where('userId', 'in', userIds)
    .where((row) => row.between('date', lock.from, lock.to))
    .execute();
  const linesOf = new Map(stored.map(({ userId, lines }) => [userId, lines]));
  const bookedFor = groupBy(booked, ({ userId, date }) => `${userId} ${date}`);

  for (const { userId, days } of people) {
    const lines = linesOf.get(userId);
    // The lock has not reached this person yet, and will store the day as it is now.
    if (!lines && !lock.isStored) continue;

    for (const { date, figures } of days.filter((day) => lockOn([lock], day.date))) {
      const line = lines?.find((stored) => stored.date === date && !stored.adjusts);
      const earlier = bookedFor[`${userId} ${date}`] ?? [];
      const paid = sumFigures([
        { ...noFigures(), ...line?.figures },
        ...earlier.filter((other) => other.bookedOn !== bookedOn).map((other) => other.figures),
      ]);
      const owed = { ...figuresBetween(paid, figures), unresolved: 0 };
      if (earlier.length > 0 || !isBlank(owed)) await replace(db, { userId, date, bookedOn }, owed);
    }
  }
}

type AdjustmentKey = Record<'date' | 'bookedOn', CalendarDate> & { userId: string };

async function replace(db: Db, key: AdjustmentKey, figures: Figures) {
  await db
    .deleteFrom('timesheetAdjustments')
    .where((row) => row.and(key))
    .execute();
  if (isBlank(figures)) return;
  await db
    .insertInto('timesheetAdjustments')
    .values({ ...key, figures: JSON.stringify(figures) })
    .execute();
}
