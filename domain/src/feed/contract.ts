import { z } from 'zod';
import { uploadReference } from '../media/contract';
import { person } from '../staff/contract';
import { clearable, id, instant, listOf, pageQuery, text, type RouteTable } from '../wire';
import { postLimits, reactions } from './rules';

const reaction = z.enum(reactions);

export const post = z.object({
  id,
  companyId: id,
  authorId: id,
  author: person,
  text: z.string(),
  imageUrls: z.array(z.string()),
  kind: z.enum(['normal', 'recognition']),
  honoreeId: id.nullable(),
  honoree: person.nullable(),
  recognitionTitle: z.string().nullable(),
  createdAt: instant,
  reactionCounts: z.partialRecord(reaction, z.number()),
  myReaction: reaction.nullable(),
  commentCount: z.number(),
  actions: z.array(z.enum(['delete'])),
});
export type Post = z.infer<typeof post>;

const postWords = z.object({
  kind: post.shape.kind.default('normal'),
  text: text(postLimits.text).default(''),
  honoreeId: clearable(id),
  recognitionTitle: clearable(text(postLimits.title)),
});

/** What a post must hold. A form has its images before they have addresses, so `image` varies. */
export function postFields<Image extends z.ZodType>(image: Image) {
  const tooMany = `Add at most ${postLimits.images} images`;
  return postWords
    .extend({
      id: id.optional(),
      imageUrls: z.array(image).max(postLimits.images, tooMany).optional(),
    })
    .superRefine((fields, context) => {
      const refuse = (field: string, message: string) =>
        context.addIssue({ code: 'custom', path: [field], message });
      if (fields.kind === 'recognition') {
        if (!fields.honoreeId) refuse('honoreeId', 'Choose who is honoured');
        if (!fields.recognitionTitle) refuse('recognitionTitle', 'Required');
      } else if (!fields.text && !fields.imageUrls?.length) {
        refuse('text', 'Write something, or add an image');
      }
    });
}

export const feedRoutes = {
  'GET /posts': { summary: 'List posts, newest first', query: pageQuery, reply: listOf(post) },
  'GET /posts/:id': { summary: 'One post', reply: post },
  'POST /posts': {
    summary: 'Post to the whole company. Only managers and HR may post a recognition',
    body: postFields(uploadReference),
    reply: post,
    perMinute: 30,
  },
  'DELETE /posts/:id': { summary: 'Delete one’s own post, or as HR anyone’s' },
  'PUT /posts/:id/reaction': {
    summary: 'Set one’s reaction, or with null take it back',
    body: z.object({ reaction: reaction.nullable() }),
    reply: post,
  },
} satisfies RouteTable;
