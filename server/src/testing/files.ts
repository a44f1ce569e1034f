import type { MediaKind } from '@allone/domain/media';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { writePdf } from '#platform/pdf/index';
import type { TestPerson } from './test-company';

interface TestFile {
  name: string;
  bytes: Buffer;
}

/** A JPEG of one colour. */
export async function imageFile({ width = 80, height = 60, colour = '#2a7' } = {}) {
  const image = sharp({ create: { width, height, channels: 3, background: colour } });
  return { name: 'photo.jpg', bytes: await image.jpeg().toBuffer() };
}

/** A PDF whose pages are headed "Page 1", "Page 2" and so on. */
export function pdfFile({ pages = 1, name = 'document.pdf' } = {}): TestFile {
  return { name, bytes: writePdf(range(pages).map((index) => ({ heading: `Page ${index + 1}` }))) };
}

/** A PDF whose encryption the empty password does not open. */
export function lockedPdfFile(): TestFile {
  const hex = (byte: string) => `<${byte.repeat(32)}>`;
  const trailer = `/ID [${hex('01')} ${hex('01')}]
    /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${hex('02')} /U ${hex('03')} >>`;
  return { name: 'locked.pdf', bytes: writePdf([{ heading: 'Secret' }], { trailer }) };
}

/** Uploads a file, by default a small image, and returns its key. */
export async function upload(person: TestPerson, file?: TestFile, kind?: MediaKind) {
  const request = { file: file ?? (await imageFile()), query: { kind } };
  return (await person.call('POST /media', request)).key;
}
