import { toIso } from '@allone/domain/calendar';
import { mayDeletePost, type Post } from '@allone/domain/feed';
import { mediaUrl } from '@allone/domain/media';
import { groupBy, pick } from 'es-toolkit';
import { countComments } from '#modules/comments/index';
import { peopleByIds } from '#modules/staff/index';
import { fetchPage, prepare, type Db, type Row } from '#platform/database/index';
import { notFound } from '#platform/errors';
import type { Input, Reading } from '#platform/features/index';

export async function requirePost(db: Db, id: string) {
  const post = await db.selectFrom('posts').selectAll().where('id', '=', id).executeTakeFirst();
  if (!post) throw notFound('Post');
  return post;
}

const imagesOf = prepare((db, { postIds }: { postIds: string[] }) =>
  db
    .selectFrom('postImages')
    .select(['postId', 'mediaKey'])
    .where('postId', 'in', postIds)
    .orderBy('postId')
    .orderBy('position'),
);

export const reactionsBy = prepare(
  (db, { userId, postIds }: { userId: string; postIds: string[] }) =>
    db
      .selectFrom('postReactions')
      .select(['postId', 'reaction'])
      .where('postId', 'in', postIds)
      .where('userId', '=', userId),
);

async function presentPosts({ db, actor }: Reading, rows: Row<'posts'>[]): Promise<Post[]> {
  const postIds = rows.map((row) => row.id);
  const people = await peopleByIds(
    db,
    rows.flatMap((row) => [row.authorId, row.honoreeId]),
  );
  const images = groupBy(await imagesOf(db, { postIds }), (image) => image.postId);
  const own = await reactionsBy(db, { userId: actor.id, postIds });
  const commentCounts = await countComments(db, 'post', postIds);

  return rows.map((row) => ({
    ...pick(row, ['id', 'companyId', 'authorId', 'text', 'honoreeId', 'recognitionTitle']),
    author: people.get(row.authorId)!,
    imageUrls: (images[row.id] ?? []).map((image) => mediaUrl(image.mediaKey)),
    kind: row.honoreeId ? 'recognition' : 'normal',
    honoree: row.honoreeId ? people.get(row.honoreeId)! : null,
    createdAt: toIso(row.createdAt),
    reactionCounts: row.reactionCounts,
    myReaction: own.find(({ postId }) => postId === row.id)?.reaction ?? null,
    commentCount: commentCounts.get(row.id) ?? 0,
    actions: mayDeletePost(actor, row) ? ['delete'] : [],
  }));
}

export async function getPost(context: Reading, id: string) {
  const [post] = await presentPosts(context, [await requirePost(context.db, id)]);
  return post!;
}

export async function listPosts(context: Reading, { query }: Input<'GET /posts'>) {
  const { rows, nextCursor } = await fetchPage(context.db.selectFrom('posts').selectAll(), query, {
    by: [
      ['createdAt', 'number'],
      ['serial', 'string'],
    ],
    direction: 'desc',
    keyOf: (row) => [row.createdAt, row.serial],
  });
  return { items: await presentPosts(context, rows), nextCursor };
}
