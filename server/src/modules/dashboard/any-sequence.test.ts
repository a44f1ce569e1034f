import { addDays, dateIn, HOUR, MINUTE, SECOND, toIso } from '@allone/domain/calendar';
import { peopleFigures } from '@allone/domain/dashboard';
import { taskStatuses } from '@allone/domain/tasks';
import { omit, sum } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDocument } from '#testing/documents';
import { EVENING_BEFORE, playTenPeople } from '#testing/ten-people';
import { fixAt, setUp } from '#testing/vitest';
import { computeDashboard } from './compute-dashboard';
import { createMemories } from './memory/memories';
import { listTrends } from './trends';
import { openView } from './view';

/** Set SEED to try another sequence. */
const SEED = Number(process.env.SEED ?? 20270112);

/** What may happen, given two numbers to choose with. Many are refused, which must change nothing. */
function actionsIn({ server, company, hr, clock }, { site, factory, director, ...others }) {
  const people = Object.values(others);
  const nth = (items, n) => items[n % items.length];
  const dateAt = (n) => addDays(dateIn(company.zone, clock.now()), [0, 0, 1, -1][n % 4]);
  const idIn = async (table, n) => {
    const rows = await company
      .db()
      .selectFrom(table)
      .select('id')
      .orderBy('id', 'desc')
      .limit(4)
      .execute();
    return { id: nth(rows, n)?.id ?? site.id };
  };
  const wait = (ms) => void clock.set(toIso(clock.now() + ms));
  const edit = (n, body) =>
    hr.send('PATCH /users/:id', { params: { id: nth(people, n).id }, body });

  return {
    seconds: (n) => wait(n * 7 * SECOND),
    minutes: (n) => wait(n * MINUTE),
    hours: (n) => wait((n % 7) * HOUR),
    sweep: () => server.sweep(),
    checkIn: (n) => nth(people, n).send('POST /attendance/check-in', { body: fixAt(10) }),
    arrive: (n, m) => nth(people, n + m).send('POST /attendance/check-in', { body: fixAt(10) }),
    checkOut: (n) => nth(people, n).send('POST /attendance/check-out', { body: fixAt(10) }),
    correct(n, m) {
      const start = clock.now() - (m + 3) * HOUR;
      const body = {
        checkInAt: toIso(start),
        checkOutAt: toIso(start + 2 * HOUR),
        reason: 'No phone',
      };
      const asker = m % 2 ? hr : nth(people, n);
      return asker.send('POST /attendance/corrections', {
        body: { ...body, userId: nth(people, n).id },
      });
    },
    async addSlot(n, m) {
      const { id: templateId } = await idIn('shiftTemplates', n);
      return hr.send('POST /shifts/slots', { body: { templateId, date: dateAt(m) } });
    },
    async assign(n, m) {
      const body = { userIds: [nth(people, m).id] };
      return hr.send('POST /shifts/slots/:id/assign', {
        params: await idIn('shiftSlots', n),
        body,
      });
    },
    register: async (n, m) =>
      nth(people, m).send('POST /shifts/slots/:id/register', {
        params: await idIn('shiftSlots', n),
      }),
    removeSlot: async (n) =>
      hr.send('DELETE /shifts/slots/:id', { params: await idIn('shiftSlots', n) }),
    takeOff: async (n) =>
      hr.send('POST /shifts/registrations/:id/remove', {
        params: await idIn('shiftRegistrations', n),
        body: { reason: 'Swap' },
      }),
    async pattern(n, m) {
      const days = [(await idIn('shiftTemplates', n)).id];
      const { id } = await hr.call('POST /shifts/patterns', {
        body: { name: `Pattern ${clock.now()} ${n} ${m}`, days },
      });
      const body = m % 3 ? { userIds: [nth(people, m).id] } : { departmentIds: [factory.id] };
      return hr.send('POST /shifts/patterns/:id/assign', { params: { id }, body });
    },
    leave: (n, m) =>
      nth(people, n).send('POST /shifts/leave', {
        body: { type: 'sick', from: dateAt(m), to: dateAt(m) },
      }),
    grantLeave: (n, m) =>
      hr.send('POST /shifts/leave', {
        body: { userId: nth(people, n).id, type: 'paid', from: dateAt(m), to: dateAt(m) },
      }),
    holiday: (n) =>
      hr.send('POST /shifts/holidays', { body: { name: 'Tết', from: dateAt(n), to: dateAt(n) } }),
    withdrawLeave: async (n) =>
      hr.send('POST /shifts/leave/:id/withdraw', { params: await idIn('leaveRequests', n) }),
    dropHoliday: async (n) =>
      hr.send('DELETE /shifts/holidays/:id', { params: await idIn('holidays', n) }),
    resize: async (n, m) =>
      hr.send('PATCH /shifts/slots/:id', {
        params: await idIn('shiftSlots', n),
        body: { capacity: 1 + (m % 5) },
      }),
    retime: async (n, m) =>
      hr.send('PATCH /shifts/templates/:id', {
        params: await idIn('shiftTemplates', n),
        body: { startTime: `0${5 + (m % 5)}:00` },
      }),
    dropPattern: async (n) =>
      hr.send('DELETE /shifts/patterns/:id', { params: await idIn('shiftPatterns', n) }),
    clear: async (n) =>
      hr.send('POST /attendance/exceptions/clear', {
        body: { recordIds: [(await idIn('attendanceRecords', n)).id], how: 'shift_end' },
      }),
    lastDay: (n, m) => edit(n, { lastDay: m % 3 ? null : dateAt(m) }),
    approve: async (n) =>
      hr.send('POST /approvals/:id/approve', { params: await idIn('approvalRequests', n) }),
    hire: async (n) =>
      people.push(await company.hire({ departmentId: factory.id, startDate: dateAt(n) })),
    move: (n, m) => edit(n, { departmentId: m % 2 ? factory.id : hr.departmentId }),
    exempt: (n, m) => edit(n, { attendanceExempt: m % 3 === 0 }),
    disable: (n, m) => edit(n, { status: m % 3 ? 'active' : 'disabled' }),
    addTask: (n, m) =>
      hr.send('POST /tasks', {
        body: {
          title: 'Task',
          assigneeId: nth(people, n).id,
          dueAt: toIso(clock.now() + m * 4 * MINUTE),
        },
      }),
    async moveTask(n, m) {
      const params = await idIn('tasks', n);
      for (const status of taskStatuses.slice(1, 2 + (m % 4))) {
        await hr.send('PATCH /tasks/:id', { params, body: { status } });
      }
    },
    askToSign: (n) => addDocument(hr, { signerIds: [n % 2 ? hr.id : director.id] }),
    decline: async (n) =>
      hr.send('POST /documents/:id/decline', {
        params: await idIn('documents', n),
        body: { reason: 'No' },
      }),
  };
}

/** Short pages, so that paging is tried too. */
async function lengthOf(viewer, route, query) {
  let [length, cursor] = [0, undefined];
  do {
    const page = await viewer.call(route, { query: { ...query, cursor, limit: 4 } });
    length += page.items.length;
    cursor = page.nextCursor;
  } while (cursor);
  return length;
}

async function expectTilesToMatchLists(viewer, figures) {
  const { filter, attendance, tasks, shifts, signatures, waitingForHr } = figures;
  const { departmentId } = filter;
  const list = (name, more) => [`GET /dashboard/lists/${name}`, { ...filter, ...more }];
  const tiles = [
    ...peopleFigures.map((figure) => [attendance[figure], ...list('people', { figure })]),
    ...Object.entries(attendance.lastNight).map(([figure, count]) => [
      count,
      ...list('people', { figure, lastNight: true }),
    ]),
    ...taskStatuses.map((status) => [
      tasks.byStatus[status],
      'GET /tasks',
      { status, departmentId, closedSince: tasks.closedSince },
    ]),
    [tasks.overdue, 'GET /tasks', { overdue: true, departmentId }],
    [signatures.pending, ...list('signatures')],
    [shifts.slots, ...list('slots')],
    [shifts.short, ...list('slots', { short: true })],
    [waitingForHr.requests, ...list('requests')],
    [waitingForHr.exceptions, 'GET /attendance/exceptions', {}],
  ];
  for (const [count, route, query] of tiles) {
    expect(await lengthOf(viewer, route, query), `${route} ${JSON.stringify(query)}`).toBe(count);
  }
  const { present, absent, notDue, onLeave, off, headcount } = attendance;
  expect(sum([present, absent, notDue, onLeave, off])).toBe(headcount);
}

test('after any sequence, tiles equal their lists, and pushed, fetched and recomputed figures agree', async () => {
  const world = await setUp({ now: EVENING_BEFORE });
  const people = await playTenPeople(world.server, world.company);
  const { services } = world.server;
  const { director } = people;
  const [company] = await services.companies.withIds([world.company.id]);
  const actions = actionsIn(world, people);

  const filters = [
    {},
    { departmentId: people.factory.id },
    { siteId: people.site.id },
    { date: '2027-01-12' },
  ];
  const socket = await director.connect();
  for (const filter of filters) await socket.send('dashboard:watch', filter);
  const timeless = (figures) => omit(figures, ['asOf']);
  const lastPushed = (filter) =>
    socket.received.findLast(
      ({ name, payload }) =>
        name === 'dashboard:update' && JSON.stringify(payload.filter) === JSON.stringify(filter),
    ).payload;
  /** As a process that has just started sees it, with nothing in memory. */
  const afresh = (filter) =>
    openView(createMemories(services), services.unattended(company), filter);

  const number = fc.noBias(fc.nat(60));
  const step = fc.tuple(fc.noBias(fc.constantFrom(...Object.keys(actions))), number, number);
  for (const [index, [name, n, m]] of fc.sample(step, { seed: SEED, numRuns: 200 }).entries()) {
    const reply = await actions[name](n, m);
    const where = `step ${index}, ${name}`;
    if (reply instanceof Response) expect(reply.status, where).toBeLessThan(500);

    const filter = filters[index % filters.length];
    const fetched = await director.call('GET /dashboard', { query: filter });
    expect(fetched, where).toEqual((await computeDashboard(await afresh(filter))).figures);
    if (index % 37 !== 14) continue;

    await expectTilesToMatchLists(director, fetched);
    const trends = await director.call('GET /dashboard/trends', { query: filter });
    expect(trends, where).toEqual(await listTrends(await afresh(filter), { days: 7 }));
    for (const query of filters) {
      const fresh = timeless(await director.call('GET /dashboard', { query }));
      await expect.poll(() => timeless(lastPushed(query)), { message: where }).toEqual(fresh);
    }
  }
});
