import { styled, Text as BaseText } from '@tamagui/core';
import { mapValues } from 'es-toolkit';
import type { TextProps } from 'react-native';

import { flatten } from './theme/flatten';
import { typeScale } from './theme/metrics';
import { textSize } from './theme/text-size';

const sizes = mapValues(
  typeScale,
  (_, variant) =>
    (_value: unknown, { props }: { props: Pick<TextProps, 'maxFontSizeMultiplier'> }) =>
      textSize(variant, props.maxFontSizeMultiplier ?? undefined),
);

const StyledText = styled(BaseText, {
  fontFamily: '$body',
  color: '$text',

  variants: {
    variant: sizes,
    tone: {
      neutral: { color: '$text' },
      secondary: { color: '$secondary' },
      brand: { color: '$brand' },
      danger: { color: '$danger' },
      warning: { color: '$warning' },
      info: { color: '$info' },
      link: { color: '$link' },
    },
    weight: {
      medium: { fontWeight: '500' },
      bold: { fontWeight: '600' },
    },
  } as const,

  defaultVariants: { variant: 'body' },
});

export const Text = flatten(StyledText);
