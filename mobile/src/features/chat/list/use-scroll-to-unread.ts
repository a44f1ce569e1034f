import type { Conversation } from '@allone/domain/chat';
import { useRef } from 'react';

import { useTabPressedAgain } from '@/platform/tab-press';
import type { ListRef } from '@/ui/list';

/** Each further press of the Chat tab brings the next unread chat to the top of the list. */
export function useScrollToUnread(conversations: Conversation[] = []) {
  const list = useRef<ListRef>(null);
  const shownId = useRef<string>(undefined);

  useTabPressedAgain('/chat', () => {
    const unread = conversations.filter(({ unreadCount, muted }) => unreadCount > 0 && !muted);
    const next = unread[unread.findIndex(({ id }) => id === shownId.current) + 1] ?? unread[0];
    shownId.current = next?.id;
    const index = next ? conversations.indexOf(next) : -1;
    if (index >= 0) void list.current?.scrollToIndex({ index, animated: false });
    else void list.current?.scrollToOffset({ offset: 0, animated: false });
  });
  return list;
}
