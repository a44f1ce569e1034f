import type { DateRange } from '@allone/domain/calendar';
import { useEffect } from 'react';

import { useApiList } from '@/platform/query';

/** All the slots of a period that have a place left. */
export function useGaps({ from, to }: DateRange) {
  const query = { from, to, withGaps: true, limit: 200 };
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useApiList(
    'GET /shifts/slots',
    { query },
    { persist: false },
  );

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return data ?? [];
}
