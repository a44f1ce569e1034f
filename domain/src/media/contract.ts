import { z } from 'zod';
import { id, instant, queryFlag, type RouteTable } from '../wire';
import { MAX_KEYS_PER_REQUEST, maxMegabytes, mediaKinds, MEGABYTE } from './limits';
import { mediaKeyOf } from './media-url';

/** What an upload returns, and what a record takes to attach it. */
export const mediaKey = id;

/** For a field named after addresses, such as `imageUrls`: an upload's `url`, or just its key. */
export const uploadReference = z.string().transform(mediaKeyOf).pipe(mediaKey);

export const media = z.object({
  key: mediaKey,
  /** Where to ask for a link. */
  url: z.string(),
  kind: z.enum(mediaKinds),
  name: z.string(),
  contentType: z.string(),
  /** In bytes. */
  size: z.number(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  pageCount: z.number().nullable(),
});
export type Media = z.infer<typeof media>;

/** The addresses are relative to the server's, and need no token. */
export const mediaLink = z.object({
  key: mediaKey,
  url: z.string(),
  thumbnailUrl: z.string().nullable(),
  expiresAt: instant,
});
export type MediaLink = z.infer<typeof mediaLink>;

export const mediaRoutes = {
  'POST /media': {
    summary: 'Upload a file. Without `kind`, its content decides what it is',
    query: z.object({ kind: z.enum(mediaKinds).optional() }),
    upload: { maxBytes: maxMegabytes.pdf * MEGABYTE },
    reply: media,
  },
  'GET /media/:key/url': { summary: 'A link that works for five minutes', reply: mediaLink },
  'POST /media/links': {
    summary: 'Links for many keys. Those that the caller may not read are left out',
    body: z.object({ keys: z.array(mediaKey).max(MAX_KEYS_PER_REQUEST) }),
    reply: z.object({ items: z.array(mediaLink) }),
  },
  'GET /media/:key/content': {
    summary: 'The bytes behind a link',
    access: 'public',
    query: z.object({ grant: z.string().max(200), thumbnail: queryFlag.default(false) }),
    reply: 'file',
  },
} satisfies RouteTable;
