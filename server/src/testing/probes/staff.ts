import { noInput, type Probes } from './probe';

export const staffProbes: Probes = {
  'GET /users': noInput,
  'GET /users/:id': ({ hr }) => ({ params: { id: hr.id } }),
  'POST /users': ({ hr }) => ({
    body: { fullName: 'New', departmentId: hr.departmentId, managerId: hr.id },
  }),
  'PATCH /users/:id': async ({ hr, hire }) => ({
    params: { id: (await hire()).id },
    body: { departmentId: hr.departmentId, managerId: hr.id },
  }),
  'GET /departments': noInput,
  'GET /departments/:id': ({ hr }) => ({ params: { id: hr.departmentId } }),
  'POST /departments': () => ({ body: { name: 'Sales' } }),
  'PATCH /departments/:id': ({ hr }) => ({
    params: { id: hr.departmentId },
    body: { name: 'All' },
  }),
};
