import { datesIn, endOfDay, type CalendarDate, type DateRange } from '@allone/domain/calendar';
import { markOfDay, markOfNight } from '@allone/domain/dashboard';
import { daysOf } from '#modules/attendance/index';
import type { Scope } from '#platform/features/index';
import { isOnStaff, type Member } from './members';
import type { Entry } from './roll';

/** Reads these people's days from attendance, and returns a way to look up what is kept of one. */
export async function readEntries(
  scope: Scope,
  userIds: string[],
  range: DateRange,
  members: Map<string, Member>,
) {
  const days = await daysOf(scope, userIds, range);
  const dayEnds = new Map(datesIn(range).map((date) => [date, endOfDay(scope.company.zone, date)]));

  return (userId: string, date: CalendarDate): Entry => {
    const member = members.get(userId);
    const day = days.get(userId)?.find((one) => one.date === date);
    if (!member || !day) return { day: null, night: null, changesAt: null };

    const counts = day.standing !== 'off' || isOnStaff(member, date);
    return {
      day: counts ? markOfDay(day) : null,
      night: markOfNight(day, dayEnds.get(date) ?? Infinity),
      changesAt: day.changesAt,
    };
  };
}
