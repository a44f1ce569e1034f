import { HOUR, MINUTE, toIso } from '@allone/domain/calendar';
import { mediaKeyOf } from '@allone/domain/media';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { removeUnreferenced } from '#modules/media/index';
import { writePdf } from '#platform/pdf/index';
import { pdfFile, upload } from '#testing/files';
import { setUp } from '#testing/vitest';
import { drawPages } from './index';

const makeBook = (hr, body) => hr.call('POST /books', { body: { title: 'Handbook', ...body } });
const shelfOf = async (person) => (await person.call('GET /books')).items;

function whenSettled(hr, { id }) {
  const settled = async () => {
    const book = await hr.call('GET /books/:id', { params: { id } });
    return book.status !== 'preparing' && book;
  };
  return vi.waitUntil(settled, { timeout: 60_000 });
}

async function unattended({ services }) {
  return services.unattended((await services.companies.all())[0]);
}

test('a PDF becomes pages in order, each the right way up, and is then let go', async () => {
  const { server, company, hr, clock } = await setUp();
  const worker = await company.hire();
  const bytes = writePdf([{ heading: 'Upright' }, { heading: 'Turned', rotate: 90 }]);
  const pdfUrl = await upload(hr, { name: 'book.pdf', bytes });
  const made = await makeBook(hr, { pdfUrl });
  expect(made).toMatchObject({ status: 'preparing', pageCount: 2, pageUrls: [] });

  const { pageUrls, coverUrl } = await whenSettled(hr, made);
  expect(coverUrl).toBe(pageUrls[0]);
  const pages = [];
  for (const key of pageUrls.map(mediaKeyOf)) {
    const { url, thumbnailUrl } = await worker.call('GET /media/:key/url', { params: { key } });
    expect(thumbnailUrl !== null).toBe(key === mediaKeyOf(coverUrl));
    pages.push(sharp(await (await fetch(server.url + url)).arrayBuffer()));
  }
  expect(await pages[0].metadata()).toMatchObject({ width: 1412, height: 2000 });
  expect(await pages[1].metadata()).toMatchObject({ width: 2000, height: 1412 });
  const [red, green, blue] = await pages[0].raw().toBuffer();
  expect(green > blue && blue > red, 'The band at the top is green').toBe(true);

  const keys = [pdfUrl, ...pageUrls.map(mediaKeyOf)];
  expect(await removeUnreferenced(await unattended(server), keys, clock.now() + 1)).toBe(1);
  expect(await server.services.media.get(company.id, pdfUrl)).toBeNull();
});

test('drawing resumes after a restart, and two at once add each page once', async () => {
  const { server, company, hr, clock } = await setUp({ onDisk: true });
  const worker = await company.hire();
  const pdfUrl = await upload(hr, pdfFile({ pages: 11 }));
  vi.spyOn(server.services.media, 'get').mockRejectedValueOnce(new Error('The store is down'));
  vi.spyOn(server.services.log, 'error').mockReturnValue();
  const made = await makeBook(hr, { pdfUrl });
  await server.restart();
  expect(await shelfOf(hr)).toMatchObject([{ status: 'preparing', readyPages: 0 }]);
  expect(await shelfOf(worker)).toEqual([]);

  clock.advance(2 * MINUTE);
  await server.sweep();
  await drawPages(await unattended(server), made.id);
  expect((await whenSettled(hr, made)).pageUrls).toHaveLength(11);
  expect(await shelfOf(worker)).toMatchObject([{ status: 'ready', readyPages: 11 }]);
});

test('a book that cannot be drawn says why', async () => {
  const { server, company, hr } = await setUp();
  const pdfUrl = await upload(hr, pdfFile());
  await server.services.media.put(company.id, pdfUrl, Buffer.from('overwritten'));
  expect(await whenSettled(hr, await makeBook(hr, { pdfUrl }))).toMatchObject({
    status: 'failed',
    failure: 'Page 1 could not be drawn. Export the PDF again',
  });
});

test('a department’s book, and the links to its pages, are closed to others', async () => {
  const { company, hr } = await setUp();
  const factory = await hr.call('POST /departments', { body: { name: 'Factory' } });
  const inside = await company.hire({ departmentId: factory.id });
  const outside = await company.hire({ role: 'leadership' });
  const key = await upload(hr);
  const { id } = await makeBook(hr, { pageUrls: [key], departmentIds: [factory.id] });
  const [params, body] = [{ id, key }, { lastPage: 1 }];

  async function accessOf(person) {
    const responses = [
      await person.send('GET /books/:id', { params }),
      await person.send('GET /media/:key/url', { params }),
      await person.send('PUT /books/:id/progress', { params, body }),
    ];
    return [(await shelfOf(person)).length, ...responses.map(({ status }) => status)];
  }
  expect(await accessOf(inside)).toEqual([1, 200, 200, 200]);
  expect(await accessOf(outside)).toEqual([0, 404, 404, 404]);

  for (const route of ['POST /books', 'PATCH /books/:id', 'DELETE /books/:id']) {
    expect(await inside.refusal(route, { params })).toMatchObject({ status: 403 });
  }
  await hr.call('PATCH /books/:id', { params, body: { departmentIds: [] } });
  expect(await accessOf(outside)).toEqual([1, 200, 200, 200]);
  await hr.call('DELETE /books/:id', { params });
  expect(await accessOf(inside)).toEqual([0, 404, 404, 404]);
});

test('a book needs either images or a PDF, of the right kind', async () => {
  const { hr } = await setUp();
  const [image, text] = [await upload(hr), await upload(hr, { name: 'a.pdf', bytes: 'text' })];
  for (const pages of [
    {},
    { pageUrls: [text] },
    { pdfUrl: text },
    { pageUrls: [image], pdfUrl: text },
  ]) {
    const body = { title: 'Handbook', ...pages };
    expect(await hr.refusal('POST /books', { body })).toMatchObject({ status: 400 });
  }
});

test('the latest reading wins, whichever device reports first', async () => {
  const { company, hr, clock } = await setUp();
  const worker = await company.hire();
  const params = { id: (await makeBook(hr, { pageUrls: Array(20).fill(await upload(hr)) })).id };
  async function report(lastPage, at) {
    const body = { lastPage, updatedAt: toIso(at) };
    return (await worker.call('PUT /books/:id/progress', { params, body })).lastPage;
  }

  expect(await report(15, clock.now() + HOUR)).toBe(15);
  expect(await report(3, clock.now() - HOUR)).toBe(15);
  clock.advance(MINUTE);
  expect(await report(12, clock.now())).toBe(12);
  await expect(report(21, clock.now())).rejects.toThrow('The book ends at page 20');
  expect(await shelfOf(worker)).toMatchObject([{ progress: { lastPage: 12 } }]);
  expect(await shelfOf(hr)).toMatchObject([{ progress: null }]);
});
