import { readdirSync } from 'node:fs';
import { sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { RouteName } from '@allone/domain/contract';
import { SAMPLE_CODE, signInsByRole } from '#sample/company';
import { prepareSample } from '#sample/index';
import type { TestServer } from './test-server';

const ROUTES = fileURLToPath(new URL('../../../mobile/src/app/(signed-in)', import.meta.url));

/** For each screen of one record, the list that offers such a record. */
const listsByPath: Record<string, [RouteName, Record<string, string>?]> = {
  '/chat/with': ['GET /users'],
  '/chat': ['GET /conversations'],
  '/documents': ['GET /documents'],
  '/library': ['GET /books'],
  '/people': ['GET /users'],
  '/posts': ['GET /posts'],
  '/shifts/patterns': ['GET /shifts/patterns'],
  '/shifts/slots': ['GET /shifts/slots', { from: '2027-01-13', to: '2027-01-17' }],
  '/shifts/templates': ['GET /shifts/templates'],
  '/sites': ['GET /sites'],
  '/tasks': ['GET /tasks', { view: 'mine', status: 'open' }],
  '/users': ['GET /users'],
};

/** The path of every screen behind sign-in, from the app's route files. */
function screenPaths() {
  const files = readdirSync(ROUTES, { recursive: true, encoding: 'utf8' });
  const screens = files.filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'));
  const paths = screens.map((file) =>
    `/${file.replaceAll(sep, '/')}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, ''),
  );
  return [...new Set(paths.map((path) => path || '/'))].sort();
}

/** Adds the sample company, and gives its sign-ins and an address for each of the app's screens. */
export async function prepareTour(server: TestServer) {
  const password = (await prepareSample(server.app()))?.match(/the password (\w+)/)?.[1] ?? '';
  const as = (login: string) => ({ credentials: { companyCode: SAMPLE_CODE, login, password } });
  const hr = as(signInsByRole['HR admin']);
  const { accessToken, company } = await server
    .client()
    .call('POST /auth/login', { body: hr.credentials });

  async function withRecord(path: string) {
    const [before = '', after] = path.split(/\/\[\w+\]/);
    if (after === undefined) return path;
    const [list, query] = listsByPath[before] ?? [];
    if (!list) throw new Error(`Say in sample-tour.ts where ${path} gets a record`);
    const { items } = (await server.client(accessToken).call(list, { query })) as unknown as {
      items: { id: string; lastMessage?: unknown }[];
    };
    // An empty chat would show little.
    const record = items.find(({ lastMessage }) => lastMessage !== null);
    return `${before}/${record?.id}${after}`;
  }

  return {
    companyId: company.id,
    hr,
    employee: as(signInsByRole.Employee),
    manager: as(signInsByRole.Manager),
    director: as(signInsByRole.Leadership),
    paths: await Promise.all(screenPaths().map(withRecord)),
  };
}
