import type { Department } from '@allone/domain/staff';
import { departmentFields } from '@allone/domain/staff/contract';
import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Requires } from '@/features/accounts';
import { checkWith } from '@/platform/check-with';
import { useApiMutation } from '@/platform/query';
import { t } from '@/text';
import { TextField } from '@/ui/form/text-field';
import { Group } from '@/ui/group';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { confirm } from '@/ui/overlay/ask';
import { FormSheet } from '@/ui/overlay/form-sheet';
import { showFailure } from '@/ui/overlay/show-failure';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';

import { useDepartments } from './use-departments';
import { useHeadcounts } from './use-headcounts';

export function DepartmentsScreen() {
  return (
    <Requires ability="administer">
      <Departments />
    </Requires>
  );
}

function Departments() {
  const { query } = useDepartments();
  const headcounts = useHeadcounts();
  const [editing, setEditing] = useState<{ department?: Department }>();
  const add = { label: t('staff.departments.add'), icon: Plus, onPress: () => setEditing({}) };

  return (
    <Screen title={t('staff.departments.title')} back="/more" actions={[add]} scroll={false}>
      <Loaded query={query}>
        {({ items }) => (
          <List
            items={items}
            keyOf={(department) => department.id}
            renderItem={(department) => (
              <Row
                icon={Building2}
                tone="info"
                title={department.name}
                value={headcounts.describe(department.id)}
                onPress={() => setEditing({ department })}
              />
            )}
            onRefresh={query.refetch}
            inset={68}
          />
        )}
      </Loaded>
      {editing && <EditSheet {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

function EditSheet({ department, onClose }: { department?: Department; onClose: () => void }) {
  const form = useForm({
    resolver: checkWith(departmentFields),
    defaultValues: { name: department?.name ?? '' },
  });
  const create = useApiMutation('POST /departments', { stale: ['/departments'] });
  const rename = useApiMutation('PATCH /departments/:id', { stale: ['/departments'] });

  return (
    <FormSheet
      form={form}
      title={department?.name ?? t('staff.departments.add')}
      onClose={onClose}
      save={async (body) => {
        if (department) await rename.mutateAsync({ params: { id: department.id }, body });
        else await create.mutateAsync({ body });
        return t('common.saved');
      }}
    >
      <Group>
        <TextField
          control={form.control}
          name="name"
          label={t('staff.departments.name')}
          autoFocus={!department}
        />
      </Group>
      {department && <MembersOrRemoval department={department} onDone={onClose} />}
    </FormSheet>
  );
}

function MembersOrRemoval({
  department: { id, name },
  onDone,
}: {
  department: Department;
  onDone: () => void;
}) {
  const headcounts = useHeadcounts();
  const remove = useApiMutation('DELETE /departments/:id', {
    stale: ['/departments', '/users'],
    onSuccess: onDone,
    onError: showFailure,
  });

  function showPeople() {
    onDone();
    router.push({ pathname: '/users', params: { departmentId: id } });
  }

  async function askToRemove() {
    const confirmed = await confirm({
      title: t('staff.departments.removeQuestion', { name }),
      message: t('staff.departments.removeHelp'),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (confirmed) remove.mutate({ params: { id } });
  }

  return headcounts.countIn(id) === 0 ? (
    <Group>
      <Row
        danger
        title={t('staff.departments.remove')}
        disabled={remove.isPending}
        onPress={askToRemove}
      />
    </Group>
  ) : (
    <Group footer={t('staff.departments.onlyWhenEmpty')}>
      <Row
        title={t('staff.departments.showPeople')}
        value={headcounts.describe(id)}
        onPress={showPeople}
      />
    </Group>
  );
}
