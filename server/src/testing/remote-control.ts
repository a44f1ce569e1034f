import type { RouteName, Sent } from '@allone/domain/contract';
import type { TestRequest } from './api-client';
import { imageFile, upload } from './files';
import { addOffice } from './places';
import { prepareTour } from './sample-tour';
import { startTestServer } from './test-server';

// A test server in a process of its own, for the phone's tests: Jest cannot load the server.

const server = await startTestServer();
// The sample company is made only in an empty store, so it comes first.
const tour = process.argv.includes('--sample') ? await prepareTour(server) : null;
const company = await server.createCompany();
const people = new Map([[company.hr.id, company.hr]]);

const commands = {
  describe: () => ({
    url: server.url,
    tour,
    hr: { id: company.hr.id, credentials: company.hr.credentials },
  }),
  setClock: (time: string) => server.clock.set(time),
  addOffice: (fields?: object) => addOffice(company, fields),
  uploadImage: async (colour: string) => upload(company.hr, await imageFile({ colour })),
  call: (personId: string, name: RouteName, request?: TestRequest) =>
    people.get(personId)?.call(name, request),
  async hire(fields?: Partial<Sent<'POST /users', 'body'>>) {
    const person = await company.hire(fields);
    people.set(person.id, person);
    return { id: person.id, credentials: person.credentials };
  },
};

interface Command {
  number: number;
  name: keyof typeof commands;
  args: unknown[];
}

async function obey({ number, name, args }: Command) {
  try {
    const command = commands[name] as (...args: unknown[]) => unknown;
    process.send?.({ number, result: await command(...args) });
  } catch (error) {
    process.send?.({ number, error: String(error) });
  }
}

process.on('message', (command: Command) => void obey(command));
process.on('disconnect', () => void server.close().then(() => process.exit()));
