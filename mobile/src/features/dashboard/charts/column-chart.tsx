import { sumBy } from 'es-toolkit';
import { Rect } from 'react-native-svg';

import { formatCount } from '../formats';
import { Chart } from './chart';
import { middleOf, type Scales } from './plot';
import type { ChartProps } from './series';
import { useChartColors } from './use-chart-colors';

const WIDEST_COLUMN = 32;

const total = (values: (number | null)[]) => sumBy(values, (value) => value ?? 0);

/** Counts, with each point's series stacked in one column. */
export function ColumnChart(props: ChartProps) {
  const { series, points } = props;
  const colors = useChartColors();

  function drawColumns({ x, y }: Scales) {
    const width = Math.min(x.bandwidth() * 0.7, WIDEST_COLUMN);
    return points.flatMap(({ label, values }, index) =>
      series.map(({ color }, level) => {
        const top = y(total(values.slice(0, level + 1)));
        return (
          <Rect
            key={`${label} ${level}`}
            x={middleOf(x, index) - width / 2}
            y={top}
            width={width}
            height={y(total(values.slice(0, level))) - top}
            fill={colors[color]}
          />
        );
      }),
    );
  }

  const highest = Math.max(...points.map(({ values }) => total(values)));
  return (
    <Chart {...props} highest={highest} format={formatCount}>
      {drawColumns}
    </Chart>
  );
}
