import type { Instant } from '@allone/domain/calendar';

export interface PushMessage {
  /** A later message with the same id takes this one's place. */
  id: string;
  /** Alone it is the toast, where the system shows nothing. */
  title: string;
  body?: string;
  /** The screen that a press opens. */
  path: string;
}

export type PressListener = (message: Pick<PushMessage, 'id' | 'path'>) => void;

export interface Reminder extends PushMessage {
  at: Instant;
}

export type AlertPermission = 'granted' | 'askable' | 'denied';
