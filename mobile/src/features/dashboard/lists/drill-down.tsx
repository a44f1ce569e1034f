import { peopleFigures, type Dashboard } from '@allone/domain/dashboard';
import { taskStatuses } from '@allone/domain/tasks';
import type { ReactElement } from 'react';

import { t } from '@/text';

import { nightFigures, type ListName } from './names';
import { PeopleList } from './people-list';
import { RequestList } from './request-list';
import { SignatureList } from './signature-list';
import { SlotList } from './slot-list';
import { TaskList } from './task-list';

interface DrillDown {
  title: string;
  /** The figure that it explains. */
  count: number;
  list: ReactElement;
}

export function drillDownOf(name: ListName, figures: Dashboard): DrillDown {
  const { filter, attendance, tasks, shifts } = figures;

  const figure = peopleFigures.find((one) => one === name);
  if (figure) {
    const count = attendance[figure];
    const list = <PeopleList {...{ filter, figure, count }} />;
    return { title: t(`dashboard.people.${figure}`), count, list };
  }

  const ofNight = nightFigures.find((one) => `night-${one}` === name);
  if (ofNight) {
    const count = attendance.lastNight[ofNight];
    const title = t('dashboard.lastNightFigure', { figure: t(`dashboard.people.${ofNight}`) });
    return { title, count, list: <PeopleList lastNight figure={ofNight} {...{ filter, count }} /> };
  }

  const { departmentId } = filter;
  const status = taskStatuses.find((one) => one === name);
  if (status) {
    const list = <TaskList query={{ status, departmentId, closedSince: tasks.closedSince }} />;
    return { title: t(`tasks.statuses.${status}`), count: tasks.byStatus[status], list };
  }

  switch (name) {
    case 'overdue': {
      const list = <TaskList query={{ overdue: true, departmentId }} />;
      return { title: t('dashboard.overdue'), count: tasks.overdue, list };
    }
    case 'signatures': {
      const list = <SignatureList filter={filter} />;
      return { title: t('dashboard.signatures'), count: figures.signatures.pending, list };
    }
    case 'slots':
      return {
        title: t('dashboard.slotsOfWeek'),
        count: shifts.slots,
        list: <SlotList filter={filter} />,
      };
    case 'short':
      return {
        title: t('dashboard.short'),
        count: shifts.short,
        list: <SlotList short filter={filter} />,
      };
    default:
      return {
        title: t('dashboard.requests'),
        count: figures.waitingForHr.requests,
        list: <RequestList />,
      };
  }
}
