import { upload } from '../files';
import { noInput, type Probes } from './probe';

export const staffProbes: Probes = {
  'GET /users': ({ hr }) => ({ query: { departmentId: hr.departmentId }, ignoresUnknownIds: true }),
  'GET /users/summary': noInput,
  'GET /users/export': noInput,
  'GET /users/template': noInput,
  'POST /users/import': () => ({ file: { name: 'staff.csv', bytes: 'Code,Name\n7,Ann' } }),
  'GET /users/chart': ({ hr }) => ({ query: { managerId: hr.id } }),
  'GET /users/:id/managers': ({ hr }) => ({ params: { id: hr.id } }),
  'GET /users/:id/hand-over': ({ hr }) => ({ params: { id: hr.id } }),
  'POST /users/:id/hand-over': async ({ hr, hire }) => ({
    params: { id: (await hire()).id },
    body: { kind: 'staff', successorId: hr.id },
  }),
  'PATCH /me': async ({ hr }) => ({ body: { avatarKey: await upload(hr) } }),
  'DELETE /departments/:id': async ({ hr }) => ({
    params: { id: (await hr.call('POST /departments', { body: { name: 'Empty' } })).id },
  }),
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
