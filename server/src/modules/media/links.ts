import { createHmac, timingSafeEqual } from 'node:crypto';
import { MINUTE, toIso } from '@allone/domain/calendar';
import type { MediaLink } from '@allone/domain/media';
import { prepare } from '#platform/database/index';
import { notFound, Refusal } from '#platform/errors';
import type { Download, Input, Reading, Visit } from '#platform/features/index';
import { thumbnailName } from '#platform/media/index';
import type { Services } from '#platform/services';
import { unanswered } from './extension-points';

const LINK_LIFE = 5 * MINUTE;

function signer(services: Services) {
  const secret = services.secretFor('media links');
  return (key: string, companyId: string, expiresAt: number) => {
    const terms = `${companyId}.${expiresAt}`;
    return `${terms}.${createHmac('sha256', secret).update(`${key}.${terms}`).digest('base64url')}`;
  };
}

/** Links to those of the keys that the actor uploaded, or may see in some record. */
export async function linksTo(context: Reading, keys: string[]): Promise<MediaLink[]> {
  const { db, actor, company, services, now } = context;
  const rows = await db
    .selectFrom('media')
    .select(['key', 'kind', 'uploaderId'])
    .where('key', 'in', keys)
    .execute();
  const ofOthers = rows.filter((row) => row.uploaderId !== actor.id).map((row) => row.key);
  const withheld = await unanswered(context, ofOthers, (holder, left) =>
    holder.readable(context, left),
  );

  const grantFor = signer(services);
  const expiresAt = now + LINK_LIFE;
  return rows
    .filter(({ key }) => !withheld.has(key))
    .map(({ key, kind }) => {
      const url = `/api/media/${key}/content?grant=${grantFor(key, company.id, expiresAt)}`;
      const thumbnailUrl = kind === 'image' ? `${url}&thumbnail=true` : null;
      return { key, url, thumbnailUrl, expiresAt: toIso(expiresAt) };
    });
}

export async function linkTo(context: Reading, { params }: Input<'GET /media/:key/url'>) {
  const [link] = await linksTo(context, [params.key]);
  if (!link) throw notFound('File');
  return link;
}

const mediaByKey = prepare((db, { key }: { key: string }) =>
  db.selectFrom('media').select(['name', 'contentType']).where('key', '=', key),
);

export async function followLink(
  { services }: Visit,
  { params: { key }, query: { grant, thumbnail } }: Input<'GET /media/:key/content'>,
): Promise<Download> {
  const [companyId = '', expiry] = grant.split('.');
  const expiresAt = Number(expiry);
  const given = Buffer.from(grant);
  const right = Buffer.from(signer(services)(key, companyId, expiresAt));
  if (given.length !== right.length || !timingSafeEqual(given, right)) throw notFound('File');
  if (services.clock.now() >= expiresAt) {
    throw new Refusal(403, 'link_expired', 'This link has expired. Open the file again');
  }

  const [row] = await mediaByKey(services.readerOf(companyId), { key });
  const name = thumbnail ? thumbnailName(key) : key;
  const bytes = row && (await services.media.stream(companyId, name));
  if (!row || !bytes) throw notFound('File');
  const facts = thumbnail ? { name: 'thumbnail.webp', contentType: 'image/webp' } : row;
  return { ...facts, bytes, crossOrigin: true };
}
