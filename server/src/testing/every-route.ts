import { createHash } from 'node:crypto';
import { routes, type RouteName } from '@allone/domain/contract';
import type { RouteDefinition } from '@allone/domain/wire';
import type { TestRequest } from './api-client';
import { probes } from './probes/index';
import type { TestServer } from './test-server';

export interface Question {
  name: RouteName;
  token: string;
  request: TestRequest;
}

/**
 * Gives each guarded route a company of its own and calls it there, which leaves rows of every kind.
 * Returns the reads, to be asked again of another server.
 */
export async function useEveryRoute(server: TestServer) {
  const questions: Question[] = [];
  for (const name of Object.keys(routes) as RouteName[]) {
    const probe = probes[name];
    const { access }: RouteDefinition = routes[name];
    if (!probe || access === 'public') continue;
    const company = await server.createCompany();
    const { as: person = company.hr, ...request } = await probe(company);
    if (name.startsWith('GET ')) questions.push({ name, token: person.token(), request });
    else await person.call(name, request);
  }
  return questions;
}

export async function answersTo(questions: Question[], server: TestServer) {
  const answers: Record<string, unknown> = {};
  for (const { name, token, request } of questions) {
    const reply: unknown = await server.client(token).call(name, request);
    // A spreadsheet is a zip, which holds the time when it was made.
    const isZip = Buffer.isBuffer(reply) && reply.subarray(0, 2).toString() === 'PK';
    answers[name] = isZip ? 'a spreadsheet' : reply;
  }
  return answers;
}

/** Every stored file of these companies, with a hash of its bytes. */
export async function storedFiles({ services: { media } }: TestServer, companyIds: string[]) {
  const lines = [];
  for (const companyId of companyIds) {
    for await (const { name } of media.list(companyId)) {
      const hash = createHash('sha256').update((await media.get(companyId, name)) ?? '');
      lines.push(`${companyId}/${name} ${hash.digest('hex')}`);
    }
  }
  return lines.sort();
}
