import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { t } from '@/text';

import { Text } from '../text';
import { FieldInput } from './field-input';
import type { FieldProps } from './field-props';
import { FieldRow } from './field-row';
import { parseNumber } from './parse-number';

interface NumberFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  decimal?: boolean;
  signed?: boolean;
  unit?: string;
  placeholder?: string;
}

export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  decimal = false,
  signed,
  unit,
  placeholder,
}: NumberFieldProps<Values, Output>) {
  const {
    field: { value, onChange, onBlur, ref: register },
    fieldState: { error, invalid },
  } = useController({ control, name });

  // What was typed ("1.", "-") stays on show until the form's value is set from elsewhere.
  const [typed, setTyped] = useState('');
  const text = Object.is(parseNumber(typed, decimal), value) ? typed : String(value ?? '');

  const notANumber = t(decimal ? 'common.notANumber' : 'common.notAWholeNumber');
  // The iPhone's number pads have no minus sign.
  const keypad = signed ? 'numbers-and-punctuation' : decimal ? 'decimal-pad' : 'number-pad';

  return (
    <FieldRow
      label={label}
      hint={hint}
      error={error && Number.isNaN(value) ? notANumber : error?.message}
    >
      <FieldInput
        label={label}
        invalid={invalid}
        register={register}
        keyboardType={keypad}
        placeholder={placeholder}
        value={text}
        onBlur={onBlur}
        onChangeText={(next) => {
          setTyped(next);
          onChange(parseNumber(next, decimal));
        }}
      />
      {unit ? (
        <Text tone="secondary" paddingHorizontal="$xs">
          {unit}
        </Text>
      ) : null}
    </FieldRow>
  );
}
