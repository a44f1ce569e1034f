import { expect, test } from 'vitest';
import { allone } from '#testing/command-line';
import { companyRows } from '#testing/company-rows';
import { upload } from '#testing/files';
import { setUp } from '#testing/vitest';

test('the operator lists companies, lets an admin back in, and deletes one', async () => {
  const { server, company, hr } = await setUp({ onDisk: true, now: new Date().toISOString() });
  const other = await server.createCompany();
  const run = (...args) => allone(server.env, 'company', ...args);
  await company.hire({ role: 'hr_admin', employeeCode: 'HR2', managerId: hr.id });
  const key = await upload(hr);

  const [list, unclear, whileActive] = await Promise.all([
    run('list', '--json'),
    run('reset-admin', 'acme'),
    run('delete', 'ACME', '--confirm', 'ACME'),
  ]);
  expect(JSON.parse(list.stdout)).toMatchObject([
    { code: 'ACME', people: 2 },
    { code: 'CO2', admins: ['hr@co2.example'] },
  ]);
  expect(unclear).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/--login: .*HR2/) });
  expect(whileActive).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Suspend ACME'),
  });

  const reset = JSON.parse(
    (await run('reset-admin', 'ACME', '--login', 'HR@acme.example', '--json')).stdout,
  );
  const body = { companyCode: 'ACME', login: reset.login, password: reset.temporaryPassword };
  expect((await server.client().call('POST /auth/login', { body })).user.id).toBe(hr.id);
  expect((await hr.refusal('GET /me')).status).toBe(401);

  await company.suspend();
  const othersRows = await companyRows(server, other.id);
  expect((await run('delete', 'ACME', '--confirm', 'CO2')).exitCode).toBe(1);
  expect(await server.services.media.get(company.id, key)).not.toBeNull();
  expect((await run('delete', 'ACME', '--confirm', 'acme')).stdout).toContain('ACME is deleted');
  expect(await companyRows(server, company.id)).toEqual([]);
  expect(await server.services.media.get(company.id, key)).toBeNull();
  expect(await companyRows(server, other.id)).toEqual(othersRows);
});
