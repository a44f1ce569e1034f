import type { Dashboard } from '@allone/domain/dashboard';

import { Text } from '@/ui/text';

import type { ListName } from '../lists/names';
import type { DashboardView } from '../use-view';

export interface SectionProps {
  figures: Dashboard;
  view: DashboardView;
}

/** Makes a tile or a row open a list, and show that it is open. */
export function opening({ list, openList }: DashboardView, name: ListName) {
  return { selected: list === name, onPress: () => openList(name) };
}

/** Stands in for a chart that has nothing to show yet. */
export function HintText({ children }: { children: string }) {
  return (
    <Text variant="detail" tone="secondary" textAlign="center" paddingVertical="$lg">
      {children}
    </Text>
  );
}
