import { router } from 'expo-router';

import { t } from '@/text';
import { Group } from '@/ui/group';
import { StatGrid, StatTile } from '@/ui/stat-tile';
import type { Tone } from '@/ui/theme/tone';

import { formatCount, formatPercent } from '../formats';
import { opening, type SectionProps } from './section';

/** A figure that takes its colour only when there is something to do. */
const counted = (count: number, tone?: Tone) => ({
  value: formatCount(count),
  tone: count > 0 ? tone : undefined,
});

export function Attention({ figures, view }: SectionProps) {
  const { tasks, signatures, shifts, waitingForHr, filter } = figures;
  const notes = [
    filter.siteId && t('dashboard.siteNote'),
    filter.departmentId && t('dashboard.departmentNote'),
    filter.date && t('dashboard.dateNote'),
  ];

  return (
    <Group title={t('dashboard.attention')} footer={notes.filter(Boolean).join(' ')}>
      <StatGrid minTileWidth={170}>
        <StatTile
          label={t('dashboard.overdue')}
          {...counted(tasks.overdue, 'danger')}
          {...opening(view, 'overdue')}
        />
        <StatTile
          label={t('dashboard.signatures')}
          {...counted(signatures.pending)}
          {...opening(view, 'signatures')}
        />
        <StatTile
          label={t('dashboard.fillRate')}
          value={formatPercent(shifts.fillRate)}
          detail={shifts.slots > 0 ? t('dashboard.placesOfWeek', shifts) : t('dashboard.noSlots')}
          {...opening(view, 'slots')}
        />
        <StatTile
          label={t('dashboard.short')}
          {...counted(shifts.short, 'warning')}
          {...opening(view, 'short')}
        />
        <StatTile
          label={t('dashboard.requests')}
          {...counted(waitingForHr.requests)}
          {...opening(view, 'requests')}
        />
        <StatTile
          label={t('dashboard.exceptions')}
          {...counted(waitingForHr.exceptions)}
          onPress={() => router.push('/attendance/exceptions')}
        />
      </StatGrid>
    </Group>
  );
}
