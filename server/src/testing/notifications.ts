import type { TestPerson } from './test-company';

/** The kinds of that person's notifications, newest first. */
export async function kindsFor(person: TestPerson) {
  return (await person.call('GET /notifications')).items.map(({ kind }) => kind);
}
