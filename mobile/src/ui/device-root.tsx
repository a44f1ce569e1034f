import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useThemePreference } from './theme/preference';
import { useColors } from './theme/use-colors';

export function DeviceRoot({ children }: { children: ReactNode }) {
  const { preference } = useThemePreference();
  const { page } = useColors();

  // The keyboard, the date picker and the window behind the app follow the chosen theme too.
  useEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);
  useEffect(() => {
    void setBackgroundColorAsync(page);
  }, [page]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
