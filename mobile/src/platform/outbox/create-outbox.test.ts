import { createOutbox } from './create-outbox';

const settle = () => jest.advanceTimersByTimeAsync(0);
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function diskOf(saved = new Map()) {
  return {
    saved,
    load: async () => [...saved.values()].reverse(),
    save: async (item) => void saved.set(item.id, item),
    remove: async (item) => void saved.delete(item.id),
  };
}

/** An outbox whose sends wait until the test answers them. */
async function start(disk = diskOf()) {
  const outbox = createOutbox({ now: () => 0, refusalIn: (error) => error.refusal ?? null });
  const calls = [];
  outbox.register(
    'note',
    ({ id, payload }, remember) =>
      new Promise((resolve, reject) => calls.push({ id, payload, remember, resolve, reject })),
  );
  await outbox.open(disk);
  return {
    outbox,
    disk,
    calls,
    tried: () => settle().then(() => calls.map(({ id }) => id)),
    add: (id, lane = 'one') => outbox.add({ id, lane, kind: 'note', payload: {}, files: [] }),
  };
}

test('a lane waits behind a slow item, and other lanes do not', async () => {
  const { add, calls, tried, disk } = await start();
  await Promise.all([add('photo'), add('text'), add('elsewhere', 'two')]);
  expect(await tried()).toEqual(['photo', 'elsewhere']);
  calls[0].resolve();
  expect(await tried()).toEqual(['photo', 'elsewhere', 'text']);
  expect([...disk.saved.keys()]).toEqual(['text', 'elsewhere']);
});

test('a temporary error holds the lane, until a pause has passed or it is woken', async () => {
  const { outbox, add, calls, tried } = await start();
  await Promise.all([add('a'), add('b')]);
  calls[0].reject({});
  await jest.advanceTimersByTimeAsync(2_000);
  calls.at(-1).reject({});
  await settle();
  const before = calls.length;
  outbox.wake();
  expect(await tried()).toEqual(Array(before + 1).fill('a'));
  expect(before).toBeGreaterThan(1);
});

test('a refused item steps aside, and stays failed with its progress after a restart', async () => {
  const first = await start();
  await Promise.all(['a', 'b', 'c'].map((id) => first.add(id)));
  await first.calls[0].remember({ key: 'uploaded' });
  first.calls[0].reject({ refusal: 'Too long' });
  expect(await first.tried()).toEqual(['a', 'b']);
  first.outbox.close();

  const { outbox, calls, tried } = await start(first.disk);
  expect(outbox.store.getState().items.map(({ failure }) => failure)).toEqual([
    'Too long',
    null,
    null,
  ]);
  await outbox.retry('a');
  calls[0].resolve();
  expect(await tried()).toEqual(['b', 'a']);
  expect(calls[1].payload).toEqual({ key: 'uploaded' });
});

test('an item that cannot be saved is refused to its author, and never sent', async () => {
  const { outbox, add, tried } = await start({ ...diskOf(), save: () => Promise.reject('full') });
  await expect(add('a')).rejects.toBe('full');
  expect([await tried(), outbox.store.getState().items]).toEqual([[], []]);
});

test("nothing of one person's is sent or saved in the next one's session", async () => {
  const { outbox, add, calls, tried, disk } = await start();
  await Promise.all([add('a'), add('b')]);
  const next = diskOf();
  await outbox.open(next);
  await calls[0].remember({ key: 'late' });
  calls[0].reject({ refusal: 'Signed out' });
  expect(await tried()).toEqual(['a']);
  expect([next.saved.size, disk.saved.get('a').failure]).toEqual([0, null]);
});
