import type { Place } from '@/features/shell';

export function useAuditPlaces(): Place[] {
  return [];
}
