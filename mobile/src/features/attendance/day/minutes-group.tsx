import type { Figures } from '@allone/domain/attendance';

import { formatDuration } from '@/platform/time';
import { t } from '@/text';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';

const explained = [
  'worked',
  'payable',
  'unpaidBreak',
  'extraApproved',
  'extraUnapproved',
  'night',
  'holiday',
  'leave',
  'absent',
] as const;

export function MinutesGroup({ figures }: { figures: Figures }) {
  const names = explained.filter((name) => figures[name] > 0);
  if (names.length === 0) return null;
  return (
    <Group title={t('attendance.day.minutes')}>
      {names.map((name) => (
        <Row
          key={name}
          title={t(`attendance.figures.${name}`)}
          subtitle={t(`attendance.figureHelp.${name}`)}
          value={formatDuration(figures[name])}
        />
      ))}
    </Group>
  );
}
