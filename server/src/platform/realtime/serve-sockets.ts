import type { Server as HttpServer } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { clientEvents, type ClientEventName } from '@allone/domain/contract';
import { abilities, can } from '@allone/domain/permissions';
import type { ClientEventDefinition } from '@allone/domain/wire';
import { admit, requireCurrentApp, validate } from '../admission';
import type { EventHandler, Feature, Sender } from '../features';
import { stagingFor } from '../features/staging';
import { refusalFor } from '../refusal-for';
import type { Services } from '../services';
import { watchAccess } from './access-watch';
import type { UserSocket } from './realtime';
import { channelRoom, roomsOf } from './rooms';

const CONNECTS_PER_MINUTE = 120;

/** A socket with more unanswered events than this is cut off, and its app connects again. */
const MAX_BACKLOG = 1000;

interface BoundEvent {
  definition: ClientEventDefinition;
  handler: EventHandler<ClientEventName>;
}

/** Admits sockets and passes their events to the features. Returns a function that stops it. */
export function serveSockets(httpServer: HttpServer, services: Services, features: Feature[]) {
  const { io } = services.realtime;
  const events = bindEvents(features);
  const accessWatch = watchAccess(services);
  const busy = new Set<Promise<void>>();
  let stopping = false;

  async function admitSocket(socket: UserSocket) {
    const { token, appVersion } = socket.handshake.auth as Record<string, unknown>;
    requireCurrentApp(services, appVersion);
    const key = services.tokens.readAccess(typeof token === 'string' ? token : undefined);
    const { actor, company } = await admit(services, key, 'connect', {
      perMinute: CONNECTS_PER_MINUTE,
    });
    socket.data = {
      key: { companyId: company.id, userId: actor.id, sessionId: actor.sessionId },
      role: actor.role,
      accessVersion: company.accessVersion,
    };
  }

  async function receive(socket: UserSocket, name: string, event: BoundEvent, payload: unknown) {
    const { definition, handler } = event;
    const sender = senderOf(socket);
    try {
      const caller = await admit(services, socket.data.key, name, definition);
      const valid = validate(definition.payload, payload);
      await services.turns.calls(caller.company.id, async () =>
        handler.handle(stagingFor(services, caller), valid as never, sender),
      );
      return null;
    } catch (error) {
      const refusal = refusalFor(error, services.log, name);
      if (handler.refuse) handler.refuse(refusal, payload, sender);
      else sender.emit('refused', { ...refusal.toReply(), event: name });
      return refusal.toReply();
    }
  }

  io.use((socket, next) => {
    admitSocket(socket).then(
      () => next(),
      (error: unknown) => {
        const data = refusalFor(error, services.log, 'connect').toReply();
        next(Object.assign(new Error(data.message), { data }));
      },
    );
  });

  io.on('connection', (socket) => {
    const { companyId, userId } = socket.data.key;
    const audiences = [
      [userId],
      'everyone',
      ...abilities.filter((a) => can(socket.data, a)),
    ] as const;
    void socket.join(audiences.flatMap((audience) => roomsOf(companyId, audience)));
    accessWatch.add(socket);

    // A socket's events are handled one at a time, so that they take effect in the order sent.
    let previous = Promise.resolve();
    let backlog = 0;
    socket.onAny((name: string, payload: unknown, acknowledge: unknown) => {
      const event = events.get(name);
      if (!event || stopping) return;
      if (backlog >= MAX_BACKLOG) return void socket.conn.close(true);

      backlog += 1;
      const handled = previous
        .then(async () => {
          const startedAt = performance.now();
          const refusal = await receive(socket, name, event, payload);
          if (typeof acknowledge === 'function') (acknowledge as (reply: unknown) => void)(refusal);
          services.metrics?.event(name, refusal?.code ?? 'done', performance.now() - startedAt);
        })
        .catch((error: unknown) => services.log.error({ err: error }, 'refusing an event failed'))
        .then(() => {
          backlog -= 1;
          busy.delete(handled);
        });
      busy.add(handled);
      previous = handled;
    });
  });

  io.attach(httpServer);
  return async () => {
    stopping = true;
    await Promise.all([accessWatch.stop(), ...busy]);
    // Closing the transports, and not the sockets, leaves the apps trying to reconnect.
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
    await nextTurn();
    io.engine.close();
  };
}

function bindEvents(features: Feature[]) {
  const events = new Map<string, BoundEvent>();
  for (const name of Object.keys(clientEvents) as ClientEventName[]) {
    const handler = features.find((feature) => feature.events?.[name])?.events?.[name];
    if (!handler) throw new Error(`No feature handles the event ${name}`);
    events.set(name, { definition: clientEvents[name], handler });
  }
  return events;
}

function senderOf(socket: UserSocket): Sender {
  const roomOf = (channel: string) => channelRoom(socket.data.key.companyId, channel);
  return {
    emit: (name, payload) => void socket.emit<string>(name, payload),
    join: (channel) => void socket.join(roomOf(channel)),
    leave: (channel) => void socket.leave(roomOf(channel)),
  };
}
