import { useEffect, useState } from 'react';
import type { RefCallBack } from 'react-hook-form';
import type { TextInput, TextInputProps } from 'react-native';

import { t } from '@/text';

import { Input } from '../input';
import { ROW_HEIGHT } from '../theme/metrics';
import { useReturnKey } from './field-order';

interface FieldInputProps extends TextInputProps {
  label: string;
  invalid: boolean;
  /** Lets the form move the focus to its first invalid field. */
  register: RefCallBack;
}

/** The input inside a text or number field. */
export function FieldInput({
  label,
  invalid,
  register,
  multiline,
  placeholder,
  ...props
}: FieldInputProps) {
  const [input, setInput] = useState<TextInput | null>(null);
  const returnKey = useReturnKey(input);
  useEffect(() => register(input), [register, input]);

  return (
    <Input
      ref={setInput}
      aria-label={label}
      aria-invalid={invalid}
      // The row has no box, so an empty one needs a word to show where to type.
      placeholder={placeholder ?? t('common.typeHere')}
      multiline={multiline}
      style={{ minHeight: multiline ? 2 * ROW_HEIGHT : ROW_HEIGHT }}
      {...(multiline ? {} : returnKey)}
      {...props}
    />
  );
}
