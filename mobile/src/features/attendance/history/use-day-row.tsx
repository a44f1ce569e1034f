import type { AttendanceDay } from '@allone/domain/attendance';

import { formatDuration } from '@/platform/time';
import { t } from '@/text';

import { Marks, marksOf } from '../marks';
import { useSpan } from '../use-span';

/** What a row says of a day, whether its title is the date or the person. */
export function useDayRow() {
  const { recordSpan, shiftLabel } = useSpan();
  return (day: AttendanceDay) => {
    const { records, shifts, figures, standing } = day;
    const times = records.length > 0 ? records.map(recordSpan) : shifts.map(shiftLabel);
    const marks = marksOf(day);
    if (standing === 'not_due' || (standing === 'off' && marks.length === 0)) {
      marks.unshift({ label: t(`attendance.standings.${standing}`) });
    }
    return {
      subtitle: times.join(', '),
      value: records.some(({ checkOutAt }) => checkOutAt)
        ? formatDuration(figures.worked)
        : undefined,
      children: <Marks marks={marks} />,
    };
  };
}
