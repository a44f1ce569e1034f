import { isSaid, type Conversation, type Message } from '@allone/domain/chat';

import { Gallery } from '@/features/media';

import type { Room } from './room';
import { ActionsSheet } from './sheets/actions-sheet';
import { ForwardSheet } from './sheets/forward-sheet';
import { ReceiptsSheet } from './sheets/receipts-sheet';

export interface Overlay {
  what: Parameters<Room['show']>[0];
  seq: number;
}

interface Props {
  conversation: Conversation;
  overlay: Overlay;
  messages: Message[];
  onEdit: (message: Message) => void;
  onClose: () => void;
}

/** What opens over a message. It follows the message's changes, and goes if that is recalled. */
export function MessageOverlay({ conversation, overlay, messages, onEdit, onClose }: Props) {
  const message = messages.find(({ seq }) => seq === overlay.seq);
  if (!message || !isSaid(message)) return null;

  switch (overlay.what) {
    case 'actions':
      return <ActionsSheet {...{ conversation, message, onEdit, onClose }} />;
    case 'receipts':
      return <ReceiptsSheet message={message} onClose={onClose} />;
    case 'forward':
      return <ForwardSheet message={message} onClose={onClose} />;
    case 'gallery': {
      const urls = [...new Set(messages.flatMap(({ imageUrl }) => imageUrl ?? []))];
      return <Gallery urls={urls} first={message.imageUrl ?? ''} onClose={onClose} />;
    }
  }
}
