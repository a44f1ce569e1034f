import { expect, test } from 'vitest';
import { addOffice, fixAt, OFFICE_WIFI, setUp } from '#testing/vitest';

const IN = 'POST /attendance/check-in';
const OUT = 'POST /attendance/check-out';
const here = { body: fixAt(20) };

async function atWork(options) {
  const world = await setUp(options);
  const site = await addOffice(world.company);
  return { ...world, site, worker: await world.company.hire() };
}

test('a day from check-in to check-out is counted in whole minutes', async () => {
  const { worker, site, clock } = await atWork({ now: '2027-01-12T08:00:40+07:00' });
  const record = await worker.call(IN, here);
  expect(record).toMatchObject({ date: '2027-01-12', siteId: site.id, method: 'gps', late: false });
  expect((await worker.call('GET /attendance/status')).openRecord).toEqual(record);

  clock.set('2027-01-12T17:00:10+07:00');
  const closed = await worker.call(OUT, here);
  expect(closed).toMatchObject({ id: record.id, minutesWorked: 539, flags: [] });
  const month = (month) => worker.call('GET /attendance/records', { query: { month } });
  expect((await month('2027-01')).items).toEqual([closed]);
  expect((await month('2027-02')).items).toEqual([]);
});

test("the date is the company's", async () => {
  const { worker } = await atWork({ now: '2027-01-11T23:30:00Z' });
  expect((await worker.call(IN, here)).date).toBe('2027-01-12');
});

test('Wi-Fi alone is enough, and stores no position', async () => {
  const { worker } = await atWork();
  expect(await worker.call(IN, { body: { wifiName: OFFICE_WIFI } })).toMatchObject({
    method: 'wifi',
    lat: null,
    lng: null,
    accuracyM: null,
    flags: ['wifi_name_only'],
  });
});

test.for([
  [fixAt(300), 422, 'You are 300 m from Head office. Come within 100 m'],
  [fixAt(20, 101), 422, 'Location too imprecise, move outdoors'],
  [{ ...fixAt(20), wifiName: OFFICE_WIFI, mock: true }, 422, 'mock location'],
  [{ wifiName: OFFICE_WIFI.toLowerCase() }, 422, 'Turn on Location'],
  [{ ...fixAt(20), lat: 91 }, 400, 'lat'],
  [fixAt(20, -1), 400, 'accuracyM'],
  [{ lat: 10 }, 400, 'lng'],
])('%j is refused, whichever site it claims', async ([body, status, message]) => {
  const { worker, site } = await atWork();
  expect(await worker.refusal(IN, { body: { ...body, siteId: site.id } })).toMatchObject({
    status,
    message: expect.stringContaining(message),
  });
  expect((await worker.call('GET /attendance/records')).items).toEqual([]);
});

test('checking out needs an open record and a site, which may be another', async () => {
  const { company, worker } = await atWork();
  await addOffice(company, { name: 'Depot', lat: fixAt(5000).lat });
  expect((await worker.refusal(OUT, here)).code).toBe('not_checked_in');
  await worker.call(IN, here);
  expect((await worker.refusal(OUT, { body: fixAt(2000) })).code).toBe('too_far');
  expect((await worker.call(OUT, { body: fixAt(5000) })).siteName).toBe('Head office');
});

test('ten check-ins at once give one record', async () => {
  const { worker } = await atWork();
  const responses = await Promise.all(Array.from({ length: 10 }, () => worker.send(IN, here)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(409)]);
  expect((await worker.call('GET /attendance/records')).items).toHaveLength(1);
});

test('a retry returns the first result, even after a check-out', async () => {
  const { worker } = await atWork();
  const request = { ...here, headers: { 'idempotency-key': 'morning' } };
  const first = await worker.call(IN, request);
  await worker.call(OUT, here);
  expect(await worker.call(IN, request)).toEqual(first);
  expect((await worker.call('GET /attendance/records')).items).toHaveLength(1);
});

test('whoever forgets to check out is told once, and led to that day', async () => {
  const { server, worker, clock } = await atWork();
  await worker.call(IN, here);
  clock.set('2027-01-13T00:00:00+07:00');
  await server.sweep();
  await server.sweep();
  const { items } = await worker.call('GET /notifications');
  expect(items.filter(({ kind }) => kind.startsWith('attendance.'))).toMatchObject([
    {
      kind: 'attendance.missing_check_out',
      subject: { date: '2027-01-12', path: '/attendance/day?date=2027-01-12' },
    },
  ]);
});

test.for([true, false])('a forgotten check-out closes at midnight (swept: %s)', async (swept) => {
  const { server, worker, clock } = await atWork();
  await worker.call(IN, here);
  clock.set('2027-01-12T23:59:59.999+07:00');
  await server.sweep();
  expect((await worker.call('GET /attendance/status')).openRecord).not.toBeNull();

  clock.advance(1);
  if (swept) await server.sweep();
  expect((await worker.refusal(OUT, here)).code).toBe('not_checked_in');
  await worker.call(IN, here);
  expect((await worker.call('GET /attendance/records')).items).toMatchObject([
    { date: '2027-01-12', minutesWorked: null, flags: ['missing_check_out'] },
    { date: '2027-01-13', flags: [] },
  ]);
});

test('a browser checks in only where the company allows it, by GPS, and is marked', async () => {
  const { server, hr, worker } = await atWork();
  const { accessToken } = await server
    .client()
    .call('POST /auth/login', { body: worker.credentials, headers: { origin: server.url } });
  const browser = server.client(accessToken);
  expect((await browser.refusal(IN, here)).code).toBe('browser_check_in_off');

  await hr.call('PATCH /company', { body: { browserCheckIn: true } });
  expect((await browser.refusal(IN, { body: { wifiName: OFFICE_WIFI } })).status).toBe(422);
  expect((await browser.call(IN, here)).flags).toEqual(['browser']);
});
