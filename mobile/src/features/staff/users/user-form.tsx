import type { User } from '@allone/domain/staff';
import { userFields } from '@allone/domain/staff/contract';
import { useForm } from 'react-hook-form';

import { checkWith } from '@/platform/check-with';
import { t } from '@/text';
import { DateField } from '@/ui/form/date-field';
import { SelectField } from '@/ui/form/select-field';
import { SwitchField } from '@/ui/form/switch-field';
import { TextField } from '@/ui/form/text-field';
import { Group } from '@/ui/group';

import { DepartmentField } from '../pickers/department-field';
import { PersonField } from '../pickers/person-field';
import { roleOptions } from './user-filters';

const formFields = userFields.omit({ status: true });

export function useUserForm(user?: User) {
  return useForm({
    resolver: checkWith(formFields),
    // A cached person may be old. Their newer copy fills the fields that have not been touched.
    values: {
      fullName: user?.fullName ?? '',
      employeeCode: user?.employeeCode ?? '',
      email: user?.email ?? '',
      phone: user?.phone ?? '',
      jobTitle: user?.jobTitle ?? '',
      role: user?.role ?? 'employee',
      departmentId: user?.departmentId,
      managerId: user?.managerId ?? null,
      startDate: user?.startDate ?? null,
      lastDay: user?.lastDay ?? null,
      attendanceExempt: user?.attendanceExempt ?? false,
    },
    resetOptions: { keepDirtyValues: true },
  });
}

export function UserFields({
  form: { control },
  user,
}: {
  form: ReturnType<typeof useUserForm>;
  user?: User;
}) {
  const optional = t('staff.user.optional');
  const roles = roleOptions().map((option) => ({
    ...option,
    detail: t(`staff.user.roleHelp.${option.value}`),
  }));

  return (
    <>
      <Group footer={t('staff.user.loginHelp')}>
        <TextField
          control={control}
          name="fullName"
          kind="name"
          label={t('staff.fields.fullName')}
        />
        <TextField
          control={control}
          name="employeeCode"
          kind="code"
          label={t('staff.fields.employeeCode')}
          placeholder={user ? undefined : t('staff.user.generated')}
        />
        <TextField
          control={control}
          name="email"
          kind="email"
          label={t('staff.fields.email')}
          placeholder={optional}
        />
        <TextField
          control={control}
          name="phone"
          kind="phone"
          label={t('staff.fields.phone')}
          placeholder={optional}
        />
      </Group>
      <Group>
        <TextField
          control={control}
          name="jobTitle"
          label={t('staff.fields.jobTitle')}
          placeholder={optional}
        />
        <DepartmentField
          control={control}
          name="departmentId"
          label={t('staff.fields.department')}
          placeholder={optional}
        />
        <PersonField
          control={control}
          name="managerId"
          label={t('staff.fields.manager')}
          placeholder={t('common.none')}
          excludeIds={user && [user.id]}
          clearable
        />
        <SelectField control={control} name="role" label={t('staff.fields.role')} options={roles} />
      </Group>
      <Group footer={t('staff.user.datesHelp')}>
        <DateField
          control={control}
          name="startDate"
          label={t('staff.fields.startDate')}
          clearable
        />
        <DateField control={control} name="lastDay" label={t('staff.fields.lastDay')} clearable />
        <SwitchField
          control={control}
          name="attendanceExempt"
          label={t('staff.fields.attendanceExempt')}
        />
      </Group>
    </>
  );
}
