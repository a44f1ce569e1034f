import { DAY } from '@allone/domain/calendar';
import { countBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { prepareSample } from '#sample/index';
import { backupOf, emptyServer, restoreInto } from '#testing/backups';
import { companyRows } from '#testing/company-rows';

test('sweeps that run at once, as in several processes, do what one would', async () => {
  const source = await emptyServer({ env: { DATABASE_URL: '' } });
  await prepareSample(source.app());
  const [{ id }] = await source.services.companies.all();
  const rowCounts = async (server) =>
    countBy(await companyRows(server, id), (row) => row.split(' ')[0]);
  const file = await backupOf(source);

  async function afterSweeping(atOnce) {
    const server = await emptyServer();
    await restoreInto(server, file);
    for (const days of [1, 8, 40]) {
      server.clock.advance(days * DAY);
      // Twice, since work that goes in steps gets further when several take one.
      for (let round = 0; round < 2; round++) {
        await Promise.all(Array.from({ length: atOnce }, server.sweep));
      }
    }
    expect(server.logLines.filter((line) => line.includes('"level":50'))).toEqual([]);
    return rowCounts(server);
  }

  const alone = await afterSweeping(1);
  expect(alone).not.toEqual(await rowCounts(source));
  expect(await afterSweeping(3)).toEqual(alone);
});
