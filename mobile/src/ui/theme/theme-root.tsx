import { TamaguiProvider } from '@tamagui/core';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { themeConfig } from './config';
import { palettes } from './palette';
import { useScheme } from './preference';
import { PaletteContext } from './use-colors';

export function ThemeRoot({ children }: { children: ReactNode }) {
  const scheme = useScheme();
  const palette = palettes[scheme];
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = { ...base, colors: { ...base.colors, background: palette.page } };

  return (
    <TamaguiProvider config={themeConfig} defaultTheme={scheme}>
      <PaletteContext value={palette}>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </ThemeProvider>
      </PaletteContext>
    </TamaguiProvider>
  );
}
