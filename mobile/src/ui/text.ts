import { styled, Text as BaseText } from '@tamagui/core';
import { mapValues } from 'es-toolkit';
import { Platform, type TextProps } from 'react-native';

import { flatten } from './theme/flatten';
import { typeScale } from './theme/metrics';
import { textSize } from './theme/text-size';

const sizes = mapValues(
  typeScale,
  (_, variant) =>
    (_value: unknown, { props }: { props: Pick<TextProps, 'maxFontSizeMultiplier'> }) =>
      textSize(variant, props.maxFontSizeMultiplier ?? undefined),
);

/** Left to itself, a browser shrinks every text in a row, but never below its longest word. */
const asOnPhones = Platform.select({
  web: { flexShrink: 0, minWidth: 0, maxWidth: '100%' } as const,
});

const StyledText = styled(BaseText, {
  fontFamily: '$body',
  color: '$text',
  ...asOnPhones,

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
