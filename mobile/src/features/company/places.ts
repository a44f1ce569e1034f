import type { Place } from '@/features/shell';

export function useCompanyPlaces(): Place[] {
  return [];
}
