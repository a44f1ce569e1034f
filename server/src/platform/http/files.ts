import { create as contentDisposition } from 'content-disposition';
import { attempt } from 'es-toolkit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { invalid, Refusal, tooLarge } from '../errors';
import type { Download, UploadedFile } from '../features';

const MEGABYTE = 1024 * 1024;
const MULTIPART_OVERHEAD = 16 * 1024;

const oversized = (maxBytes: number) =>
  tooLarge(`The file is larger than ${maxBytes / MEGABYTE} MB`);

/** The most that a request will bring. One that says it is over the limit is refused unread. */
export function uploadSize({ headers }: FastifyRequest, maxBytes: number) {
  const size = Number(headers['content-length']) || maxBytes;
  if (size > maxBytes + MULTIPART_OVERHEAD) throw oversized(maxBytes);
  return size;
}

const missing = () => invalid('file', 'Send the file as the multipart part "file"');

export function readUpload(request: FastifyRequest, maxBytes: number) {
  return new Promise<UploadedFile>((resolve, reject) => {
    // The sender may have given up while this waited for its turn.
    if (request.raw.destroyed) throw missing();
    readFilePart(request, maxBytes).then(resolve, (error: unknown) =>
      reject(error instanceof Refusal ? error : missing()),
    );

    // The parser tells of a limit only at the end of the body, which may never come.
    let received = 0;
    request.raw.on('data', (chunk: Buffer) => {
      received += chunk.length;
      if (received > maxBytes + MULTIPART_OVERHEAD) reject(oversized(maxBytes));
    });
  });
}

async function readFilePart(request: FastifyRequest, maxBytes: number) {
  const limits = { fileSize: maxBytes, files: 1, fields: 10 };
  const part = await request.file({ limits, throwFileSizeLimit: false });
  if (part?.fieldname !== 'file') throw missing();
  const bytes = await part.toBuffer();
  if (part.file.truncated) throw oversized(maxBytes);
  return { name: fileNameOf(part.filename ?? '', request), bytes };
}

/** React Native percent-encodes the name, and a browser, which tells its origin, does not. */
function fileNameOf(sent: string, { headers }: FastifyRequest) {
  const [, decoded] = attempt(() => (headers.origin ? sent : decodeURIComponent(sent)));
  const name = (decoded ?? sent).split(/[/\\]/).at(-1) ?? '';
  return name.replace(/\p{Control}/gu, '').slice(-200);
}

export function sendDownload(reply: FastifyReply, download: Download) {
  const { name, contentType, bytes, crossOrigin } = download;
  if (crossOrigin) {
    reply.header('access-control-allow-origin', '*');
    reply.header('cross-origin-resource-policy', 'cross-origin');
  }
  reply.type(contentType).header('content-disposition', contentDisposition(name));
  if (bytes instanceof Uint8Array) return reply.send(bytes);
  return reply.header('content-length', bytes.size).send(bytes.content);
}
