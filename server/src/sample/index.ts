import type { App } from '#app/open-app';
import { randomPassword } from '#platform/auth/passwords';
import { storedSetting } from '#platform/stored-settings';
import { addAttendance } from './attendance';
import { addChat } from './chat';
import { createSampleCompany, SAMPLE_CODE, signInsByRole } from './company';
import { addDocuments } from './documents';
import { addFeed } from './feed';
import { addLibrary } from './library';
import { sampleOf, type Sample } from './sample';
import { addShifts } from './shifts';
import { addSites } from './sites';
import { addTasks } from './tasks';

/** Each runs at every start, and adds only what is missing up to the present moment. */
const parts: ((sample: Sample) => Promise<void>)[] = [
  addSites,
  addShifts,
  addAttendance,
  addChat,
  addTasks,
  addFeed,
  addDocuments,
  addLibrary,
];

/** Creates the sample company on an empty SQLite store, and describes how to sign in to it. */
export async function prepareSample({ database, services }: App) {
  if (database.engine.name !== 'sqlite') return null;
  const companies = await services.companies.all();
  const password = await storedSetting(database, 'sample password', randomPassword());

  const company =
    companies.length === 0
      ? await createSampleCompany(services, password)
      : companies.find(({ code }) => code === SAMPLE_CODE);
  const sample = company && (await sampleOf(services, company));
  if (!sample) return null;
  for (const addPart of parts) await addPart(sample);

  return [
    '',
    `Sample company: sign in with the company code ${SAMPLE_CODE} and the password ${password}`,
    ...Object.entries(signInsByRole).map(([role, login]) => `  ${role.padEnd(12)}${login}`),
  ].join('\n');
}
