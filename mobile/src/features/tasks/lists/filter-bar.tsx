import { taskPriorities, taskStatuses } from '@allone/domain/tasks';
import { pick } from 'es-toolkit';

import { PersonChip } from '@/features/staff';
import { useCan } from '@/platform/session';
import { t } from '@/text';
import { Chip, ChipBar } from '@/ui/chip';
import { ChoiceChip } from '@/ui/choice-chip';

import { useView } from './view-store';

export function FilterBar() {
  const { view, status, priority, assignee, overdue } = useView();
  const leadsTeam = useCan('leadTeam');

  return (
    <ChipBar>
      <Chip
        label={t('tasks.overdue')}
        selected={overdue}
        onPress={() => useView.setState({ overdue: overdue ? undefined : true })}
      />
      {view !== 'board' && (
        <ChoiceChip
          title={t('tasks.status')}
          idleLabel={t('tasks.status')}
          allLabel={t('tasks.any')}
          options={(['open', ...taskStatuses] as const).map((value) => ({
            value,
            label: t(`tasks.statuses.${value}`),
          }))}
          value={status}
          onChange={(chosen) => useView.setState({ status: chosen })}
        />
      )}
      <ChoiceChip
        title={t('tasks.priority')}
        idleLabel={t('tasks.priority')}
        allLabel={t('tasks.any')}
        options={taskPriorities.map((value) => ({ value, label: t(`tasks.priorities.${value}`) }))}
        value={priority}
        onChange={(chosen) => useView.setState({ priority: chosen })}
      />
      {view !== 'mine' && (leadsTeam || assignee) && (
        <PersonChip
          label={t('tasks.assignee')}
          person={assignee}
          onChange={(person) =>
            useView.setState({ assignee: person && pick(person, ['id', 'fullName']) })
          }
        />
      )}
    </ChipBar>
  );
}
