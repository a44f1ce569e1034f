import { MINUTE } from '@allone/domain/calendar';
import { MEGABYTE } from '@allone/domain/media';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { writePdf } from '#platform/pdf/index';
import { imageFile, lockedPdfFile, pdfFile, upload } from '#testing/files';
import { setUp } from '#testing/vitest';

async function follow(server, url) {
  const response = await fetch(new URL(url, server.url));
  const bytes = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: Object.fromEntries(response.headers), bytes };
}

async function download(server, person, key, which = 'url') {
  return follow(server, (await person.call('GET /media/:key/url', { params: { key } }))[which]);
}

test('a photo is turned upright, loses its position and gets a thumbnail', async () => {
  const { server, hr } = await setUp();
  const bytes = await sharp((await imageFile({ width: 2000, height: 1000 })).bytes)
    .withExif({ IFD0: { Make: 'TellTale' }, IFD3: { GPSLatitude: '10/1 46/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  expect(bytes.includes('TellTale')).toBe(true);

  const media = await hr.call('POST /media', { file: { name: 'Ảnh chụp.pdf', bytes } });
  expect(media).toMatchObject({ kind: 'image', name: 'Ảnh chụp.jpg', width: 1000, height: 2000 });

  const full = await download(server, hr, media.key);
  expect(full.bytes).toHaveLength(media.size);
  expect(await sharp(full.bytes).metadata()).not.toHaveProperty('exif');
  const thumbnail = await download(server, hr, media.key, 'thumbnailUrl');
  expect(await sharp(thumbnail.bytes).metadata()).toMatchObject({ width: 320, height: 640 });
});

test.each(['jpeg', 'png', 'webp', 'avif'])(
  'a photo sent as a file (%s) loses its position and keeps its pixels',
  async (format) => {
    const { server, hr } = await setUp();
    const bytes = await sharp((await imageFile()).bytes)
      .withExif({
        IFD0: { Make: 'TellTale' },
        IFD3: { GPSLatitude: '77/1 77/1 77/1', GPSMapDatum: 'Hideout' },
      })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"><a exif:GPSLongitude="106,41.5E"/></x:xmpmeta>')
      .toFormat(format)
      .toBuffer();
    async function told(photo) {
      const { exif, xmp } = await sharp(photo).metadata();
      const metadata = Buffer.concat([exif, xmp].filter(Boolean));
      return ['TellTale', 'M\0\0\0\x01', 'Hideout', '106,41'].map((it) => metadata.includes(it));
    }
    expect(await told(bytes)).toEqual([true, true, true, true]);

    const key = await upload(hr, { name: 'original', bytes }, 'file');
    const stored = (await download(server, hr, key)).bytes;
    expect(await told(stored)).toEqual([format !== 'png', false, false, false]);
    expect(await sharp(stored).raw().toBuffer()).toEqual(await sharp(bytes).raw().toBuffer());
  },
);

test('markup is only ever a download, whatever it is called', async () => {
  const { server, hr } = await setUp();
  for (const markup of ['<html><script>1</script>', '<svg xmlns="http://www.w3.org/2000/svg"/>']) {
    const file = { name: 'photo.png', bytes: Buffer.from(markup) };
    const { headers, bytes } = await download(server, hr, await upload(hr, file));
    expect(bytes).toEqual(file.bytes);
    expect(headers).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': 'attachment; filename=photo.png',
      'x-content-type-options': 'nosniff',
    });
  }
});

test("a phone's percent-encoded file name is decoded, and a browser's is left alone", async () => {
  const { server, hr } = await setUp();
  const nameFor = async (name, headers) =>
    (await hr.call('POST /media', { file: { name, bytes: 'Monday' }, headers })).name;

  expect(await nameFor(encodeURIComponent('Hợp đồng 100%.txt'))).toBe('Hợp đồng 100%.txt');
  expect(await nameFor('Đủ 100%.txt')).toBe('Đủ 100%.txt');
  expect(await nameFor('..%2F..%5Crota.txt')).toBe('rota.txt');
  expect(await nameFor('a%20b.txt', { origin: server.url })).toBe('a%20b.txt');
});

test('a PDF is counted, and kept byte for byte across a restart', async () => {
  const { server, hr } = await setUp({ onDisk: true });
  const file = {
    name: '契約.pdf',
    bytes: writePdf([{ heading: 'A' }, { heading: 'B', rotate: 90 }]),
  };
  const media = await hr.call('POST /media', { file });
  expect(media).toMatchObject({ kind: 'pdf', name: '契約.pdf', pageCount: 2 });

  await server.restart();
  expect((await download(server, hr, media.key)).bytes).toEqual(file.bytes);
});

test('what cannot be used is refused with the reason, and nothing is stored', async () => {
  const { company, hr } = await setUp();
  const photo = (await imageFile({ width: 600, height: 600 })).bytes;
  const pdf = pdfFile({ pages: 3 }).bytes;
  const padded = (bytes, megabytes) => Buffer.concat([bytes], megabytes * MEGABYTE + 1);
  const bomb = Buffer.from(photo);
  bomb.writeUInt32BE(0x7fff7fff, bomb.indexOf(Buffer.from([0xff, 0xc0])) + 5);

  const cases = [
    [undefined, Buffer.alloc(0), 'empty_file'],
    ['image', pdf, 'not_image'],
    [undefined, photo.subarray(0, photo.length / 2), 'image_damaged'],
    [undefined, bomb, 'image_too_large'],
    [undefined, padded(photo, 10), 'too_large'],
    [undefined, padded(Buffer.from('text'), 25), 'too_large'],
    ['pdf', photo, 'not_pdf'],
    ['pdf', pdf.subarray(0, pdf.length - 400), 'pdf_damaged'],
    ['pdf', Buffer.from('%PDF-1.7\nnothing more\n%%EOF'), 'pdf_damaged'],
    ['pdf', lockedPdfFile().bytes, 'pdf_locked'],
    ['pdf', pdfFile({ pages: 1001 }).bytes, 'pdf_too_long'],
  ];
  for (const [kind, bytes, code] of cases) {
    const request = { query: { kind }, file: { name: 'upload', bytes } };
    expect(await hr.refusal('POST /media', request), code).toMatchObject({ code });
  }
  expect(await company.db().selectFrom('media').select('key').execute()).toEqual([]);

  const attached = await hr.call('POST /media', { query: { kind: 'file' }, file: lockedPdfFile() });
  expect(attached.kind).toBe('file');
});

test('a PDF over 50 MB is refused with the limit', async () => {
  const { hr } = await setUp();
  const file = { name: 'scan.pdf', bytes: Buffer.concat([pdfFile().bytes], 50 * MEGABYTE + 1) };
  expect(await hr.refusal('POST /media', { query: { kind: 'pdf' }, file })).toMatchObject({
    status: 413,
    message: 'The file is larger than 50 MB',
  });
});

test('a key grants nothing, and a link only its own file for five minutes', async () => {
  const { server, company, hr, clock } = await setUp();
  const worker = await company.hire();
  const [own, other] = [await upload(worker), await upload(hr)];

  expect(await hr.refusal('GET /media/:key/url', { params: { key: own } })).toMatchObject({
    status: 404,
  });
  const { items } = await worker.call('POST /media/links', { body: { keys: [own, other] } });
  expect(items.map(({ key }) => key)).toEqual([own]);

  const { url, expiresAt } = items[0];
  const expiry = Date.parse(expiresAt);
  expect((await follow(server, url.replace(own, other))).status).toBe(404);
  expect((await follow(server, url.replace(expiry, expiry + MINUTE))).status).toBe(404);
  clock.advance(5 * MINUTE - 1);
  expect((await follow(server, url)).status).toBe(200);
  clock.advance(1);
  expect((await follow(server, url)).status).toBe(403);
});
