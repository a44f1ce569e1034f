import { QueryClientProvider } from '@tanstack/react-query';
import { Slot, SplashScreen } from 'expo-router';
import { useEffect } from 'react';

import { UpdateGate } from '@/features/operations';
import { queryClient } from '@/platform/query';
import { useSession } from '@/platform/session';
import { startPlatform } from '@/platform/start';
import { UiProvider } from '@/ui/provider';

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const ready = useSession((session) => session.phase !== 'restoring');

  useEffect(() => {
    void startPlatform().finally(SplashScreen.hideAsync);
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      <UiProvider>
        <UpdateGate>{ready && <Slot />}</UpdateGate>
      </UiProvider>
    </QueryClientProvider>
  );
}
