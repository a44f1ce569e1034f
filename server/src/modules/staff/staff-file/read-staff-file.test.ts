import { addDays } from '@allone/domain/calendar';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import { dateReader } from './read-dates';
import { readStaffFile } from './read-staff-file';
import { writeStaffFile } from './write-staff-file';

const read = (content) => readStaffFile(Buffer.from(content));
const valuesIn = async (content) => {
  const { rows } = await read(content);
  expect(rows.map(({ problems }) => problems)).toEqual(rows.map(() => ({})));
  return rows.map(({ values }) => values);
};

const people = [
  {
    employeeCode: '0031',
    fullName: 'Võ Thị Hạnh',
    phone: '0911222333',
    role: 'manager',
    startDate: '2025-10-27',
  },
  {
    employeeCode: '0108',
    fullName: 'Diaz, Rui',
    email: 'rui@acme.example',
    manager: '0031',
    startDate: '2026-02-03',
  },
];

test.for(
  Object.entries({
    'a plain file': `employeeCode,fullName,email,phone,role,manager,startDate
0031,Võ Thị Hạnh,,0911222333,manager,,2025-10-27
0108,"Diaz, Rui",rui@acme.example,,,0031,2026-02-03`,
    "a European Excel's, under a title": `\ufeffsep=;\r\nPeople, "all sites";;\r\n;;\r\nStaff no.;Name;E-mail address;Tel.;Role;Line manager;Hire date;Notes\r
0031;Võ Thị Hạnh;;0911222333;MANAGER;;27.10.2025\r\n;;;;;;;on leave\r\n0108;Diaz, Rui;Rui@Acme.example;;;0031;03.02.2026\r\n`,
    'a typed one, with tabs': `NAME\tID\tMOBILE\tROLE\tEMAIL\tREPORTS TO\tSTART DATE (m/d/y)
 ${'Võ  Thị Hạnh'.normalize('NFD')}\u00a0\t'0031\t0911222333\tManager\t-\tn/a\t10/27/25\n
NAME\tID\tMOBILE\tROLE\tEMAIL\tREPORTS TO\tSTART DATE (m/d/y)
Diaz, Rui\t="0108"\t\t\trui@acme.example\u200b\t0031\t2/3/2026 12:00:00 AM`,
    'names in two columns, and dates in words': `Code|Surname|First name|Mail|Phone|Role|Manager|Joined
0031|Thị Hạnh|Võ||0911222333|manager||Monday, 27th October 2025
0108|Rui|Diaz,|rui@acme.example|||0031|Feb 3, 2026`,
  }),
)('%s reads like any other', async ([, content]) => {
  expect(await valuesIn(content)).toEqual(people);
});

test('a workbook gives what its cells show, from whichever sheet holds the table', async () => {
  const padded = (value, format = '0000') => ({ value, format });
  const date = (text) => ({ value: new Date(text), format: 'dd/mm/yyyy' });
  const data = [
    [],
    [null, 'Code', 'Name', 'E-mail', 'Phone', 'Role', 'Manager', 'Start date', 'Shoe size'],
    [
      null,
      padded(31),
      'Võ Thị Hạnh',
      null,
      padded(911222333, '0000000000'),
      'Manager',
      null,
      date('2025-10-27'),
      38,
    ],
    [null, '0108', 'Diaz, Rui', 'rui@acme.example', null, null, padded(31), 46056],
  ];
  const bytes = await writeXlsx([
    { sheet: 'Cover', data: [['Staff']] },
    { sheet: 'List', data },
  ]).toBuffer();
  expect(await valuesIn(bytes)).toEqual(people);
  expect(await read(bytes)).toMatchObject({
    ignoredColumns: ['Shoe size'],
    rows: [{ number: 3 }, { number: 4 }],
  });
});

test('formats, formulas and merged cells give what they show', async () => {
  const code = (value) => ({ value, format: '"NV-"0000' });
  const files = unzipSync(
    await writeXlsx([
      ['Code', 'Name', 'Phone', 'Department'],
      [
        code(31),
        'Ann',
        { value: 911222333, format: '0000\\ 000\\ 000' },
        { value: 'Sales', rowSpan: 2 },
      ],
      [code(32), 'Bo', { value: 84911222333, format: '+0' }, null],
      [code(12345), 'Cy', null, null],
    ]).toBuffer(),
  );
  const path = 'xl/worksheets/sheet1.xml';
  files[path] = strToU8(strFromU8(files[path]).replace('<v>32</v>', '<f>A2+1</f>$&'));

  expect(await valuesIn(zipSync(files))).toEqual([
    { employeeCode: 'NV-0031', fullName: 'Ann', phone: '0911 222 333', department: 'Sales' },
    { employeeCode: 'NV-0032', fullName: 'Bo', phone: '+84911222333', department: 'Sales' },
    { employeeCode: 'NV-12345', fullName: 'Cy' },
  ]);
});

test('what a spreadsheet has wrongly taken for a date is refused', async () => {
  const date = (text) => ({ value: new Date(text), format: 'mm/dd/yyyy' });
  async function problemsIn(...rows) {
    const file = await read(await writeXlsx([['Code', 'Start date'], ...rows]).toBuffer());
    return file.rows.map(({ problems }) => problems);
  }

  expect(await problemsIn([date('2027-03-01'), null])).toEqual([
    { employeeCode: expect.stringContaining('Format the column as text') },
  ]);
  // An American Excel opened 03/04/2026 and 27/10/2025, and could only convert the first.
  const halfConverted = [
    ['1', date('2026-03-04')],
    ['2', '27/10/2025'],
  ];
  expect(await problemsIn(...halfConverted)).toEqual([
    {},
    { startDate: expect.stringContaining('swapped day and month') },
  ]);
  expect(await problemsIn(...halfConverted, ['3', date('2026-03-20')])).toEqual([{}, {}, {}]);
});

test('a second row of headings is nobody', async () => {
  expect(await valuesIn('Code,Name\nMã NV,Họ tên\n1,Ann\nCODE,NAME')).toEqual([
    { employeeCode: '1', fullName: 'Ann' },
  ]);
});

test('a comma that shifts cells is noticed, also when the last cell is empty', async () => {
  const { rows } = await read('Code,Name,Job title,Department\n1,Ann,Cook,\n2,Lee, Bo,Cook,');
  expect(rows.map(({ problems }) => problems)).toEqual([
    {},
    { row: expect.stringContaining('more cells than headings') },
  ]);
  expect(await valuesIn('Code,Name\n1,Ann,\n2,Bo,')).toHaveLength(2);
});

test("a note in a heading's brackets may say that the column is about somebody else", async () => {
  const file = await read('Employee #,Name (required),Phone (emergency contact)\n1,Ann,0911');
  expect(file.ignoredColumns).toEqual(['Phone (emergency contact)']);
  expect(file.rows[0].values).toEqual({ employeeCode: '1', fullName: 'Ann' });
});

test('a cell that cannot be trusted is named, with its cure', async () => {
  const { rows } = await read(`Code,Name,Phone,Role,Department,Start date\n
1,"Ann\nLee",8.49E+10,HR,#N/A,31/02/2027
Total,2,,,Caf\ufffd
3,Lee, Bo,,,Sales,2027-01-04`);
  expect(rows[0]).toEqual({
    number: 3,
    values: { employeeCode: '1', fullName: 'Ann Lee' },
    problems: {
      phone: expect.stringContaining('Format the column as text'),
      role: expect.stringContaining('Employee, Manager, HR admin, Leadership'),
      department: 'The spreadsheet shows the error #N/A here',
      startDate: expect.stringContaining('is not a date'),
    },
  });
  expect(rows[1]).toMatchObject({
    number: 4,
    problems: { fullName: '"2" is not a name', department: expect.stringContaining('damaged') },
  });
  expect(rows[2].problems.row).toContain('more cells than headings');
});

test('a file that cannot be read says why', async () => {
  const sheet = (name) => ({
    sheet: name,
    data: [
      ['Code', 'Name'],
      ['1', 'Ann'],
    ],
  });
  const examples = [
    ['', 400, 'The file is empty'],
    [Buffer.from('Code,Name\n1,José', 'latin1'), 400, 'CSV UTF-8'],
    [Buffer.from('Code,Name\n1,Ann', 'utf16le'), 400, 'CSV UTF-8'],
    [zipSync({ 'notes.txt': new Uint8Array(3) }), 400, 'not a readable .xlsx'],
    ['1,Ann\n2,Bo', 400, 'No row of headings'],
    ['Name,Department\nAnn,Sales', 400, 'matched by code or e-mail'],
    ['ID,Employee code,Name\n1,7,Ann', 400, '"ID" and "Employee code" mean the same'],
    ['Code,Name\n1,Ann\nName,Code\nBo,B2', 400, 'Row 3 starts another table'],
    ['ID,Name,Surname\n1,Ann,Lee', 400, 'Rename the column "Name"'],
    ['Code,Name\n1,Ann\n2,"Bo\n3,Cy', 400, 'quotation mark in row 3'],
    [await writeXlsx([sheet('2026'), sheet('2027')]).toBuffer(), 400, '"2026" and "2027"'],
    [(await writeStaffFile('template', 'xlsx', [])).bytes, 400, 'nobody below the headings'],
    [`Code,Name\n${'1,Ann\n'.repeat(20_001)}`, 413, 'more than 20,000 rows'],
    [zipSync({ 'xl/workbook.xml': new Uint8Array(11 * 1024 * 1024) }), 413, 'Unpacked'],
  ];
  for (const [content, status, message] of examples) {
    await expect(read(content), message).rejects.toMatchObject({
      status,
      message: expect.stringContaining(message),
    });
  }
});

test('a date is read right or refused, never guessed', () => {
  const dates = fc.array(
    fc.nat(20_000).map((days) => addDays('1990-01-01', days)),
    { minLength: 1, maxLength: 4 },
  );
  const pattern = fc.constantFrom('$3/$2/$1', '$2/$3/$1', '$3.$2.$1', '$1/$2/$3', '$1$2$3');
  fc.assert(
    fc.property(dates, pattern, (meant, spelling) => {
      const written = meant.map((date) => date.replace(/(\d+)-(\d+)-(\d+)/, spelling));
      const orderShows = spelling.startsWith('$1') || meant.some((date) => date.slice(8) > '12');
      const readDate = dateReader(written);
      for (const [index, date] of meant.entries()) {
        const isClear = orderShows || date.slice(5, 7) === date.slice(8);
        expect(readDate(written[index])).toEqual(
          isClear ? { value: date } : { problem: expect.stringContaining(date) },
        );
      }
    }),
    { seed: 3 },
  );
  expect(dateReader(['13/01/2027', '01/13/2027', '03/04/2027'])('03/04/2027')).toHaveProperty(
    'problem',
  );
});

test('exported text that looks like a formula stays text, and reads back as it was', async () => {
  const batches = [[['007', '=SUM(A1)', null, '+84 90', '@home', null, '-x']]];
  const values = {
    employeeCode: '007',
    fullName: '=SUM(A1)',
    phone: '+84 90',
    jobTitle: '@home',
    department: '-x',
  };
  const csv = (await writeStaffFile('staff', 'csv', batches)).bytes;
  expect(csv.toString()).toContain("007,'=SUM(A1),,'+84 90,'@home,,'-x");
  expect(await valuesIn(csv)).toEqual([values]);
  expect(await valuesIn((await writeStaffFile('staff', 'xlsx', batches)).bytes)).toEqual([values]);
});
