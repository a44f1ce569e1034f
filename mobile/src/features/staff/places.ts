import BookUser from 'lucide-react-native/icons/book-user';
import Building2 from 'lucide-react-native/icons/building-2';
import UserCog from 'lucide-react-native/icons/user-cog';

import type { Place } from '@/features/shell';
import { t } from '@/text';

export function useStaffPlaces(): Place[] {
  const admin = { section: 'admin', ability: 'administer' } as const;
  return [
    {
      section: 'company',
      href: '/people',
      label: t('staff.directory.title'),
      icon: BookUser,
      inRail: true,
    },
    { ...admin, href: '/users', label: t('staff.users.title'), icon: UserCog, inRail: true },
    { ...admin, href: '/departments', label: t('staff.departments.title'), icon: Building2 },
  ];
}
