import {
  exceptionFlags,
  MOCK_BLOCKED,
  type AttendanceDay,
  type RecordFlag,
} from '@allone/domain/attendance';
import { compact, uniq } from 'es-toolkit';

import { formatDuration } from '@/platform/time';
import { t } from '@/text';
import { XStack } from '@/ui/stack';
import { Tag } from '@/ui/tag';
import type { Tone } from '@/ui/theme/tone';

export interface Mark {
  label: string;
  tone?: Tone;
}

export function flagMark(flag: RecordFlag | typeof MOCK_BLOCKED): Mark {
  const isException = exceptionFlags.some((exception) => exception === flag);
  const isGrave = flag === 'missing_check_out' || flag === MOCK_BLOCKED;
  const tone = isGrave ? 'danger' : isException ? 'warning' : 'neutral';
  return { label: t(`attendance.flags.${flag}`), tone };
}

export function leaveLabel({ type, part }: AttendanceDay['leave'][number]) {
  const leave = type ? t(`shifts.leave.types.${type}`) : t('attendance.standings.on_leave');
  return part === 'whole' ? leave : t(`attendance.halfLeave.${part}`, { leave });
}

/** What stands out about a day, the weightiest first. */
export function marksOf({ records, figures, leave, holiday }: AttendanceDay): Mark[] {
  const extra = figures.extraApproved + figures.extraUnapproved;
  return compact<Mark | false>([
    figures.shiftsMissed > 0 && { label: t('attendance.standings.absent'), tone: 'danger' },
    figures.timesLate > 0 && { label: t('attendance.late'), tone: 'warning' },
    figures.timesEarly > 0 && { label: t('attendance.early'), tone: 'warning' },
    ...uniq(records.flatMap(({ flags }) => flags)).map(flagMark),
    ...leave.map((taken): Mark => ({ label: leaveLabel(taken), tone: 'info' })),
    holiday !== null && { label: holiday, tone: 'info' },
    records.some(({ shift }) => shift === null) && { label: t('attendance.unscheduled') },
    records.some(({ method }) => method === 'manual') && { label: t('attendance.methods.manual') },
    extra > 0 && { label: t('attendance.extraTag', { duration: formatDuration(extra) }) },
  ]);
}

export function Marks({ marks }: { marks: Mark[] }) {
  if (marks.length === 0) return null;
  return (
    <XStack flexWrap="wrap" gap="$xs" paddingTop="$xs">
      {marks.map((mark) => (
        <Tag key={mark.label} {...mark} />
      ))}
    </XStack>
  );
}
