import type { DateRange } from '@allone/domain/calendar';

import { formatDate, useCompanyTime } from '@/platform/time';

interface Timed {
  startsAt: string;
  endsAt: string;
}

/** Returns what writes a shift's times, such as `22:00–06:00`. */
export function useShiftTimes() {
  const { time } = useCompanyTime();
  return ({ startsAt, endsAt }: Timed) => `${time(startsAt)}–${time(endsAt)}`;
}

export function formatRange({ from, to }: DateRange, style: 'short' | 'weekday' = 'weekday') {
  return [...new Set([from, to])].map((date) => formatDate(date, style)).join(' – ');
}

export function shiftTitle({ name, date }: { name: string; date: string }) {
  return `${name}, ${formatDate(date, 'weekday')}`;
}

/** `Mon`. */
export function weekdayName(date: string) {
  return formatDate(date, 'weekday').split(' ')[0] ?? '';
}

export function dotted(...parts: (string | null | undefined | false)[]) {
  return parts.filter(Boolean).join(' · ');
}
