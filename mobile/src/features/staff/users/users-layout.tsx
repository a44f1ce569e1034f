import { Stack } from 'expo-router';

import { Requires } from '@/features/accounts';
import { sceneLayout } from '@/ui/scenes';

export function UsersLayout() {
  return (
    <Requires ability="administer">
      <Stack layout={sceneLayout} screenOptions={{ headerShown: false }} />
    </Requires>
  );
}
