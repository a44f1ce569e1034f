import type { Ability } from '@allone/domain/permissions';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MapPin from 'lucide-react-native/icons/map-pin';

import type { NavItem } from '@/features/shell';
import { useAccount } from '@/platform/session';
import { t } from '@/text';

export const sections = ['work', 'company', 'admin'] as const;

export interface Place extends NavItem {
  section: (typeof sections)[number];
  /** Who sees it. Left out, everyone does. */
  ability?: Ability;
  /** On a wide screen it is in the rail too. */
  inRail?: boolean;
}

/** More's menu, in order, as far as this person may see it. A `badge` comes from a hook. */
export function usePlaces(): Place[] {
  const { abilities } = useAccount();
  // prettier-ignore
  const places: Place[] = [
    { section: 'work', href: '/attendance', label: t('attendance.title'), icon: CalendarCheck, inRail: true },
    { section: 'company', href: '/dashboard', label: t('dashboard.title'), icon: ChartColumn, ability: 'overseeCompany', inRail: true },
    { section: 'admin', href: '/sites', label: t('sites.title'), icon: MapPin, ability: 'administer', inRail: true },
  ];
  return places.filter(({ ability }) => !ability || abilities.includes(ability));
}
