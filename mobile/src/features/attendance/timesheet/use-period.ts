import { monthOf, rangeOfMonth, type DateRange } from '@allone/domain/calendar';
import { useLocalSearchParams } from 'expo-router';

import { formatDate, formatMonth, useCompanyTime } from '@/platform/time';

import { dateOr } from '../use-place-params';

/** The period in the screen's link. By default this month. */
export function usePeriod(): DateRange {
  const { from, to } = useLocalSearchParams<{ from?: string; to?: string }>();
  const month = rangeOfMonth(monthOf(useCompanyTime().today));
  return { from: dateOr(month.from, from), to: dateOr(month.to, to) };
}

export function periodLabel({ from, to }: DateRange) {
  const month = rangeOfMonth(monthOf(from));
  if (month.from === from && month.to === to) return formatMonth(monthOf(from));
  return `${formatDate(from, 'short')} – ${formatDate(to)}`;
}
