import type { AttendanceDay, AttendanceMonth } from '@allone/domain/attendance';
import type { CalendarMonth } from '@allone/domain/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';

import { formatDate, formatDuration, formatMonth, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { StatGrid, StatTile } from '@/ui/stat-tile';

import { formatHours } from '../format-hours';
import { openDay } from '../open-day';
import { MonthCalendar } from './month-calendar';
import { useDayRow } from './use-day-row';

interface PersonMonthProps extends AttendanceMonth {
  month: CalendarMonth;
  asCalendar: boolean;
}

export function PersonMonth({ month, asCalendar, person, days, totals }: PersonMonthProps) {
  const { today } = useCompanyTime();
  const rowOf = useDayRow();
  const isWorthListing = ({ date, standing, holiday, figures }: AttendanceDay) =>
    standing === 'present' ||
    (date <= today && (standing !== 'off' || holiday !== null || figures.unresolved > 0));
  const newestFirst = days.filter(isWorthListing).reverse();

  if (newestFirst.length === 0 && !asCalendar) {
    const title = t('attendance.emptyMonth', { month: formatMonth(month) });
    return (
      <EmptyState icon={CalendarCheck} title={title} message={t('attendance.emptyMonthHelp')} />
    );
  }
  return (
    <>
      {asCalendar && (
        <MonthCalendar month={month} days={days} onSelect={(date) => openDay(person.id, date)} />
      )}
      <Totals totals={totals} />
      {!asCalendar && (
        <Group>
          {newestFirst.map((day) => (
            <Row
              key={day.date}
              title={formatDate(day.date, 'weekday')}
              onPress={() => openDay(person.id, day.date)}
              {...rowOf(day)}
            />
          ))}
        </Group>
      )}
    </>
  );
}

function Totals({ totals }: Pick<AttendanceMonth, 'totals'>) {
  const { worked, payable, daysPresent, timesLate, timesEarly, shiftsMissed } = totals;
  const extra = totals.extraApproved + totals.extraUnapproved;
  return (
    <Group>
      <StatGrid minTileWidth={170}>
        <StatTile
          label={t('attendance.hoursWorked')}
          value={formatHours(worked)}
          detail={t('attendance.payableTotal', { duration: formatDuration(payable) })}
        />
        <StatTile
          label={t('attendance.extraHours')}
          value={formatHours(extra)}
          detail={t('attendance.approvedTotal', { duration: formatDuration(totals.extraApproved) })}
        />
        <StatTile
          label={t('attendance.daysWorked')}
          value={daysPresent}
          detail={t('attendance.shiftsMissed', { count: shiftsMissed })}
        />
        <StatTile
          label={t('attendance.figures.timesLate')}
          value={timesLate}
          tone={timesLate > 0 ? 'warning' : undefined}
          detail={timesEarly > 0 ? t('attendance.timesEarly', { count: timesEarly }) : undefined}
        />
      </StatGrid>
    </Group>
  );
}
