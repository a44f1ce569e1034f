import { expect, test } from 'vitest';
import { setUp } from '#testing/vitest';
import { prepare } from './prepare';

const names = prepare((db, { wanted, unwanted }) =>
  db
    .selectFrom('departments')
    .select('name')
    .where('name', 'in', wanted)
    .where('name', 'not in', unwanted)
    .orderBy('name'),
);

test('a prepared query takes lists of any length, in any order', async () => {
  const { company } = await setUp();
  await company.hr.call('POST /departments', { body: { name: 'Sales' } });
  const found = async (wanted, unwanted) =>
    (await names(company.db(), { wanted, unwanted })).map(({ name }) => name);

  expect(await found(['Sales'], ['General'])).toEqual(['Sales']);
  expect(await found(['Sales', 'General'], ['None'])).toEqual(['General', 'Sales']);
  expect(await found(['Sales'], ['General', 'Sales'])).toEqual([]);
  expect(await found(['Sales'], ['Sales'])).toEqual([]);
  expect(await found(['General'], [])).toEqual(['General']);
  expect(await found([], ['Sales'])).toEqual([]);
});
