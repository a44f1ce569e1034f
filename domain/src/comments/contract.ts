import { z } from 'zod';
import { person } from '../staff/contract';
import { id, instant, listOf, pageQuery, requiredText, type RouteTable } from '../wire';
import { commentLimits } from './limits';

export const commentParent = z.object({ parentType: z.enum(['post', 'task']), parentId: id });
export type CommentParent = z.infer<typeof commentParent>;

export const comment = commentParent.extend({
  id,
  authorId: id,
  author: person,
  text: z.string(),
  /** The people whom the text names as "@Full Name". */
  mentions: z.array(z.object({ userId: id, name: z.string() })),
  createdAt: instant,
  actions: z.array(z.enum(['delete'])),
});
export type Comment = z.infer<typeof comment>;

export const commentText = requiredText(commentLimits.text);

export const commentRoutes = {
  'GET /comments/:parentId': {
    summary: 'List the comments on a post or a task, newest first',
    query: pageQuery.extend({ parentType: commentParent.shape.parentType }),
    reply: listOf(comment),
  },
  'POST /comments': {
    summary: 'Comment on a post or a task. A mention of somebody who may not see it is dropped',
    body: commentParent.extend({
      id: id.optional(),
      text: commentText,
      mentionIds: z
        .array(id)
        .max(commentLimits.mentions, `Mention at most ${commentLimits.mentions} people`)
        .optional(),
    }),
    reply: comment,
  },
  'DELETE /comments/:id': { summary: 'Delete one’s own comment, or as a moderator anyone’s' },
} satisfies RouteTable;
