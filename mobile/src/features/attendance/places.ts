import CalendarCheck from 'lucide-react-native/icons/calendar-check';

import type { Place } from '@/features/shell';
import { t } from '@/text';

export function useAttendancePlaces(): Place[] {
  return [
    {
      section: 'work',
      href: '/attendance',
      label: t('attendance.title'),
      icon: CalendarCheck,
      inRail: true,
    },
  ];
}
