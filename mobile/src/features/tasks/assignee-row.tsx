import type { Person } from '@allone/domain/staff';
import { assignableBy } from '@allone/domain/tasks';
import { useState } from 'react';

import { nameOf, PeopleSheet } from '@/features/staff';
import { useAccount } from '@/platform/session';
import { t } from '@/text';
import { FieldRow } from '@/ui/form/field-row';

interface AssigneeRowProps {
  assignee: Person;
  onChange?: (assignee: Person) => void;
}

/** Offers only the people to whom one may give a task. */
export function AssigneeRow({ assignee, onChange }: AssigneeRowProps) {
  const [open, setOpen] = useState(false);
  const { user } = useAccount();
  const assignable = assignableBy(user);
  const hasChoice = onChange && (assignable !== 'nobody' || assignee.id !== user.id);

  return (
    <>
      <FieldRow
        label={t('tasks.assignee')}
        value={nameOf(assignee)}
        onPress={hasChoice ? () => setOpen(true) : undefined}
      />
      <PeopleSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('tasks.assignee')}
        teamOnly={assignable !== 'everyone'}
        value={assignee.id}
        onSelect={(person) => person.id !== assignee.id && onChange?.(person)}
      />
    </>
  );
}
