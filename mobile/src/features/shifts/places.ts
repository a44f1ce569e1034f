import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import TreePalm from 'lucide-react-native/icons/tree-palm';

import type { Place } from '@/features/shell';
import { useApiQuery } from '@/platform/query';
import { t } from '@/text';

export function useShiftPlaces(): Place[] {
  const badge = useApiQuery('GET /shifts/covers').data?.items.length;
  const admin = { section: 'admin', ability: 'administer' } as const;
  return [
    {
      section: 'work',
      href: '/shifts',
      label: t('shifts.title'),
      icon: CalendarClock,
      inRail: true,
      badge,
    },
    { section: 'work', href: '/shifts/leave', label: t('shifts.leave.title'), icon: TreePalm },
    {
      section: 'work',
      href: '/shifts/roster',
      label: t('shifts.roster.title'),
      icon: CalendarRange,
      ability: 'leadTeam',
      inRail: true,
    },
    { ...admin, href: '/shifts/templates', label: t('shifts.templates.title'), icon: Clock },
    { ...admin, href: '/shifts/patterns', label: t('shifts.patterns.title'), icon: Repeat },
    { ...admin, href: '/shifts/holidays', label: t('shifts.holidays.title'), icon: CalendarOff },
  ];
}
