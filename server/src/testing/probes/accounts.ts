import { noInput, type Probes } from './probe';

export const accountProbes: Probes = {
  'GET /me': noInput,
  'GET /company': noInput,
  'PATCH /company': () => ({ body: { name: 'Renamed' } }),
  'POST /auth/reverify': ({ hr }) => ({ body: { password: hr.credentials.password } }),
  'POST /auth/change-password': ({ hr }) => ({
    body: { currentPassword: hr.credentials.password, newPassword: 'a different one' },
  }),
};
