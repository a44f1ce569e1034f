// Check 4 needs a phone's Wi-Fi name, so it is in the app's own check-in.test.tsx.
import { at } from '../server/src/testing/attendance';
import { giveShift } from '../server/src/testing/shifts';
import { addOffice, expect, fixAt, shot, test } from './support';

test('5. Late check-in', async ({ server, company, signIn }) => {
  await company.hr.call('PATCH /company', { body: { browserCheckIn: true } });
  await addOffice(company);
  const person = await company.hire();
  await giveShift(company, person, '2027-01-12', '08:00-17:00', { name: 'Day' });
  server.clock.set(at('12 08:07'));
  const page = await signIn(person, { position: fixAt(20) });

  await page.getByRole('button', { name: 'Check in' }).click();
  await expect(page.getByText('Counts for Day 08:00 – 17:00')).toBeVisible();
  await shot(page, 'check-in-late');
  await page.getByRole('button', { name: 'Check in' }).click();
  await page.getByRole('button', { name: 'Attendance history' }).click();

  const row = page.getByRole('button', { name: /^Tue 12 Jan/ });
  await expect(row).toContainText('08:07:00 – now');
  await expect(row).toContainText('Late');
  await row.click();
  await expect(page.getByText(/^Late by 7 min/)).toBeVisible();
  expect((await person.call('GET /attendance/records')).items).toMatchObject([{ late: true }]);
});
