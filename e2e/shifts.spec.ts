import { addSlot, addTemplate, givePattern, giveShift } from '../server/src/testing/shifts';
import { addOffice, expect, shot, test } from './support';
import { button, field, press } from './support/controls';

const item = (page, text) => page.getByRole('group').filter({ hasText: text });

async function teamOfThree(company) {
  const manager = await company.hire({ role: 'manager', fullName: 'Grace Tan' });
  const hire = (fullName) => company.hire({ fullName, managerId: manager.id });
  return {
    manager,
    anna: await hire('Anna Kowalska'),
    ben: await hire('Ben Carter'),
    chloe: await hire('Chloé Martin'),
  };
}

test('people register, the manager decides in bulk, and a colleague covers', async ({
  company,
  signIn,
}) => {
  const { manager, anna, ben } = await teamOfThree(company);
  const night = await addSlot(company, '2027-01-14', '22:00-06:00', { name: 'Night', capacity: 1 });
  await addSlot(company, '2027-01-15', '05:00-13:00', { name: 'Dawn' });

  const page = await signIn(anna, { path: '/shifts' });
  await button(item(page, '22:00–06:00'), 'Register').click();
  await expect(item(page, '22:00–06:00')).toContainText('Pending');
  await expect(item(page, 'Dawn')).toContainText('Overlaps another shift: Night');
  await expect(button(item(page, 'Dawn'), 'Register')).toBeDisabled();
  await shot(page, 'calendar');
  await ben.call('POST /shifts/slots/:id/register', { params: night });

  const inbox = await signIn(manager, { path: '/approvals' });
  await expect(item(inbox, 'Ben Carter')).toBeVisible();
  await press(inbox, 'Select all');
  await shot(inbox, 'approvals');
  await press(inbox, 'Approve 2');
  await expect(inbox.getByText('Ben Carter: Shift full')).toBeVisible();
  await expect(item(inbox, 'Anna Kowalska')).toHaveCount(0);
  await button(item(inbox, 'Ben Carter'), 'Reject').click();
  await button(inbox.getByRole('alertdialog').or(inbox.getByRole('dialog')), 'Reject').click();
  await expect(inbox.getByText('Nothing is waiting')).toBeVisible();

  await expect(item(page, '22:00–06:00')).toContainText('Approved');
  await press(page, /^Night/);
  await press(page, 'Offer this shift to colleagues');
  await press(page, 'Offer');
  await expect(page.getByText('2 people have yet to answer')).toBeVisible();
  await shot(page, 'slot-offered');

  const colleague = await signIn(ben, { path: '/shifts?view=mine' });
  await expect(colleague.getByText('Anna Kowalska offers this shift')).toBeVisible();
  await shot(colleague, 'invitation');
  await press(colleague, 'Accept');
  await expect(item(colleague, 'Thursday 14 January')).toContainText('22:00–06:00');
  await expect(page.getByText('Covered by a colleague')).toBeVisible();
});

test('leave is requested, approved, shown to the team and withdrawn', async ({
  company,
  signIn,
}) => {
  const { manager, anna } = await teamOfThree(company);
  await givePattern(company, anna);

  const page = await signIn(anna, { path: '/shifts/leave' });
  await press(page, 'Request leave');
  await page.getByLabel('From').fill('2027-01-15');
  await expect(page.getByLabel('Until')).toHaveValue('2027-01-15');
  await page.getByLabel('Until').fill('2027-01-18');
  await expect(page.getByText('This covers 2 working days.')).toBeVisible();
  await page.getByLabel('Reason').fill('A wedding');
  await shot(page, 'leave-form');
  await press(page, 'Request');
  await expect(page.getByText('Pending')).toBeVisible();

  const inbox = await signIn(manager, { path: '/approvals' });
  await button(item(inbox, 'A wedding'), 'Approve').click();
  await expect(page.getByText('Approved', { exact: true })).toBeVisible();
  await shot(page, 'leave');
  await inbox.goto('/shifts/leave/team?date=2027-01-15');
  await expect(inbox.getByText('Anna Kowalska')).toBeVisible();
  await shot(inbox, 'team-leave');

  await press(page, 'Withdraw');
  await button(page, 'Withdraw').last().click();
  await expect(inbox.getByText('Nobody is away on this day')).toBeVisible();
});

test('HR makes a template, publishes it and arranges the roster', async ({ company, signIn }) => {
  const { anna } = await teamOfThree(company);
  await addOffice(company);
  const page = await signIn(company.hr, { path: '/shifts', desktop: true });
  await expect(page.getByText('No shifts published')).toBeVisible();
  await giveShift(company, anna, '2027-01-13', '14:00-20:00', { name: 'Closing', capacity: 2 });

  await page.goto('/shifts/templates');
  await press(page, 'Add template');
  await field(page, 'Name').fill('Opening');
  await page.getByLabel('Break starts').fill('12:00');
  await press(page, 'Save');
  await expect(page.getByText('Say when the break ends')).toBeVisible();
  await page.getByLabel('Break ends').fill('13:00');
  await shot(page, 'template');
  await press(page, 'Save');
  await expect(button(page, /^Opening/)).toBeVisible();

  await page.goto('/shifts/publish');
  await page.getByRole('checkbox', { name: /^Opening/ }).click();
  await page.getByRole('checkbox', { name: 'Sun' }).click();
  await shot(page, 'publish');
  await press(page, 'Publish');
  await expect(page.getByText('6 shifts published')).toBeVisible();

  await page.goto('/shifts/roster');
  await press(page, 'Next');
  await press(page, 'Copy last week');
  await press(page, 'Copy');
  await press(page, 'Anna Kowalska, Wed 20 Jan: 14:00–20:00');
  await press(page, 'Remove or replace');
  await page.getByLabel('Reason').fill('Training');
  await press(page, /^Replace with/);
  await page.getByRole('radio', { name: /Ben Carter/ }).click();
  await press(page, 'Replace');
  await expect(button(page, 'Ben Carter, Wed 20 Jan: 14:00–20:00')).toBeVisible();

  await press(page, 'Chloé Martin, Mon 18 Jan: Day off');
  await press(page, 'Assign');
  await expect(page.getByRole('row', { name: /Chloé Martin/ })).toContainText('8 h');
  await shot(page, 'roster');

  await press(page, 'Closing 1/2');
  await expect(page.getByText('Who is free')).toBeVisible();
  await shot(page, 'slot');
  await press(page, /^Ask \d people for cover/);
  await expect(page.getByText('Waiting for cover')).toBeVisible();
});

test('400 people go on a three-crew rotation for a month', async ({ company, signIn }) => {
  const { hr } = company;
  const factory = await hr.call('POST /departments', { body: { name: 'Factory' } });
  const hire = (number) =>
    hr.call('POST /users', { body: { fullName: `Worker ${number}`, departmentId: factory.id } });
  for (let start = 100; start < 500; start += 50) {
    await Promise.all(Array.from({ length: 50 }, (_, index) => hire(start + index)));
  }
  const shifts = { Morning: '06:00-14:00', Afternoon: '14:00-22:00', Night: '22:00-06:00' };
  for (const [name, hours] of Object.entries(shifts)) await addTemplate(company, hours, { name });

  const page = await signIn(hr, { path: '/shifts/patterns/new', desktop: true });
  await field(page, 'Name').fill('Three crews');
  for (const name of Object.keys(shifts)) await page.getByRole('checkbox', { name }).click();
  await shot(page, 'new-pattern');
  await press(page, 'Save');
  await press(page, 'Assign people');
  await page.getByRole('checkbox', { name: 'Factory' }).click();
  await press(page, 'Assign');
  await expect(page.getByText('Crew 1 · 134 people')).toBeVisible();
  await expect(page.getByText('Crew 3 · 133 people')).toBeVisible();
  await shot(page, 'pattern');

  await press(page, 'See the roster');
  await page.getByRole('checkbox', { name: 'Month' }).click();
  await press(page, 'Next');
  await expect(page.getByRole('row', { name: /Worker 100/ })).toContainText('160 h');
  await expect(button(page, 'Worker 100, Mon 1 Feb: 06:00–14:00')).toBeVisible();
  await expect(button(page, 'Worker 101, Mon 1 Feb: 14:00–22:00')).toBeVisible();
  await expect(button(page, 'Worker 102, Mon 1 Feb: 22:00–06:00')).toBeVisible();
  const farDay = button(page, /^Worker 100, Sat 27 Feb/);
  await expect(farDay).not.toBeAttached();
  await page.getByRole('columnheader', { name: 'Sat 27 Feb' }).scrollIntoViewIfNeeded();
  await expect(farDay).toBeInViewport();
  await expect(page.getByRole('cell', { name: 'Worker 100', exact: true })).toBeInViewport();
  await shot(page, 'roster-month');

  const query = { from: '2027-02-01', to: '2027-02-28', departmentId: factory.id, limit: 200 };
  const first = await hr.call('GET /shifts/roster', { query });
  const second = await hr.call('GET /shifts/roster', {
    query: { ...query, cursor: first.nextCursor },
  });
  expect([...first.items, ...second.items].map(({ minutes }) => minutes)).toEqual(
    Array(400).fill(160 * 60),
  );
});

test('HR adds a holiday, edits a pattern and takes somebody off it', async ({
  company,
  signIn,
}) => {
  const { anna } = await teamOfThree(company);
  const pattern = await givePattern(company, anna);
  const own = await signIn(anna, { path: '/shifts?view=mine' });
  const page = await signIn(company.hr, { path: '/shifts/holidays', desktop: true });

  await button(page, 'Add holiday').first().click();
  await field(page, 'Name').fill('Founding day');
  await page.getByLabel('From').fill('2027-01-13');
  await press(page, 'Save');
  await expect(item(own, 'Wednesday 13 January')).toHaveText(/Founding day$/);

  await page.goto(`/shifts/patterns/${pattern.id}`);
  await press(page, 'Edit');
  await press(page, 'Thu: Shift 08:00');
  await page.getByRole('radio', { name: 'Day off' }).click();
  await press(page, 'Save');
  await expect(item(own, 'Thursday 14 January')).toHaveCount(0);

  await press(page, 'See the roster');
  await press(page, 'Anna Kowalska, Fri 15 Jan: 08:00–17:00');
  await press(page, 'Remove or replace');
  await page.getByLabel('Reason').fill('Training');
  await press(page, 'Remove');
  await expect(item(own, 'Friday 15 January')).toHaveCount(0);
  await press(page, 'Anna Kowalska, Fri 15 Jan: Taken off');
  await press(page, 'Put back');
  await expect(item(own, 'Friday 15 January')).toContainText('08:00–17:00');
});

test('HR resizes and calls off a slot, records leave and ends a pattern', async ({
  company,
  signIn,
}) => {
  const { anna, ben } = await teamOfThree(company);
  const pattern = await givePattern(company, anna);
  const slot = await giveShift(company, [anna, ben], '2027-01-16', '10:00-14:00', { capacity: 2 });
  const own = await signIn(anna, { path: '/shifts?view=mine' });
  const page = await signIn(company.hr, { path: `/shifts/slots/${slot.id}` });
  await expect(item(own, 'Saturday 16 January')).toContainText('10:00–14:00');

  await press(page, /^Capacity/);
  await page.getByRole('textbox', { name: 'Capacity' }).fill('1');
  await press(page, 'Save');
  await expect(page.getByText('2 people are approved. Remove somebody first')).toBeVisible();
  await shot(page, 'capacity');
  await page.getByRole('textbox', { name: 'Capacity' }).fill('3');
  await press(page, 'Save');
  await expect(page.getByText('2 of 3')).toBeVisible();

  await press(page, 'Call off this shift');
  await press(page, 'Call off');
  await expect(page.getByText('No shifts published')).toBeVisible();
  await expect(item(own, 'Saturday 16 January')).toHaveCount(0);

  await page.goto('/shifts/leave/team?date=2027-01-14');
  await press(page, 'Record leave');
  await press(page, /^Person/);
  await page.getByRole('radio', { name: /Anna Kowalska/ }).click();
  await expect(page.getByText('This covers 1 working day.')).toBeVisible();
  await shot(page, 'record-leave');
  await press(page, 'Save');
  await expect(item(own, 'Thursday 14 January')).toContainText('On leave');
  await expect(page.getByText('Approved', { exact: true })).toBeVisible();

  await page.goto(`/shifts/patterns/${pattern.id}`);
  await press(page, 'End this pattern');
  await press(page, 'End');
  await expect(page.getByText('No patterns yet')).toBeVisible();
  await expect(item(own, 'Friday 15 January')).toHaveCount(0);
});
