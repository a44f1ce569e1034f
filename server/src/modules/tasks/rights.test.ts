import { expect, test } from 'vitest';
import { pdfFile, upload } from '#testing/files';
import { taskRelations } from '#testing/task-team';
import { setUp } from '#testing/vitest';

const edit = (body) => (viewer, params) => viewer.send('PATCH /tasks/:id', { params, body });

/** Everything but moves that can be done to a task, by what it takes. */
const acts = {
  see: {
    open: (viewer, params) => viewer.send('GET /tasks/:id', { params }),
    timeline: (viewer, params) => viewer.send('GET /tasks/:id/timeline', { params }),
    comments: (viewer, { id }) =>
      viewer.send('GET /comments/:parentId', {
        params: { parentId: id },
        query: { parentType: 'task' },
      }),
    comment: (viewer, { id }) =>
      viewer.send('POST /comments', { body: { parentType: 'task', parentId: id, text: 'Hm' } }),
    'comment in an edit': edit({ comment: 'Hm' }),
  },
  work: {
    progress: edit({ progress: 10 }),
    tick: edit({ checklistEdits: [{ op: 'change', id: 'a', done: true }] }),
    checklist: edit({ checklist: [{ text: 'Another' }] }),
    async attach(viewer, params) {
      const body = { key: await upload(viewer, pdfFile()) };
      return viewer.send('POST /tasks/:id/attachments', { params, body });
    },
  },
  manage: {
    title: edit({ title: 'Another' }),
    description: edit({ description: 'Another' }),
    due: edit({ dueAt: '2027-02-01' }),
    priority: edit({ priority: 'high' }),
    repeat: edit({ repeat: 'weekly' }),
    reassign: (viewer, params) => edit({ assigneeId: viewer.id })(viewer, params),
  },
};

async function expectRights(task, name, viewer, rights) {
  const { items } = await viewer.call('GET /tasks');
  const isListed = items.some(({ id }) => id === task.id);
  expect(isListed, `${name}: list`).toBe(rights.includes('see'));

  for (const [right, ofRight] of Object.entries(acts)) {
    const refusal = rights.includes('see') ? 403 : 404;
    for (const [what, act] of Object.entries(ofRight)) {
      if (what === 'reassign' && viewer.id === task.assigneeId) continue;
      const response = await act(viewer, { id: task.id });
      await response.text();
      expect(response.status, `${name}: ${what}`).toBe(rights.includes(right) ? 200 : refusal);
    }
  }
}

test('every act on a task, for every role and relation to it', async () => {
  const { company, hr } = await setUp();
  const { creator, assignee, above, overseers, strangers } = await taskRelations(company);
  const checklist = [{ id: 'a', text: 'A' }];
  const body = { title: 'T', assigneeId: assignee.id, dueAt: '2027-01-20', checklist };
  const assign = () => creator.call('POST /tasks', { body });

  for (const [viewers, rights] of [
    [{ 'the creator': creator, ...above }, ['see', 'work', 'manage']],
    [{ 'the assignee': assignee }, ['see', 'work']],
    [overseers, ['see']],
    [strangers, []],
  ]) {
    for (const [name, viewer] of Object.entries(viewers)) {
      await expectRights(await assign(), name, viewer, rights);
    }
  }

  const ofLeaver = await assign();
  await hr.call('PATCH /users/:id', { params: { id: assignee.id }, body: { status: 'disabled' } });
  await expectRights(ofLeaver, 'leadership, of a leaver', overseers['other leadership'], ['see']);
  await expectRights(ofLeaver, 'HR, of a leaver', hr, ['see', 'manage']);
});
