import { expect, test } from 'vitest';
import { at, counted, dayOf, punchClock } from '#testing/attendance';
import { giveLeave, giveShift, OFFICE_HOURS } from '#testing/shifts';
import { setUp } from '#testing/vitest';

const MONDAY = '2027-01-11';

async function workerOn(hours) {
  const world = await setUp({ now: at('04 12:00') });
  const worker = await world.company.hire();
  await giveShift(world.company, worker, MONDAY, hours);
  const figures = async () => counted((await dayOf(worker, MONDAY)).figures);
  return { ...world, ...punchClock(world.clock), worker, figures };
}

test.for(['before', 'after'])(
  'leave for half a day that is withdrawn %s the check-out gives the whole shift back',
  async (when) => {
    const { company, hr, worker, checkIn, checkOut, figures } = await workerOn(OFFICE_HOURS);
    const { id } = await giveLeave(company, worker, MONDAY, { part: 'afternoon' });
    const withdraw = () => hr.call('POST /shifts/leave/:id/withdraw', { params: { id } });
    await checkIn(worker, '11 08:00');
    if (when === 'before') await withdraw();
    await checkOut(worker, '11 17:00');
    if (when === 'after') await withdraw();

    expect(await figures()).toEqual({
      daysPresent: 1,
      scheduled: 480,
      worked: 540,
      payable: 480,
      unpaidBreak: 60,
    });
  },
);

test("a missing check-out is set to the shift's end as leave has left it", async () => {
  const { company, hr, worker, clock, checkIn, figures } = await workerOn(OFFICE_HOURS);
  const { id } = await checkIn(worker, '11 08:00');
  clock.set(at('12 09:00'));
  await giveLeave(company, worker, MONDAY, { part: 'afternoon', type: 'sick' });

  expect((await hr.call('GET /attendance/exceptions')).items).toMatchObject([
    { shiftEndsAt: '2027-01-11T05:00:00.000Z' },
  ]);
  await hr.call('POST /attendance/exceptions/clear', {
    body: { recordIds: [id], how: 'shift_end' },
  });
  expect(await figures()).toMatchObject({ worked: 240, payable: 240, leave_sick: 240 });
});

test('somebody who stayed on is not absent from the shift that they are given afterwards', async () => {
  const { company, worker, work, figures } = await workerOn('06:00-14:00');
  await work(worker, '11 06:00', '11 21:00');
  await giveShift(company, worker, MONDAY, '14:00-21:00');
  expect(await figures()).toEqual({ daysPresent: 1, scheduled: 900, worked: 900, payable: 900 });
});

test('a shift that is added far ahead of the attended one does not take its place', async () => {
  const { company, worker, checkIn, checkOut, clock, figures } = await workerOn('12:00-17:00');
  await checkIn(worker, '11 06:00');
  clock.set(at('11 13:00'));
  await giveShift(company, worker, MONDAY, '06:00-07:00');
  await checkOut(worker, '11 17:00');
  expect(await figures()).toMatchObject({ worked: 660, payable: 300 });
});
