import { DAY } from '@allone/domain/calendar';
import { fileDocument, storedHash } from '#modules/documents/index';
import { storeMedia } from '#modules/media/index';
import { writePdf } from '#platform/pdf/index';
import type { Sample } from './sample';

function documentsOf({ employee, manager, director, hr }: Sample) {
  return [
    {
      title: 'Working hours policy',
      folder: 'Policies',
      audience: 'everyone' as const,
      signers: [],
      lines: ['Office hours are 08:00 to 17:00.', 'Tell your manager early if you will be late.'],
    },
    {
      title: 'Contract renewal',
      folder: 'Contracts',
      signers: [employee, manager, director],
      lines: ['The contract is renewed for two years.', 'All of its other terms stay as they are.'],
    },
    {
      title: 'Tea supplier agreement',
      folder: 'Contracts',
      signers: [director, hr],
      lines: ['Leaves are delivered each Monday.', 'Invoices are due within 30 days.'],
    },
    {
      title: 'Laptop receipt',
      folder: 'Equipment',
      signers: [manager],
      lines: ['I have received one laptop and its charger.', 'I will return them when I leave.'],
    },
  ];
}

/** Nothing is signed, since a signature is for its owner to draw. */
export async function addDocuments(sample: Sample) {
  const { db, services, company, hr, now } = sample;
  if (await db.selectFrom('documents').select('id').limit(1).executeTakeFirst()) return;

  const documents = documentsOf(sample);
  for (const [index, { signers, lines, ...fields }] of documents.entries()) {
    const { key } = await storeMedia(services.unattended(company), hr.id, {
      kind: 'pdf',
      name: `${fields.title}.pdf`,
      contentType: 'application/pdf',
      bytes: writePdf([{ heading: fields.title, lines }]),
      pageCount: 1,
    });
    const body = { ...fields, fileKey: key, signerIds: signers.map(({ id }) => id) };
    const fileHash = await storedHash(sample, key);
    const filedAt = now - (documents.length - index) * DAY;
    await sample.act(hr, filedAt, (change) => fileDocument(change, body, fileHash));
  }
}
