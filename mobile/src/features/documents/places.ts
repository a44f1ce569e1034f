import FileText from 'lucide-react-native/icons/file-text';

import type { Place } from '@/features/shell';
import { t } from '@/text';

export function useDocumentPlaces(): Place[] {
  return [
    {
      section: 'company',
      href: '/documents',
      label: t('documents.title'),
      icon: FileText,
      inRail: true,
    },
  ];
}
