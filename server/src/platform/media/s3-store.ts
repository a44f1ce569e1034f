import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { MINUTE } from '@allone/domain/calendar';
import { AwsClient } from 'aws4fetch';
import type { Bucket } from '../config';
import { Unreachable } from '../outages';
import type { MediaStore } from './media-store';

const TIMEOUT = 2 * MINUTE;

/** Our names and S3's figures hold nothing that XML would escape. */
function textsOf(xml: string, tag: string) {
  return [...xml.matchAll(new RegExp(`<${tag}>(.*?)</${tag}>`, 'gs'))].map(([, text = '']) => text);
}

function unanswered(error: Error): never {
  throw new Unreachable(`The media store did not answer: ${error.cause ?? error.message}`);
}

/** Keeps media in an S3-compatible bucket, under `<company>/`. Only the server ever reaches it. */
export function createS3Store({ url, ...credentials }: Bucket): MediaStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });
  const bucket = url.replace(/\/$/, '');

  /** The reply as soon as it begins, or null if there is no such object. */
  async function begin(path: string, init: RequestInit) {
    const response = await client.fetch(`${bucket}${path}`, init).catch(unanswered);
    if (response.ok) return response;

    const [code = ''] = textsOf(await response.text().catch(unanswered), 'Code');
    if (code === 'NoSuchKey' && init.method !== 'PUT') return null;
    const message = `The media store answered ${response.status} ${code}`;
    if (response.status === 507) throw Object.assign(new Error(message), { code: 'ENOSPC' });
    throw new Unreachable(message);
  }

  async function request(method: string, path: string, body?: Uint8Array<ArrayBuffer>) {
    const response = await begin(path, { method, body, signal: AbortSignal.timeout(TIMEOUT) });
    return response && Buffer.from(await response.arrayBuffer().catch(unanswered));
  }

  return {
    put: async (companyId, name, bytes) =>
      void (await request('PUT', `/${companyId}/${name}`, bytes as Uint8Array<ArrayBuffer>)),
    get: (companyId, name) => request('GET', `/${companyId}/${name}`),

    async stream(companyId, name) {
      // Only the start is timed, since the reader sets the pace of the rest.
      const late = new AbortController();
      const timer = setTimeout(() => late.abort(), TIMEOUT);
      const response = await begin(`/${companyId}/${name}`, {
        // A store that compressed the reply would state another length, or none.
        headers: { 'accept-encoding': 'identity' },
        signal: late.signal,
      }).finally(() => clearTimeout(timer));
      if (!response) return null;
      const content = Readable.fromWeb(response.body as ReadableStream);
      return { size: Number(response.headers.get('content-length')), content };
    },

    remove: async (companyId, name) => void (await request('DELETE', `/${companyId}/${name}`)),

    async *list(companyId) {
      const prefix = `${companyId}/`;
      const query = new URLSearchParams({ 'list-type': '2', prefix });
      for (let more = true; more;) {
        const page = String(await request('GET', `?${query}`));
        for (const object of textsOf(page, 'Contents')) {
          const field = (tag: string) => textsOf(object, tag).join();
          query.set('start-after', field('Key'));
          yield {
            name: field('Key').slice(prefix.length),
            size: Number(field('Size')),
            modifiedAt: Date.parse(field('LastModified')),
          };
        }
        more = textsOf(page, 'IsTruncated').includes('true');
      }
    },
  };
}
