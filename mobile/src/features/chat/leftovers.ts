import { forgetCachedMedia } from '@/features/media';
import { discardQueued } from '@/platform/outbox';
import { queryClient } from '@/platform/query';
import { t } from '@/text';
import { toast } from '@/ui/overlay/toast';

import { withdrawAlert } from './alerts';
import { allDrafts, changeDraft, removeDraft } from './drafts';
import { messageQueue } from './message-queue';
import type { ChatState } from './sync/state';

// What the device holds of a chat besides its messages.

export function heldIds() {
  return [...Object.keys(allDrafts()), ...messageQueue.items().map(({ lane }) => lane)];
}

export function onLeft(id: string) {
  const unsent = messageQueue.items().filter(({ lane }) => lane === id);
  for (const item of unsent) void discardQueued(item.id);
  if (unsent.length > 0) toast.error(t('chat.unsentDropped'));

  removeDraft(id);
  forgetFetched(id);
}

/** The person's own unsent words stay, since they may write there again. */
export function onRejoined(id: string) {
  changeDraft(id, { replyTo: undefined });
  forgetFetched(id);
}

function forgetFetched(id: string) {
  withdrawAlert(id);
  forgetCachedMedia();
  queryClient.removeQueries({ queryKey: [`/conversations/${id}/members`] });
  void queryClient.resetQueries({
    predicate: ({ queryKey }) => String(queryKey[0]).startsWith('/messages'),
  });
}

/** A message whose ack timed out may have arrived all the same. */
export function dropFailedThatArrived({ timelines }: ChatState) {
  for (const { id, lane, failure } of messageQueue.items()) {
    const hasArrived = () => timelines[lane]?.messages.some(({ tempId }) => tempId === id);
    if (failure !== null && hasArrived()) void discardQueued(id);
  }
}
