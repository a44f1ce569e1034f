import type {
  ClientEventName,
  SentEvent,
  ServerEvent,
  ServerEventName,
} from '@allone/domain/contract';
import { RECONNECTION } from '@allone/domain/operations';
import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';

import { api } from '../api/call';
import { appVersion } from '../app-version';
import { onNetworkChange, reportReachable } from '../connectivity';
import { onForegroundChange } from '../device/foreground';
import { serverAddress } from '../device/server-address';
import { createListeners } from '../listeners';
import { currentAccessToken } from '../session/access-token';
import { onSignIn, onSignOut, updateAccount } from '../session/lifecycle';

export const useConnection = create(() => ({ live: false }));

const eventListeners = createListeners<(name: string, payload: unknown) => void>();
let socket: Socket | null = null;

/** One socket for each sign-in, so that nothing of one person's can leave as the next one's. */
export function connectWhileSignedIn() {
  onSignIn(() => {
    socket = openSocket();
  });
  onSignOut(() => {
    socket?.disconnect();
    socket = null;
  });
  // Without these, a dead link would look connected, and a restored one wait out its back-off.
  onNetworkChange((hasNetwork) => (hasNetwork ? reconnectNow() : socket?.io.engine.close()));
  onForegroundChange((active) => active && reconnectNow());
}

function reconnectNow() {
  if (socket && !socket.connected) socket.disconnect().connect();
}

function openSocket() {
  const opened = io(serverAddress(), {
    forceNew: true,
    transports: ['websocket'],
    ...RECONNECTION,
    // With no token the server refuses, and `recover` finds out why.
    auth: (done) =>
      void currentAccessToken().then(
        (token) => done({ token, appVersion }),
        () => done({}),
      ),
  });
  let refusals = 0;

  // Socket.IO gives up when the server turns it away. A call renews the token or ends the session.
  async function recover() {
    if (opened.active || opened !== socket) return;
    await api('GET /me').then(updateAccount, () => undefined);
    const { reconnectionDelay, reconnectionDelayMax } = RECONNECTION;
    const wait = Math.min(reconnectionDelay * 2 ** refusals++, reconnectionDelayMax);
    setTimeout(() => opened === socket && !opened.active && opened.connect(), wait);
  }

  opened.on('connect', () => {
    refusals = 0;
    reportReachable(true);
    useConnection.setState({ live: true });
  });
  opened.on('disconnect', (reason) => {
    useConnection.setState({ live: false });
    if (reason === 'io server disconnect') void recover();
  });
  opened.on('connect_error', () => void recover());
  opened.onAny((name: string, payload: unknown) => {
    for (const listener of eventListeners.all()) listener(name, payload);
  });
  return opened;
}

/** Sends only while connected, and says whether it did. Nothing is buffered. */
export function emit<Name extends ClientEventName>(name: Name, payload: SentEvent<Name>): boolean {
  if (!socket?.connected) return false;
  socket.emit<string>(name, payload);
  return true;
}

/** The listener outlives reconnects and sign-ins, until the returned function is called. */
export function onServerEvent<Name extends ServerEventName>(
  name: Name,
  listener: (payload: ServerEvent<Name>) => void,
): () => void {
  return eventListeners.add((received, payload) => {
    if (received === name) listener(payload as ServerEvent<Name>);
  });
}

export function isLive(): boolean {
  return useConnection.getState().live;
}

/** Runs after each connect: the moment to subscribe again, resend and catch up. */
export function onConnect(listener: () => void): () => void {
  return useConnection.subscribe((now, before) => now.live && !before.live && listener());
}

export function onDisconnect(listener: () => void): () => void {
  return useConnection.subscribe((now, before) => !now.live && before.live && listener());
}
