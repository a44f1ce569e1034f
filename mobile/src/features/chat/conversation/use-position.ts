import { useEffect, useEffectEvent, useState } from 'react';

import { api } from '@/platform/api';
import { showFailure } from '@/ui/overlay/show-failure';

import { chat } from '../session';

/** Where the list starts. A new `visit` draws it afresh there. */
export interface Position {
  visit: number;
  at: number | 'unread' | 'end';
  /** How often the end has been asked for since. */
  endRequests: number;
}

/** Jumps within a conversation, loading the stretch to show first. */
export function usePosition(conversationId: string, messageId: string | undefined) {
  const [position, setPosition] = useState<Position>({ visit: 0, at: 'unread', endRequests: 0 });
  const [settledId, setSettledId] = useState<string>();
  const arrive = (at: Position['at']) =>
    setPosition(({ visit }) => ({ visit: visit + 1, at, endRequests: 0 }));

  async function jumpTo(seq: number) {
    await chat().loadAround(conversationId, seq);
    arrive(seq);
  }

  const openAt = useEffectEvent((id: string) =>
    api('GET /messages/:id', { params: { id } })
      .then(({ seq }) => jumpTo(seq))
      .catch(showFailure)
      .finally(() => setSettledId(id)),
  );
  useEffect(() => {
    if (messageId) void openAt(messageId);
  }, [messageId]);

  return {
    /** Null while the message that the link names is being looked up. */
    position: messageId && messageId !== settledId ? null : position,
    jumpTo: (seq: number) => void jumpTo(seq).catch(showFailure),
    scrollToEnd: () => setPosition((last) => ({ ...last, endRequests: last.endRequests + 1 })),
    jumpToEnd: () =>
      void chat()
        .loadLatest(conversationId)
        .then(() => arrive('end'), showFailure),
  };
}
