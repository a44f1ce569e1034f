import type { PeopleFigure } from '@allone/domain/dashboard';

import { t } from '@/text';
import { Group } from '@/ui/group';
import { YStack } from '@/ui/stack';
import { StatGrid, StatTile } from '@/ui/stat-tile';
import type { Tone } from '@/ui/theme/tone';

import { ShareBar } from '../charts/share-bar';
import { formatCount } from '../formats';
import { nightFigures } from '../lists/names';
import { opening, type SectionProps } from './section';
import { expectedShares } from './shares';

const tones: Partial<Record<PeopleFigure, Tone>> = {
  present: 'brand',
  late: 'warning',
  absent: 'danger',
};

function tileOf(figure: PeopleFigure, count: number) {
  const tone = count > 0 ? tones[figure] : undefined;
  return { label: t(`dashboard.people.${figure}`), value: formatCount(count), tone };
}

export function Attendance({ figures: { attendance, filter }, view }: SectionProps) {
  const tile = (figure: PeopleFigure, detail?: string) => (
    <StatTile {...tileOf(figure, attendance[figure])} {...opening(view, figure)} detail={detail} />
  );
  const nobodyExpected = attendance.off === attendance.headcount;

  return (
    <Group
      title={t(filter.date ? 'dashboard.attendance' : 'dashboard.attendanceToday')}
      footer={nobodyExpected ? t('dashboard.nobodyExpected') : undefined}
      inset={0}
    >
      <StatGrid>
        {tile('present', t('dashboard.ofHeadcount', { count: attendance.headcount }))}
        {tile('late', t('dashboard.ofThosePresent'))}
        {tile('absent', t('dashboard.pastStart'))}
      </StatGrid>
      <YStack padding="$lg">
        <ShareBar shares={expectedShares(attendance)} />
      </YStack>
      <StatGrid>
        {tile('notDue')}
        {tile('onLeave')}
        {tile('off')}
      </StatGrid>
    </Group>
  );
}

export function LastNight({ figures, view }: SectionProps) {
  const { lastNight } = figures.attendance;
  if (lastNight.present + lastNight.absent === 0) return null;
  return (
    <Group title={t('dashboard.lastNight')}>
      <StatGrid>
        {nightFigures.map((figure) => (
          <StatTile
            key={figure}
            {...tileOf(figure, lastNight[figure])}
            {...opening(view, `night-${figure}`)}
            label={t(`dashboard.night.${figure}`)}
          />
        ))}
      </StatGrid>
    </Group>
  );
}
