import BookOpen from 'lucide-react-native/icons/book-open';

import type { Place } from '@/features/shell';
import { t } from '@/text';

export function useLibraryPlaces(): Place[] {
  return [{ section: 'company', href: '/library', label: t('library.title'), icon: BookOpen }];
}
