import { can, type Role } from '../permissions';

export const postLimits = { text: 2000, images: 4, title: 80 };

export const reactions = ['like', 'love', 'celebrate', 'laugh'] as const;
export type Reaction = (typeof reactions)[number];
export type ReactionCounts = Partial<Record<Reaction, number>>;

/** The counts once somebody has changed their one reaction. No count is ever 0. */
export function recount(counts: ReactionCounts, from: Reaction | null, to: Reaction | null) {
  const changed: ReactionCounts = {};
  for (const reaction of reactions) {
    const count = (counts[reaction] ?? 0) - Number(reaction === from) + Number(reaction === to);
    if (count > 0) changed[reaction] = count;
  }
  return changed;
}

export function mayDeletePost(actor: { id: string; role: Role }, post: { authorId: string }) {
  return post.authorId === actor.id || can(actor, 'administer');
}
