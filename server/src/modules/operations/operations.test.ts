import { DAY } from '@allone/domain/calendar';
import { expect, test } from 'vitest';
import { mediaHolders } from '#modules/media/index';
import { Unreachable } from '#platform/outages';
import { storedFiles } from '#testing/every-route';
import { imageFile, upload } from '#testing/files';
import { setUp } from '#testing/vitest';
import { recentCrashes } from './index';

const namesIn = async (server, company) =>
  (await storedFiles(server, [company.id])).map((line) => line.match(/\/(\S+)/)[1]);

test("a company's quota holds for uploads that arrive together, and frees as media goes", async () => {
  const { server, company, hr, clock } = await setUp();
  const other = await server.createCompany();
  const file = await imageFile();
  await upload(hr, file);
  const { storedBytes } = await company.db().selectFrom('media').selectAll().executeTakeFirst();
  server.services.limits.mediaQuotaBytes = 3 * storedBytes;

  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => hr.send('POST /media', { file })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 413, 413, 413]);
  expect(await hr.refusal('POST /media', { file })).toMatchObject({ code: 'quota_exceeded' });
  await upload(other.hr, file);

  clock.advance(31 * DAY);
  await server.sweep();
  for (let count = 0; count < 3; count++) await upload(hr, file);
  expect((await hr.refusal('POST /media', { file })).status).toBe(413);
});

test('uploads that fail or are refused take up no quota and no space', async () => {
  const { server, company, hr } = await setUp();
  const { media, limits } = server.services;
  const { put } = media;
  const file = await imageFile();
  limits.mediaQuotaBytes = 1;
  expect(await hr.refusal('POST /media', { file })).toMatchObject({ code: 'quota_exceeded' });

  limits.mediaQuotaBytes = 2 * file.bytes.length;
  media.put = (companyId, name, bytes) =>
    name.endsWith('.thumbnail') ? Promise.reject(new Unreachable()) : put(companyId, name, bytes);
  for (let tries = 0; tries < 3; tries++) {
    expect(await hr.refusal('POST /media', { file })).toMatchObject({ code: 'unavailable' });
  }
  expect(await namesIn(server, company)).toEqual([]);
  media.put = put;
  await upload(hr, file);
});

test('media goes once nothing has referred to it for 30 days, as do files with no row', async () => {
  const { server, company, hr, clock } = await setUp({ now: new Date().toISOString() });
  const [held, loose] = [await upload(hr), await upload(hr)];
  const holds = async (_scope, keys) => keys.filter((key) => key === held);
  server.services.provisions.push(mediaHolders.provide({ readable: holds, referenced: holds }));
  await server.services.media.put(company.id, `${held}.1.partial`, Buffer.from('half'));

  clock.advance(29 * DAY);
  const recent = await upload(hr);
  await server.sweep();
  expect(await namesIn(server, company)).toHaveLength(7);

  clock.advance(2 * DAY);
  await server.sweep();
  expect(await namesIn(server, company)).toEqual(
    [held, recent].flatMap((key) => [key, `${key}.thumbnail`]),
  );
  expect((await hr.refusal('GET /media/:key/url', { params: { key: loose } })).status).toBe(404);
});

test('a crash report is kept for 30 days', async () => {
  const { server, company, hr, clock } = await setUp();
  const body = { appVersion: '1.2.0', platform: 'ios', message: 'Oh', stack: 'at render' };
  const crashes = async () =>
    recentCrashes(server.services.unattended(await server.services.companies.withCode('ACME')));
  await hr.call('POST /crash-reports', { body });
  clock.advance(20 * DAY);
  await (await company.hire()).call('POST /crash-reports', { body: { ...body, message: 'Later' } });
  expect((await crashes())[1]).toEqual({ ...body, userId: hr.id, at: '2027-01-12T01:00:00.000Z' });

  clock.advance(11 * DAY);
  await server.sweep();
  expect((await crashes()).map(({ message }) => message)).toEqual(['Later']);
});
