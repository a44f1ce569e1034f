import { monthOf, rangeOfMonth, type DateRange } from '@allone/domain/calendar';
import { useLocalSearchParams } from 'expo-router';

import { formatDate, formatMonth, linkedDate, useCompanyTime } from '@/platform/time';

/** The period in the screen's link. By default this month. */
export function usePeriod(): DateRange {
  const { from, to } = useLocalSearchParams<{ from?: string; to?: string }>();
  const month = rangeOfMonth(monthOf(useCompanyTime().today));
  return { from: linkedDate(from) ?? month.from, to: linkedDate(to) ?? month.to };
}

export function periodLabel({ from, to }: DateRange) {
  const month = rangeOfMonth(monthOf(from));
  if (month.from === from && month.to === to) return formatMonth(monthOf(from));
  return `${formatDate(from, 'short')} – ${formatDate(to)}`;
}
