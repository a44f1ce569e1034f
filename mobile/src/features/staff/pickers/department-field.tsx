import type { FieldValues } from 'react-hook-form';

import type { FieldProps } from '@/ui/form/field-props';
import { SelectField } from '@/ui/form/select-field';

import { useDepartments } from '../use-departments';

/** Its value is a department's id. */
export function DepartmentField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { clearable?: boolean; placeholder?: string },
) {
  return <SelectField {...props} options={useDepartments().options} />;
}
