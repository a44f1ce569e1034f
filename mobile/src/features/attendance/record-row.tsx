import type { AttendanceRecord } from '@allone/domain/attendance';

import { formatDate, formatDuration, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Row } from '@/ui/row';
import { XStack } from '@/ui/stack';
import { Tag } from '@/ui/tag';

export function RecordRow({ record }: { record: AttendanceRecord }) {
  const { time, timeWithSeconds } = useCompanyTime();
  const { checkInAt, checkOutAt, late, flags, minutesWorked } = record;
  // One second can decide lateness, so a late row shows the seconds.
  const from = late ? timeWithSeconds(checkInAt) : time(checkInAt);
  const to = checkOutAt ? time(checkOutAt) : t('attendance.now');
  const span = flags.includes('missing_check_out') ? from : t('attendance.span', { from, to });

  return (
    <Row
      title={formatDate(record.date, 'weekday')}
      subtitle={`${span} · ${record.siteName}`}
      value={minutesWorked === null ? undefined : formatDuration(minutesWorked)}
    >
      <XStack flexWrap="wrap" gap="$xs" paddingTop="$xs">
        {late && <Tag tone="warning" label={t('attendance.late')} />}
        <Tag label={t(`attendance.methods.${record.method}`)} />
        {flags.map((flag) => (
          <Tag
            key={flag}
            tone={flag === 'missing_check_out' ? 'danger' : 'neutral'}
            label={t(`attendance.flags.${flag}`)}
          />
        ))}
      </XStack>
    </Row>
  );
}
