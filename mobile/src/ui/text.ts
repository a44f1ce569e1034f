import { styled, Text as BaseText } from '@tamagui/core';

import { typeScale } from './theme/metrics';

export const Text = styled(BaseText, {
  fontFamily: '$body',
  color: '$text',

  variants: {
    variant: typeScale,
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
