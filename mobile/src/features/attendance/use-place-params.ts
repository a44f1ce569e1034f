import { monthOf, type CalendarDate } from '@allone/domain/calendar';
import { useLocalSearchParams } from 'expo-router';

import { useAccount } from '@/platform/session';
import { useCompanyTime } from '@/platform/time';

/** A link may hold anything, and a date that is none cannot be printed. */
export function dateOr(fallback: CalendarDate, linked: string | undefined): CalendarDate {
  return linked && /^\d{4}-\d\d-\d\d$/.test(linked) && dateExists(linked) ? linked : fallback;
}

const dateExists = (date: string) => new Date(date).toJSON()?.startsWith(date);

/** Whose attendance a link is about, and when. By default one's own, today. */
export function usePlaceParams() {
  const params = useLocalSearchParams<{ userId?: string; date?: string; month?: string }>();
  const { today } = useCompanyTime();
  const ownId = useAccount().user.id;
  const userId = params.userId ?? ownId;
  return {
    userId,
    isOwn: userId === ownId,
    date: dateOr(today, params.date),
    month: monthOf(dateOr(today, `${params.month}-01`)),
  };
}
