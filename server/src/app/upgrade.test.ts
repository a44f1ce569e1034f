import { readFile } from 'node:fs/promises';
import { DAY } from '@allone/domain/calendar';
import { routes } from '@allone/domain/contract';
import { expect, test } from 'vitest';
import { storedNames } from '#platform/media/index';
import { signInsByRole } from '#sample/company';
import { emptyServer, restoreInto } from '#testing/backups';
import { ANSWERS, ARCHIVE, signInToStored, whatIsSeen } from '#testing/stored-company';

const plainReads = Object.entries(routes).filter(
  ([name, { query, reply }]) =>
    /^GET [^:]*$/.test(name) && reply !== 'file' && (query?.safeParse({}).success ?? true),
);

test('a company that an earlier version stored opens, and reads as it did then', async () => {
  const server = await emptyServer();
  await restoreInto(server, ARCHIVE);
  // A later version may add fields to a reply.
  expect(await whatIsSeen(server)).toMatchObject(JSON.parse(await readFile(ANSWERS, 'utf8')));

  const [{ id }] = await server.services.companies.all();
  const media = await server.services.readerOf(id).selectFrom('media').selectAll().execute();
  expect(media).not.toEqual([]);
  for (const name of media.flatMap(storedNames)) {
    expect(await server.services.media.get(id, name), name).not.toBeNull();
  }

  server.clock.advance(2 * DAY);
  await server.sweep();
  for (const login of Object.values(signInsByRole)) {
    const person = await signInToStored(server, login);
    for (const [name, { reply }] of plainReads) {
      const response = await person.send(name);
      expect([200, 403], `${name} for ${login}`).toContain(response.status);
      if (response.ok) reply.parse(await response.json());
    }
  }
  expect(server.logLines.filter((line) => line.includes('"level":50'))).toEqual([]);
});
