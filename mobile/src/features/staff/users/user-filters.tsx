import { roles, type Role } from '@allone/domain/permissions';
import { useState } from 'react';

import { t } from '@/text';
import { Chip, ChipBar } from '@/ui/chip';
import { FilterChip } from '@/ui/filter-chip';
import { OptionSheet } from '@/ui/overlay/option-sheet';

import { DepartmentSheet } from '../pickers/department-sheet';
import { useDepartments } from '../use-departments';
import type { PeopleFilter } from '../use-people';

const standings = {
  active: { status: 'active' },
  neverSignedIn: { status: 'active', neverSignedIn: true },
  left: { status: 'disabled' },
  everyone: {},
} satisfies Record<string, PeopleFilter>;

type Standing = keyof typeof standings;

export interface UserFilter {
  standing: Standing;
  departmentId?: string;
  role?: Role;
}

export const queryOf = ({ standing, ...rest }: UserFilter) => ({ ...rest, ...standings[standing] });

export const roleOptions = () =>
  roles.map((value) => ({ value, label: t(`accounts.roles.${value}`) }));

export function UserFilters({
  filter,
  onChange,
}: {
  filter: UserFilter;
  onChange: (filter: UserFilter) => void;
}) {
  const [choosing, setChoosing] = useState<keyof UserFilter>();
  const { nameOf } = useDepartments();
  const set = (part: Partial<UserFilter>) => onChange({ ...filter, ...part });
  const sheet = (name: keyof UserFilter) => ({
    open: choosing === name,
    onClose: () => setChoosing(undefined),
  });

  return (
    <>
      <ChipBar>
        <Chip
          menu
          label={t(`staff.users.standings.${filter.standing}`)}
          onPress={() => setChoosing('standing')}
        />
        <FilterChip
          label={t('staff.fields.department')}
          value={nameOf(filter.departmentId)}
          onOpen={() => setChoosing('departmentId')}
          onClear={() => set({ departmentId: undefined })}
        />
        <FilterChip
          label={t('staff.fields.role')}
          value={filter.role && t(`accounts.roles.${filter.role}`)}
          onOpen={() => setChoosing('role')}
          onClear={() => set({ role: undefined })}
        />
      </ChipBar>
      <OptionSheet
        {...sheet('standing')}
        title={t('staff.users.show')}
        options={(Object.keys(standings) as Standing[]).map((value) => ({
          value,
          label: t(`staff.users.standings.${value}`),
        }))}
        value={filter.standing}
        onSelect={(standing) => set({ standing })}
      />
      <DepartmentSheet
        {...sheet('departmentId')}
        onSelect={(departmentId) => set({ departmentId })}
      />
      <OptionSheet
        {...sheet('role')}
        title={t('staff.fields.role')}
        options={roleOptions()}
        value={filter.role}
        onSelect={(role) => set({ role })}
      />
    </>
  );
}
