import ChartColumn from 'lucide-react-native/icons/chart-column';

import type { Place } from '@/features/shell';
import { t } from '@/text';

export function useDashboardPlaces(): Place[] {
  return [
    {
      section: 'company',
      href: '/dashboard',
      label: t('dashboard.title'),
      icon: ChartColumn,
      ability: 'overseeCompany',
      inRail: true,
    },
  ];
}
