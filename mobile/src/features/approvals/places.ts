import type { Place } from '@/features/shell';

export function useApprovalPlaces(): Place[] {
  return [];
}
