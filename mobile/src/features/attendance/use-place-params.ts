import { monthOf } from '@allone/domain/calendar';
import { useLocalSearchParams } from 'expo-router';

import { useAccount } from '@/platform/session';
import { linkedDate, useCompanyTime } from '@/platform/time';

/** Whose attendance a link is about, and when. By default one's own, today. */
export function usePlaceParams() {
  const params = useLocalSearchParams<{ userId?: string; date?: string; month?: string }>();
  const { today } = useCompanyTime();
  const ownId = useAccount().user.id;
  const userId = params.userId ?? ownId;
  return {
    userId,
    isOwn: userId === ownId,
    date: linkedDate(params.date) ?? today,
    month: monthOf(linkedDate(`${params.month}-01`) ?? today),
  };
}
