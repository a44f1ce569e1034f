import { upload } from '../files';
import { noInput, unique, type Probes } from './probe';

const newDepartment = () => ({ body: { name: unique('Sales') } });

export const staffProbes: Probes = {
  'GET /users': ({ hr, hire }) => ({
    query: { departmentId: hr.departmentId },
    ignoresUnknownIds: true,
    addRow: hire,
  }),
  'GET /users/summary': noInput,
  'GET /users/export': noInput,
  'GET /users/template': noInput,
  'POST /users/import': () => ({ file: { name: 'staff.csv', bytes: 'Code,Name\n7,Ann' } }),
  'GET /users/chart': ({ hr, hire }) => ({
    query: { managerId: hr.id },
    addRow: () => hire({ managerId: hr.id }),
  }),
  async 'GET /users/:id/managers'({ hr, hire }) {
    const params = { id: (await hire()).id };
    let top = params;
    async function addRow() {
      const { id } = await hire();
      await hr.call('PATCH /users/:id', { params: top, body: { managerId: id } });
      top = { id };
    }
    await addRow();
    return { params, addRow };
  },
  'GET /users/:id/hand-over': ({ hr, hire }) => ({
    params: { id: hr.id },
    addRow: () => hire({ managerId: hr.id }),
  }),
  'POST /users/:id/hand-over': async ({ hr, hire }) => ({
    params: { id: (await hire()).id },
    body: { kind: 'staff', successorId: hr.id },
  }),
  'PATCH /me': async ({ hr }) => ({ body: { avatarKey: await upload(hr) } }),
  'DELETE /departments/:id': async ({ hr }) => ({
    params: { id: (await hr.call('POST /departments', newDepartment())).id },
  }),
  'GET /users/:id': ({ hr }) => ({ params: { id: hr.id } }),
  'POST /users': ({ hr }) => ({
    body: { fullName: 'New', departmentId: hr.departmentId, managerId: hr.id },
  }),
  'PATCH /users/:id': async ({ hr, hire }) => ({
    params: { id: (await hire()).id },
    body: { departmentId: hr.departmentId, managerId: hr.id },
  }),
  'GET /departments': ({ hr }) => ({ addRow: () => hr.call('POST /departments', newDepartment()) }),
  'GET /departments/:id': ({ hr }) => ({ params: { id: hr.departmentId } }),
  'POST /departments': newDepartment,
  'PATCH /departments/:id': ({ hr }) => ({
    params: { id: hr.departmentId },
    body: { name: 'All' },
  }),
};
