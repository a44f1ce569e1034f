import { useApiQuery } from '@/platform/query';

import { useChat } from './store';

/** A conversation's members, with their read marks as far as the socket has moved them. */
export function useMembers(id: string, enabled = true) {
  const query = useApiQuery('GET /conversations/:id/members', { params: { id } }, { enabled });
  const marks = useChat(({ readMarks }) => readMarks[id]);
  const data = query.data?.items.map((member) => ({
    ...member,
    readSeq: Math.max(member.readSeq, marks?.[member.id] ?? 0),
  }));
  return { data, error: query.error, fetchStatus: query.fetchStatus, refetch: query.refetch };
}
