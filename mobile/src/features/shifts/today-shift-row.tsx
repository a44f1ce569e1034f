import type { ShiftsToday } from '@allone/domain/shifts';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { formatDate } from '@/platform/time';
import { t } from '@/text';
import { Row } from '@/ui/row';

import { dotted, useShiftTimes } from './wording';

/** Home's row: today's shifts, or else why there is none and when the next one is. */
export function TodayShiftRow({ today: { shifts, next, leave, holiday } }: { today: ShiftsToday }) {
  const timesOf = useShiftTimes();
  const onLeave = leave && t(`shifts.onLeave.${leave}`);
  const names = new Set(shifts.flatMap(({ name, siteName }) => [name, siteName]));
  const when = next && `${formatDate(next.date, 'weekday')}, ${timesOf(next)}`;

  const words =
    shifts.length > 0
      ? {
          title: shifts.map(timesOf).join(', '),
          subtitle: dotted(t('shifts.today.title'), ...names, onLeave),
        }
      : {
          title: onLeave ?? holiday ?? t('shifts.today.none'),
          subtitle: when ? t('shifts.today.next', { when }) : undefined,
        };
  return (
    <Row
      {...words}
      icon={CalendarClock}
      tone={shifts.length > 0 ? 'brand' : 'neutral'}
      onPress={() => router.push(shifts.length > 0 || next ? '/shifts?view=mine' : '/shifts')}
    />
  );
}
