import { addDays, monthOf } from '@allone/domain/calendar';
import { chatAs, startGroup } from '../chat';
import { upload } from '../files';
import type { TestCompany } from '../test-company';
import type { Probe, Probes } from './probe';

const dueDate = (company: TestCompany) => addDays(company.today(), -1);

export async function addOverdueTask(company: TestCompany) {
  const { id: assigneeId } = await company.hire();
  const body = { title: 'Count the stock', assigneeId, dueAt: dueDate(company) };
  return company.hr.call('POST /tasks', { body });
}

const withTask = async (company: TestCompany) => ({
  params: { id: (await addOverdueTask(company)).id },
});

function withFilter(restOf: (company: TestCompany) => object): Probe {
  return async (company) => {
    const { assigneeId } = await addOverdueTask(company);
    const query = { assigneeId, departmentId: company.hr.departmentId, ...restOf(company) };
    return { query, ignoresUnknownIds: true };
  };
}

export const taskProbes: Probes = {
  'GET /tasks': withFilter(() => ({ q: 'stock' })),
  'GET /tasks/counts': (company) => addOverdueTask(company).then(() => ({})),
  'GET /tasks/calendar': withFilter((company) => ({ month: monthOf(dueDate(company)) })),
  'GET /tasks/workload': (company) => addOverdueTask(company).then(() => ({})),
  'GET /tasks/:id': withTask,
  async 'GET /tasks/:id/timeline'(company) {
    const { params } = await withTask(company);
    async function addRow() {
      const body = { assigneeId: (await company.hire()).id };
      await company.hr.call('PATCH /tasks/:id', { params, body });
    }
    return { params, addRow };
  },
  'POST /tasks': async (company) => {
    const colleague = await company.hire();
    const group = await startGroup(company.hr, [colleague]);
    const message = await (await chatAs(company.hr)).say(group, 'We are out of tea');
    // Chat's search index is filled here, and not by a timer while the walk compares rows.
    await company.hr.call('GET /messages', { query: { q: 'tea' } });
    const source = { conversationId: group.id, messageId: message.id };
    return { body: { title: 'Order tea', assigneeId: colleague.id, source } };
  },
  'PATCH /tasks/:id': async (company) => ({
    ...(await withTask(company)),
    body: { assigneeId: company.hr.id },
  }),
  'POST /tasks/:id/remind': withTask,
  'POST /tasks/:id/attachments': async (company) => ({
    ...(await withTask(company)),
    body: { key: await upload(company.hr) },
  }),
  'DELETE /tasks/:id/attachments/:key': async (company) => {
    const { params } = await withTask(company);
    const key = await upload(company.hr);
    await company.hr.call('POST /tasks/:id/attachments', { params, body: { key } });
    return { params: { ...params, key } };
  },
};
