import { difference } from 'es-toolkit';

import { forgetMedia } from '@/features/media';

import type { ChatState } from './sync/state';

// Only the recall of a message that the device holds is sure to reach it, and a recall does not
// name the file. So the copy of an image or a file lasts only as long as its message is held.

export function attachmentUrls({ timelines }: ChatState): string[] {
  return Object.values(timelines).flatMap(({ messages }) =>
    messages.flatMap(({ attachment }) => attachment?.url ?? []),
  );
}

/** Of these attachments, removes the copies of those that no message has any more. */
export function forgetUnheld(urls: string[], state: ChatState) {
  const unheld = difference(urls, attachmentUrls(state));
  if (unheld.length > 0) forgetMedia(unheld);
}

export function forgetDroppedCopies(state: ChatState, before: ChatState) {
  if (state.timelines !== before.timelines) forgetUnheld(attachmentUrls(before), state);
}
