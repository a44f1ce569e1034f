import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { invalid, tooLarge } from '../errors';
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

export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<UploadedFile> {
  const missing = () => invalid('file', 'Send the file as the multipart part "file"');
  // The sender may have given up while this waited for its turn.
  if (request.raw.destroyed) throw missing();

  try {
    const part = await request.file({ limits: { fileSize: maxBytes, files: 1, fields: 10 } });
    if (part?.fieldname !== 'file') throw missing();
    const name = (part.filename ?? '').replace(/\p{Control}/gu, '').slice(-200);
    return { name, bytes: await part.toBuffer() };
  } catch (error) {
    const { RequestFileTooLargeError } = request.server.multipartErrors;
    throw error instanceof RequestFileTooLargeError ? oversized(maxBytes) : missing();
  }
}

export function sendDownload(reply: FastifyReply, download: Download) {
  const { name, contentType, bytes, crossOrigin } = download;
  if (crossOrigin) {
    reply.header('access-control-allow-origin', '*');
    reply.header('cross-origin-resource-policy', 'cross-origin');
  }
  return reply
    .type(contentType)
    .header('content-disposition', contentDisposition(name))
    .send(bytes);
}
