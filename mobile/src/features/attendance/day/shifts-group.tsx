import type { DayStory } from '@allone/domain/attendance';
import { compact } from 'es-toolkit';

import { formatDuration, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';

import { leaveLabel } from '../marks';
import { useSpan } from '../use-span';

/** What was expected on the day, and the rule that judged each shift. */
export function ShiftsGroup({ day: { shifts, leave, holiday, excused } }: { day: DayStory }) {
  return (
    <Group title={t('attendance.day.schedule')}>
      {excused && (
        <Row
          title={t(`attendance.day.${excused}`)}
          subtitle={t(`attendance.day.${excused}_help`)}
        />
      )}
      {holiday !== null && <Row title={holiday} subtitle={t('attendance.day.holiday')} />}
      {leave.map((taken) => (
        <Row key={taken.part} title={leaveLabel(taken)} subtitle={t('attendance.day.leave')} />
      ))}
      {shifts.map((shift) => (
        <ShiftRow key={shift.startsAt} shift={shift} isExcused={!!excused} />
      ))}
      {shifts.length + leave.length === 0 && holiday === null && !excused && (
        <Row title={t('attendance.day.noShift')} subtitle={t('attendance.unscheduledHelp')} />
      )}
    </Group>
  );
}

function ShiftRow({ shift, isExcused }: { shift: DayStory['shifts'][number]; isExcused: boolean }) {
  const { time } = useCompanyTime();
  const { span, shiftLabel } = useSpan();
  const { outcome, lateMinutes, earlyMinutes, breakStartsAt, breakEndsAt } = shift;
  const times = { start: time(shift.startsAt), end: time(shift.endsAt) };
  const faults = compact([
    lateMinutes > 0 &&
      t('attendance.rules.late', { ...times, duration: formatDuration(lateMinutes) }),
    earlyMinutes > 0 &&
      t('attendance.rules.early', { ...times, duration: formatDuration(earlyMinutes) }),
  ]);
  const tone = ({ attended: 'brand', absent: 'danger', not_due: 'secondary' } as const)[outcome];
  const unpaid = breakStartsAt && breakEndsAt && span(breakStartsAt, breakEndsAt);

  return (
    <Row
      title={shiftLabel(shift)}
      subtitle={unpaid ? t('attendance.day.break', { span: unpaid }) : undefined}
    >
      <Text variant="detail" tone={faults.length > 0 ? 'warning' : tone}>
        {faults.join('\n') || t(`attendance.rules.${isExcused ? 'excused' : outcome}`, times)}
      </Text>
    </Row>
  );
}
