import type { ColorName } from '@/ui/theme/palette';

export interface Series {
  label: string;
  color: ColorName;
}

/** One place on a chart's horizontal axis. */
export interface Point {
  /** Its name on the axis. */
  tick: string;
  /** Its name in full. */
  label: string;
  /** One for each series. Null where there is nothing to measure. */
  values: (number | null)[];
}

export interface ChartProps {
  label: string;
  series: Series[];
  points: Point[];
  /** The point whose values show until one is touched. By default the last. */
  restingAt?: number;
}

/** A part of a whole. */
export interface Share extends Series {
  value: number;
}
