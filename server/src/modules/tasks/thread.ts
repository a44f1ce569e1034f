import { commenterIds, commentParents } from '#modules/comments/index';
import { requireTask } from './task-queries';

export const taskThreads = commentParents.provide({
  type: 'task',
  async open(context, id) {
    const { db } = context;
    const { task, circle } = await requireTask(context, id);
    return {
      moderates: false,
      audiences: [circle.watcherIds(), 'overseeCompany'],
      stalePaths: [`/tasks/${id}/timeline`],
      notices: { commented: 'tasks.commented', mentioned: 'tasks.mentioned' },

      async followerIds() {
        const commenters = await commenterIds(db, { parentType: 'task', parentId: id });
        return [task.creatorId, task.assigneeId, ...commenters];
      },

      async readersAmong(userIds) {
        const people = await db
          .selectFrom('users')
          .select(['id', 'role'])
          .where('id', 'in', userIds)
          .where('status', '=', 'active')
          .execute();
        return people.filter((person) => circle.actionsOf(person, task)).map((person) => person.id);
      },
    };
  },
});
