import { deepStrictEqual } from 'node:assert';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  serverEvents,
  type ClientEventName,
  type ServerEvent,
  type ServerEventName,
} from '@allone/domain/contract';
import type { ErrorReply } from '@allone/domain/wire';
import { io } from 'socket.io-client';

const PATIENCE_MS = 30_000;

export type TestSocket = Awaited<ReturnType<typeof connectSocket>>;

export async function connectSocket(url: string, token: string | undefined) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const received: { name: string; payload: unknown }[] = [];
  const taken = new Set<object>();
  socket.onAny((name: string, payload: unknown) => received.push({ name, payload }));
  const closed = new Promise<string>((resolve) => socket.on('disconnect', resolve));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );

  return {
    /** Every event so far, in order. */
    received,
    /** Resolves with the reason once the socket has closed. */
    closed,
    close: () => void socket.close(),

    /** Resolves once the server has handled the event: with its refusal, or with null. */
    send: (name: ClientEventName, payload: unknown = {}) =>
      socket.timeout(PATIENCE_MS).emitWithAck(name, payload) as Promise<ErrorReply | null>,

    /** Waits for a matching event that no earlier call has returned. */
    async next<Name extends ServerEventName>(
      name: Name,
      matches: (payload: ServerEvent<Name>) => boolean = () => true,
    ) {
      for (let waited = 0; waited < PATIENCE_MS; waited += 5) {
        const event = received.find(
          (event) => event.name === name && !taken.has(event) && matches(event.payload as never),
        );
        if (event) {
          taken.add(event);
          deepStrictEqual(event.payload, serverEvents[name].payload.parse(event.payload));
          return event.payload as ServerEvent<Name>;
        }
        await sleep(5);
      }
      throw new Error(`No matching ${name} came. Received: ${JSON.stringify(received)}`);
    },
  };
}
