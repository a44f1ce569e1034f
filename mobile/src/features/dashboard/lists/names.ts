import { peopleFigures } from '@allone/domain/dashboard';
import { taskStatuses } from '@allone/domain/tasks';

export const nightFigures = ['present', 'late', 'absent'] as const;

export const listNames = [
  ...peopleFigures,
  ...nightFigures.map((figure) => `night-${figure}` as const),
  ...taskStatuses,
  'overdue',
  'signatures',
  'slots',
  'short',
  'requests',
] as const;

export type ListName = (typeof listNames)[number];
