import { createFont, createTamagui, createTokens } from '@tamagui/core';
import { Platform } from 'react-native';

import { radius, space, typeScale } from './metrics';
import { palettes } from './palette';

export const systemFont = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  default: 'System',
});

export const themeConfig = createTamagui({
  themes: palettes,
  tokens: createTokens({
    space: { ...space, true: space.lg },
    radius,
    size: { true: 0 },
    zIndex: { true: 0 },
  }),
  fonts: { body: createFont({ family: systemFont, size: { true: typeScale.body.fontSize } }) },
  settings: {
    defaultFont: 'body',
    // Lay out as React Native does, so that the browser shows what a phone will.
    styleCompat: 'react-native',
    defaultPosition: 'relative',
    addThemeClassName: 'html',
    disableSSR: true,
  },
});

type ThemeConfig = typeof themeConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into Tamagui's own
  interface TamaguiCustomConfig extends ThemeConfig {}
}
