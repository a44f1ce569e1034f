import type { Post } from '@allone/domain/feed';

import { patchCachedList, setCached } from '@/platform/query';

export function showInFeed(post: Post) {
  patchCachedList('GET /posts', {}, (posts) =>
    posts.map((listed) => (listed.id === post.id ? post : listed)),
  );
}

/** Shows this state of a post in the feed and on its own screen. */
export function showEverywhere(post: Post) {
  showInFeed(post);
  setCached('GET /posts/:id', { params: { id: post.id } }, post);
}
