import { SECOND } from '@allone/domain/calendar';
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

/** An event with its audience, as it travels between processes. */
export interface Announcement {
  companyId: string;
  to: Audience;
  name: ServerEventName;
  payload: unknown;
}

type StaleListener = (companyId: string, paths: string[], to: Audience) => void;

export type Realtime = ReturnType<typeof createRealtime>;

/** Sends events. They are hints: an app that missed some fetches the truth again. */
export function createRealtime() {
  const io: SocketServer = new Server({
    serveClient: false,
    maxHttpBufferSize: 256 * 1024,
    connectTimeout: 15 * SECOND,
  });
  const staleListeners: StaleListener[] = [];
  const gapListeners: (() => void)[] = [];
  let relay: ((announcement: Announcement) => void) | undefined;

  /** Tells this process's sockets and listeners. */
  function deliver({ companyId, to, name, payload }: Announcement) {
    const rooms = roomsOf(companyId, to);
    // To Socket.IO, no rooms means every socket.
    if (rooms.length > 0) io.local.to(rooms).emit<string>(name, payload);
    if (name !== 'stale') return;
    const { paths } = payload as ServerEvent<'stale'>;
    for (const listener of staleListeners) listener(companyId, paths, to);
  }

  function publish<Name extends ServerEventName>(
    companyId: string,
    to: Audience,
    name: Name,
    payload: ServerEvent<Name>,
  ) {
    const announcement = { companyId, to, name, payload };
    relay?.(announcement);
    deliver(announcement);
  }

  return {
    io,
    publish,
    deliver,

    markStale: (companyId: string, to: Audience, paths: string[]) =>
      publish(companyId, to, 'stale', { paths }),

    /** Hears of every change that any process marked stale, whoever was told. */
    onStale: (listener: StaleListener) => void staleListeners.push(listener),

    /** Hears that changes in any company may have gone unheard, so nothing cached can be trusted. */
    onGap: (listener: () => void) => void gapListeners.push(listener),

    /** Has this process's apps and listeners fetch everything again. */
    reportGap() {
      for (const listener of gapListeners) listener();
      const sockets = [...io.sockets.sockets.values()];
      for (const companyId of new Set(sockets.map(({ data }) => data.key.companyId))) {
        deliver({ companyId, to: 'everyone', name: 'stale', payload: { paths: ['/'] } });
      }
    },

    /** Passes all that is published here on to the other processes. */
    relayThrough: (send: typeof relay) => void (relay = send),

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
