import { setTimeout as sleep } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { startDirect, startGroup } from '#testing/chat';
import { setUp } from '#testing/vitest';
import { createChatSync } from '../../../mobile/src/features/chat/sync/create-chat-sync';
import { deliver } from '../../../mobile/src/features/chat/sync/deliver';
import { snapshotOf } from '../../../mobile/src/features/chat/sync/snapshot';
import { createChatStore } from '../../../mobile/src/features/chat/sync/state';
import { createOutbox } from '../../../mobile/src/platform/outbox/create-outbox';

const PATIENCE = { timeout: 25_000, interval: 25 };

/** The app's own outbox and sync on a real socket, with a disk that outlives each run. */
function createDevice(url, person) {
  const disk = { items: new Map(), snapshot: '{}' };
  const storage = {
    load: async () => [...disk.items.values()].map((saved) => JSON.parse(saved)),
    save: async (item) => void disk.items.set(item.id, JSON.stringify(item)),
    remove: async (item) => void disk.items.delete(item.id),
  };
  const faults = { acksToLose: 0, eventsToLose: 0, lostAcks: 0 };

  async function api(route, input) {
    const response = await person.send(route, input);
    if (!response.ok) throw Object.assign(new Error(route), await response.json());
    return response.status === 204 ? undefined : response.json();
  }

  function launch() {
    const socket = io(url, {
      auth: (done) => done({ token: person.token() }),
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
    });
    const listen = (name, listener) => {
      socket.on(name, listener);
      return () => socket.off(name, listener);
    };
    const emit = (name, payload) => socket.connected && Boolean(socket.emit(name, payload));
    const store = createChatStore();
    store.setState(JSON.parse(disk.snapshot));
    const sync = createChatSync({
      userId: person.id,
      store,
      api,
      emit,
      heldIds: () => [],
      onLeft() {},
      onRejoined() {},
    });

    const line = {
      emit,
      serverAnswers: async () => false,
      onDisconnect: (listener) => listen('disconnect', listener),
      onServerEvent: (name, listener) =>
        listen(name, (ack) => {
          if (faults.acksToLose === 0) return listener(ack);
          faults.acksToLose -= 1;
          faults.lostAcks += 1;
          socket.disconnect();
        }),
    };
    const outbox = createOutbox({ now: Date.now, refusalIn: (error) => error.code ?? null });
    outbox.register('message', async ({ id, payload }) => {
      const outcome = await deliver(line, { ...payload, tempId: id });
      if (outcome.state !== 'sent') throw outcome;
    });

    const handlers = {
      'message:new': sync.receive,
      'message:changed': sync.receive,
      'message:read': sync.receiveMark,
      'conversation:changed': ({ conversationId }) => sync.refresh(conversationId),
    };
    socket.onAny((name, payload) => {
      if (faults.eventsToLose > 0) faults.eventsToLose -= 1;
      else handlers[name]?.(payload).catch(() => {});
    });
    socket.on('connect', () => {
      outbox.wake();
      sync.catchUp().catch(() => {});
    });

    function quit() {
      disk.snapshot = JSON.stringify(snapshotOf(store.getState()));
      for (const part of [sync, outbox, socket]) part.close();
    }
    return { socket, store, sync, outbox, quit, opened: outbox.open(storage) };
  }

  const device = {
    person,
    faults,
    app: launch(),
    async relaunch() {
      device.app.quit();
      device.app = launch();
      await device.app.opened;
    },
  };
  onTestFinished(() => device.app.quit());
  return device;
}

async function wholeHistory(person, id) {
  const request = { params: { id }, query: { limit: 200 } };
  const { items, nextCursor } = await person.call('GET /conversations/:id/messages', request);
  expect(nextCursor).toBeNull();
  return items.reverse();
}

const withoutReaders = (messages) => messages?.map(({ readBy, ...message }) => message);

test("only the server's own refusal makes a device drop a chat and what is unsent", async () => {
  const { company } = await setUp();
  const ana = await company.hire();
  const { id } = await startDirect(ana, await company.hire());
  const left = [];
  let failure = null;
  const sync = createChatSync({
    userId: ana.id,
    store: createChatStore(),
    api: (route, input) => (failure ? Promise.reject(failure) : ana.call(route, input)),
    emit: () => true,
    heldIds: () => [id],
    onLeft: (leftId) => left.push(leftId),
  });
  await sync.open(id);

  failure = Object.assign(new Error("A proxy's page"), { status: 404 });
  await expect(sync.refresh(id)).rejects.toBe(failure);
  expect(left).toEqual([]);
  failure.code = 'not_found';
  await sync.refresh(id);
  expect(left).toEqual([id]);
});

test('a removal is noticed after a restart, also for a chat below the saved list', async () => {
  const { company } = await setUp();
  const [ana, ben] = [await company.hire(), await company.hire()];
  const [gone, back] = [await startGroup(ana, [ben]), await startGroup(ana, [ben])];
  const heard = [];
  async function start(store) {
    await createChatSync({
      userId: ben.id,
      store,
      api: (route, input) =>
        ben.call(route, input).catch(async () => {
          throw Object.assign(new Error(), await ben.refusal(route, input));
        }),
      emit: () => true,
      heldIds: () => [],
      onLeft: (id) => heard.push(['left', id]),
      onRejoined: (id) => heard.push(['rejoined', id]),
    }).catchUp();
    return store;
  }
  const { joinedSeqs } = snapshotOf((await start(createChatStore())).getState());

  for (const { id } of [gone, back]) {
    await ana.call('DELETE /conversations/:id/members/:userId', { params: { id, userId: ben.id } });
  }
  const body = { memberIds: [ben.id] };
  await ana.call('POST /conversations/:id/members', { params: { id: back.id }, body });
  const restarted = createChatStore();
  restarted.setState({ joinedSeqs });
  await start(await start(restarted));

  expect(heard).toEqual([
    ['rejoined', back.id],
    ['left', gone.id],
  ]);
});

test.for([1, 2])('devices agree after drops, lost acks and restarts (seed %i)', async (seed) => {
  const generator = xoroshiro128plus(seed);
  const pick = (items) => items[uniformInt(generator, 0, items.length - 1)];
  const { server, company } = await setUp({ onDisk: true });
  const [ana, ben, cleo, dan] = await Promise.all(range(4).map(() => company.hire()));
  const group = await startGroup(ana, [ben, cleo, dan]);
  const direct = await startDirect(ana, ben);
  const writers = [ana, ana, ben, ben, cleo].map((person) => createDevice(server.url, person));
  const devices = [...writers, createDevice(server.url, dan)];
  const chatsOf = ({ person }) => ([ana, ben].includes(person) ? [group, direct] : [group]);
  const heldBy = (device, { id }) => device.app.store.getState().timelines[id]?.messages ?? [];
  const written = [];

  async function write(device, chat) {
    const id = `${devices.indexOf(device)}-${written.length}`;
    const quoted = pick([undefined, undefined, heldBy(device, chat).findLast((one) => one.text)]);
    const text = `Message ${id} ${pick(['', '', '@everyone'])}`;
    const payload = { conversationId: chat.id, text, replyToId: quoted?.id };
    written.push({ id, chat, device });
    await device.app.outbox.add({ id, kind: 'message', lane: chat.id, payload, files: [] });
  }

  const changeOwn = (route, body?) => async (device, chat) => {
    const own = heldBy(device, chat).filter((one) => one.senderId === device.person.id && one.text);
    const message = pick([undefined, ...own.slice(-5)]);
    if (message) await device.person.send(route, { params: { id: message.id }, body });
  };

  async function moveDan() {
    const params = { id: group.id, userId: dan.id };
    await ana.send('DELETE /conversations/:id/members/:userId', { params });
    await ana.call('POST /conversations/:id/members', { params, body: { memberIds: [dan.id] } });
  }

  const everyday = [
    ...range(8).map(() => write),
    changeOwn('PATCH /messages/:id', { text: 'Edited' }),
    changeOwn('POST /messages/:id/recall'),
    changeOwn('PUT /messages/:id/reactions', { emoji: '👍', on: true }),
    (device, chat) => device.app.sync.markRead(chat.id, heldBy(device, chat).at(-1)?.seq ?? 0),
    (device, chat) => device.app.sync.markRead(chat.id, heldBy(device, chat).at(-3)?.seq ?? 0),
  ];
  const mishaps = [
    (device) => device.app.socket.disconnect(),
    (device) => (device.faults.acksToLose += 1),
    () => (pick(devices).faults.eventsToLose += 2),
    (device) => device.relaunch(),
    ...range(3).map(() => () => pick(devices).app.socket.connect()),
  ];

  async function play(steps, actions) {
    for (let step = 0; step < steps; step++) {
      const device = pick(writers);
      await pick(actions)(device, pick(chatsOf(device)));
      await sleep(pick([0, 0, 4]));
    }
  }

  for (const interruption of [() => server.restart(), moveDan, () => server.restart()]) {
    await play(70, [...everyday, ...mishaps]);
    await interruption();
  }

  // The network recovers. From here on the devices have only their events to go by.
  for (const device of devices) {
    Object.assign(device.faults, { acksToLose: 0, eventsToLose: 0 });
    if (!device.app.socket.connected) device.app.socket.connect();
    await expect.poll(() => device.app.socket.connected, PATIENCE).toBe(true);
    await device.app.sync.catchUp();
    for (const { id } of chatsOf(device)) await device.app.sync.open(id);
  }
  await play(40, everyday);
  const unsent = () => devices.flatMap(({ app }) => app.outbox.store.getState().items);
  await expect.poll(unsent, PATIENCE).toEqual([]);
  expect(devices.some(({ faults }) => faults.lostAcks > 0)).toBe(true);

  for (const chat of [group, direct]) {
    const stored = (await wholeHistory(ana, chat.id)).filter(({ notice }) => !notice);
    const meant = written.filter((message) => message.chat === chat);
    expect(stored).toHaveLength(meant.length);
    for (const [index, device] of writers.entries()) {
      expect(stored.map(({ tempId }) => tempId).filter((id) => id.startsWith(`${index}-`))).toEqual(
        meant.filter((message) => message.device === device).map(({ id }) => id),
      );
    }
  }

  for (const device of devices) {
    const { store, sync } = device.app;
    for (const chat of chatsOf(device)) {
      while (store.getState().timelines[chat.id].hasOlder) await sync.loadOlder(chat.id);
      const history = withoutReaders(await wholeHistory(device.person, chat.id));
      await expect.poll(() => withoutReaders(heldBy(device, chat)), PATIENCE).toEqual(history);

      await expect
        .poll(async () => {
          const fresh = await device.person.call('GET /conversations/:id', { params: chat });
          // A newcomer is not told of changes to what they cannot see, so their number may lag.
          const lastSeq = device.person === dan ? expect.any(Number) : fresh.lastSeq;
          expect(store.getState().conversations[chat.id]).toEqual({ ...fresh, lastSeq });
          return true;
        }, PATIENCE)
        .toBe(true);
    }
  }
});
