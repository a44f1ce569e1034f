import { expect, test } from 'vitest';
import { addHoliday, addSlot, giveLeave, givePattern, giveShift } from '#testing/shifts';
import { setUp } from '#testing/vitest';

async function team() {
  const { company, hr } = await setUp();
  const manager = await company.hire({ role: 'manager' });
  const hire = () => company.hire({ managerId: manager.id });
  return { company, hr, manager, anna: await hire(), ben: await hire() };
}

/** Oldest first. */
async function toldTo(person) {
  const { items } = await person.call('GET /notifications');
  return items.map(({ kind, subject }) => `${kind}: ${subject.title}`).reverse();
}

test('each change to a place tells those whom it touches', async () => {
  const { company, hr, manager, anna, ben } = await team();
  const slot = await addSlot(company, '2027-01-20', '08:00-17:00', { name: 'Day' });
  const register = () => anna.call('POST /shifts/slots/:id/register', { params: slot });
  const act = async (person, verb, params, body = {}) =>
    person.call(`POST /shifts/registrations/:id/${verb}`, { params, body });

  await act(manager, 'reject', await register());
  await act(anna, 'cancel', await act(manager, 'approve', await register()));
  const place = await act(manager, 'approve', await register());
  await act(anna, 'offer', place);
  await act(manager, 'remove', place, { reason: 'Course', replacementId: ben.id });
  await hr.call('DELETE /shifts/slots/:id', { params: slot });

  const about = (...kinds) => kinds.map((kind) => `shifts.${kind}: Day, Wed 20 Jan`);
  const asked = 'approvals.requested: Approvals';
  expect(await toldTo(anna)).toEqual(about('rejected', 'approved', 'approved', 'removed'));
  expect(await toldTo(ben)).toEqual(about('coverAsked', 'assigned', 'calledOff'));
  expect(await toldTo(manager)).toEqual([asked, asked, ...about('cancelled'), asked]);
});

test('patterns and holidays tell those who work them, and a stand-in is not told why', async () => {
  const { company, hr, manager, anna, ben } = await team();
  await givePattern(company, anna);
  const params = await addHoliday(company, '2027-01-13', 'Founding day');
  expect((await toldTo(anna)).at(-1)).toBe('shifts.holidayAdded: Founding day, Wed 13 Jan');
  await hr.call('DELETE /shifts/holidays/:id', { params });
  const shift = { userId: anna.id, date: '2027-01-14', startsAt: '2027-01-14T01:00:00.000Z' };
  await manager.call('POST /shifts/roster/remove', {
    body: { ...shift, reason: 'Unwell', replacementId: ben.id },
  });

  expect(await toldTo(anna)).toEqual([
    'shifts.patternChanged: Shift 08:00',
    'shifts.holidayRemoved: Wed 13 Jan',
    'shifts.stoodDown: Shift 08:00, Thu 14 Jan: Unwell',
  ]);
  expect(await toldTo(ben)).toEqual(['shifts.standIn: Shift 08:00, Thu 14 Jan']);
});

test('leave tells its person, and their manager where somebody else decided it', async () => {
  const { company, manager, anna } = await team();
  const body = { type: 'sick', from: '2027-01-14', to: '2027-01-14', reason: 'Flu' };
  const params = await anna.call('POST /shifts/leave', { body });
  await manager.call('POST /approvals/:id/reject', { params });
  await giveShift(company, anna, '2027-01-15', '08:00-17:00', { name: 'Day' });
  const leave = await giveLeave(company, anna, '2027-01-15', { type: 'sick' });
  await anna.call('POST /shifts/leave/:id/withdraw', { params: leave });

  expect(await toldTo(anna)).toEqual([
    'shifts.leaveRejected: Thu 14 Jan',
    'shifts.assigned: Day, Fri 15 Jan',
    'shifts.leaveApproved: Fri 15 Jan',
  ]);
  expect(await toldTo(manager)).toEqual([
    'approvals.requested: Approvals',
    `shifts.teamLeaveApproved: ${anna.fullName}, Fri 15 Jan`,
    `shifts.leaveWithdrawn: ${anna.fullName}, Fri 15 Jan`,
  ]);
});
