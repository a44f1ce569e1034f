import type { Place } from '@/features/shell';

export function useDocumentPlaces(): Place[] {
  return [];
}
