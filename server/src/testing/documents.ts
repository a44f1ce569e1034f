import type { Sent } from '@allone/domain/contract';
import sharp from 'sharp';
import { pdfFile, upload } from './files';
import type { TestPerson } from './test-company';

export async function addDocument(
  hr: TestPerson,
  fields: Partial<Sent<'POST /documents', 'body'>> = {},
) {
  const fileKey = fields.fileKey ?? (await upload(hr, pdfFile()));
  const body = { title: 'Contract', folder: 'Contracts', fileKey, ...fields };
  return hr.call('POST /documents', { body });
}

/** What the signature pad gives for the strokes of this SVG path. */
export async function drawing(path = 'M20 80 C60 10 90 140 130 60 S200 90 280 40') {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="120">
    <path d="${path}" fill="none" stroke="#111" stroke-width="3" stroke-linecap="round"/></svg>`;
  const png = await sharp(Buffer.from(svg)).png().toBuffer();
  return `data:image/png;base64,${png.toString('base64')}`;
}

/** The body with which this person, having just entered their password, signs. */
export async function signingBy(person: TestPerson) {
  const { password } = person.credentials;
  const { reverifyToken } = await person.call('POST /auth/reverify', { body: { password } });
  return { signature: await drawing(), reverifyToken };
}
