import { useEffect } from 'react';

import { markStale, useApiQuery } from '@/platform/query';
import { useCan } from '@/platform/session';
import { useCompanyTime } from '@/platform/time';

const madeFrom = [
  '/attendance/status',
  '/shifts/mine',
  '/tasks/counts',
  '/documents',
  '/approvals',
];
const madeFromForAdmin = [...madeFrom, '/sites', '/users'];

/** Home's tab stays mounted, so while it is covered, changes wait until it is seen again. */
export function useHome(inFront: boolean) {
  const alsoStaleOn = useCan('administer') ? madeFromForAdmin : madeFrom;
  const query = useApiQuery('GET /home', {}, { alsoStaleOn, enabled: inFront });

  const { today } = useCompanyTime();
  const fetchedOn = query.data?.attendance.date ?? today;
  useEffect(() => {
    if (fetchedOn < today) void markStale(['/home']);
  }, [fetchedOn, today]);

  return query;
}
