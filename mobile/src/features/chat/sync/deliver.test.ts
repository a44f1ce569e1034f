import { EventEmitter } from 'node:events';

import { deliver } from './deliver';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function send({ connected = true, answers = true } = {}) {
  const socket = new EventEmitter();
  const listen = (name, listener) => {
    socket.on(name, listener);
    return () => socket.off(name, listener);
  };
  const line = {
    emit: () => connected,
    onServerEvent: listen,
    onDisconnect: (listener) => listen('disconnect', listener),
    serverAnswers: async () => answers,
  };
  return { socket, outcome: deliver(line, { tempId: 'mine', conversationId: 'chat', text: 'Hi' }) };
}

test('only its own ack ends the wait', async () => {
  const { socket, outcome } = send();
  socket.emit('message:ack', { tempId: 'other', state: 'failed' });
  socket.emit('message:ack', { tempId: 'mine', state: 'sent' });
  expect(await outcome).toEqual({ tempId: 'mine', state: 'sent' });
  expect(socket.eventNames()).toEqual([]);
});

test('a missing ack is a failure only while the server can be reached', async () => {
  const sends = [send(), send({ answers: false }), send({ connected: false }), send()];
  sends[3].socket.emit('disconnect');
  await jest.advanceTimersByTimeAsync(15_000);
  const outcomes = await Promise.all(sends.map(({ outcome }) => outcome));
  expect(outcomes.map(({ state }) => state)).toEqual(['timedOut', 'waiting', 'waiting', 'waiting']);
});
