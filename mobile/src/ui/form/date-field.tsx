import { useController, type FieldValues } from 'react-hook-form';

import type { FieldProps } from './field-props';
import { MomentRow, type MomentRowProps } from './moment-row';

interface MomentFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  clearable?: boolean;
}

/** Its value is a calendar date, as in `2027-01-31`, the same in every time zone. */
export function DateField<Values extends FieldValues, Output>(
  props: MomentFieldProps<Values, Output>,
) {
  return <MomentField {...props} mode="date" />;
}

/** Its value is a time on the clock, as in `08:30`. */
export function TimeField<Values extends FieldValues, Output>(
  props: MomentFieldProps<Values, Output>,
) {
  return <MomentField {...props} mode="time" />;
}

function MomentField<Values extends FieldValues, Output>({
  control,
  name,
  clearable,
  ...row
}: MomentFieldProps<Values, Output> & Pick<MomentRowProps, 'mode'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <MomentRow
      {...row}
      error={fieldState.error?.message}
      value={field.value || null}
      onChange={field.onChange}
      onClear={clearable && field.value ? () => field.onChange(null) : undefined}
    />
  );
}
