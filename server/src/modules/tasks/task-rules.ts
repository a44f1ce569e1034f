import { assignableBy, type TaskProblem } from '@allone/domain/tasks';
import { isAbove, requireActiveUser } from '#modules/staff/index';
import { conflict, forbidden, invalid } from '#platform/errors';
import type { Reading } from '#platform/features/index';

export function refuseIf(problem: TaskProblem | null) {
  if (!problem) return;
  if (problem.kind === 'invalid') throw invalid(problem.field, problem.message);
  if (problem.kind === 'forbidden') throw forbidden(problem.message);
  throw conflict(problem.kind, problem.message);
}

export async function checkAssignee({ db, actor }: Reading, assigneeId: string) {
  if (assigneeId === actor.id) return;
  await requireActiveUser(db, assigneeId, 'assigneeId');

  const assignable = assignableBy(actor);
  if (assignable === 'nobody') throw forbidden('You can give tasks only to yourself');
  if (assignable === 'team' && !(await isAbove(db, actor.id, assigneeId))) {
    throw forbidden('You can give tasks only to yourself and your team');
  }
}
