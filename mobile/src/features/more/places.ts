import { useApprovalPlaces } from '@/features/approvals';
import { useAttendancePlaces } from '@/features/attendance';
import { useAuditPlaces } from '@/features/audit';
import { useCompanyPlaces } from '@/features/company';
import { useDashboardPlaces } from '@/features/dashboard';
import { useDocumentPlaces } from '@/features/documents';
import { useLibraryPlaces } from '@/features/library';
import type { Place } from '@/features/shell';
import { useShiftPlaces } from '@/features/shifts';
import { useSitePlaces } from '@/features/sites';
import { useStaffPlaces } from '@/features/staff';
import { useAccount } from '@/platform/session';

/** More's menu, in order, as far as this person may see it. */
export function usePlaces(): Place[] {
  const { abilities } = useAccount();
  const places = [
    ...useDashboardPlaces(),
    ...useAttendancePlaces(),
    ...useShiftPlaces(),
    ...useApprovalPlaces(),
    ...useStaffPlaces(),
    ...useDocumentPlaces(),
    ...useLibraryPlaces(),
    ...useSitePlaces(),
    ...useAuditPlaces(),
    ...useCompanyPlaces(),
  ];
  return places.filter(({ ability }) => !ability || abilities.includes(ability));
}
