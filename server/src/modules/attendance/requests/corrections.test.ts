import { expect, test } from 'vitest';
import { at, counted, dayOf, exportedBy, punchClock } from '#testing/attendance';
import { givePattern } from '#testing/shifts';
import { addOffice, fixAt, OFFICE_WIFI, setUp } from '#testing/vitest';

const CORRECT = 'POST /attendance/corrections';
const CLEAR = 'POST /attendance/exceptions/clear';
const january = { from: '2027-01-01', to: '2027-01-31' };

async function office() {
  const world = await setUp({ now: at('11 06:00') });
  const { company } = world;
  await addOffice(company);
  const manager = await company.hire({ role: 'manager' });
  const worker = await company.hire({ managerId: manager.id });
  await givePattern(company, worker);
  return { ...world, ...punchClock(world.clock), manager, worker };
}

const asking = (fields) => ({ body: { reason: 'The gate was shut', ...fields } });
const inboxOf = async (person) => (await person.call('GET /approvals')).items;
const approve = (person, { id }) => person.call('POST /approvals/:id/approve', { params: { id } });

test('08:20 corrected to 07:58 reads on time and 542 everywhere, with the punch beside it', async () => {
  const { hr, manager, worker, work } = await office();
  const { id: recordId } = await work(worker, '11 08:20', '11 17:00');
  const request = await worker.call(CORRECT, asking({ recordId, checkInAt: at('11 07:58') }));
  expect((await dayOf(worker, 11)).records).toMatchObject([{ late: true, minutesWorked: 520 }]);
  expect(await inboxOf(manager)).toMatchObject([
    { kind: 'correction', title: 'In at 07:58, not 08:20' },
  ]);
  expect((await worker.refusal('POST /approvals/:id/approve', { params: request })).status).toBe(
    403,
  );

  await approve(manager, request);
  expect(await dayOf(worker, 11)).toMatchObject({
    records: [{ late: false, minutesWorked: 542, flags: ['corrected'] }],
    punches: [{ at: '2027-01-11T01:20:00.000Z' }, { at: '2027-01-11T10:00:00.000Z' }],
    requests: [{ status: 'approved', decidedBy: { id: manager.id }, checkOutAt: null }],
  });
  expect((await hr.call('GET /dashboard')).attendance).toMatchObject({ present: 1, late: 0 });
  expect(await exportedBy(worker, january)).toMatchObject([
    { 'Worked (min)': 542, 'Times late': 0 },
  ]);
  expect((await worker.call('GET /notifications')).items[0]).toMatchObject({
    kind: 'attendance.correction_approved',
    subject: { date: '2027-01-11' },
  });
});

test('impossible times are refused beside their field, and change nothing', async () => {
  const { manager, worker, work, checkIn } = await office();
  const { id: recordId } = await work(worker, '11 08:00', '11 12:00');
  await work(worker, '11 13:00', '11 17:00');
  const open = await checkIn(worker, '12 08:00');
  const before = await dayOf(worker, 11);

  for (const [fields, problem] of [
    [
      { recordId, checkOutAt: at('11 07:00') },
      { checkOutAt: 'The check-out must be after the check-in' },
    ],
    [{ recordId, checkOutAt: at('11 13:01') }, { checkOutAt: 'This overlaps another record' }],
    [
      { checkInAt: at('11 16:00'), checkOutAt: at('11 18:00') },
      { checkInAt: 'This overlaps another record' },
    ],
    [
      { checkInAt: at('12 07:00'), checkOutAt: at('12 09:00') },
      { checkOutAt: 'This lies in the future' },
    ],
    [{ checkInAt: at('13 08:00') }, { checkInAt: 'This lies in the future' }],
    [
      { checkInAt: at('04 08:00'), checkOutAt: at('07 08:00') },
      { checkOutAt: 'A record can last at most 48 hours' },
    ],
    [{ checkInAt: at('08 08:00') }, { checkOutAt: 'Say when the work ended' }],
    [{ checkOutAt: at('08 17:00') }, { checkInAt: 'Say when the work began' }],
    [
      { recordId: open.id, checkInAt: at('11 12:30') },
      { checkInAt: 'This overlaps another record' },
    ],
    [{ recordId }, { checkInAt: expect.stringContaining('Change one of them') }],
    [{ recordId, checkInAt: at('11 07:00'), reason: ' ' }, { reason: 'Required' }],
  ]) {
    expect((await worker.refusal(CORRECT, asking(fields))).fields).toEqual(problem);
  }
  expect(await dayOf(worker, 11)).toEqual(before);
  expect(await inboxOf(manager)).toEqual([]);
});

test('a request is checked again when it is approved, and can be withdrawn or rejected', async () => {
  const { manager, worker, clock } = await office();
  clock.set(at('12 09:00'));
  const ask = (from, to) =>
    worker.call(CORRECT, asking({ checkInAt: at(from), checkOutAt: at(to) }));
  const [first, second, third] = [
    await ask('11 08:00', '11 12:00'),
    await ask('11 11:00', '11 17:00'),
    await ask('11 13:00', '11 17:00'),
  ];
  expect(
    (
      await worker.refusal(
        CORRECT,
        asking({ checkInAt: at('11 08:00'), checkOutAt: at('11 12:00') }),
      )
    ).code,
  ).toBe('already_requested');

  await approve(manager, first);
  expect((await manager.refusal('POST /approvals/:id/approve', { params: second })).code).toBe(
    'day_changed',
  );
  await manager.call('POST /approvals/:id/reject', { params: second, body: { note: 'Overlaps' } });
  const withdraw = 'POST /attendance/corrections/:id/withdraw';
  expect((await manager.refusal(withdraw, { params: third })).status).toBe(404);
  await worker.call(withdraw, { params: third });
  expect((await worker.refusal(withdraw, { params: first })).status).toBe(409);

  const { records, requests } = await dayOf(worker, 11);
  expect(records).toMatchObject([{ method: 'manual', minutesWorked: 240 }]);
  expect(requests).toMatchObject([
    { status: 'approved' },
    { status: 'rejected', note: 'Overlaps' },
    { status: 'withdrawn' },
  ]);
  expect(await inboxOf(manager)).toEqual([]);
});

test('an attempt with no signal starts a record, or corrects the check-in that followed', async () => {
  const { manager, worker, clock, checkIn, checkOut } = await office();
  const attempt = (time) => worker.call(CORRECT, asking({ checkInAt: at(time), unverified: true }));
  clock.set(at('11 09:00'));
  await approve(manager, await attempt('11 07:58'));
  expect(await checkOut(worker, '11 17:00')).toMatchObject({
    minutesWorked: 542,
    flags: ['unverified'],
  });

  clock.set(at('12 08:10'));
  const request = await attempt('12 07:58');
  expect((await inboxOf(manager))[0].warning).toMatch(/^Unverified/);
  const { id } = await checkIn(worker, '12 08:20');
  await approve(manager, request);
  expect((await dayOf(worker, 12)).records).toMatchObject([{ id, late: false, checkOutAt: null }]);
});

test("a manager's entry waits for somebody else, and HR's counts at once", async () => {
  const { company, hr, manager, worker, clock } = await office();
  clock.set(at('13 09:00'));
  const entry = (day) =>
    asking({ userId: worker.id, checkInAt: at(`${day} 08:00`), checkOutAt: at(`${day} 17:00`) });
  for (const outsider of [await company.hire(), await company.hire({ role: 'leadership' })]) {
    expect((await outsider.refusal(CORRECT, entry(11))).status).toBe(403);
  }

  const request = await manager.call(CORRECT, entry(11));
  expect((await manager.refusal('POST /approvals/:id/approve', { params: request })).status).toBe(
    403,
  );
  expect(await inboxOf(hr)).toMatchObject([
    { kind: 'manual_entry', detail: `Entered for ${worker.fullName}` },
  ]);
  await approve(hr, request);
  expect((await hr.call(CORRECT, entry(12))).status).toBe('approved');
  for (const day of [11, 12]) {
    expect(await dayOf(worker, day)).toMatchObject({
      records: [{ method: 'manual' }],
      figures: { payable: 480 },
    });
  }

  // The only HR admin has nobody else to ask.
  await approve(hr, await hr.call(CORRECT, { body: { ...entry(11).body, userId: hr.id } }));
  expect((await dayOf(hr, 11)).requests[0].selfApproved).toBe(true);
});

test('extra time is listed from 15 minutes, and an approval covers only what was listed', async () => {
  const { manager, worker, work } = await office();
  await work(worker, '11 07:53', '11 17:07');
  expect((await dayOf(worker, 11)).figures.extraUnapproved).toBe(14);
  expect(await inboxOf(manager)).toEqual([]);

  await work(worker, '12 07:45', '12 12:00');
  const [morning] = await inboxOf(manager);
  expect(morning).toMatchObject({ kind: 'extra_time', title: '15 min outside the shift' });
  await work(worker, '12 13:00', '12 18:00');
  expect((await manager.refusal('POST /approvals/:id/approve', { params: morning })).status).toBe(
    404,
  );
  await approve(manager, (await inboxOf(manager))[0]);

  await work(worker, '12 20:00', '12 20:30');
  const [evening] = await inboxOf(manager);
  await manager.call('POST /approvals/:id/reject', { params: evening });
  expect(counted((await dayOf(worker, 12)).figures)).toEqual({
    daysPresent: 1,
    scheduled: 480,
    worked: 585,
    payable: 480,
    extraApproved: 75,
    extraUnapproved: 30,
  });
  expect(await inboxOf(manager)).toEqual([]);
});

test.for([true, false])('HR clears exceptions singly and in bulk (swept: %s)', async (swept) => {
  const { server, hr, manager, worker, clock, checkIn, checkOut, work } = await office();
  const long = await work(worker, '11 06:00', '11 22:01');
  const doubtful = await checkIn(worker, '12 08:00', { ...fixAt(8000), wifiName: OFFICE_WIFI });
  await checkOut(worker, '12 17:00');
  const forgotten = await checkIn(worker, '13 08:00');
  clock.set(at('14 07:00'));
  if (swept) await server.sweep();

  const listed = async () => (await hr.call('GET /attendance/exceptions')).items;
  expect(await listed()).toMatchObject([
    { flags: ['missing_check_out'] },
    { flags: ['gps_disagrees'] },
    { flags: ['very_long'] },
  ]);
  expect(
    (await manager.refusal(CLEAR, { body: { recordIds: [long.id], how: 'as_is' } })).status,
  ).toBe(403);

  const atShiftEnd = await hr.call(CLEAR, {
    body: { recordIds: [forgotten.id, long.id], how: 'shift_end' },
  });
  expect(atShiftEnd).toMatchObject({ done: 1, failed: [{ id: long.id, code: 'no_shift_end' }] });
  expect((await dayOf(worker, 13)).figures).toMatchObject({ payable: 480, unresolved: 0 });

  await hr.call(CLEAR, { body: { recordIds: [doubtful.id, long.id], how: 'as_is', note: 'Seen' } });
  expect(await listed()).toEqual([]);
  expect(await dayOf(worker, 12)).toMatchObject({
    records: [{ flags: ['gps_disagrees'] }],
    reviews: [{ by: { id: hr.id }, note: 'Seen' }],
  });
  expect((await dayOf(worker, 11)).records[0].minutesWorked).toBe(961);
});
