import type { RouteName, Sent } from '@allone/domain/contract';
import type { TestRequest } from './api-client';
import { imageFile, upload } from './files';
import { addOffice } from './places';
import { prepareTour } from './sample-tour';
import type { TestCompany, TestPerson } from './test-company';
import { startTestServer, type TestServer } from './test-server';

// Test servers in a process of their own, for the phone's tests: Jest cannot load the server.

let server: TestServer | undefined;
let company: TestCompany;
const people = new Map<string, TestPerson>();

const commands = {
  async start({ sample = false } = {}) {
    server = await startTestServer();
    // The sample company is made only in an empty store, so it comes first.
    const tour = sample ? await prepareTour(server) : null;
    company = await server.createCompany();
    const { id, credentials } = company.hr;
    people.set(id, company.hr);
    return { url: server.url, tour, hr: { id, credentials } };
  },
  async close() {
    await server?.close();
    server = undefined;
  },
  setClock: (time: string) => server?.clock.set(time),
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
process.on('disconnect', () => void commands.close().then(() => process.exit()));
