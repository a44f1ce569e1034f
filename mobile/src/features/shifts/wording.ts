import { formatDate, useCompanyTime } from '@/platform/time';

interface Timed {
  startsAt: string;
  endsAt: string;
}

/** Returns what writes a shift's times, such as `22:00–06:00`. */
export function useShiftTimes() {
  const { span } = useCompanyTime();
  return ({ startsAt, endsAt }: Timed) => span(startsAt, endsAt);
}

export function shiftTitle({ name, date }: { name: string; date: string }) {
  return `${name}, ${formatDate(date, 'weekday')}`;
}

/** `Mon`. */
export function weekdayName(date: string) {
  return formatDate(date, 'weekday').split(' ')[0] ?? '';
}
