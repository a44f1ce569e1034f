import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { companyRows } from '#testing/company-rows';
import { setUp } from '#testing/vitest';

const upload = (bytes, query = {}) => [
  'POST /users/import',
  { file: { name: 'staff.csv', bytes }, query },
];

// Each reports to the next, so every manager comes later in the file.
const staffFile = [
  'Employee code,Full name,Department,Manager',
  ...range(1, 601).map((n) => `0${n},Worker Đ${n},Line ${n % 2},${n < 600 ? `0${n + 1}` : ''}`),
].join('\n');

test('600 people are previewed, imported once, found, signed in and exported', async () => {
  const { server, company, hr } = await setUp();
  const before = await companyRows(server, company.id);
  const preview = await hr.call(...upload(staffFile, { dryRun: true }));
  expect(preview).toMatchObject({
    counts: { created: 600 },
    newDepartments: ['Line 1', 'Line 0'],
    slips: [],
  });
  expect(await companyRows(server, company.id)).toEqual(before);

  // A double press: whichever comes second finds everyone there.
  const reports = await Promise.all([hr.call(...upload(staffFile)), hr.call(...upload(staffFile))]);
  expect(reports.map(({ counts }) => counts.created).sort()).toEqual([0, 600]);
  const slips = reports.flatMap((report) => report.slips);
  expect(new Set(slips.map((slip) => slip.temporaryPassword)).size).toBe(600);

  const { employeeCode: login, temporaryPassword: password } = slips[599];
  const body = { companyCode: company.code, login, password };
  expect((await server.client().call('POST /auth/login', { body })).user.mustChangePassword).toBe(
    true,
  );
  expect((await companyRows(server, company.id)).join() + server.logLines.join()).not.toContain(
    password,
  );

  const find = async (search) => (await hr.call('GET /users', { query: { search } })).items;
  const [[last], [boss]] = [await find('d599'), await find('worker 600')];
  expect(last).toMatchObject({ employeeCode: '0599', role: 'employee', managerId: boss.id });

  const again = await hr.call(...upload(await hr.call('GET /users/export')));
  expect(again.counts).toEqual({ created: 0, changed: 0, unchanged: 601, refused: 0 });
});

test('one bad row imports nobody, and a good file applies at once to who is signed in', async () => {
  const { server, company, hr } = await setUp();
  const ann = await company.hire({ fullName: 'Ann', employeeCode: '1' });
  const socket = await ann.connect();
  const before = await companyRows(server, company.id);
  const good = 'Code,Name,Department,Status\n1,Ann Lee,Stores,Left\n2,Bo,,\n3,Cy,,Left';

  expect(await hr.refusal(...upload(`${good}\n4,,,`))).toMatchObject({
    status: 400,
    message: expect.stringContaining('Row 5, Name: Somebody new needs a name'),
  });
  expect((await hr.refusal(...upload(Buffer.alloc(10 * 1024 * 1024 + 1)))).status).toBe(413);
  expect(await companyRows(server, company.id)).toEqual(before);

  expect((await hr.call(...upload(good))).slips).toMatchObject([
    { fullName: 'Bo', department: 'General' },
  ]);
  expect(await socket.closed).toBe('io server disconnect');
  const { items } = await hr.call('GET /audit', { query: { subjectId: ann.id } });
  expect(items[0]).toMatchObject({
    action: 'user.disabled',
    before: { fullName: 'Ann' },
    after: { fullName: 'Ann Lee', lastDay: '2027-01-12' },
  });
});
