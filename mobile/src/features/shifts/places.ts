import type { Place } from '@/features/shell';

export function useShiftPlaces(): Place[] {
  return [];
}
