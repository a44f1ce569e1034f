import { SECOND } from '@allone/domain/calendar';
import { useQuery } from '@tanstack/react-query';
import { debounce } from 'es-toolkit';

import { markStale } from '@/platform/query';
import { useServerEvent } from '@/platform/socket';

import { alertOf, withdrawAlert } from './alerts';
import { forgetDroppedCopies } from './copies';
import { dropFailedThatArrived, heldIds, onLeft, onRejoined } from './leftovers';
import { onScreen, THE_LIST } from './on-screen';
import { chat, syncWhileSignedIn } from './session';
import { chatStore } from './store';

syncWhileSignedIn({ heldIds, onLeft, onRejoined });
chatStore.subscribe(dropFailedThatArrived);
chatStore.subscribe(forgetDroppedCopies);

/**
 * The catch-up runs as a query, and so whenever other data is refetched: after a reconnect, on
 * coming back to the app, and while the socket is down.
 */
export function useCatchUp() {
  return useQuery({
    queryKey: ['/conversations', 'catch-up'],
    async queryFn() {
      await chat().catchUp([...onScreen].find((id) => id !== THE_LIST));
      return null;
    },
    staleTime: Infinity,
    meta: { persist: false },
  });
}

/** For when an event called for a fetch, and that failed. */
const catchUpSoon = debounce(() => void markStale(['/conversations']), 3 * SECOND);

export function useChatBackground() {
  useCatchUp();

  useServerEvent('message:new', (message) => {
    const { conversationId: id, notice } = message;
    if (notice) void markStale([`/conversations/${id}/members`]);
    void chat()
      .receive(message)
      .then(async () => {
        alertOf(message);
        // So that it can be read if the connection goes.
        if (!chatStore.getState().conversations?.[id]?.muted) await chat().hold(id);
      })
      .catch(catchUpSoon);
  });

  useServerEvent('message:changed', (message) => {
    if (message.recalledAt) withdrawAlert(message.conversationId);
    void markStale(['/messages']);
    chat().receive(message).catch(catchUpSoon);
  });

  useServerEvent('message:read', (mark) => void chat().receiveMark(mark).catch(catchUpSoon));

  useServerEvent('conversation:changed', ({ conversationId: id }) => {
    void chat()
      .refresh(id)
      .then(() => markStale([`/conversations/${id}/members`]), catchUpSoon);
  });
}
