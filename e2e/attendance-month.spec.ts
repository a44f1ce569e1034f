import { readFile } from 'node:fs/promises';
import readXlsx from 'read-excel-file/node';
import { at, punchClock } from '../server/src/testing/attendance';
import { addHoliday, giveLeave, givePattern, giveShift } from '../server/src/testing/shifts';
import { addOffice, expect, fixAt, OFFICE_WIFI, shot, test } from './support';
import { button, field, press } from './support/controls';

test.use({ serverOptions: { now: '2026-12-31T12:00:00+07:00' } });

const two = (day) => String(day).padStart(2, '0');

/** January 2027, whose first day is a Friday. Friday the 15th is a holiday. */
async function workThroughJanuary({ server, company }) {
  await addOffice(company);
  const manager = await company.hire({ fullName: 'Mai Tran', role: 'manager' });
  const hire = (fullName) => company.hire({ fullName, managerId: manager.id });
  const [olga, nam, pia] = [
    await hire('Olga Office'),
    await hire('Nam Night'),
    await hire('Pia Part-time'),
  ];
  const { checkIn, checkOut, work } = punchClock(server.clock);
  await givePattern(company, olga, '08:00-17:00 12:00-13:00', { from: '2027-01-01' });
  await givePattern(company, nam, '22:00-06:00 02:00-02:30', {
    from: '2027-01-01',
    weekdays: [4, 7],
  });
  await addHoliday(company, '2027-01-15', 'Founding day');
  await giveLeave(company, olga, '2027-01-21', { to: '2027-01-22' });

  for (const day of [1, 4, 5, 6, 7, 8, 11, 12, 13, 14, 18, 19, 20, 25, 26, 27, 28, 29]) {
    await checkIn(olga, `${two(day)} ${day === 5 ? '08:20' : '08:00'}`);
    if (day !== 12) await checkOut(olga, `${two(day)} ${day === 26 ? '18:30' : '17:00'}`);
  }
  // He misses Sunday the 17th, and forgets to check out after the 24th.
  for (const day of [3, 7, 10, 14, 21, 24, 28, 31]) {
    await checkIn(nam, `${two(day)} 21:55`);
    if (day !== 24) await checkOut(nam, day === 31 ? '02-01 06:00' : `${two(day + 1)} 06:00`);
  }
  for (const [day, from, to, left = to] of [
    ['09', '09:00', '13:00'],
    ['09', '17:00', '21:00'],
    ['15', '09:00', '13:00'],
    ['16', '09:00', '13:00'],
    ['16', '17:00', '21:00', '20:30'],
  ]) {
    await giveShift(company, pia, `2027-01-${day}`, `${from}-${to}`);
    if (day !== '15') await work(pia, `${day} ${from}`, `${day} ${left}`);
  }
  await checkIn(pia, '15 09:00', { ...fixAt(8000), wifiName: OFFICE_WIFI });
  await checkOut(pia, '15 13:00');
  server.clock.set(at('02-01 09:00'));
  return { manager, olga };
}

// Worked out from the rules, with no code. Every other column is 0.
const expected = {
  // 21 weekdays less the holiday are 20 shifts of 480. She has leave for 2, and works 18 of 540,
  // less 20 on the 5th and plus 90 on the 26th.
  'Olga Office': {
    'Days present': 18,
    'Scheduled (min)': 9600,
    'Worked (min)': 9790,
    'Payable (min)': 8620,
    'Unpaid break (min)': 1080,
    'Extra approved (min)': 90,
    'Times late': 1,
    'Late (min)': 20,
    'Leave (min)': 960,
    'Paid leave (min)': 960,
  },
  // 9 nights of 450, of which he works 8, each 485 long. The night of the 14th has 6 hours, less
  // its break, on the holiday.
  'Nam Night': {
    'Days present': 8,
    'Scheduled (min)': 4050,
    'Worked (min)': 3880,
    'Payable (min)': 3600,
    'Unpaid break (min)': 240,
    'Extra not approved (min)': 40,
    'Night (min)': 3600,
    'Holiday (min)': 330,
    'Shifts missed': 1,
    'Absent (min)': 450,
  },
  // 5 shifts of 240 on 3 days, one on the holiday and one left half an hour early.
  'Pia Part-time': {
    'Days present': 3,
    'Scheduled (min)': 1200,
    'Worked (min)': 1170,
    'Payable (min)': 1170,
    'Holiday (min)': 240,
    'Times early': 1,
    'Early (min)': 30,
  },
};

test('a month of three kinds of work ends in a locked timesheet and its export', async ({
  server,
  company,
  signIn,
}) => {
  test.slow();
  const { manager, olga } = await workThroughJanuary({ server, company });

  await test.step('the worker asks for her forgotten check-out', async () => {
    const page = await signIn(olga, { path: '/attendance' });
    await press(page, 'Previous');
    await expect(button(page, /^Tue 12 Jan/)).toContainText('Missing check-out');
    await shot(page, 'month-list');
    await press(page, 'Show as a calendar');
    await shot(page, 'month-calendar');
    await press(page, /^Tuesday 12 January, Missing check-out/);
    await press(page, 'Request correction');
    await press(page, 'Add the missing check-out after 08:00');
    await field(page, 'Out at').fill('07:00');
    await page.getByLabel('Reason').fill('I forgot as I left');
    await press(page, 'Send for approval');
    await expect(page.getByText('The check-out must be after the check-in')).toBeVisible();
    await shot(page, 'correction');
    await field(page, 'Out at').fill('17:00');
    await press(page, 'Send for approval');
    await expect(page.getByText('Pending', { exact: true })).toBeVisible();
    await shot(page, 'day-waiting');
  });

  await test.step('her manager approves it, and her extra time', async () => {
    const page = await signIn(manager);
    await shot(page, 'home-team');
    await press(page, 'My team today');
    await press(page, 'Previous');
    await expect(button(page, /Nam Night/)).toContainText('21:55–06:00');
    await shot(page, 'team-day');
    await page.getByRole('tab', { name: 'Team by month' }).click();
    await press(page, 'Previous');
    await expect(button(page, /Nam Night/)).toContainText('1 shift missed');
    await shot(page, 'team-month');
    await press(page, /Olga Office/);
    await expect(button(page, /^Tue 12 Jan/)).toBeVisible();

    await page.goto('/approvals');
    const correction = page.getByRole('group').filter({ hasText: 'I forgot as I left' });
    await expect(correction).toContainText('Out at 17:00');
    await shot(page, 'inbox');
    await press(correction, 'Approve');
    await expect(correction).toBeHidden();
    await page.goto(`/attendance/day?userId=${olga.id}&date=2027-01-12`);
    await expect(page.getByText(/^Approved by Mai Tran/)).toBeVisible();
    await shot(page, 'day-corrected');

    await page.goto(`/attendance/day?userId=${olga.id}&date=2027-01-26`);
    await press(page, 'Approve');
    await expect(page.getByText('Extra, approved')).toBeVisible();
  });

  const page = await signIn(company.hr, { path: '/attendance/timesheet', desktop: true });
  await test.step('HR sees what is unresolved, clears it and locks the month', async () => {
    await press(page, 'Previous');
    await press(page, 'Lock…');
    await expect(page.getByText('2 items are unresolved in January 2027')).toBeVisible();
    await shot(page, 'lock');

    await page.goto('/attendance/exceptions');
    await press(page, 'Select all');
    await shot(page, 'exceptions');
    await press(page, "Check out at the shift's end");
    await press(page, 'Check out');
    await expect(page.getByText('Nam Night')).toBeHidden();
    await page.getByRole('checkbox', { name: /Pia Part-time/ }).click();
    await press(page, 'Clear as it is');
    await press(page, 'Clear');
    await expect(page.getByText('Nothing to look at')).toBeVisible();

    await page.goto('/attendance/timesheet?from=2027-01-01&to=2027-01-31');
    await press(page, 'Lock…');
    await expect(page.getByText('Nothing is unresolved in January 2027.')).toBeVisible();
    await press(page, 'Lock January 2027');
    await press(page, 'Lock');
    await expect(page.getByText(/^January 2027 was locked by Hana Reyes/)).toBeVisible();
    await expect(page.getByRole('row', { name: /Olga Office/ })).toContainText('143:40');
    await shot(page, 'timesheet');
  });

  await test.step('she reads it by department, and for a pay period', async () => {
    const byDepartment = page.getByRole('checkbox', { name: 'By department' });
    await byDepartment.click();
    // 8620 + 3600 + 1170 payable minutes.
    await expect(page.getByRole('row', { name: /223:10/ })).toBeVisible();
    await shot(page, 'timesheet-departments');
    await byDepartment.click();

    const endOn = async (date) => {
      await press(page, 'Pay period');
      await field(page, 'Last day').fill(date);
      await shot(page, 'pay-period');
      await press(page, 'Done');
    };
    await endOn('2027-01-05');
    // The 1st, the 4th, and the 5th less 20 minutes.
    await expect(page.getByRole('row', { name: /Olga Office/ })).toContainText('23:40');
    await endOn('2027-01-31');
    await expect(page.getByRole('row', { name: /Olga Office/ })).toContainText('143:40');
  });

  await press(page, 'Export');
  await press(page, 'Person');
  const download = page.waitForEvent('download');
  await press(page, 'Excel (.xlsx)');
  const [{ data }] = await readXlsx(await readFile(await (await download).path()));
  const [headings, ...rows] = data;
  for (const [name, figures] of Object.entries(expected)) {
    const cells = rows.find((row) => row[1] === name).map((cell, index) => [headings[index], cell]);
    expect(Object.fromEntries(cells.slice(3).filter(([, cell]) => cell !== 0))).toEqual(figures);
  }

  await press(page, 'Lock…');
  await press(page, 'Reopen');
  await field(page, 'Reason').fill('A late timecard');
  await field(page, 'Reason').press('Enter');
  await expect(
    page.getByText(/Reopened by Hana Reyes on 1 Feb 2027: A late timecard/),
  ).toBeVisible();
  await shot(page, 'lock-reopened');
});
