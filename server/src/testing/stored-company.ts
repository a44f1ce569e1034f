import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { RouteName } from '@allone/domain/contract';
import { SAMPLE_CODE, signInsByRole } from '#sample/company';
import type { TestRequest } from './api-client';
import type { TestServer } from './test-server';

export const FOLDER = fileURLToPath(new URL('../app/stored-company', import.meta.url));
export const ARCHIVE = join(FOLDER, 'company.tar.gz');
export const ANSWERS = join(FOLDER, 'answers.json');
export const PASSWORD = 'a stored company';

const few = { query: { limit: 2 } };

/** What must read the same after any upgrade, asked by the HR admin. */
const questions: Partial<Record<RouteName, TestRequest>> = {
  'GET /users': few,
  'GET /sites': {},
  'GET /shifts/templates': {},
  'GET /attendance/timesheet': { query: { from: '2027-01-04', to: '2027-01-10', limit: 2 } },
  'GET /tasks': few,
  'GET /conversations': few,
  'GET /posts': few,
  'GET /documents': few,
  'GET /books': few,
};

export async function signInToStored(server: TestServer, login: string) {
  const body = { companyCode: SAMPLE_CODE, login, password: PASSWORD };
  return server.client((await server.client().call('POST /auth/login', { body })).accessToken);
}

export async function whatIsSeen(server: TestServer) {
  const hr = await signInToStored(server, signInsByRole['HR admin']);
  const answers: Record<string, unknown> = {};
  for (const [name, request] of Object.entries(questions)) {
    const reply: unknown = await hr.call(name as RouteName, request);
    answers[name] = (reply as { items: unknown[] }).items;
  }
  return answers;
}
