import { timeIn } from '@allone/domain/calendar';
import { expect, test } from 'vitest';
import { addHoliday, addSlot, giveLeave, givePattern, giveShift } from '#testing/shifts';
import { setUp } from '#testing/vitest';

/** Each date's expected hours, or its leave. */
async function hours({ zone }, person, from, to = from) {
  const { items } = await person.call('GET /shifts/mine', { query: { from, to } });
  const clock = (instant) => timeIn(zone, Date.parse(instant));
  return items.map(
    ({ shifts, leave }) =>
      shifts.map((one) => `${clock(one.startsAt)}-${clock(one.endsAt)}`).join() || leave || 'off',
  );
}

const DAY = '08:00-17:00';

test('editing a template or a pattern changes neither the past nor a slot', async () => {
  const { company, hr, clock } = await setUp();
  const worker = await company.hire();
  const pattern = await givePattern(company, worker);
  const templateId = pattern.days[0];
  const slot = await hr.call('POST /shifts/slots', { body: { templateId, date: '2027-01-23' } });

  clock.set('2027-01-13T10:00:00+07:00');
  await hr.call('PATCH /shifts/templates/:id', {
    params: { id: templateId },
    body: { startTime: '09:00' },
  });
  clock.set('2027-01-14T10:00:00+07:00');
  await hr.call('PATCH /shifts/patterns/:id', {
    params: pattern,
    body: { days: pattern.days.with(4, null) },
  });

  expect(await hours(company, worker, '2027-01-11', '2027-01-15')).toEqual([
    'off',
    DAY,
    DAY,
    '09:00-17:00',
    'off',
  ]);
  expect((await hr.call('GET /shifts/slots/:id', { params: slot })).startsAt).toBe(slot.startsAt);
  const backdated = { params: pattern, body: { userIds: [worker.id], from: '2027-01-13' } };
  expect((await hr.refusal('POST /shifts/patterns/:id/assign', backdated)).fields).toHaveProperty(
    'from',
  );
});

test('whoever moves department gets its pattern from tomorrow, and keeps their past', async () => {
  const { company, hr, clock } = await setUp();
  async function department(name, times) {
    const { id } = await hr.call('POST /departments', { body: { name } });
    const params = await givePattern(company, hr, times);
    await hr.call('POST /shifts/patterns/:id/assign', { params, body: { departmentIds: [id] } });
    return id;
  }
  const [office, plant] = [
    await department('Office', DAY),
    await department('Plant', '22:00-06:00'),
  ];
  const worker = await company.hire({ departmentId: office, startDate: '2027-01-12' });

  clock.set('2027-01-13T10:00:00+07:00');
  await hr.call('PATCH /users/:id', { params: worker, body: { departmentId: plant } });
  clock.set('2027-01-14T10:00:00+07:00');
  await hr.call('PATCH /users/:id', { params: worker, body: { departmentId: hr.departmentId } });
  expect(await hours(company, worker, '2027-01-12', '2027-01-15')).toEqual([
    DAY,
    DAY,
    '22:00-06:00',
    'off',
  ]);
});

test("a holiday removes a pattern's shifts only, and a stand-in takes one over", async () => {
  const { company, hr } = await setUp();
  const [worker, standIn] = [await company.hire(), await company.hire()];
  await givePattern(company, worker);
  await addHoliday(company, '2027-01-13');
  await giveShift(company, standIn, '2027-01-13', DAY);
  const params = await addSlot(company, '2027-01-15', '16:00-20:00');
  expect((await worker.refusal('POST /shifts/slots/:id/register', { params })).code).toBe(
    'shift_overlap',
  );

  const shift = { userId: worker.id, date: '2027-01-14', startsAt: '2027-01-14T01:00:00.000Z' };
  await hr.call('POST /shifts/roster/remove', {
    body: { ...shift, reason: 'Course', replacementId: standIn.id },
  });
  expect(await hours(company, worker, '2027-01-13', '2027-01-15')).toEqual(['off', 'off', DAY]);
  expect(await hours(company, standIn, '2027-01-13', '2027-01-15')).toEqual([DAY, DAY, 'off']);
  await hr.call('POST /shifts/roster/restore', { body: shift });
  expect(await hours(company, worker, '2027-01-14')).toEqual([DAY]);
  await addHoliday(company, '2027-01-14');
  expect(await hours(company, standIn, '2027-01-14')).toEqual(['off']);
});

test('leave costs working days, halves a day at the break or midpoint, and frees places', async () => {
  const { company, hr } = await setUp();
  const [clerk, casual] = [await company.hire(), await company.hire()];
  await givePattern(company, clerk);
  const weekend = await giveLeave(company, clerk, '2027-01-15', { to: '2027-01-18' });
  expect(weekend.days).toBe(2);
  await giveLeave(company, clerk, '2027-01-14', { part: 'morning' });
  expect(await hours(company, clerk, '2027-01-14', '2027-01-15')).toEqual(['13:00-17:00', 'whole']);
  const body = { type: 'sick', from: '2027-01-18', to: '2027-01-19' };
  expect((await clerk.refusal('POST /shifts/leave', { body })).code).toBe('leave_overlap');
  await clerk.call('POST /shifts/leave/:id/withdraw', { params: weekend });
  expect(await hours(company, clerk, '2027-01-15')).toEqual([DAY]);

  await giveShift(company, casual, '2027-01-13', '22:00-06:00');
  const slot = await giveShift(company, casual, '2027-01-14', '22:00-06:00');
  await giveLeave(company, casual, '2027-01-13', { part: 'morning' });
  expect((await giveLeave(company, casual, '2027-01-14')).days).toBe(1);
  expect(await hours(company, casual, '2027-01-13', '2027-01-14')).toEqual([
    '02:00-06:00',
    'whole',
  ]);
  expect((await hr.call('GET /shifts/slots/:id', { params: slot })).approvedCount).toBe(0);
});

test('a stand-in who booked the holiday is not booked twice when it is removed', async () => {
  const { company, hr } = await setUp();
  const [worker, standIn] = [await company.hire(), await company.hire()];
  await givePattern(company, worker);
  const shift = { userId: worker.id, date: '2027-01-14', startsAt: '2027-01-14T01:00:00.000Z' };
  await hr.call('POST /shifts/roster/remove', {
    body: { ...shift, reason: 'Course', replacementId: standIn.id },
  });
  const params = await addHoliday(company, '2027-01-14');
  await giveShift(company, standIn, '2027-01-14', '10:00-14:00');

  await hr.call('DELETE /shifts/holidays/:id', { params });
  expect(await hours(company, standIn, '2027-01-14')).toEqual(['10:00-14:00']);
});

test('a place that two half days of leave cover is still held', async () => {
  const { company } = await setUp();
  const worker = await company.hire();
  await giveShift(company, worker, '2027-01-13', '22:00-06:00');
  await giveLeave(company, worker, '2027-01-13', { part: 'morning' });
  await giveLeave(company, worker, '2027-01-13', { part: 'afternoon' });

  await expect(giveShift(company, worker, '2027-01-14', '05:00-13:00')).rejects.toThrow('Overlaps');
});

test("a leave's cost and warning follow the schedule, as the timesheet does", async () => {
  const { company, hr } = await setUp();
  const clerk = await company.hire();
  await givePattern(company, clerk);
  const body = { type: 'paid', from: '2027-01-15', to: '2027-01-18' };
  const params = await clerk.call('POST /shifts/leave', { body });
  await giveShift(company, clerk, '2027-01-16', DAY, { name: 'Stocktake' });
  expect((await hr.call('GET /approvals')).items).toMatchObject([
    { detail: '3 working days', warning: 'Leaves a gap in Stocktake' },
  ]);

  await hr.call('POST /approvals/:id/approve', { params });
  const cost = async () => (await clerk.call('GET /shifts/leave')).items[0].days;
  expect(await cost()).toBe(3);
  await addHoliday(company, '2027-01-18');
  expect(await cost()).toBe(2);

  const shift = { userId: clerk.id, date: '2027-01-15', startsAt: '2027-01-15T01:00:00.000Z' };
  const removal = { body: { ...shift, reason: 'Away' } };
  expect((await hr.refusal('POST /shifts/roster/remove', removal)).code).toBe('not_on_shift');
});

test("only the person, their leaders and HR see a leave's type and reason", async () => {
  const { company, hr } = await setUp();
  const [manager, stranger] = [
    await company.hire({ role: 'manager' }),
    await company.hire({ role: 'manager' }),
  ];
  const director = await company.hire({ role: 'leadership' });
  await giveLeave(company, await company.hire({ managerId: manager.id }), '2027-01-13', {
    type: 'sick',
    reason: 'Flu',
  });

  const seenBy = async (person) =>
    (await person.call('GET /shifts/leave/team', { query: { date: '2027-01-13' } })).items;
  expect(await seenBy(manager)).toMatchObject([{ type: 'sick', reason: 'Flu' }]);
  expect(await seenBy(hr)).toMatchObject([{ type: 'sick', reason: 'Flu' }]);
  expect(await seenBy(director)).toMatchObject([{ type: null, reason: null }]);
  expect(await seenBy(stranger)).toEqual([]);
  const audited = await company.db().selectFrom('auditEntries').selectAll().execute();
  expect(JSON.stringify(audited)).not.toMatch(/sick|Flu/);
});
