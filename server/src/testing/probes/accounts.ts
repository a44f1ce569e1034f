import { noInput, type Probes } from './probe';

export const accountProbes: Probes = {
  'GET /me': noInput,
  'GET /company': noInput,
  'PATCH /company': () => ({ body: { name: 'Renamed' } }),
  'GET /sessions': noInput,
  'DELETE /sessions': noInput,
  'DELETE /sessions/:id': async ({ hire }) => {
    const person = await hire();
    const { items } = await person.call('GET /sessions');
    return { as: person, params: { id: items[0]?.id ?? '' } };
  },
  'POST /users/:id/reset-password': async ({ hire }) => ({ params: { id: (await hire()).id } }),
  'POST /users/slips': ({ hr }) => ({ body: { departmentId: hr.departmentId } }),
  'POST /auth/reverify': ({ hr }) => ({ body: { password: hr.credentials.password } }),
  'POST /auth/change-password': ({ hr }) => ({
    body: { currentPassword: hr.credentials.password, newPassword: 'a different one' },
  }),
};
