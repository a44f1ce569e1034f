import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/features/shell';
import { useIsWide } from '@/ui/use-is-wide';

import { useTabs } from './tabs';

export function TabsLayout() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={() => <PhoneTabBar />} />;
}

function PhoneTabBar() {
  const tabs = useTabs();
  return useIsWide() ? null : <TabBar items={tabs} />;
}
