import { percentOf, type DashboardFilter, type TrendDay } from '@allone/domain/dashboard';
import { useState } from 'react';

import { useApiQuery } from '@/platform/query';
import { formatDate } from '@/platform/time';
import { t } from '@/text';
import { Group } from '@/ui/group';
import { Loaded } from '@/ui/loaded';
import { Segmented } from '@/ui/segmented';
import { XStack, YStack } from '@/ui/stack';

import { ColumnChart } from '../charts/column-chart';
import { RateChart } from '../charts/rate-chart';
import { HintText } from './section';
import { turnoutShares } from './shares';

const spans = ['7', '30'] as const;

export function Trends({ filter, paired }: { filter: DashboardFilter; paired: boolean }) {
  const [span, setSpan] = useState<(typeof spans)[number]>('7');
  const query = useApiQuery(
    'GET /dashboard/trends',
    { query: { ...filter, days: Number(span) } },
    { keepPrevious: true },
  );

  return (
    <Group title={t('dashboard.trends')} inset={0}>
      <YStack paddingVertical="$sm" maxWidth={paired ? 280 : undefined}>
        <Segmented
          label={t('dashboard.trends')}
          options={spans.map((value) => ({ value, label: t('dashboard.days', { days: value }) }))}
          value={span}
          onChange={setSpan}
        />
      </YStack>
      <YStack padding="$lg" opacity={query.isPlaceholderData ? 0.5 : 1}>
        <Loaded query={query}>{({ items }) => <Charts days={items} paired={paired} />}</Loaded>
      </YStack>
    </Group>
  );
}

function Charts({ days, paired }: { days: TrendDay[]; paired: boolean }) {
  const active = days.find((day) => day.present + day.absent + day.tasksFinished > 0);
  if (!active) return <HintText>{t('dashboard.noTrend')}</HintText>;

  const pointsOf = (valuesOf: (day: TrendDay) => (number | null)[]) =>
    days.map((day) => ({
      tick: formatDate(day.date, 'short'),
      label: formatDate(day.date, 'weekday'),
      values: valuesOf(day),
    }));
  const flex = paired ? 1 : undefined;

  return (
    <YStack gap="$xl">
      <ColumnChart
        label={t('dashboard.attendance')}
        series={turnoutShares(active)}
        points={pointsOf((day) => turnoutShares(day).map(({ value }) => value))}
      />
      <XStack flexDirection={paired ? 'row' : 'column'} gap="$xl">
        <YStack flex={flex}>
          <RateChart
            label={t('dashboard.lateness')}
            series={[{ label: t('dashboard.shareLate'), color: 'warning' }]}
            points={pointsOf(({ late, present }) => [percentOf(late, present)])}
          />
        </YStack>
        <YStack flex={flex}>
          <RateChart
            label={t('dashboard.tasksOnTime')}
            series={[{ label: t('dashboard.onTime'), color: 'info' }]}
            points={pointsOf((day) => [percentOf(day.tasksOnTime, day.tasksFinished)])}
          />
        </YStack>
      </XStack>
    </YStack>
  );
}
