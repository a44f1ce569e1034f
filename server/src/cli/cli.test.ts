import { expect, test } from 'vitest';
import { allone } from '#testing/command-line';
import { setUp } from '#testing/vitest';

const create = (code, timezone = 'Europe/Berlin') => [
  ...['company', 'create', '--code', code, '--name', 'Beta', '--timezone', timezone],
  ...['--admin-email', 'HR@beta.example', '--json'],
];

test('a company is created, suspended and resumed while the server runs', async () => {
  const { server, hr } = await setUp({ onDisk: true, now: new Date().toISOString() });
  const created = JSON.parse((await allone(server.env, ...create('beta'))).stdout);
  const body = { companyCode: 'BETA', login: created.login, password: created.temporaryPassword };
  expect((await server.client().call('POST /auth/login', { body })).user).toMatchObject({
    companyId: created.companyId,
    role: 'hr_admin',
    mustChangePassword: true,
  });

  const socket = await hr.connect();
  await allone(server.env, 'company', 'suspend', 'acme');
  expect(await socket.closed).toBe('io server disconnect');
  expect((await hr.refusal('GET /me')).code).toBe('company_suspended');
  await allone(server.env, 'company', 'resume', 'ACME');
  await hr.call('GET /me');
});

test('a mistake stops the command with one clear line', async () => {
  const { server } = await setUp({ onDisk: true });
  const { port } = new URL(server.url);
  const mistakes = [
    [{}, create('ACME'), 'There is already a company ACME'],
    [{}, create('NEW', 'Mars/Olympus'), 'Use an IANA name'],
    [{}, ['company', 'suspend', 'NOPE'], 'There is no company NOPE'],
    [{ PORT: 'eighty' }, ['serve'], 'PORT must be a whole number'],
    [{ PORT: port }, ['serve'], `Port ${port} is taken`],
    [{ DATABASE_URL: 'mysql://localhost' }, ['serve'], 'DATABASE_URL must start with postgres://'],
  ];
  for (const [env, args, message] of mistakes) {
    const { exitCode, stderr } = await allone({ ...server.env, ...env }, ...args);
    expect(exitCode).toBe(1);
    expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(message)]);
  }
});
