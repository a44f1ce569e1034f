import type { Place } from '@/features/shell';

export function useStaffPlaces(): Place[] {
  return [];
}
