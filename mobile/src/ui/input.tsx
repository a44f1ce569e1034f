import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { systemFont } from './theme/config';
import { space } from './theme/metrics';
import { textSize } from './theme/text-size';
import { useColors } from './theme/use-colors';

/** A bare text input in the theme's type and colours. Its container draws the box. */
export function Input({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.secondary}
      cursorColor={colors.brand}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...props}
      style={[
        {
          flex: 1,
          minWidth: 0,
          paddingHorizontal: 0,
          paddingVertical: space.sm,
          color: colors.text,
          fontFamily: systemFont,
          fontSize: textSize('body').fontSize,
        },
        style,
      ]}
    />
  );
}
