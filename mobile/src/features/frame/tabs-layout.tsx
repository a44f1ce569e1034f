import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/features/shell';
import { sceneLayout } from '@/ui/scenes';
import { YStack } from '@/ui/stack';
import { useIsWide } from '@/ui/use-is-wide';

import { useTabs } from './tabs';

export function TabsLayout() {
  return (
    <YStack flex={1}>
      <Tabs layout={sceneLayout} screenOptions={{ headerShown: false }} tabBar={() => null} />
      <PhoneTabBar />
    </YStack>
  );
}

function PhoneTabBar() {
  const tabs = useTabs();
  return useIsWide() ? null : <TabBar items={tabs} />;
}
