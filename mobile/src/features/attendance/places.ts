import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flag from 'lucide-react-native/icons/flag';
import Sheet from 'lucide-react-native/icons/sheet';

import type { Place } from '@/features/shell';
import { useCan } from '@/platform/session';
import { t } from '@/text';

export function useAttendancePlaces(): Place[] {
  const section = useCan('administer') ? 'admin' : 'work';
  return [
    {
      section: 'work',
      href: '/attendance',
      label: t('attendance.title'),
      icon: CalendarCheck,
      inRail: true,
    },
    {
      section,
      href: '/attendance/timesheet',
      label: t('attendance.timesheet.title'),
      icon: Sheet,
      ability: 'leadTeam',
    },
    {
      section: 'admin',
      href: '/attendance/exceptions',
      label: t('attendance.exceptions.title'),
      icon: Flag,
      ability: 'administer',
    },
  ];
}
