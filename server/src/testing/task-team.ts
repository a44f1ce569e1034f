import type { Sent } from '@allone/domain/contract';
import type { Role } from '@allone/domain/permissions';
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

/** A creator and an assignee in separate lines, and by name everyone else who may stand to them. */
export async function taskRelations(company: TestCompany) {
  const hire = (role: Role, manager?: TestPerson) => company.hire({ role, managerId: manager?.id });
  const director = await hire('leadership');
  const admin = await hire('hr_admin', director);
  const lead = await hire('manager', admin);
  const senior = await hire('employee', lead);
  const creatorsManager = await hire('manager');
  return {
    assignee: await hire('employee', senior),
    creator: await hire('leadership', creatorsManager),
    above: {
      'a manager above the assignee': lead,
      'HR above the assignee': admin,
      'leadership above the assignee': director,
      'a manager above the creator': creatorsManager,
    },
    overseers: { 'other HR': company.hr, 'other leadership': await hire('leadership') },
    strangers: {
      'another manager': await hire('manager'),
      'an employee above the assignee': senior,
      'a colleague': await hire('employee', lead),
    },
  };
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
