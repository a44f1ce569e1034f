import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blankRecord, edited } from '../staff-record';
import { planImport } from './plan-import';
import { rankByManagers } from './plan-managers';
import { readStaffFile } from './read-staff-file';
import { reportImport } from './report-import';

const today = '2027-01-12';
const person = (id, fields) =>
  edited(blankRecord(id, 'general', 0), { employeeCode: id, ...fields }, today);

const list = {
  defaultDepartmentId: 'general',
  departments: [{ id: 'general', name: 'General' }],
  people: [
    person('001', { fullName: 'Hana', email: 'hana@x.example', role: 'hr_admin' }),
    person('002', { fullName: 'Ivo', email: 'ivo@x.example', phone: '0911', managerId: '001' }),
    person('003', { fullName: 'Jo', email: 'jo@x.example', status: 'disabled' }),
    person('AO-123456', {
      fullName: 'Kim',
      email: 'kim@x.example',
      jobTitle: 'Cook',
      managerId: '003',
    }),
  ],
};

async function preview(text) {
  const file = await readStaffFile(Buffer.from(text));
  return reportImport(file, list, await planImport(file.rows, list, { now: 0, today }));
}

test('rows match on code, else on e-mail, and an empty cell changes nothing', async () => {
  const report = await preview(`ID,Name,Mail,Phone,Title,Dept,Reports to
002,,,911,,general,
77,Kim Ray,kim@x.example,,,stores,New One
,New One,new@x.example,,,Stores,002`);
  expect(report).toMatchObject({
    counts: { created: 1, changed: 1, unchanged: 1, refused: 0 },
    newDepartments: ['Stores'],
  });
  expect(report.changed[0].values).toEqual([
    { column: 'ID', before: 'AO-123456', after: '77' },
    { column: 'Name', before: 'Kim', after: 'Kim Ray' },
    { column: 'Dept', before: 'General', after: 'Stores' },
    { column: 'Reports to', before: 'Jo', after: 'New One' },
  ]);
});

test.for([
  [',Lu,,,,,,', 'Code', 'to match on'],
  ['9,,,,,,,', 'Name', 'needs a name'],
  ['2,Ivo,,,,,,', 'Code', 'Ivo has 002, which differs only by leading zeros'],
  ['09,Lu,,,,,,\n9,Mo,,,,,,', 'Code', 'Row 2 already has the code 09'],
  ['002,,,,,,,\n002,,,,,,,', 'Code', 'Row 2 already has the code 002'],
  ['002,,,,,,,\n,,ivo@x.example,,,,,', 'Code', 'Row 2 is already about Ivo'],
  ['8,Lu,a@x.example,,,,,\n9,Mo,A@x.example,,,,,', 'Mail', 'Row 2 already has a@x.example'],
  ['9,Lu,ivo@x.example,,,,,', 'Mail', 'Ivo (002) already has'],
  ['9,Lu,,,nobody@x.example,,,', 'Manager', 'neither in the file nor in the company'],
  ['9,Lu,,,1,,,', 'Manager', 'For Hana, write 001'],
  ['9,Lu,,,003,,,', 'Manager', 'Jo has left'],
  ['9,Ivo,,,Ivo,,,', 'Manager', 'Several people are called Ivo'],
  ['001,,,,002,,,', 'Manager', 'Hana their own manager'],
  ['001,,,manager,,,,', 'Role', 'without an HR admin'],
  ['001,,,,,Left,,', 'Status', 'without an HR admin'],
  ['003,,,,,Active,,', 'Status', 'Re-enable them under Users'],
  ['9,Ivô,ivo@x.example,,,,,', 'Mail', 'Ivo (002) already has'],
  ['9,Jo,jo@x.example,,,,,', 'Mail', 'Jo (003) already has'],
  ['003,Lu,,,,,,', 'Name', 'about Jo, who has left'],
  [',Lu,jo@x.example,,,,,', 'Name', 'about Jo, who has left'],
  ['002,,,,,Left,,2027-03-31', 'Last day', 'today or earlier'],
  ['9,Lu,,,,,2027-02-01,2027-01-31', 'Last day', 'before the start date'],
])('%j is refused', async ([rows, column, message]) => {
  const { problems } = await preview(`Code,Name,Mail,Role,Manager,Status,Start,Last day\n${rows}`);
  const row = rows.split('\n').length + 1;
  expect(problems).toEqual([{ row, column, message: expect.stringContaining(message) }]);
});

test('a manager who has left is not taken for their namesake', async () => {
  const { counts } = await preview('Code,Name,Manager\nAO-123456,,Jo\n9,Jo,');
  expect(counts).toEqual({ created: 1, changed: 0, unchanged: 1, refused: 0 });
});

test('the last admin may step down in the file that names the next', async () => {
  expect((await preview('Code,Role\n001,Employee\n002,HR admin')).counts.changed).toBe(2);
});

test('exactly those who are above themselves are in a cycle, and managers rank first', () => {
  fc.assert(
    fc.property(fc.array(fc.option(fc.nat(7)), { minLength: 8, maxLength: 8 }), (managers) => {
      const people = managers.map((at, id) => ({
        id: `${id}`,
        managerId: at === null ? null : `${at}`,
      }));
      const { depths, inCycles } = rankByManagers(people);
      for (const { id, managerId } of people) {
        const above = [managerId];
        while (above.length < 9) above.push(people[above.at(-1)]?.managerId);
        expect(inCycles.has(id)).toBe(above.includes(id));
        if (managerId && inCycles.size === 0)
          expect(depths.get(id)).toBe(depths.get(managerId) + 1);
      }
    }),
    { seed: 3 },
  );
});
