import { useForm, useWatch } from 'react-hook-form';

import { useApiMutation, useApiQuery, useSubmit } from '@/platform/query';
import { t } from '@/text';
import { FormScreen } from '@/ui/form-screen';
import { Group } from '@/ui/group';
import { NoticeBar } from '@/ui/notice-bar';
import { confirm } from '@/ui/overlay/ask';

import { DepartmentField } from '../pickers/department-field';
import { IssuedSlips } from './issued-slips';

export function SlipsScreen() {
  const form = useForm<{ departmentId: string | null }>({ defaultValues: { departmentId: null } });
  const departmentId = useWatch({ control: form.control, name: 'departmentId' }) ?? undefined;
  const waiting = useApiQuery(
    'GET /users',
    { query: { status: 'active', neverSignedIn: true, departmentId, limit: 1 } },
    { staleTime: 0, persist: false },
  );
  const issue = useApiMutation('POST /users/slips');
  const slips = issue.data?.slips;
  const nobodyWaits = waiting.data?.items.length === 0;

  const { error, ...submit } = useSubmit(form, async () => {
    const confirmed = await confirm({
      title: t('staff.slips.issueQuestion'),
      message: t('staff.slips.issueWarning'),
      confirmLabel: t('staff.slips.issueConfirm'),
      danger: true,
    });
    if (!confirmed) return;
    await issue.mutateAsync({ body: { departmentId } });
    await waiting.refetch();
  });

  if (slips?.length) {
    return <IssuedSlips slips={slips} outcome={t('staff.slips.issued', { count: slips.length })} />;
  }
  return (
    <FormScreen
      title={t('staff.slips.title')}
      back="/users"
      submit={{ ...submit, label: t('staff.slips.issue'), disabled: nobodyWaits }}
      error={error}
    >
      <Group footer={t('staff.slips.issueHelp')}>
        <DepartmentField
          control={form.control}
          name="departmentId"
          label={t('staff.fields.department')}
          placeholder={t('staff.slips.allDepartments')}
          clearable
        />
      </Group>
      {nobodyWaits && <NoticeBar tone="brand" message={t('staff.slips.nobodyWaits')} />}
    </FormScreen>
  );
}
