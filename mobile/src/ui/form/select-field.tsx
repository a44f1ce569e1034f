import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { OptionSheet, type Option } from '../overlay/option-sheet';
import type { FieldProps } from './field-props';
import { FieldRow } from './field-row';

interface SelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option<string | number>[];
  clearable?: boolean;
  placeholder?: string;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  clearable,
  ...row
}: SelectFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === field.value);

  return (
    <>
      <FieldRow
        {...row}
        error={fieldState.error?.message}
        value={chosen?.label}
        onPress={() => setOpen(true)}
        onClear={clearable && chosen ? () => field.onChange(null) : undefined}
      />
      <OptionSheet
        open={open}
        onClose={() => setOpen(false)}
        title={row.label}
        options={options}
        value={chosen?.value}
        onSelect={field.onChange}
      />
    </>
  );
}
