import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { invalid, tooLarge } from '../errors';
import type { Download, UploadedFile } from '../features';

const MEGABYTE = 1024 * 1024;
const MULTIPART_OVERHEAD = 16 * 1024;

export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<UploadedFile> {
  const oversized = () => tooLarge(`The file is larger than ${maxBytes / MEGABYTE} MB`);
  const missing = () => invalid('file', 'Send the file as the multipart part "file"');
  if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD) throw oversized();

  try {
    const part = await request.file({ limits: { fileSize: maxBytes, files: 1, fields: 10 } });
    if (part?.fieldname !== 'file') throw missing();
    const name = (part.filename ?? '').replace(/\p{Control}/gu, '').slice(-200);
    return { name, bytes: await part.toBuffer() };
  } catch (error) {
    const { RequestFileTooLargeError } = request.server.multipartErrors;
    throw error instanceof RequestFileTooLargeError ? oversized() : missing();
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
