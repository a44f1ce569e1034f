import { addDays } from '@allone/domain/calendar';

import { useApiQuery } from '@/platform/query';
import { useCompanyTime } from '@/platform/time';

/** The next two weeks, and yesterday for a night shift that is still running. */
export function useMyDays() {
  const { today } = useCompanyTime();
  const query = { from: addDays(today, -1), to: addDays(today, 13) };
  // Past midnight with no connection, the days that were already fetched are still right.
  return useApiQuery('GET /shifts/mine', { query }, { keepPrevious: true });
}
