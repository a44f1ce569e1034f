import { MINUTE } from '@allone/domain/calendar';
import readXlsx from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { at, counted, dayOf, exportedBy, punchClock } from '#testing/attendance';
import { giveLeave, giveShift } from '#testing/shifts';
import { addOffice, setUp } from '#testing/vitest';

const LOCK = 'POST /attendance/periods';
const REOPEN = 'POST /attendance/periods/:id/reopen';
const january = { from: '2027-01-01', to: '2027-01-31' };
const february = { from: '2027-02-01', to: '2027-02-28' };
const march = { from: '2027-03-01', to: '2027-03-31' };

/** Late by 20 minutes on the 11th, and absent on the 12th. It is now February. */
async function pastJanuary() {
  const world = await setUp({ now: at('04 12:00') });
  const { company, hr, clock } = world;
  await addOffice(company);
  const sales = await hr.call('POST /departments', { body: { name: 'Sales' } });
  const manager = await company.hire({ role: 'manager', fullName: 'Mai' });
  const worker = await company.hire({
    fullName: '=Đức',
    employeeCode: '007',
    managerId: manager.id,
    departmentId: sales.id,
  });
  await giveShift(company, worker, '2027-01-11');
  await giveShift(company, worker, '2027-01-12');
  const punches = punchClock(clock);
  const record = await punches.work(worker, '11 08:20', '11 17:00');
  clock.set(at('02-02 09:00'));

  const rowIn = async (query) =>
    (await worker.call('GET /attendance/timesheet', { query })).items[0];
  const correctTo = (time) =>
    hr.call('POST /attendance/corrections', {
      body: { userId: worker.id, recordId: record.id, checkInAt: at(time), reason: 'Gate log' },
    });
  return { ...world, ...punches, sales, manager, worker, rowIn, correctTo };
}

test('each role gets its own rows, leavers included, and leadership no type of leave', async () => {
  const { company, hr, sales, manager, worker } = await pastJanuary();
  const director = await company.hire({ role: 'leadership', fullName: 'Dana' });
  await giveLeave(company, worker, '2027-01-12', { type: 'sick' });
  const names = async (viewer, query) =>
    (await viewer.call('GET /attendance/timesheet', { query: { ...january, ...query } })).items.map(
      ({ person }) => person.fullName,
    );
  expect(await names(worker)).toEqual(['=Đức']);
  expect(await names(manager)).toEqual(['=Đức', 'Mai']);
  expect(await names(director)).toHaveLength(4);

  await hr.call('PATCH /users/:id', { params: { id: worker.id }, body: { status: 'disabled' } });
  expect(await names(hr, { departmentId: sales.id })).toEqual(['=Đức']);
  expect(await names(hr, march)).not.toContain('=Đức');

  const query = { ...january, departmentId: sales.id };
  expect(await exportedBy(hr, query)).toMatchObject([{ Name: "'=Đức", 'Sick leave (min)': 480 }]);
  const [seen] = await exportedBy(director, query);
  expect(seen['Leave (min)']).toBe(480);
  expect(seen).not.toHaveProperty(['Sick leave (min)']);
  expect(
    (await director.call('GET /attendance/timesheet', { query })).items[0].figures.leave_sick,
  ).toBe(0);

  const [{ data }] = await readXlsx(
    await hr.call('GET /attendance/timesheet/export', { query: { ...query, by: 'day' } }),
  );
  expect(data[1].slice(0, 11)).toEqual([
    '007',
    '=Đức',
    'Sales',
    '2027-01-11',
    null,
    '08:20:00',
    '17:00:00',
    1,
    480,
    520,
    460,
  ]);
  expect(
    (await hr.call('GET /attendance/timesheet/departments', { query: january })).items,
  ).toMatchObject([
    { people: 3, figures: { worked: 0 } },
    { name: 'Sales', people: 1, figures: { worked: 520 } },
  ]);
});

test('a period must be short, over, not yet locked, and resolved or knowingly not', async () => {
  const { hr, manager, worker, clock, checkIn } = await pastJanuary();
  await checkIn(worker, '20 08:00');
  clock.set(at('02-02 09:00'));
  for (const body of [
    february,
    { from: '2026-10-01', to: '2027-01-31' },
    { from: '2027-01-02', to: '2027-01-01' },
  ]) {
    expect((await hr.refusal(LOCK, { body })).fields).toHaveProperty('to');
  }
  expect((await manager.refusal(LOCK, { body: january })).status).toBe(403);
  expect((await hr.refusal(LOCK, { body: january })).code).toBe('unresolved');
  expect(await hr.call('GET /attendance/unresolved', { query: january })).toMatchObject({
    count: 1,
    items: [{ date: '2027-01-20', what: ['missing_check_out'] }],
  });

  await hr.call(LOCK, { body: { ...january, despiteUnresolved: true } });
  expect((await hr.refusal(LOCK, { body: { from: '2027-01-31', to: '2027-02-01' } })).code).toBe(
    'already_locked',
  );
});

test('a change to a locked day is paid once, in the first open period', async () => {
  const { company, hr, sales, worker, clock, rowIn, correctTo } = await pastJanuary();
  const locked = await hr.call(LOCK, { body: january });
  const stored = await rowIn(january);
  expect(stored.figures).toMatchObject({ payable: 460, absent: 480 });

  await correctTo('11 08:15');
  await correctTo('11 08:10');
  await giveLeave(company, worker, '2027-01-12', { type: 'sick' });
  await hr.call('PATCH /users/:id', {
    params: { id: worker.id },
    body: { departmentId: hr.departmentId },
  });
  expect(await rowIn({ ...january, departmentId: sales.id })).toEqual(stored);
  expect(await dayOf(worker, 11)).toMatchObject({ locked: true, figures: { payable: 470 } });
  expect(
    (await rowIn(february)).adjustments.map(({ date, figures }) => [date, counted(figures)]),
  ).toEqual([
    ['2027-01-11', { worked: 10, payable: 10, late: -10 }],
    ['2027-01-12', { absent: -480, shiftsMissed: -1, leave: 480, leave_sick: 480 }],
  ]);

  clock.set(at('03-02 09:00'));
  const second = await hr.call(LOCK, { body: february });
  await correctTo('11 08:00');
  const payables = async () =>
    Promise.all(
      [january, february, march].map(async (period) => (await rowIn(period)).figures.payable),
    );
  expect(await payables()).toEqual([460, 10, 10]);
  expect(await exportedBy(worker, { ...march, by: 'day' })).toMatchObject([
    { Date: '2027-03-01', Adjusts: '2027-01-11', 'Times late': -1 },
  ]);

  const body = { reason: 'Payroll ran with the wrong rates' };
  expect((await hr.refusal(REOPEN, { params: locked, body })).code).toBe('adjustments_locked');
  expect(await payables()).toEqual([460, 10, 10]);
  await hr.call(REOPEN, { params: second, body });
  expect((await hr.call(REOPEN, { params: locked, body })).reopened).toMatchObject(body);
  expect(await payables()).toEqual([480, 0, 0]);

  const asLocked = { ...january, periodId: locked.id, departmentId: sales.id };
  expect(await exportedBy(hr, asLocked)).toMatchObject([{ 'Payable (min)': 460 }]);
  const audited = await company
    .db()
    .selectFrom('auditEntries')
    .select('action')
    .where('subjectId', '=', locked.id)
    .orderBy('id')
    .execute();
  expect(audited).toEqual([{ action: 'timesheet.locked' }, { action: 'timesheet.reopened' }]);
});

test('a night that is still open at the lock is paid in the next period', async () => {
  const { company, hr, worker, clock, checkIn, checkOut, rowIn } = await pastJanuary();
  await giveShift(company, worker, '2027-01-31', '22:00-06:00');
  await checkIn(worker, '31 22:00');
  clock.set(at('02-01 00:30'));
  await hr.call(LOCK, { body: { ...january, despiteUnresolved: true } });
  await checkOut(worker, '02-01 06:00');
  expect((await rowIn(january)).figures.payable).toBe(460);
  expect((await rowIn(february)).figures).toMatchObject({ payable: 480, night: 480, scheduled: 0 });
});

test('a lock that was cut short is finished by the timed work', async () => {
  const { server, company, hr, clock, rowIn, correctTo } = await pastJanuary();
  await hr.call(LOCK, { body: january });
  const [facts] = await server.services.companies.all();
  await server.services.unattended(facts).write(async ({ db }) => {
    await db.deleteFrom('timesheetLines').execute();
    await db.updateTable('timesheetPeriods').set({ isStored: false }).execute();
  });

  await correctTo('11 08:10');
  clock.advance(2 * MINUTE);
  await server.sweep();
  expect(await company.db().selectFrom('timesheetLines').select('userId').execute()).toHaveLength(
    3,
  );
  await correctTo('11 08:00');
  expect([(await rowIn(january)).figures.payable, (await rowIn(february)).figures.payable]).toEqual(
    [470, 10],
  );
});
