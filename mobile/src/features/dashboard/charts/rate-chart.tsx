import { line } from 'd3-shape';
import { Circle, G, Path } from 'react-native-svg';

import { formatPercent } from '../formats';
import { Chart } from './chart';
import { middleOf, type Scales } from './plot';
import type { ChartProps } from './series';
import { useChartColors } from './use-chart-colors';

/** Keeps a small rate from filling the chart, which would make it look alarming. */
const LOWEST_CEILING = 20;

/** Percentages as lines. A point with nothing to measure has no dot. */
export function RateChart(props: ChartProps) {
  const { series, points } = props;
  const colors = useChartColors();

  const drawLines = ({ x, y }: Scales) =>
    series.map(({ label, color }, level) => {
      const dots = points.flatMap(({ values }, index): [number, number][] => {
        const value = values[level] ?? null;
        return value === null ? [] : [[middleOf(x, index), y(value)]];
      });
      return (
        <G key={label}>
          <Path d={line()(dots) ?? ''} fill="none" stroke={colors[color]} strokeWidth={2} />
          {dots.map(([cx, cy]) => (
            <Circle key={cx} cx={cx} cy={cy} r={3} fill={colors[color]} />
          ))}
        </G>
      );
    });

  const rates = points.flatMap(({ values }) => values.map((value) => value ?? 0));
  return (
    <Chart {...props} highest={Math.max(LOWEST_CEILING, ...rates)} format={formatPercent}>
      {drawLines}
    </Chart>
  );
}
