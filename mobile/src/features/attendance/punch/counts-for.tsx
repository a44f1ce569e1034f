import type { AttendanceRecord } from '@allone/domain/attendance';

import { t } from '@/text';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Tag } from '@/ui/tag';

import { useSpan } from '../use-span';
import type { ShiftAhead } from './use-shift-ahead';

interface CountsForProps extends ShiftAhead {
  /** An open record that this check-in would close. */
  replaces: AttendanceRecord | null;
}

export function CountsFor({ shift, late, later, replaces }: CountsForProps) {
  const { shiftLabel } = useSpan();
  const unscheduled = later
    ? t('attendance.runsInto', { shift: shiftLabel(later) })
    : t('attendance.unscheduledHelp');

  return (
    <Group footer={replaces ? t('attendance.replacesOpen') : undefined}>
      <Row
        title={
          shift
            ? t('attendance.countsFor', { shift: shiftLabel(shift) })
            : t('attendance.unscheduled')
        }
        subtitle={shift ? undefined : unscheduled}
        trailing={late && <Tag tone="warning" label={t('attendance.late')} />}
      />
    </Group>
  );
}
