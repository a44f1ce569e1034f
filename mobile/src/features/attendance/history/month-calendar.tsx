import type { AttendanceDay } from '@allone/domain/attendance';
import type { CalendarDate, CalendarMonth } from '@allone/domain/calendar';
import { compact, keyBy } from 'es-toolkit';

import { formatDuration, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Group } from '@/ui/group';
import { MonthGrid } from '@/ui/month-grid';
import { Text } from '@/ui/text';
import { BAR_TEXT_SCALE } from '@/ui/theme/metrics';

import { formatHours } from '../format-hours';
import { marksOf, type Mark } from '../marks';

interface MonthCalendarProps {
  month: CalendarMonth;
  days: AttendanceDay[];
  onSelect: (date: CalendarDate) => void;
}

export function MonthCalendar({ month, days, onSelect }: MonthCalendarProps) {
  const { today } = useCompanyTime();
  const byDate = keyBy(days, ({ date }) => date);

  return (
    <Group>
      <MonthGrid
        month={month}
        today={today}
        onSelect={onSelect}
        renderDay={(date) => byDate[date] && <DayCell day={byDate[date]} />}
        describeDay={(date) => byDate[date] && describe(byDate[date])}
      />
    </Group>
  );
}

function describe(day: AttendanceDay) {
  const worked = day.figures.worked > 0 && formatDuration(day.figures.worked);
  return compact([worked, ...marksOf(day).map(({ label }) => label)]).join(', ');
}

/** A cell has room for one short word. */
function wordFor({ figures, records, leave, holiday }: AttendanceDay): Mark | null {
  if (records.some(({ flags }) => flags.includes('missing_check_out'))) {
    return { label: t('attendance.cell.noCheckOut'), tone: 'danger' };
  }
  if (figures.shiftsMissed > 0) return { label: t('attendance.standings.absent'), tone: 'danger' };
  if (figures.timesLate > 0) return { label: t('attendance.late'), tone: 'warning' };
  if (figures.timesEarly > 0) return { label: t('attendance.cell.early'), tone: 'warning' };
  if (leave.length > 0) return { label: t('attendance.cell.leave'), tone: 'info' };
  return holiday === null ? null : { label: t('attendance.cell.holiday'), tone: 'info' };
}

function DayCell({ day }: { day: AttendanceDay }) {
  const word = wordFor(day);
  const small = {
    variant: 'caption',
    numberOfLines: 1,
    maxFontSizeMultiplier: BAR_TEXT_SCALE,
  } as const;
  return (
    <>
      {day.figures.worked > 0 && (
        <Text {...small} tone="brand">
          {formatHours(day.figures.worked)}
        </Text>
      )}
      {word && (
        <Text {...small} tone={word.tone}>
          {word.label}
        </Text>
      )}
    </>
  );
}
