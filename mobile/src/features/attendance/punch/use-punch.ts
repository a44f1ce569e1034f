import type { AttendanceRecord } from '@allone/domain/attendance';
import { router } from 'expo-router';

import { isTemporary, type ApiError } from '@/platform/api';
import { haptics } from '@/platform/device/haptics';
import { readWifi } from '@/platform/device/wifi';
import { patchCached, useApiMutation, useOneAtATime } from '@/platform/query';
import { serverNow, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { toast } from '@/ui/overlay/toast';

import { rememberMissed } from './missed-punch';
import type { Whereabouts } from './use-whereabouts';

export type Direction = 'in' | 'out';

/** Sends a check-in or a check-out. It is never queued: with no connection it fails at once. */
export function usePunch(
  direction: Direction,
  { position, mock, eligibility }: Whereabouts,
  open: AttendanceRecord | null,
) {
  const { time, dateOf } = useCompanyTime();

  const punch = useApiMutation(`POST /attendance/check-${direction}`, {
    stale: ['/attendance'],
    inputDrifts: true,
    onSuccess: (record) => {
      const at = time(record.checkOutAt ?? record.checkInAt);
      // A record names how it began, so a check-out's method is the one that this screen found.
      const method =
        direction === 'out' && eligibility.allowed ? eligibility.method : record.method;
      haptics.success();
      toast.success(
        t(`attendance.${direction}.done`, { time: at, method: t(`attendance.methods.${method}`) }),
      );
      showOnHome(record);
      router.dismissTo('/');
    },
    onError: haptics.failure,
  });

  const send = useOneAtATime(async () => {
    const at = serverNow();
    const { name: wifiName, bssid } = await readWifi();
    const { lat = null, lng = null, accuracyM = null } = position.fix ?? {};
    const body = { lat, lng, accuracyM, wifiName, bssid, siteId: eligibility.site?.id, mock };
    // The failure is shown from the mutation's state.
    await punch.mutateAsync({ body }).catch((error: unknown) => {
      if (!isTemporary(error)) return;
      const own = direction === 'out' && open && { date: open.date, recordId: open.id };
      rememberMissed({ direction, at, date: dateOf(at), ...own });
    });
  });

  return {
    send,
    busy: punch.isPending || punch.isSuccess,
    failure: punch.error && explain(punch.error, direction),
  };
}

/** Until the status is fetched again, which is at once. */
function showOnHome(record: AttendanceRecord) {
  patchCached('GET /attendance/status', {}, (status) => ({
    ...status,
    openRecord: record.checkOutAt ? null : record,
    closesAt: null,
    replaceableFrom: null,
    records: [...status.records.filter(({ id }) => id !== record.id), record],
  }));
}

function explain({ kind, message }: ApiError, direction: Direction) {
  if (kind === 'offline') return t(`attendance.${direction}.offline`);
  return kind === 'timeout' ? t(`attendance.${direction}.unconfirmed`) : message;
}
