import { can } from '@allone/domain/permissions';
import { compact } from 'es-toolkit';
import { commentParents } from '#modules/comments/index';
import { mediaHolders } from '#modules/media/index';
import { notificationSubjects } from '#modules/notifications/index';
import type { Scope } from '#platform/features/index';
import { requirePost } from './post-queries';

async function heldByPosts({ db }: Scope, keys: string[]) {
  const images = db.selectFrom('postImages').select('mediaKey').where('mediaKey', 'in', keys);
  return (await images.execute()).map((image) => image.mediaKey);
}

// Everyone in the company may see every post.
export const postImages = mediaHolders.provide({ readable: heldByPosts, referenced: heldByPosts });

export const postThreads = commentParents.provide({
  type: 'post',
  async open({ db, actor }, id) {
    const post = await requirePost(db, id);
    return {
      moderates: can(actor, 'administer'),
      audiences: ['everyone'],
      stalePaths: [`/posts/${id}`],
      followerIds: () => compact([post.authorId, post.honoreeId]),
      readersAmong: (userIds) => userIds,
      notices: { commented: 'feed.commented', mentioned: 'feed.mentioned' },
    };
  },
});

export const postSubjects = notificationSubjects.provide({
  kinds: ['feed.recognised', 'feed.commented', 'feed.mentioned'],
  async describe({ db }, ids) {
    const posts = await db
      .selectFrom('posts')
      .select(['id', 'text', 'recognitionTitle'])
      .where('id', 'in', ids)
      .execute();
    return new Map(
      posts.map(({ id, text, recognitionTitle }) => [
        id,
        { title: recognitionTitle ?? openingOf(text), path: `/posts/${id}` },
      ]),
    );
  },
});

const openingOf = (text: string) => text.replace(/\s+/g, ' ').replace(/^(.{80}).+/u, '$1…');
