import { datesIn, type DateRange } from '@allone/domain/calendar';
import { chunk } from 'es-toolkit';
import { extensionPoint, type Change } from '#platform/features/index';
import { listExtraTime } from '../requests/list-extra-time';
import { bookAdjustments } from '../timesheet/adjustments';
import { timelinesOf, type Timeline } from './read-days';

export const PEOPLE_PER_READ = 500;

export interface DayChange {
  userIds: string[];
  range: DateRange;
}

/** Called inside the transaction of every write of this feature that may change somebody's day. */
export const dayChanges = extensionPoint<(change: Change, changed: DayChange) => void>();

type Settled = Pick<Timeline, 'userId' | 'requests' | 'dayOn'>;

export function announceDays(change: Change, changed: DayChange) {
  for (const react of dayChanges.providers(change)) react(change, changed);
  change.markStale(changed.userIds, '/attendance');
}

/** All that follows from changed days. The timelines must already show the change. */
export async function settle(change: Change, timelines: Settled[], range: DateRange) {
  const dates = datesIn(range);
  const people = timelines.map(({ userId, requests, dayOn }) => {
    return { userId, requests, days: dates.map(dayOn) };
  });
  for (const person of people) await listExtraTime(change, person);
  await bookAdjustments(change, people, range);
  announceDays(change, { userIds: people.map(({ userId }) => userId), range });
}

export async function readAndSettle(change: Change, userIds: string[], range: DateRange) {
  for (const some of chunk(userIds, PEOPLE_PER_READ)) {
    await settle(change, await timelinesOf(change, some, range), range);
  }
}
