import type { TestPerson } from '../test-company';
import { noInput, type Probe, type Probes } from './probe';

const signIn = (person: TestPerson) =>
  person.call('POST /auth/login', { body: person.credentials });

const withRefreshToken: Probe = async ({ hire }) => {
  const as = await hire();
  return { as, body: { refreshToken: (await signIn(as)).refreshToken } };
};

export const accountProbes: Probes = {
  'POST /auth/login': ({ hr }) => ({ body: hr.credentials }),
  'POST /auth/refresh': withRefreshToken,
  'POST /auth/logout': withRefreshToken,
  'GET /me': noInput,
  'GET /company': noInput,
  'PATCH /company': () => ({ body: { name: 'Renamed' } }),
  'GET /sessions': ({ hr }) => ({ addRow: () => signIn(hr) }),
  'DELETE /sessions': noInput,
  'DELETE /sessions/:id': async ({ hire }) => {
    const person = await hire();
    const { items } = await person.call('GET /sessions');
    return { as: person, params: { id: items[0]?.id ?? '' } };
  },
  'POST /users/:id/reset-password': async ({ hire }) => ({ params: { id: (await hire()).id } }),
  'POST /users/slips': ({ hr }) => ({ body: { departmentId: hr.departmentId } }),
  'POST /auth/reverify': ({ hr }) => ({ body: { password: hr.credentials.password } }),
  async 'POST /auth/change-password'({ hire }) {
    const as = await hire();
    return {
      as,
      body: { currentPassword: as.credentials.password, newPassword: 'a different one' },
    };
  },
};
