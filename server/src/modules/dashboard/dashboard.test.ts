import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addDocument } from '#testing/documents';
import { checkIn, EVENING_BEFORE, playTenPeople } from '#testing/ten-people';
import { addOffice, setUp } from '#testing/vitest';

async function atHalfPastEight() {
  const world = await setUp({ now: EVENING_BEFORE });
  const people = await playTenPeople(world.server, world.company);
  const figures = (query = {}) => people.director.call('GET /dashboard', { query });
  async function names(figure, query = {}) {
    const list = await people.director.call('GET /dashboard/lists/people', {
      query: { figure, ...query },
    });
    return list.items.map(({ person }) => person.fullName.split(' ')[0]);
  }
  return { ...world, ...people, figures, names };
}

test('ten people at 08:30, and a minute later', async () => {
  const { clock, absent, director, figures, names } = await atHalfPastEight();
  expect((await figures()).attendance).toEqual({
    ...{ headcount: 10, present: 4, late: 1, absent: 1, notDue: 2, onLeave: 1, off: 2 },
    lastNight: { present: 1, late: 0, absent: 0 },
  });
  expect(await names('present')).toEqual(['Amira', 'Ben', 'Grace', 'Kenji']);
  expect(await names('late')).toEqual(['Ben']);
  expect(await names('absent')).toEqual(['Chloé']);
  expect(await names('notDue')).toEqual(['Emeka', 'Fatima']);
  expect(await names('onLeave')).toEqual(['Daniel']);
  expect(await names('off')).toEqual(['Hana', 'Ivan']);
  expect(await names('present', { lastNight: true })).toEqual(['Fatima']);
  expect(await names('absent', { search: 'CHLOE m' })).toEqual(['Chloé']);
  expect(await names('absent', { search: 'ben' })).toEqual([]);

  clock.set('2027-01-12T08:31:00+07:00');
  await checkIn(absent);
  const { attendance, arrivals } = await figures();
  expect(attendance).toMatchObject({ present: 5, late: 2, absent: 0 });
  expect(arrivals.filter(({ onTime, late }) => onTime + late > 0)).toMatchObject([
    { from: '2027-01-11T22:45:00.000Z', onTime: 1, late: 0 },
    { from: '2027-01-12T00:45:00.000Z', onTime: 1, late: 0 },
    { from: '2027-01-12T01:00:00.000Z', onTime: 1, late: 1 },
    { from: '2027-01-12T01:30:00.000Z', onTime: 0, late: 1 },
  ]);

  const { items } = await director.call('GET /dashboard/trends');
  expect(items.map(({ present }) => present)).toEqual([0, 0, 0, 0, 0, 1, 5]);
});

test('figures that are in memory follow leave, a correction, a move and a leaver', async () => {
  const { hr, absent, late, afternoon, factory, figures, names } = await atHalfPastEight();
  await figures();

  const today = { from: '2027-01-12', to: '2027-01-12' };
  await hr.call('POST /shifts/leave', { body: { userId: absent.id, type: 'sick', ...today } });
  expect(await names('onLeave')).toEqual(['Chloé', 'Daniel']);

  const { openRecord } = await late.call('GET /attendance/status');
  const correction = { recordId: openRecord.id, checkInAt: '2027-01-12T07:58:00+07:00' };
  const { id } = await late.call('POST /attendance/corrections', {
    body: { ...correction, reason: 'No signal' },
  });
  expect(await figures()).toMatchObject({ attendance: { late: 1 }, waitingForHr: { requests: 2 } });
  await hr.call('POST /approvals/:id/approve', { params: { id } });
  expect(await figures()).toMatchObject({ attendance: { late: 0 }, waitingForHr: { requests: 1 } });

  const inFactory = async () => (await figures({ departmentId: factory.id })).attendance.headcount;
  expect(await inFactory()).toBe(3);
  await hr.call('PATCH /users/:id', {
    params: { id: late.id },
    body: { departmentId: factory.id },
  });
  expect(await inFactory()).toBe(4);
  await hr.call('PATCH /users/:id', { params: { id: afternoon.id }, body: { status: 'disabled' } });
  expect(await inFactory()).toBe(3);
});

test('a site, a department or a date narrows the figures, and nothing else may', async () => {
  const { server, director, site, factory, figures, names } = await atHalfPastEight();
  const whole = await figures();
  expect(whole.sites).toMatchObject([{ id: site.id, headcount: 8, present: 4, off: 0 }]);
  expect(whole.departments).toMatchObject([
    { name: 'Factory', headcount: 3, present: 1, notDue: 2 },
    { name: 'General', headcount: 7, present: 3, absent: 1 },
  ]);
  expect((await figures({ siteId: site.id })).attendance).toMatchObject({ headcount: 8, off: 0 });
  expect(await names('present', { departmentId: factory.id })).toEqual(['Kenji']);
  expect(await names('present', { date: '2027-01-11' })).toEqual(['Fatima']);

  const foreign = await addOffice(await server.createCompany());
  const unknown = [
    { site: site.id },
    { siteId: foreign.id },
    { departmentId: randomUUID() },
    { date: '2027-01-13' },
    { date: '12/01/2027' },
  ];
  const socket = await director.connect();
  for (const query of unknown) {
    expect((await director.refusal('GET /dashboard', { query })).status).toBe(400);
    expect(await socket.send('dashboard:watch', query)).toMatchObject({ code: 'invalid' });
  }
  const query = { figure: 'asleep' };
  expect((await director.refusal('GET /dashboard/lists/people', { query })).status).toBe(400);
});

test('the clock alone is pushed: absent at 14:05:01, overdue after dueAt, all at midnight', async () => {
  const { clock, hr, director, figures } = await atHalfPastEight();
  await hr.call('POST /tasks', { body: { title: 'Payroll', dueAt: '2027-01-12T15:00:00+07:00' } });
  const socket = await director.connect();
  await socket.send('dashboard:watch');

  async function pushedAt(time, matches) {
    clock.set(`${time}+07:00`);
    expect(await socket.next('dashboard:update', matches)).toEqual(await figures());
  }
  clock.set('2027-01-12T14:05:00.999+07:00');
  expect((await figures()).attendance.absent).toBe(1);
  await pushedAt('2027-01-12T14:05:01', ({ attendance }) => attendance.absent === 2);
  clock.set('2027-01-12T15:00:00+07:00');
  expect((await figures()).tasks.overdue).toBe(0);
  await pushedAt('2027-01-12T15:00:00.001', ({ tasks }) => tasks.overdue === 1);
  await pushedAt('2027-01-13T00:00:00', ({ date }) => date === '2027-01-13');
  expect((await figures()).attendance).toMatchObject({ present: 0, lastNight: { absent: 1 } });
  await socket.next('stale', ({ paths }) => paths.includes('/dashboard/lists'));
});

test('a forgotten check-out waits for HR from the midnight after its shift, before any sweep', async () => {
  const { company, hr, clock } = await setUp({ now: '2027-01-12T21:00:00+07:00' });
  const site = await addOffice(company);
  const guard = await company.hire();
  const night = {
    name: 'Night',
    startTime: '22:00',
    endTime: '06:00',
    siteId: site.id,
    capacity: 1,
  };
  const { id: templateId } = await hr.call('POST /shifts/templates', { body: night });
  const { id } = await hr.call('POST /shifts/slots', { body: { templateId, date: '2027-01-12' } });
  await hr.call('POST /shifts/slots/:id/assign', { params: { id }, body: { userIds: [guard.id] } });
  clock.set('2027-01-12T22:00:00+07:00');
  await checkIn(guard);

  clock.set('2027-01-13T23:59:59+07:00');
  expect((await hr.call('GET /dashboard')).waitingForHr.exceptions).toBe(0);
  clock.set('2027-01-14T00:00:00+07:00');
  expect((await hr.call('GET /attendance/exceptions')).items).toHaveLength(1);
  expect((await hr.call('GET /dashboard')).waitingForHr.exceptions).toBe(1);
});

test('leadership learns who is on leave, but neither its type nor its reason', async () => {
  const { company, hr } = await setUp();
  const director = await company.hire({ role: 'leadership' });
  const [away, asking] = [await company.hire(), await company.hire()];
  const date = '2027-01-12';
  const body = { type: 'sick', reason: 'Migraine', from: date, to: date };
  await hr.call('POST /shifts/leave', { body: { ...body, userId: away.id } });
  await asking.call('POST /shifts/leave', { body });

  const asked = [
    ['GET /dashboard', {}],
    ['GET /dashboard/trends', {}],
    ['GET /dashboard/lists/people', { figure: 'onLeave' }],
    ['GET /dashboard/lists/requests', {}],
    ['GET /attendance/day', { userId: away.id, date }],
    ['GET /approvals', {}],
    ['GET /home', {}],
  ];
  const seen = await Promise.all(asked.map(([route, query]) => director.call(route, { query })));
  expect(seen[0]).toMatchObject({ attendance: { onLeave: 1 }, waitingForHr: { requests: 1 } });
  expect(JSON.stringify(seen)).not.toMatch(/"sick|sick":[1-9]|sick leave|migraine/i);
});

test('2 of 2, 1 of 4 and 0 of 4 fill 30%, and only a signature whose turn it is counts', async () => {
  const { company, hr } = await setUp();
  const site = await addOffice(company);
  const crew = [(await company.hire()).id, (await company.hire()).id];
  const template = {
    name: 'Shop',
    startTime: '09:00',
    endTime: '13:00',
    siteId: site.id,
    capacity: 4,
  };
  const { id: templateId } = await hr.call('POST /shifts/templates', { body: template });
  const slots = [
    ['2027-01-13', 2, crew],
    ['2027-01-14', 4, crew.slice(1)],
    ['2027-01-17', 4, []],
    ['2027-01-18', 4, crew],
  ];
  for (const [date, capacity, userIds] of slots) {
    const { id } = await hr.call('POST /shifts/slots', { body: { templateId, date, capacity } });
    const request = { params: { id }, body: { userIds } };
    if (userIds.length > 0) await hr.call('POST /shifts/slots/:id/assign', request);
  }
  await addDocument(hr, { signerIds: crew });

  expect(await hr.call('GET /dashboard')).toMatchObject({
    shifts: { slots: 3, approved: 3, capacity: 10, fillRate: 30, short: 2 },
    signatures: { pending: 1 },
  });
});

test('a new company has zeros and no rate', async () => {
  const { hr } = await setUp();
  expect(await hr.call('GET /dashboard')).toMatchObject({
    attendance: { headcount: 1, present: 0, off: 1 },
    arrivals: [],
    shifts: { fillRate: null },
  });
});

test('only those entitled, and only while they watch, are sent figures', async () => {
  const { company, hr } = await setUp();
  await addOffice(company);
  const outsiders = [];
  for (const role of ['employee', 'manager']) {
    const person = await company.hire({ role });
    const socket = await person.connect();
    for (const path of [
      '',
      '/trends',
      '/lists/people',
      '/lists/signatures',
      '/lists/slots',
      '/lists/requests',
    ]) {
      expect((await person.refusal(`GET /dashboard${path}`)).status).toBe(403);
    }
    expect(await socket.send('dashboard:watch')).toMatchObject({ code: 'forbidden' });
    outsiders.push(socket);
  }
  const [watching, finished] = [await hr.connect(), await hr.connect()];
  await watching.send('dashboard:watch');
  await finished.send('dashboard:watch');
  await finished.send('dashboard:unwatch');
  finished.received.length = 0;

  await checkIn(hr);
  await watching.next('dashboard:update', ({ attendance }) => attendance.present === 1);
  for (const socket of [...outsiders, finished]) {
    await socket.send('dashboard:unwatch');
    expect(JSON.stringify(socket.received)).not.toMatch(/dashboard:update|\/dashboard/);
  }
});

test('a watcher who loses the role loses the socket', async () => {
  const { company, hr } = await setUp();
  const director = await company.hire({ role: 'leadership' });
  const socket = await director.connect();
  await socket.send('dashboard:watch');
  await hr.call('PATCH /users/:id', { params: { id: director.id }, body: { role: 'employee' } });
  expect(await socket.closed).toMatch(/disconnect|close/);
});
