import { addDays, monthOf, rangeOfMonth, weekOf, type DateRange } from '@allone/domain/calendar';

import { formatMonth, formatRange } from '@/platform/time';

export const spans = ['day', 'week', 'month'] as const;
export type Span = (typeof spans)[number];

export interface Period extends DateRange {
  label: string;
  /** A date in the period before, and one in the period after. */
  before: string;
  after: string;
}

export function periodOf(span: Span, date: string): Period {
  const range = {
    day: { from: date, to: date },
    week: weekOf(date),
    month: rangeOfMonth(monthOf(date)),
  }[span];
  const label =
    span === 'month'
      ? formatMonth(monthOf(date))
      : formatRange(range, span === 'day' ? 'weekday' : 'short');
  return { ...range, label, before: addDays(range.from, -1), after: addDays(range.to, 1) };
}
