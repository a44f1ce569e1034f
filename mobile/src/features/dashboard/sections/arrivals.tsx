import { maxBy } from 'es-toolkit';

import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Group } from '@/ui/group';

import { ColumnChart } from '../charts/column-chart';
import { HintText, type SectionProps } from './section';

export function Arrivals({ figures: { arrivals } }: SectionProps) {
  const { time } = useCompanyTime();
  const busiest = maxBy(arrivals, ({ onTime, late }) => onTime + late);

  return (
    <Group padded title={t('dashboard.arrivals')}>
      {busiest ? (
        <ColumnChart
          label={t('dashboard.firstCheckIns')}
          series={[
            { label: t('dashboard.onTime'), color: 'brand' },
            { label: t('dashboard.people.late'), color: 'warning' },
          ]}
          points={arrivals.map(({ from, to, onTime, late }) => ({
            tick: time(from),
            label: `${time(from)}–${time(to)}`,
            values: [onTime, late],
          }))}
          restingAt={arrivals.indexOf(busiest)}
        />
      ) : (
        <HintText>{t('dashboard.noArrivals')}</HintText>
      )}
    </Group>
  );
}
