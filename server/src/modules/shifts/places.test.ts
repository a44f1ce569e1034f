import { chunk, partition, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { kindsFor } from '#testing/notifications';
import { addSlot, givePattern, giveShift } from '#testing/shifts';
import { setUp } from '#testing/vitest';

const register = (person, slot) => person.call('POST /shifts/slots/:id/register', { params: slot });
const decide = (verb) => `POST /shifts/registrations/:id/${verb}`;
const slotFor = (person, slot) => person.call('GET /shifts/slots/:id', { params: slot });

test('pending takes no place, approving twice counts once, and cancelling frees the place', async () => {
  const { company, hr } = await setUp();
  const [first, second] = [await company.hire(), await company.hire()];
  const slot = await addSlot(company, '2027-01-20', '08:00-17:00', { capacity: 2 });
  const params = await register(first, slot);
  expect(await slotFor(hr, slot)).toMatchObject({ approvedCount: 0 });

  await hr.call(decide('approve'), { params });
  expect(await hr.call(decide('approve'), { params })).toMatchObject({
    status: 'approved',
    decidedBy: hr.id,
  });
  expect(await slotFor(hr, slot)).toMatchObject({ approvedCount: 1 });
  expect(await kindsFor(first)).toEqual(['shifts.approved']);

  await hr.call(decide('approve'), { params: await register(second, slot) });
  const full = await hr.refusal('POST /shifts/slots/:id/register', { params: slot });
  expect(full).toMatchObject({ status: 409, message: 'Shift full' });
  const shrink = await hr.refusal('PATCH /shifts/slots/:id', {
    params: slot,
    body: { capacity: 1 },
  });
  expect(shrink).toMatchObject({ status: 409, code: 'capacity_too_low' });

  expect((await second.refusal(decide('cancel'), { params })).status).toBe(403);
  await first.call(decide('cancel'), { params });
  expect(await slotFor(first, slot)).toMatchObject({
    approvedCount: 1,
    action: 'register',
    obstacle: null,
  });
});

test('a night refuses 05–13 on the next day, and allows 06–14 with a rest warning', async () => {
  const { company, hr } = await setUp({ now: '2027-01-10T08:00:00+07:00' });
  const worker = await company.hire();
  await register(worker, await addSlot(company, '2027-01-11', '22:00-06:00'));

  const params = await addSlot(company, '2027-01-12', '05:00-13:00');
  const refusal = await worker.refusal('POST /shifts/slots/:id/register', { params });
  expect(refusal).toMatchObject({ status: 409, code: 'shift_overlap' });

  await register(worker, await addSlot(company, '2027-01-12', '06:00-14:00'));
  const { items } = await hr.call('GET /approvals');
  expect(items.at(-1).warning).toBe('No rest between this and another shift');
});

test('cancelling closes 12 hours before, registering at the start, and a manager then replaces', async () => {
  const { company, hr, clock } = await setUp({ now: '2027-01-11T20:00:00+07:00' });
  const [early, late, other] = [await company.hire(), await company.hire(), await company.hire()];
  const slot = await giveShift(company, [early, late], '2027-01-12', '08:00-17:00');
  await early.call(decide('cancel'), { params: (await slotFor(early, slot)).mine });

  clock.set('2027-01-11T20:00:01+07:00');
  const params = (await slotFor(late, slot)).mine;
  expect(await late.refusal(decide('cancel'), { params })).toMatchObject({
    status: 409,
    code: 'cancel_too_late',
  });

  clock.set('2027-01-12T08:00:01+07:00');
  expect((await other.refusal('POST /shifts/slots/:id/register', { params: slot })).code).toBe(
    'shift_started',
  );
  expect((await hr.refusal(decide('remove'), { params, body: { reason: ' ' } })).status).toBe(400);
  await hr.call(decide('remove'), { params, body: { reason: 'Unwell', replacementId: other.id } });
  expect(await slotFor(late, slot)).toMatchObject({
    approvedCount: 1,
    mine: { status: 'cancelled', reason: 'Unwell' },
    people: [{ person: { id: other.id } }],
  });
});

test('cover goes only to free colleagues, the first takes it, and the manager is told', async () => {
  const { company } = await setUp();
  const manager = await company.hire({ role: 'manager' });
  const hire = () => company.hire({ managerId: manager.id });
  const [owner, busy, quick, slow] = [await hire(), await hire(), await hire(), await hire()];
  const slot = await giveShift(company, owner, '2027-01-13', '08:00-17:00', { capacity: 1 });
  await giveShift(company, busy, '2027-01-13', '16:00-20:00');

  const params = await owner.call(decide('offer'), { params: (await slotFor(owner, slot)).mine });
  expect(params.askedCount).toBe(2);
  expect((await busy.refusal('POST /shifts/covers/:id/accept', { params })).status).toBe(404);
  await quick.call('POST /shifts/covers/:id/accept', { params });
  expect((await slow.refusal('POST /shifts/covers/:id/accept', { params })).code).toBe(
    'cover_closed',
  );

  expect((await slotFor(manager, slot)).people).toMatchObject([{ person: { id: quick.id } }]);
  expect(await kindsFor(manager)).toEqual(['shifts.coverTaken']);
  expect((await slow.call('GET /shifts/covers')).items).toEqual([]);
});

test('the few who are free are found among hundreds who are at work', async () => {
  const { company, hr } = await setUp();
  const add = (index) => hr.call('POST /users', { body: { fullName: `Person ${index}` } });
  const people = [];
  for (const some of chunk(range(300), 50)) people.push(...(await Promise.all(some.map(add))));
  const [free, busy] = partition(people, (person) => /0$/.test(person.fullName));
  await givePattern(company, busy);

  const params = await addSlot(company, '2027-01-20');
  const { items } = await hr.call('GET /shifts/slots/:id/free', { params });
  expect(items.map(({ person }) => person.id).sort()).toEqual(free.map(({ id }) => id).sort());
});

test("copying a week says which rows failed, and a leaver's future places are freed", async () => {
  const { company, hr } = await setUp();
  const [stays, clashes] = [await company.hire(), await company.hire()];
  const past = await giveShift(company, [stays, clashes], '2027-01-11', '08:00-17:00');
  await giveShift(company, clashes, '2027-01-18', '16:00-20:00', { name: 'Stocktake' });

  const copy = () => hr.call('POST /shifts/roster/copy', { body: { date: '2027-01-20' } });
  const failed = [
    { userId: clashes.id, date: '2027-01-18', message: 'Overlaps another shift: Stocktake' },
  ];
  expect(await copy()).toMatchObject({ published: 1, done: 1, failed });
  expect(await copy()).toMatchObject({ published: 0, done: 0, failed });

  await hr.call('PATCH /users/:id', { params: stays, body: { status: 'disabled' } });
  await hr.call('PATCH /users/:id', { params: clashes, body: { lastDay: '2027-01-17' } });
  const { items } = await hr.call('GET /shifts/slots', { query: { from: '2027-01-18' } });
  expect(items.map(({ approvedCount }) => approvedCount)).toEqual([0, 0]);
  expect((await slotFor(hr, past)).approvedCount).toBe(2);
});

test('copying a week again puts back no removed person and no called-off slot', async () => {
  const { company, hr } = await setUp();
  const [stays, removed] = [await company.hire(), await company.hire()];
  await giveShift(company, [stays, removed], '2027-01-11');
  await giveShift(company, stays, '2027-01-12');
  const copy = () => hr.call('POST /shifts/roster/copy', { body: { date: '2027-01-20' } });
  const slots = async () =>
    (await hr.call('GET /shifts/slots', { query: { from: '2027-01-18' } })).items;
  expect(await copy()).toEqual({ published: 2, done: 3, failed: [] });

  const [monday, tuesday] = await slots();
  const { people } = await slotFor(hr, monday);
  await hr.call('POST /shifts/registrations/:id/remove', {
    params: { id: people.find(({ person }) => person.id === removed.id).registrationId },
    body: { reason: 'Needed elsewhere' },
  });
  await hr.call('DELETE /shifts/slots/:id', { params: { id: tuesday.id } });

  expect(await copy()).toEqual({ published: 0, done: 0, failed: [] });
  expect(await slots()).toMatchObject([{ id: monday.id, approvedCount: 1 }]);
});

test('a later start date frees the places before it', async () => {
  const { company, hr } = await setUp();
  const starter = await company.hire();
  const before = await giveShift(company, starter, '2027-01-18');
  const first = await giveShift(company, starter, '2027-01-19');
  await hr.call('PATCH /users/:id', { params: starter, body: { startDate: '2027-01-19' } });
  expect([await slotFor(hr, before), await slotFor(hr, first)]).toMatchObject([
    { approvedCount: 0 },
    { approvedCount: 1 },
  ]);
});
