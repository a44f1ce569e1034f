import { mediaUrl, sizeProblem, type Media, type MediaKind } from '@allone/domain/media';
import { pick } from 'es-toolkit';
import type { Db, Row } from '#platform/database/index';
import { invalid, notFound, tooLarge } from '#platform/errors';
import type { Writing } from '#platform/features/index';

export function presentMedia(row: Row<'media'>): Media {
  return {
    ...pick(row, ['key', 'kind', 'name', 'contentType', 'size', 'width', 'height', 'pageCount']),
    url: mediaUrl(row.key),
  };
}

/** What these keys are, in one query. It checks nobody's right to them. */
export async function describeMedia(db: Db, keys: string[]): Promise<Map<string, Media>> {
  if (keys.length === 0) return new Map();
  const rows = await db.selectFrom('media').selectAll().where('key', 'in', keys).execute();
  return new Map(rows.map((row) => [row.key, presentMedia(row)]));
}

/**
 * Call it before a record takes these keys. Each must be the actor's own upload, and of that kind;
 * `file` takes any kind within a file's size. Returns them in the order given.
 */
export async function claimMedia(
  { db, actor, now }: Writing,
  keys: string[],
  { kind, field }: { kind: MediaKind; field: string },
): Promise<Media[]> {
  if (keys.length === 0) return [];
  // Touching the rows keeps a removal that is under way from taking them.
  const rows = await db
    .updateTable('media')
    .set({ usedAt: now })
    .where('key', 'in', keys)
    .where('uploaderId', '=', actor.id)
    .returningAll()
    .execute();
  const own = new Map(rows.map((row) => [row.key, row]));

  return keys.map((key) => {
    const row = own.get(key);
    if (!row) throw notFound('Upload');
    if (kind === 'file') {
      const problem = sizeProblem(kind, row.size);
      if (problem) throw tooLarge(problem);
    } else if (row.kind !== kind) {
      throw invalid(field, kind === 'image' ? 'Choose an image' : 'Choose a PDF');
    }
    return presentMedia(row);
  });
}
