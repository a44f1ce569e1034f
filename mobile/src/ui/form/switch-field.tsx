import { useController, type FieldValues } from 'react-hook-form';

import { SwitchRow } from '../switch-row';
import { FieldNote } from './field-note';
import type { FieldProps } from './field-props';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SwitchRow title={label} subtitle={hint} value={Boolean(field.value)} onChange={field.onChange}>
      <FieldNote error={fieldState.error?.message} />
    </SwitchRow>
  );
}
