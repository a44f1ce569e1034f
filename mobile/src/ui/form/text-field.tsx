import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { t } from '@/text';

import { IconButton } from '../icon-button';
import { ClearTextButton } from './clear-text-button';
import { FieldInput } from './field-input';
import type { FieldProps } from './field-props';
import { FieldRow } from './field-row';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

const kinds = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { ...verbatim, autoCapitalize: 'characters' },
  username: { ...verbatim, autoComplete: 'username', inputMode: 'email' },
  email: { ...verbatim, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...verbatim, inputMode: 'url' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Pick<TextInputProps, 'multiline' | 'placeholder' | 'maxLength' | 'autoFocus'> {
  /** Chooses the keypad, capitals and autofill. */
  kind?: keyof typeof kinds;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  kind = 'text',
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { value, onChange, onBlur, ref: register },
    fieldState: { error, invalid },
  } = useController({ control, name });
  const [revealed, setRevealed] = useState(false);
  const [focused, setFocused] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  const clearable = focused && !secret && !inputProps.multiline && Boolean(value);

  const eye = secret && (
    <IconButton
      icon={revealed ? EyeOff : Eye}
      size={20}
      color="secondary"
      label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => setRevealed(!revealed)}
    />
  );

  return (
    <FieldRow
      label={label}
      hint={hint}
      error={error?.message}
      stacked={inputProps.multiline}
      trailing={clearable ? <ClearTextButton onPress={() => onChange('')} /> : eye}
    >
      <FieldInput
        {...kinds[kind]}
        {...inputProps}
        label={label}
        invalid={invalid}
        register={register}
        secureTextEntry={secret && !revealed}
        value={value ?? ''}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur();
        }}
      />
    </FieldRow>
  );
}
