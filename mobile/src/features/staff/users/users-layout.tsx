import { Stack } from 'expo-router';

import { Requires } from '@/features/accounts';

export function UsersLayout() {
  return (
    <Requires ability="administer">
      <Stack screenOptions={{ headerShown: false }} />
    </Requires>
  );
}
