import { DAY } from '@allone/domain/calendar';
import { expect, test } from 'vitest';
import { dayOf } from '#testing/attendance';
import { giveLeave, giveShift } from '#testing/shifts';
import { addOffice, fixAt, OFFICE_WIFI, setUp } from '#testing/vitest';

const IN = 'POST /attendance/check-in';
const OUT = 'POST /attendance/check-out';
const LOBBY = '3c:84:6a:0b:1f:e2';
const onWifi = (bssid) => ({ body: { ...fixAt(20), wifiName: OFFICE_WIFI, bssid } });

async function siteWith(fields) {
  const world = await setUp();
  await addOffice(world.company, fields);
  return { ...world, worker: await world.company.hire() };
}

// The tests' requests come from 127.0.0.1.
test.for([
  [{}, onWifi('aa:aa:aa:aa:aa:aa'), []],
  [{ accessPoints: [LOBBY], addressRanges: ['127.0.0.0/8'] }, onWifi('3C:84:6A:B:1F:E2'), []],
  [{ accessPoints: [LOBBY] }, onWifi('aa:aa:aa:aa:aa:aa'), ['unknown_access_point']],
  [{ accessPoints: [LOBBY] }, onWifi(null), ['unknown_access_point']],
  [{ addressRanges: ['203.0.113.7', '2001:db8::/32'] }, onWifi(LOBBY), ['unknown_address']],
  [{ accessPoints: [LOBBY], addressRanges: ['203.0.113.0/24'] }, { body: fixAt(20) }, []],
])('at a site with %j, %j is allowed and flagged %j', async ([site, request, flags]) => {
  const { worker, hr } = await siteWith(site);
  const headers = { 'x-forwarded-for': '203.0.113.7' };
  expect((await worker.call(IN, { ...request, headers })).flags).toEqual(flags);
  const listed = (await hr.call('GET /attendance/exceptions')).items;
  expect(listed.flatMap((exception) => exception.flags)).toEqual(flags);
});

test('a site that requires its network refuses all else, and each refusal is kept', async () => {
  const { worker, clock } = await siteWith({
    accessPoints: [LOBBY],
    addressRanges: ['127.0.0.1'],
    requireNetwork: true,
  });
  for (const body of [fixAt(20), fixAt(300), { ...onWifi(LOBBY).body, mock: true }]) {
    const headers = { 'idempotency-key': 'one tap' };
    expect((await worker.refusal(IN, { body, headers })).status).toBe(422);
    clock.advance(1000);
  }
  expect((await worker.refusal(IN, { body: fixAt(20, -1) })).status).toBe(400);
  await worker.call(IN, onWifi(LOBBY));

  expect((await dayOf(worker, 12)).punches).toMatchObject([
    { refusal: 'network_required', siteName: 'Head office' },
    { refusal: 'too_far', distanceM: 300 },
    { refusal: 'mock' },
    { refusal: null, method: 'both', distanceM: 20 },
  ]);
});

test("a blocked mock location is on HR's list once a day, until HR clears it", async () => {
  const { hr, worker, clock } = await siteWith();
  const fake = () => worker.refusal(IN, { body: { ...fixAt(20), mock: true } });
  const listed = async () => (await hr.call('GET /attendance/exceptions')).items;
  const clear = (id, how) =>
    hr.call('POST /attendance/exceptions/clear', {
      body: { recordIds: [id], how, note: 'Warned' },
    });
  await worker.refusal(IN, { body: fixAt(300) });
  expect(await listed()).toEqual([]);

  await Promise.all([fake(), fake()]);
  clock.advance(DAY);
  await fake();
  const alert = { person: { id: worker.id }, flags: ['mock_blocked'], shiftEndsAt: null };
  const alerts = await listed();
  expect(alerts).toMatchObject([
    { ...alert, date: '2027-01-13' },
    { ...alert, date: '2027-01-12' },
  ]);

  expect((await clear(alerts[0].id, 'shift_end')).failed).toMatchObject([{ code: 'no_shift_end' }]);
  await clear(alerts[0].id, 'as_is');
  expect(await listed()).toEqual([alerts[1]]);
  expect((await dayOf(worker, 13)).reviews).toMatchObject([{ recordId: null, note: 'Warned' }]);
  await fake();
  expect(await listed()).toHaveLength(2);
});

test('the rostered site wins where two overlap', async () => {
  const { company, worker } = await siteWith();
  const annex = await addOffice(company, { name: 'Annex', lat: fixAt(110).lat, wifiNames: [] });
  await giveShift(company, worker, '2027-01-12', '08:00-17:00', { siteId: annex.id });
  expect((await worker.call(IN, { body: fixAt(20) })).siteName).toBe('Annex');
});

test('one device used by two accounts flags both, for a week', async () => {
  const { server, company, hr, worker, clock } = await siteWith();
  const friend = await company.hire();
  async function friendOnWorkersPhone() {
    const device = { id: `phone-${worker.id}`, name: 'Borrowed', platform: 'android' };
    const session = await server
      .client()
      .call('POST /auth/login', { body: { ...friend.credentials, device } });
    return server.client(session.accessToken);
  }

  expect((await worker.call(IN, onWifi())).flags).toEqual([]);
  expect((await (await friendOnWorkersPhone()).call(IN, onWifi())).flags).toEqual([
    'shared_device',
  ]);
  expect((await worker.call(OUT, onWifi())).flags).toEqual(['shared_device']);
  expect((await dayOf(friend, 12, hr)).punches[0].details.sharedWith.id).toBe(worker.id);

  clock.advance(8 * DAY);
  expect((await worker.call(IN, onWifi())).flags).toEqual([]);
});

test('who sees what of a day', async () => {
  const { company, hr } = await siteWith();
  const manager = await company.hire({ role: 'manager' });
  const worker = await company.hire({ managerId: manager.id });
  const director = await company.hire({ role: 'leadership' });
  await giveShift(company, worker, '2027-01-12');
  await giveLeave(company, worker, '2027-01-12', { type: 'sick', part: 'afternoon' });
  await worker.call(IN, onWifi(LOBBY));

  const [own, managers, hrs, directors] = await Promise.all(
    [worker, manager, hr, director].map((viewer) => dayOf(worker, 12, viewer)),
  );
  expect(hrs.punches[0].details).toMatchObject({
    lat: fixAt(20).lat,
    bssid: LOBBY,
    address: '127.0.0.1',
  });
  expect(own.punches[0].details).toEqual({ ...hrs.punches[0].details, bssid: null, address: null });
  expect(managers.punches).toEqual([{ ...hrs.punches[0], details: null }]);
  expect(directors.punches).toEqual(managers.punches);
  expect([own.figures, managers.figures]).toEqual([hrs.figures, hrs.figures]);
  expect(hrs.figures.leave_sick).toBe(240);
  expect(JSON.stringify(directors)).not.toContain('"sick"');
  expect(directors.figures).toMatchObject({ leave: 240, leave_sick: 0 });

  const query = { date: '2027-01-12', month: '2027-01', userId: worker.id };
  for (const outsider of [await company.hire(), await company.hire({ role: 'manager' })]) {
    expect((await outsider.refusal('GET /attendance/day', { query })).status).toBe(403);
    expect((await outsider.refusal('GET /attendance/month', { query })).status).toBe(403);
  }
  const team = await manager.call('GET /attendance/team', { query: { date: query.date } });
  expect(team.items).toMatchObject([{ person: { id: worker.id }, standing: 'present' }]);
});
