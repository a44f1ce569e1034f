import Settings from 'lucide-react-native/icons/settings';

import type { Place } from '@/features/shell';
import { t } from '@/text';

export function useCompanyPlaces(): Place[] {
  return [
    {
      section: 'admin',
      href: '/settings',
      label: t('company.title'),
      icon: Settings,
      ability: 'administer',
    },
  ];
}
