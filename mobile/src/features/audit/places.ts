import ScrollText from 'lucide-react-native/icons/scroll-text';

import type { Place } from '@/features/shell';
import { t } from '@/text';

export function useAuditPlaces(): Place[] {
  return [
    {
      section: 'admin',
      href: '/audit',
      label: t('audit.title'),
      icon: ScrollText,
      ability: 'overseeCompany',
    },
  ];
}
