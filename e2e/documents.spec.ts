import { addDocument } from '../server/src/testing/documents';
import { upload } from '../server/src/testing/files';
import { signedPdfFile } from '../server/src/testing/signed-pdf';
import { expect, test } from './support';
import { button, press } from './support/controls';

/** A black fax image on a page turned on its side, then Japanese in a font that is not embedded. */
const SCAN = `%PDF-1.4
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Count 2 /Kids [3 0 R 4 0 R] /MediaBox [0 0 100 200] >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /Rotate 90 /Contents 5 0 R
  /Resources << /XObject << /Scan 7 0 R >> >> >> endobj
4 0 obj << /Type /Page /Parent 2 0 R /Contents 6 0 R /Resources << /Font << /F 8 0 R >> >> >> endobj
5 0 obj << /Length 27 >> stream
100 0 0 200 0 0 cm /Scan Do
endstream endobj
6 0 obj << /Length 38 >> stream
BT /F 20 Tf 10 150 Td <8C5F96F1> Tj ET
endstream endobj
7 0 obj << /Subtype /Image /Width 8 /Height 8 /BitsPerComponent 1 /ColorSpace /DeviceGray
  /Filter /CCITTFaxDecode /DecodeParms << /K -1 /Columns 8 /BlackIs1 true >> /Length 4 >> stream
\xff\x00\x10\x01
endstream endobj
8 0 obj << /Type /Font /Subtype /Type0 /BaseFont /MS-Mincho /Encoding /90ms-RKSJ-H
  /DescendantFonts [<< /Type /Font /Subtype /CIDFontType2 /BaseFont /MS-Mincho
    /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >>
    /FontDescriptor << /Type /FontDescriptor /FontName /MS-Mincho /Flags 4 >> >>] >> endobj
trailer << /Root 1 0 R >>
%%EOF`;

test('the viewer draws a rotated scan, and reads text by its character map', async ({
  company: { hr },
  signIn,
}) => {
  const fileKey = await upload(hr, { name: 'scan.pdf', bytes: Buffer.from(SCAN, 'latin1') }, 'pdf');
  const { id } = await addDocument(hr, { fileKey });
  const page = await signIn(hr, { path: `/documents/${id}` });

  await expect(page.getByRole('img', { name: '2 / 2. 契約' })).toBeVisible();
  const scan = page.getByRole('img', { name: '1 / 2.' }).locator('canvas');
  const drawn = () =>
    scan.evaluate((canvas: HTMLCanvasElement) => ({
      onItsSide: canvas.width > canvas.height,
      colour: [...canvas.getContext('2d').getImageData(50, 50, 1, 1).data],
    }));
  await expect.poll(drawn).toEqual({ onItsSide: true, colour: [0, 0, 0, 255] });
});

test("the viewer draws an earlier signature's stamp, also with Safari's streams", async ({
  company: { hr },
  signIn,
}) => {
  const { id } = await addDocument(hr, { fileKey: await upload(hr, signedPdfFile(), 'pdf') });
  const page = await signIn(hr, { path: '/documents' });
  await page.addInitScript(() => delete ReadableStream.prototype[Symbol.asyncIterator]);
  await page.goto(`/documents/${id}`);

  const canvas = page.getByRole('img', { name: '1 / 1. Page 1' }).locator('canvas');
  const atTheFoot = await canvas.evaluate((drawn: HTMLCanvasElement) => [
    ...drawn.getContext('2d').getImageData(20, drawn.height - 20, 1, 1).data,
  ]);
  expect(atTheFoot).toEqual([0, 0, 255, 255]);
});

test('a page stays sharp when it is zoomed, and when the phone is turned', async ({
  company: { hr },
  signIn,
}) => {
  const { id } = await addDocument(hr, { fileKey: await upload(hr, signedPdfFile(), 'pdf') });
  const page = await signIn(hr, { path: `/documents/${id}` });
  const canvas = page.locator('canvas');

  await expect(canvas).toHaveAttribute('width', '360');
  await press(page, 'Zoom in');
  await expect(canvas).toHaveAttribute('width', '540');
  await page.setViewportSize({ width: 700, height: 360 });
  await expect(canvas).toHaveAttribute('width', '1050');
});

test('HR replaces a signer who left, and the new one declines', async ({ company, signIn }) => {
  const { hr } = company;
  const leaver = await company.hire({ fullName: 'Tom Becker' });
  const { id } = await addDocument(hr, { signerIds: [leaver.id] });
  await hr.call('PATCH /users/:id', { params: { id: leaver.id }, body: { status: 'disabled' } });

  const page = await signIn(hr);
  await page.goto(`/documents/${id}`);
  await page.getByRole('tab', { name: 'Signers' }).click();
  await expect(page.getByText('Tom Becker has left.')).toBeVisible();
  await press(page, 'Replace');
  await page.getByRole('radio', { name: hr.fullName }).click();
  await button(page, 'Replace').last().click();

  await press(page, 'Decline');
  await page.getByLabel('Reason').fill('The salary is wrong');
  await button(page, 'Decline').last().click();
  await expect(page.getByText('The salary is wrong')).toBeVisible();
  await expect(button(page, 'Sign')).toHaveCount(0);
});
