import type { Sent } from '@allone/domain/contract';
import type { TestCompany, TestPerson } from './test-company';

/** A manager with one report, and short ways to work on the tasks between them. */
export async function taskTeam(company: TestCompany) {
  const manager = await company.hire({ fullName: 'Lina Okafor', role: 'manager' });
  const worker = await company.hire({ fullName: 'Minh Tran', managerId: manager.id });
  const assign = (fields: Partial<Sent<'POST /tasks', 'body'>> = {}) =>
    manager.call('POST /tasks', {
      body: { title: 'Count the stock', assigneeId: worker.id, ...fields },
    });
  return { manager, worker, assign };
}

export function editTask(
  person: TestPerson,
  { id }: { id: string },
  body: Sent<'PATCH /tasks/:id', 'body'>,
) {
  return person.call('PATCH /tasks/:id', { params: { id }, body });
}

const ways = {
  todo: [],
  in_progress: ['in_progress'],
  review: ['in_progress', 'review'],
  done: ['in_progress', 'review', 'done'],
  cancelled: ['cancelled'],
} as const;

/** Takes a new task to that status, a step at a time. */
export async function bringTo(person: TestPerson, task: { id: string }, to: keyof typeof ways) {
  for (const status of ways[to]) await editTask(person, task, { status });
}
