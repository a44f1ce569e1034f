import { toIso } from '@allone/domain/calendar';
import { mayDeletePost, recount } from '@allone/domain/feed';
import { can } from '@allone/domain/permissions';
import { uniq } from 'es-toolkit';
import { deleteCommentsOn } from '#modules/comments/index';
import { claimMedia } from '#modules/media/index';
import { notify, withdrawNotifications } from '#modules/notifications/index';
import { requireActiveUser, requireUser } from '#modules/staff/index';
import { audit } from '#platform/audit';
import { lockRows } from '#platform/database/index';
import { forbidden, invalid } from '#platform/errors';
import type { Input, Writing } from '#platform/features/index';
import { newId } from '#platform/ids';
import { getPost, reactionsBy, requirePost } from './post-queries';

export async function createPost(change: Writing, { body }: Pick<Input<'POST /posts'>, 'body'>) {
  const { db, actor, now } = change;
  const { id = newId(), kind, text, honoreeId, recognitionTitle } = body;
  const honour = kind === 'recognition' && honoreeId ? { honoreeId, recognitionTitle } : null;
  if (honour) await checkHonour(change, honour.honoreeId);
  else if (honoreeId || recognitionTitle)
    throw invalid('kind', 'Only a recognition honours someone');

  const keys = uniq(body.imageUrls ?? []);
  await claimMedia(change, keys, { kind: 'image', field: 'imageUrls' });
  const post = { id, serial: newId(), authorId: actor.id, text, ...honour, createdAt: now };
  await db
    .insertInto('posts')
    .values({ ...post, reactionCounts: '{}' })
    .execute();
  if (keys.length > 0) {
    const images = keys.map((mediaKey, position) => ({ postId: id, position, mediaKey }));
    await db.insertInto('postImages').values(images).execute();
  }

  if (honour) await notify(change, [honour.honoreeId], { kind: 'feed.recognised', subjectId: id });
  change.markStale('everyone', '/posts');
  return getPost(change, id);
}

async function checkHonour({ db, actor }: Writing, honoreeId: string) {
  if (!can(actor, 'recognise')) throw forbidden('Only managers and HR can post a recognition');
  if (honoreeId === actor.id) throw invalid('honoreeId', 'Choose somebody other than yourself');
  await requireActiveUser(db, honoreeId, 'honoreeId');
}

export async function deletePost(change: Writing, { params: { id } }: Input<'DELETE /posts/:id'>) {
  const { db, actor } = change;
  await lockRows(db, 'posts', [id]);
  const post = await requirePost(db, id);
  if (!mayDeletePost(actor, post)) throw forbidden('You can delete only your own posts');

  await db.deleteFrom('posts').where('id', '=', id).execute();
  await deleteCommentsOn(change, { parentType: 'post', parentId: id });
  await withdrawNotifications(change, id);
  if (post.authorId !== actor.id) {
    // Not its text, which may be the very thing that had to go.
    const { fullName: name } = await requireUser(db, post.authorId);
    const before = { postedAt: toIso(post.createdAt) };
    await audit(change, { action: 'post.removed', subject: { id, name }, before });
  }
  change.markStale('everyone', '/posts');
}

export async function react(
  change: Writing,
  { params, body }: Pick<Input<'PUT /posts/:id/reaction'>, 'params' | 'body'>,
) {
  const { db, actor } = change;
  await lockRows(db, 'posts', [params.id]);
  const post = await requirePost(db, params.id);
  const own = { postId: post.id, userId: actor.id };
  const { reaction } = body;

  const [before] = await reactionsBy(db, { userId: actor.id, postIds: [post.id] });
  if (before)
    await db
      .deleteFrom('postReactions')
      .where((row) => row.and(own))
      .execute();
  if (reaction)
    await db
      .insertInto('postReactions')
      .values({ ...own, reaction })
      .execute();
  const counts = recount(post.reactionCounts, before?.reaction ?? null, reaction);
  await db
    .updateTable('posts')
    .set({ reactionCounts: JSON.stringify(counts) })
    .where('id', '=', post.id)
    .execute();

  // Telling everyone would have a whole company fetch the feed for each tap.
  if (post.authorId !== actor.id) change.markStale([post.authorId], '/posts');
  return getPost(change, post.id);
}
