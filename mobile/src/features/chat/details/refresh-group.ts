import { markStale } from '@/platform/query';

import { chat } from '../session';

/** Shows one's own change without waiting for its event, as the socket may be down. */
export async function refreshGroup(id: string) {
  await chat().refresh(id);
  await markStale([`/conversations/${id}/members`]);
}
