import { can, type Role } from '../permissions';
import type { TaskAction } from './status';

/** How somebody stands to a task. */
export interface TaskRelation {
  role: Role;
  isCreator: boolean;
  isAssignee: boolean;
  /** Above the assignee or the creator, at any depth. */
  isAbove: boolean;
  /** The assignee's or the creator's account is disabled. */
  ofLeaver: boolean;
}

/** What they may do while it is open, or null if they may not even see it. */
export function taskActionsOf(relation: TaskRelation): TaskAction[] | null {
  const { isCreator, isAssignee } = relation;
  const leads = relation.isAbove && can(relation, 'leadTeam');
  const works = isCreator || isAssignee || leads;
  if (!works && !can(relation, 'overseeCompany')) return null;

  const manages = isCreator || leads || (relation.ofLeaver && can(relation, 'administer'));
  const actions: TaskAction[] = [];
  if (works) actions.push('work');
  if (manages) actions.push('manage');
  if (manages && (isCreator || !isAssignee)) actions.push('approve');
  return actions;
}

/** Besides themselves, for whom this person may create a task. */
export function assignableBy(person: { role: Role }): 'everyone' | 'team' | 'nobody' {
  if (can(person, 'overseeCompany')) return 'everyone';
  return can(person, 'leadTeam') ? 'team' : 'nobody';
}

/** Whether they may nudge the assignee once the task is overdue. */
export function mayRemind(
  person: { id: string; role: Role },
  { assigneeId, actions }: { assigneeId: string; actions: TaskAction[] },
) {
  return person.id !== assigneeId && (actions.includes('manage') || can(person, 'overseeCompany'));
}
