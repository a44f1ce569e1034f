import type { ShiftsToday, ShiftView } from '@allone/domain/shifts';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { formatDate, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { dotted } from '@/text/dotted';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';

export function TodayShifts({ today: { shifts, next, leave, holiday } }: { today: ShiftsToday }) {
  const { today, span } = useCompanyTime();
  const timesOf = ({ startsAt, endsAt }: ShiftView) => span(startsAt, endsAt);
  const open = ({ slotId }: Partial<ShiftView> = {}) =>
    router.push(slotId ? `/shifts/slots/${slotId}` : '/shifts?view=mine');

  return (
    <Group title={t('home.today')} inset={68}>
      {shifts.map((shift) => (
        <Row
          key={shift.startsAt}
          icon={CalendarClock}
          tone="brand"
          title={t(shift.date === today ? 'home.todaysShift' : 'home.lastNightsShift', {
            times: timesOf(shift),
          })}
          subtitle={dotted(shift.name, shift.siteName, leave && t('home.halfDayLeave'))}
          onPress={() => open(shift)}
        />
      ))}
      {shifts.length === 0 && (
        <Row
          icon={CalendarClock}
          title={leave ? t('home.onLeave') : (holiday ?? t('home.noShift'))}
          subtitle={
            next
              ? t('home.nextShift', {
                  date: formatDate(next.date, 'weekday'),
                  times: timesOf(next),
                })
              : undefined
          }
          onPress={open}
        />
      )}
    </Group>
  );
}
