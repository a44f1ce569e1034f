import { MINUTE, timeIn, type Instant, type Zone } from '@allone/domain/calendar';
import type { ShiftView } from '@allone/domain/shifts';

import type { Reminder } from '@/platform/push';
import { t } from '@/text';

const BEFORE_START = 30 * MINUTE;
const AFTER_END = 10 * MINUTE;

type Reminded = Pick<ShiftView, 'name' | 'siteName' | 'startsAt' | 'endsAt'>;

/** The shifts come in order. Two that run into each other are one stretch of work. */
export function remindersFor(shifts: Reminded[], zone: Zone, now: Instant): Reminder[] {
  const reminders = shifts.flatMap((shift, index) => {
    const [startsAt, endsAt] = [Date.parse(shift.startsAt), Date.parse(shift.endsAt)];
    const before = {
      id: `start-${startsAt}`,
      at: startsAt - BEFORE_START,
      title: t('shifts.reminders.before', { time: timeIn(zone, startsAt) }),
      body: `${shift.name} · ${shift.siteName}`,
      path: '/',
    };
    const after = {
      id: `end-${endsAt}`,
      at: endsAt + AFTER_END,
      title: t('shifts.reminders.after'),
      body: t('shifts.reminders.afterHelp'),
      path: '/',
    };
    return [
      ...(shifts[index - 1]?.endsAt === shift.startsAt ? [] : [before]),
      ...(shifts[index + 1]?.startsAt === shift.endsAt ? [] : [after]),
    ];
  });
  return reminders.filter(({ at }) => at > now);
}
