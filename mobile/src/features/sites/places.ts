import MapPin from 'lucide-react-native/icons/map-pin';

import type { Place } from '@/features/shell';
import { t } from '@/text';

export function useSitePlaces(): Place[] {
  return [
    {
      section: 'admin',
      href: '/sites',
      label: t('sites.title'),
      icon: MapPin,
      ability: 'administer',
    },
  ];
}
