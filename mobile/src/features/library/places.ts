import type { Place } from '@/features/shell';

export function useLibraryPlaces(): Place[] {
  return [];
}
