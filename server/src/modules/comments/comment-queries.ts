import { toIso } from '@allone/domain/calendar';
import type { Comment, CommentParent } from '@allone/domain/comments';
import { pick } from 'es-toolkit';
import { peopleByIds } from '#modules/staff/index';
import { fetchPage, type Db, type PageRequest, type Row } from '#platform/database/index';
import type { Input, Reading } from '#platform/features/index';
import { openThread, type Thread } from './threads';

export type CommentRow = Omit<Row<'comments'>, 'companyId'>;

const commentsOn = (db: Db, { parentType, parentId }: CommentParent) =>
  db.selectFrom('comments').where('parentType', '=', parentType).where('parentId', '=', parentId);

/** Newest first, with a cursor of `createdAt` and `serial`. It checks nobody's right to them. */
export function pageOfComments(db: Db, parent: CommentParent, page: PageRequest) {
  return fetchPage(commentsOn(db, parent).selectAll(), page, {
    by: [
      ['createdAt', 'number'],
      ['serial', 'string'],
    ],
    direction: 'desc',
    keyOf: (row) => [row.createdAt, row.serial],
  });
}

export async function presentComments(
  { db, actor }: Reading,
  rows: CommentRow[],
  { moderates }: Pick<Thread, 'moderates'>,
): Promise<Comment[]> {
  const people = await peopleByIds(
    db,
    rows.map((row) => row.authorId),
  );
  return rows.map((row) => ({
    ...pick(row, ['id', 'parentType', 'parentId', 'authorId', 'text', 'mentions']),
    author: people.get(row.authorId)!,
    createdAt: toIso(row.createdAt),
    actions: moderates || row.authorId === actor.id ? ['delete'] : [],
  }));
}

export async function listComments(
  context: Reading,
  { params, query }: Input<'GET /comments/:parentId'>,
) {
  const parent = { parentType: query.parentType, parentId: params.parentId };
  const thread = await openThread(context, parent);
  const { rows, nextCursor } = await pageOfComments(context.db, parent, query);
  return { items: await presentComments(context, rows, thread), nextCursor };
}

export async function commenterIds(db: Db, parent: CommentParent) {
  const rows = await commentsOn(db, parent).select('authorId').distinct().execute();
  return rows.map((row) => row.authorId);
}

/** How many comments each has. Those with none are left out. */
export async function countComments(
  db: Db,
  parentType: CommentParent['parentType'],
  parentIds: string[],
) {
  const rows = await db
    .selectFrom('comments')
    .select(({ fn }) => ['parentId', fn.countAll<number>().as('count')])
    .where('parentType', '=', parentType)
    .where('parentId', 'in', parentIds)
    .groupBy('parentId')
    .execute();
  return new Map(rows.map(({ parentId, count }) => [parentId, count]));
}
