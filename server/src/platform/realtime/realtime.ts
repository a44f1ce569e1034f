import type { ServerEvent, ServerEventName } from '@allone/domain/contract';
import type { Role } from '@allone/domain/permissions';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import type { SessionKey } from '../auth/tokens';
import { channelRoom, roomsOf, type Audience } from './rooms';

/** What a socket was admitted as. */
export interface Admission {
  key: SessionKey;
  role: Role;
  accessVersion: number;
}

type Events = DefaultEventsMap;
export type SocketServer = Server<Events, Events, Events, Admission>;
export type UserSocket = Socket<Events, Events, Events, Admission>;

type StaleListener = (companyId: string, paths: string[]) => void;

export type Realtime = ReturnType<typeof createRealtime>;

/** Sends events. They are hints: an app that missed some fetches the truth again. */
export function createRealtime() {
  const io: SocketServer = new Server({ serveClient: false, maxHttpBufferSize: 256 * 1024 });
  const staleListeners: StaleListener[] = [];

  function publish<Name extends ServerEventName>(
    companyId: string,
    to: Audience,
    name: Name,
    payload: ServerEvent<Name>,
  ) {
    const rooms = roomsOf(companyId, to);
    // To Socket.IO, no rooms means every socket.
    if (rooms.length > 0) io.to(rooms).emit<string>(name, payload);
  }

  return {
    io,
    publish,

    markStale(companyId: string, to: Audience, paths: string[]) {
      publish(companyId, to, 'stale', { paths });
      for (const listener of staleListeners) listener(companyId, paths);
    },

    /** Hears of every change that was marked stale, whoever was told. */
    onStale: (listener: StaleListener) => void staleListeners.push(listener),

    /** Whether a socket of this process has joined the channel. */
    isWatched: (companyId: string, channel: string) =>
      io.sockets.adapter.rooms.has(channelRoom(companyId, channel)),

    /** Sends to this process's sockets only: each process serves its own watchers. */
    publishToChannel<Name extends ServerEventName>(
      companyId: string,
      channel: string,
      name: Name,
      payload: ServerEvent<Name>,
    ) {
      io.local.to(channelRoom(companyId, channel)).emit<string>(name, payload);
    },
  };
}
