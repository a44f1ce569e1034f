import { taskPriorities, taskStatuses } from '@allone/domain/tasks';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { PeopleSheet } from '@/features/staff';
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
      {view !== 'mine' && (leadsTeam || assignee) && <AssigneeChip />}
    </ChipBar>
  );
}

function AssigneeChip() {
  const { assignee } = useView();
  const [open, setOpen] = useState(false);
  const seesAll = useCan('overseeCompany');

  if (assignee) {
    const clear = () => useView.setState({ assignee: undefined });
    return <Chip selected icon={X} label={assignee.fullName} onPress={clear} />;
  }
  return (
    <>
      <Chip menu label={t('tasks.assignee')} onPress={() => setOpen(true)} />
      <PeopleSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('tasks.assignee')}
        teamOnly={!seesAll}
        onSelect={({ id, fullName }) => useView.setState({ assignee: { id, fullName } })}
      />
    </>
  );
}
