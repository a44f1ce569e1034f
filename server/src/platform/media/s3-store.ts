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

/** Keeps media in an S3-compatible bucket, under `<company>/`. Only the server ever reaches it. */
export function createS3Store({ url, ...credentials }: Bucket): MediaStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });
  const bucket = url.replace(/\/$/, '');

  /** The body of the reply, or null if there is no such object. */
  async function request(method: string, path: string, body?: Uint8Array<ArrayBuffer>) {
    const { response, bytes } = await client
      .fetch(`${bucket}${path}`, { method, body, signal: AbortSignal.timeout(TIMEOUT) })
      .then(async (response) => ({ response, bytes: Buffer.from(await response.arrayBuffer()) }))
      .catch((error: Error) => {
        throw new Unreachable(`The media store did not answer: ${error.cause ?? error.message}`);
      });
    if (response.ok) return bytes;

    const [code = ''] = textsOf(bytes.toString(), 'Code');
    if (code === 'NoSuchKey' && method !== 'PUT') return null;
    const message = `The media store answered ${response.status} ${code}`;
    if (response.status === 507) throw Object.assign(new Error(message), { code: 'ENOSPC' });
    throw new Unreachable(message);
  }

  return {
    put: async (companyId, name, bytes) =>
      void (await request('PUT', `/${companyId}/${name}`, bytes as Uint8Array<ArrayBuffer>)),
    get: (companyId, name) => request('GET', `/${companyId}/${name}`),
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
