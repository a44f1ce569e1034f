import { createListeners } from '../listeners';
import type { PushMessage } from './types';

export interface PushGateway {
  /** Starts delivery to this device. A vendor's gateway would hand the token to its service. */
  register(token: string): void;
  unregister(): void;
  onNotification(handler: (message: PushMessage) => void): () => void;
}

const handlers = createListeners<(message: PushMessage) => void>();
let registered: string | null = null;

/** The local gateway. It sends nothing anywhere, so it cannot wake an app that is closed. */
export const pushGateway: PushGateway = {
  register: (token) => void (registered = token),
  unregister: () => void (registered = null),
  onNotification: handlers.add,
};

/** Feeds the local gateway with what a socket event told. */
export function pushLocally(message: PushMessage) {
  if (registered) for (const handler of handlers.all()) handler(message);
}
