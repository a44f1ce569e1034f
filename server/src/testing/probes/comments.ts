import type { TestCompany } from '../test-company';
import type { Probes } from './probe';
import { addOverdueTask } from './tasks';

async function newComment(company: TestCompany) {
  const { id: parentId, assigneeId } = await addOverdueTask(company);
  return { parentType: 'task', parentId, text: 'How is it going?', mentionIds: [assigneeId] };
}

const addComment = async (company: TestCompany) =>
  company.hr.call('POST /comments', { body: await newComment(company) });

export const commentProbes: Probes = {
  'GET /comments/:parentId': async (company) => {
    const body = await newComment(company);
    const addRow = () => company.hr.call('POST /comments', { body });
    await addRow();
    return { params: { parentId: body.parentId }, query: { parentType: body.parentType }, addRow };
  },
  'POST /comments': async (company) => ({ body: await newComment(company) }),
  'DELETE /comments/:id': async (company) => ({ params: { id: (await addComment(company)).id } }),
};
