import { expect, test } from 'vitest';
import { at, counted, dayOf, exportedBy, punchClock } from '#testing/attendance';
import { giveLeave, givePattern } from '#testing/shifts';
import { setUp } from '#testing/vitest';

const january = { from: '2027-01-01', to: '2027-01-31' };
const february = { from: '2027-02-01', to: '2027-02-28' };

/** Somebody in Sales, who is expected each Monday from 4 January. */
async function mondayWorker() {
  const world = await setUp({ now: at('03 12:00') });
  const { company, hr, clock } = world;
  const sales = await hr.call('POST /departments', { body: { name: 'Sales' } });
  const worker = await company.hire({ fullName: 'Ana', departmentId: sales.id });
  await givePattern(company, worker, undefined, { weekdays: [1] });

  async function editOn(time, body) {
    clock.set(at(time));
    await hr.call('PATCH /users/:id', { params: { id: worker.id }, body });
  }
  const rowIn = async (query) =>
    (await hr.call('GET /attendance/timesheet', { query })).items.find(
      ({ person }) => person.id === worker.id,
    );
  const adjustments = async () =>
    (await rowIn(february))?.adjustments.map(({ date, figures }) => [date, counted(figures)]);
  async function lockJanuary() {
    clock.set(at('02-01 07:00'));
    await hr.call('POST /attendance/periods', { body: { ...january, despiteUnresolved: true } });
  }
  const tools = { editOn, rowIn, adjustments, lockJanuary };
  return { ...world, ...punchClock(clock), sales, worker, ...tools };
}

test('an exemption counts from the day that it is given until the day that it is taken', async () => {
  const { hr, worker, clock, work, editOn, rowIn } = await mondayWorker();
  await work(worker, '04 08:20', '04 18:00');
  await work(worker, '11 08:20', '11 18:00');
  await editOn('11 19:00', { attendanceExempt: true });
  await editOn('25 07:00', { attendanceExempt: false });
  await editOn('25 07:01', { attendanceExempt: true });
  await editOn('25 07:02', { attendanceExempt: false });
  clock.set(at('26 09:00'));

  const late = async (day) => (await dayOf(worker, day)).figures.late;
  expect([await late(4), await late(11)]).toEqual([20, 0]);
  expect(await dayOf(worker, 18)).toMatchObject({ standing: 'off', excused: 'exempt' });
  expect(await dayOf(worker, 25)).toMatchObject({ standing: 'absent', excused: null });
  expect((await rowIn(january)).figures).toMatchObject({ late: 20, absent: 480, unresolved: 1 });
  expect((await hr.call('GET /approvals')).items).toHaveLength(1);
});

test('an exemption from a staff file leaves past and locked days alone', async () => {
  const { hr, worker, rowIn, adjustments, lockJanuary } = await mondayWorker();
  const absentOn = async (date) =>
    (await hr.call('GET /dashboard', { query: { date } })).attendance.absent;
  await lockJanuary();
  expect(await absentOn('2027-01-25')).toBe(1);

  const csv = `Employee code,Full name,Attendance exempt\n${worker.credentials.login},Ana,Yes`;
  const file = { name: 'staff.csv', bytes: Buffer.from(csv) };
  await hr.call('POST /users/import', { file, query: { dryRun: false } });
  expect((await dayOf(worker, '2027-02-01')).standing).toBe('off');
  expect(await absentOn('2027-01-25')).toBe(1);
  expect((await rowIn(january)).figures.shiftsMissed).toBe(4);
  expect(await adjustments()).toEqual([]);
});

test('a move leaves earlier periods in the old department, also once that is removed', async () => {
  const { hr, sales, editOn, rowIn } = await mondayWorker();
  await editOn('02-01 09:00', { departmentId: hr.departmentId });
  expect(await rowIn({ ...january, departmentId: sales.id })).toMatchObject({
    department: 'Sales',
  });
  expect(await rowIn({ ...january, departmentId: hr.departmentId })).toBeUndefined();
  expect((await rowIn(february)).department).toBe('General');

  await hr.call('DELETE /departments/:id', { params: { id: sales.id } });
  expect(await exportedBy(hr, { ...january, by: 'department' })).toMatchObject([
    { Department: 'General', 'Shifts missed': 0 },
    { Department: 'Sales', 'Shifts missed': 4 },
  ]);
});

test('a new start date or last day in a locked period is booked in the next one', async () => {
  const { company, worker, editOn, rowIn, adjustments, lockJanuary } = await mondayWorker();
  await giveLeave(company, worker, '2027-01-25');
  await lockJanuary();
  const stored = await rowIn(january);
  const notAbsent = ['2027-01-04', { scheduled: -480, absent: -480, shiftsMissed: -1 }];
  const noLeave = ['2027-01-25', { scheduled: -480, leave: -480, leave_paid: -480 }];

  await editOn('02-02 09:00', { startDate: '2027-01-05' });
  expect(await adjustments()).toEqual([notAbsent]);
  await editOn('02-02 09:01', { lastDay: '2027-01-22' });
  expect(await adjustments()).toEqual([notAbsent, noLeave]);
  await editOn('02-02 09:02', { startDate: '2027-02-01', lastDay: null });
  expect(await adjustments()).toHaveLength(4);
  expect(await rowIn(january)).toEqual(stored);
  await editOn('02-02 09:03', { startDate: null });
  expect(await adjustments()).toEqual([]);
});

test('somebody who comes back with a new start date keeps their earlier employment', async () => {
  const { company, worker, editOn, rowIn, adjustments, lockJanuary } = await mondayWorker();
  await giveLeave(company, worker, '2027-01-11');
  await editOn('15 18:00', { status: 'disabled' });
  await editOn('02-01 06:00', { status: 'active' });
  await editOn('02-01 06:01', { startDate: '2027-02-01' });
  const earned = { scheduled: 960, absent: 480, shiftsMissed: 1, leave: 480, leave_paid: 480 };
  expect(counted((await rowIn(january)).figures)).toEqual(earned);

  await lockJanuary();
  await editOn('02-02 09:00', { startDate: '2027-02-08' });
  expect(await adjustments()).toEqual([]);
});
