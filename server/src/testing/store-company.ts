// npm run store-company
import { mkdir, writeFile } from 'node:fs/promises';
import { backUp } from '#platform/backup/back-up';
import { storedSetting } from '#platform/stored-settings';
import { prepareSample } from '#sample/index';
import { ANSWERS, ARCHIVE, FOLDER, PASSWORD, whatIsSeen } from './stored-company';
import { startTestServer } from './test-server';

const server = await startTestServer({ onDisk: true, env: { DATABASE_URL: '' } });
try {
  const { database, services } = server.app();
  await storedSetting(database, 'sample password', PASSWORD);
  await prepareSample(server.app());
  const companyId = (await services.companies.all())[0]?.id;

  await mkdir(FOLDER, { recursive: true });
  const progress = () => () => {};
  await backUp({ database, media: services.media, file: ARCHIVE, companyId, progress });
  await writeFile(ANSWERS, `${JSON.stringify(await whatIsSeen(server), null, 2)}\n`);
  console.log(`Stored the sample company in ${FOLDER}`);
} finally {
  await server.close();
}
