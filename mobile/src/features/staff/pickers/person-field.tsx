import type { User } from '@allone/domain/staff';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { setCached, useApiQuery } from '@/platform/query';
import { t } from '@/text';
import type { FieldProps } from '@/ui/form/field-props';
import { FieldRow } from '@/ui/form/field-row';

import { nameOf } from '../person-row';
import { PeopleSheet, type Candidates } from './people-sheet';

interface PersonFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, Omit<Candidates, 'withLeavers'> {
  clearable?: boolean;
  placeholder?: string;
}

/** Its value is a person's id. */
export function PersonField<Values extends FieldValues, Output>({
  control,
  name,
  clearable,
  teamOnly,
  excludeIds,
  ...row
}: PersonFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const id: string = field.value ?? '';
  const { data: chosen } = useApiQuery('GET /users/:id', { params: { id } }, { enabled: !!id });

  function choose(person: User) {
    // So that the name shows at once, and offline.
    setCached('GET /users/:id', { params: { id: person.id } }, person);
    field.onChange(person.id);
  }

  return (
    <>
      <FieldRow
        {...row}
        error={fieldState.error?.message}
        value={id && (chosen ? nameOf(chosen) : t('common.loading'))}
        onPress={() => setOpen(true)}
        onClear={clearable && id ? () => field.onChange(null) : undefined}
      />
      <PeopleSheet
        open={open}
        onClose={() => setOpen(false)}
        title={row.label}
        teamOnly={teamOnly}
        excludeIds={excludeIds}
        value={id}
        onSelect={choose}
      />
    </>
  );
}
