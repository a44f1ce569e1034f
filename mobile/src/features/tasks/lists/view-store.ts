import type { Person } from '@allone/domain/staff';
import type { TaskFilter } from '@allone/domain/tasks';
import { router } from 'expo-router';

import { createAccountStore } from '@/platform/session';

export const views = ['mine', 'assigned', 'board', 'calendar'] as const;

export interface ViewState extends Pick<TaskFilter, 'status' | 'priority'> {
  view: (typeof views)[number];
  assignee?: Pick<Person, 'id' | 'fullName'>;
  overdue?: true;
}

export const noFilters = {
  status: undefined,
  priority: undefined,
  assignee: undefined,
  overdue: undefined,
};

/** The view and the filters, which are remembered for each person. */
export const useView = createAccountStore<ViewState>('task-view', { view: 'mine' });

/** Turns from one list to the other, where only that one holds the task. */
export function showListOf(isOwn: boolean) {
  const { view } = useView.getState();
  if (view === 'mine' || view === 'assigned')
    useView.setState({ view: isOwn ? 'mine' : 'assigned' });
}

export function openMyTasks() {
  useView.setState({ ...noFilters, view: 'mine' });
  router.navigate('/tasks');
}

/** A view sets aside the filters that it already decides. */
export function filterOf({ view, status, priority, assignee, overdue }: ViewState): TaskFilter {
  return {
    view: view === 'mine' || view === 'assigned' ? view : undefined,
    status: view === 'board' ? undefined : status,
    assigneeId: view === 'mine' ? undefined : assignee?.id,
    priority,
    overdue,
  };
}
