import type { DashboardFilter } from '@allone/domain/dashboard';
import { router, useLocalSearchParams } from 'expo-router';

import { linkedDate } from '@/platform/time';
import { useIsWide } from '@/ui/use-is-wide';

import { listNames, type ListName } from './lists/names';

export interface DashboardView {
  filter: DashboardFilter;
  setFilter: (changes: DashboardFilter) => void;
  /** The drill-down list that is open. A wide screen always has one. */
  list: ListName | undefined;
  openList: (list: ListName) => void;
}

/** The filter and the open list. They live in the address, so a view can be reloaded or shared. */
export function useView(): DashboardView {
  const params = useLocalSearchParams<DashboardFilter & { list?: string }>();
  const wide = useIsWide();
  const filter = {
    siteId: params.siteId || undefined,
    departmentId: params.departmentId || undefined,
    date: linkedDate(params.date),
  };
  const asked = listNames.find((name) => name === params.list);

  return {
    filter,
    setFilter: (changes) => router.setParams(changes),
    list: asked ?? (wide ? 'absent' : undefined),
    openList(list) {
      if (wide) router.setParams({ list });
      else router.push({ pathname: '/dashboard', params: { ...filter, list } });
    },
  };
}
