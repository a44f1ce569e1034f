import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** `Output` is what the form's schema turns `Values` into. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}
