import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { at, counted, dayOf, exportedBy, punchClock } from '#testing/attendance';
import { addHoliday, giveLeave, givePattern, giveShift, OFFICE_HOURS } from '#testing/shifts';
import { addOffice, fixAt, setUp } from '#testing/vitest';

const NIGHT = '22:00-06:00';
const here = { body: fixAt(20) };
const everyDay = { weekdays: [1, 2, 3, 4, 5, 6, 7] };

/** One worker, with these shifts on Monday 11 January 2027. */
async function workerWith(hours = [], options = {}) {
  const world = await setUp({ now: at('04 12:00'), ...options });
  await addOffice(world.company);
  const worker = await world.company.hire();
  for (const shift of hours) await giveShift(world.company, worker, '2027-01-11', shift);
  const { checkIn, checkOut, work } = punchClock(world.clock);
  return {
    ...world,
    worker,
    checkIn: (...args) => checkIn(worker, ...args),
    checkOut: (...args) => checkOut(worker, ...args),
    work: (...args) => work(worker, ...args),
    day: (day = 11) => dayOf(worker, day),
    figures: async (day = 11) => counted((await dayOf(worker, day)).figures),
    records: async () =>
      (await worker.call('GET /attendance/records', { query: { month: '2027-01' } })).items,
  };
}

describe.for([
  ['Pacific/Kiritimati', -840],
  ['America/Los_Angeles', 480],
])("with the server's own clock in %s", ([zone, offset]) => {
  beforeAll(() => {
    vi.stubEnv('TZ', zone);
    expect(new Date('2027-01-11').getTimezoneOffset()).toBe(offset);
  });
  afterAll(() => vi.unstubAllEnvs());

  test('a check-in belongs to the shift in progress, else the next within 2 hours', async () => {
    const { work } = await workerWith(['09:00-13:00', '17:00-21:00']);
    const shiftAt = async (time) => (await work(`11 ${time}`, `11 ${time}:30`)).shift?.name;
    expect(await shiftAt('08:50')).toBe('Shift 09:00');
    expect(await shiftAt('12:30')).toBe('Shift 09:00');
    expect(await shiftAt('14:00')).toBeUndefined();
    expect(await shiftAt('16:55')).toBe('Shift 17:00');
  });

  test('near a handover it is the next shift, but only for one who attended this one', async () => {
    const shifts = ['06:00-14:00', '14:00-22:00'];
    const returning = await workerWith(shifts);
    await returning.work('11 06:00', '11 13:20');
    expect((await returning.work('11 13:29', '11 13:29:30')).shift.name).toBe('Shift 06:00');
    expect((await returning.checkIn('11 13:30')).shift.name).toBe('Shift 14:00');

    const arriving = await workerWith(shifts);
    expect(await arriving.checkIn('11 13:45')).toMatchObject({
      shift: { name: 'Shift 06:00' },
      late: true,
    });
  });

  test('late and early begin with the 301st second, at the first and last punch only', async () => {
    const onTime = await workerWith(['08:00-17:00']);
    expect(await onTime.work('11 08:05:00.900', '11 16:55')).toMatchObject({
      late: false,
      early: false,
    });

    const { work, records, figures } = await workerWith(['08:00-17:00']);
    expect(await work('11 08:05:01', '11 12:00')).toMatchObject({ late: true });
    await work('11 13:00', '11 16:54:59');
    expect(await records()).toMatchObject([
      { late: true, early: false },
      { late: false, early: true },
    ]);
    expect(await figures()).toMatchObject({ late: 5, timesLate: 1, early: 5, timesEarly: 1 });
  });

  test('with no shift a check-in is Unscheduled, never late, and dated by the company', async () => {
    const { checkIn } = await workerWith();
    expect(await checkIn('2027-01-11T23:30:00Z')).toMatchObject({
      date: '2027-01-12',
      shift: null,
      late: false,
    });
  });

  test('minutes are rounded down, and the unpaid break is not payable', async () => {
    const rounded = await workerWith([OFFICE_HOURS]);
    expect((await rounded.work('11 08:00:40', '11 17:00:10')).minutesWorked).toBe(539);

    const day = { daysPresent: 1, scheduled: 480, payable: 480 };
    const through = await workerWith([OFFICE_HOURS]);
    await through.work('11 08:00', '11 17:00');
    expect(await through.figures()).toEqual({ ...day, worked: 540, unpaidBreak: 60 });

    const lunch = await workerWith([OFFICE_HOURS]);
    await lunch.work('11 08:00', '11 12:00');
    await lunch.work('11 13:00', '11 17:00');
    expect(await lunch.figures()).toEqual({ ...day, worked: 480 });
  });

  test('an open record runs into the first shift of its day', async () => {
    const { checkIn, checkOut, clock, day, figures } = await workerWith([OFFICE_HOURS]);
    expect((await checkIn('11 05:30')).shift).toBeNull();
    clock.set(at('11 08:30'));
    expect((await day()).shifts).toMatchObject([{ outcome: 'attended', lateMinutes: 0 }]);
    await checkOut('11 17:00');
    expect(await figures()).toMatchObject({
      worked: 690,
      payable: 480,
      extraUnapproved: 150,
      night: 30,
    });
  });

  test('one record attends a double shift, and each date gets its own minutes', async () => {
    const { company, worker, checkIn, checkOut, clock, day, figures } = await workerWith([NIGHT]);
    await giveShift(company, worker, '2027-01-12', '07:00-15:00');
    await checkIn('11 21:55');
    clock.set(at('12 07:30'));
    expect((await worker.refusal('POST /attendance/check-in', here)).code).toBe(
      'already_checked_in',
    );
    expect((await day(12)).standing).toBe('present');

    expect(await checkOut('12 14:00')).toMatchObject({
      date: '2027-01-11',
      minutesWorked: 965,
      early: true,
      flags: ['very_long'],
    });
    expect(await figures(11)).toMatchObject({ worked: 545, payable: 480, extraUnapproved: 65 });
    expect(await figures(12)).toMatchObject({ worked: 420, payable: 420, early: 60 });
  });

  test('a forgotten check-out closes as the next day begins, with no minutes', async () => {
    const { worker, checkIn, clock, records, figures } = await workerWith([OFFICE_HOURS]);
    await checkIn('11 08:00');
    clock.set(at('11 23:59:59.999'));
    expect((await worker.call('GET /attendance/status')).openRecord).not.toBeNull();
    clock.advance(1);
    expect(await records()).toMatchObject([{ minutesWorked: null, flags: ['missing_check_out'] }]);
    expect(await figures()).toEqual({ daysPresent: 1, scheduled: 480, unresolved: 1 });
  });

  test('a night is dated by its start', async () => {
    const whole = await workerWith([NIGHT]);
    expect(await whole.work('11 21:55', '12 06:03')).toMatchObject({
      date: '2027-01-11',
      minutesWorked: 488,
      flags: [],
    });
    expect(await whole.figures()).toMatchObject({ payable: 480, night: 480, extraUnapproved: 8 });

    const { work } = await workerWith([NIGHT]);
    expect(await work('12 00:20', '12 06:00')).toMatchObject({
      date: '2027-01-11',
      late: true,
      minutesWorked: 340,
    });
  });

  test("the next night's check-in closes and flags a record that was left open", async () => {
    const { company, worker, checkIn, clock, records } = await workerWith();
    await givePattern(company, worker, NIGHT, everyDay);
    await checkIn('11 21:55');
    clock.set(at('12 19:59:59'));
    expect((await worker.refusal('POST /attendance/check-in', here)).code).toBe(
      'already_checked_in',
    );
    expect(await worker.call('GET /attendance/status')).toMatchObject({
      replaceableFrom: '2027-01-12T13:00:00.000Z',
      closesAt: '2027-01-12T17:00:00.000Z',
    });

    await checkIn('12 21:55');
    expect(await records()).toMatchObject([
      { date: '2027-01-11', minutesWorked: null, flags: ['missing_check_out'] },
      { date: '2027-01-12', late: false, flags: [] },
    ]);
  });

  test.for([
    ['2027-03-27', '2027-03-27T22:00:00+01:00', '2027-03-28T06:00:00+02:00', 420],
    ['2027-10-30', '2027-10-30T22:00:00+02:00', '2027-10-31T06:00:00+01:00', 540],
  ])("Berlin's night of %s is as long as it really is", async ([date, from, to, minutes]) => {
    const { company, worker, work, figures } = await workerWith([], { timezone: 'Europe/Berlin' });
    await giveShift(company, worker, date, NIGHT);
    expect(await work(from, to)).toMatchObject({ date, minutesWorked: minutes, early: false });
    expect(await figures(date)).toEqual({
      daysPresent: 1,
      scheduled: minutes,
      worked: minutes,
      payable: minutes,
      night: minutes,
    });
  });

  test('a shift from 31 January belongs wholly to January', async () => {
    const { company, worker, work } = await workerWith();
    await giveShift(company, worker, '2027-01-31', NIGHT);
    await work('31 22:00', '02-01 06:00');
    const payable = async (from, to) =>
      (await exportedBy(worker, { from, to }))[0]['Payable (min)'];
    expect(await payable('2027-01-01', '2027-01-31')).toBe(480);
    expect(await payable('2027-02-01', '2027-02-28')).toBe(0);
  });

  test('morning leave moves the start to the end of the break, or to the midpoint', async () => {
    const office = await workerWith([OFFICE_HOURS]);
    await giveLeave(office.company, office.worker, '2027-01-11', { part: 'morning' });
    expect((await office.work('11 13:05', '11 17:00')).late).toBe(false);
    expect(await office.figures()).toMatchObject({ scheduled: 480, leave_paid: 240, payable: 235 });

    // Leave that is approved after the check-in counts too.
    const { company, worker, checkIn, records } = await workerWith(['06:00-14:00']);
    expect((await checkIn('11 10:05')).late).toBe(true);
    await giveLeave(company, worker, '2027-01-11', { part: 'morning', type: 'sick' });
    expect(await records()).toMatchObject([
      { late: false, shift: { startsAt: '2027-01-11T03:00:00.000Z' } },
    ]);
  });

  test('a holiday removes a pattern shift and not a slot, and tags the minutes on it', async () => {
    const { company, worker, work, clock, day, figures } = await workerWith([NIGHT]);
    await givePattern(company, worker, OFFICE_HOURS, { weekdays: [2, 3] });
    await addHoliday(company, '2027-01-12');
    await addHoliday(company, '2027-01-13');
    await giveShift(company, worker, '2027-01-13', '09:00-13:00');
    await work('11 22:00', '12 06:00');
    clock.set(at('14 08:00'));
    expect(await figures(11)).toMatchObject({ worked: 480, holiday: 360 });
    expect(await day(12)).toMatchObject({ standing: 'off', holiday: 'Holiday' });
    expect(await figures(13)).toEqual({ scheduled: 240, absent: 240, shiftsMissed: 1 });
  });
});

test('a record keeps its shift, whatever happens to the schedule afterwards', async () => {
  const { company, hr, worker, work, figures } = await workerWith();
  const slot = await giveShift(company, worker, '2027-01-11', OFFICE_HOURS);
  await work('11 08:10', '11 17:00');
  const before = await figures();
  const { people } = await hr.call('GET /shifts/slots/:id', { params: slot });
  await hr.call('POST /shifts/registrations/:id/remove', {
    params: { id: people[0].registrationId },
    body: { reason: 'A mistake' },
  });
  expect(await figures()).toEqual(before);
  expect(before).toMatchObject({ payable: 470, late: 10 });
});

test('a shift that is approved afterwards attaches to the records that it overlaps', async () => {
  const { company, hr, worker, work, checkIn, checkOut, clock, records } = await workerWith();
  await work('11 08:20', '11 17:00');
  expect((await hr.call('GET /approvals')).items).toHaveLength(1);
  await giveShift(company, worker, '2027-01-11', OFFICE_HOURS);
  expect(await records()).toMatchObject([{ late: true, shift: { name: 'Shift 08:00' } }]);
  expect((await hr.call('GET /approvals')).items).toEqual([]);

  // An open record then lasts through the night.
  await checkIn('12 21:55');
  clock.set(at('12 22:30'));
  await giveShift(company, worker, '2027-01-12', NIGHT);
  expect(await checkOut('13 06:00')).toMatchObject({ date: '2027-01-12', minutesWorked: 485 });
});

test('nobody is absent outside their employment, and the exempt are never late or absent', async () => {
  const { company, hr, worker, work, clock, day, figures } = await workerWith();
  await givePattern(company, worker, OFFICE_HOURS);
  const edit = (body) => hr.call('PATCH /users/:id', { params: { id: worker.id }, body });
  await edit({ startDate: '2027-01-06' });
  clock.set(at('07 08:05:00.999'));
  expect([(await day(5)).standing, (await day(6)).standing, (await day(7)).standing]).toEqual([
    'off',
    'absent',
    'not_due',
  ]);
  clock.advance(1);
  expect((await day(7)).standing).toBe('absent');

  await edit({ attendanceExempt: true });
  expect((await day(7)).standing).toBe('off');
  await work('08 10:00', '08 19:00');
  expect(await figures(8)).toMatchObject({ payable: 360, extraUnapproved: 120 });
  expect((await day(8)).records).toMatchObject([{ late: false }]);
  expect((await hr.call('GET /approvals')).items).toEqual([]);
});
