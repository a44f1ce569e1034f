import type { AttendanceRecord } from '@allone/domain/attendance';
import { router } from 'expo-router';

import type { ApiError } from '@/platform/api';
import { haptics } from '@/platform/device/haptics';
import { readWifi } from '@/platform/device/wifi';
import { patchCached, useApiMutation, useOneAtATime } from '@/platform/query';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { toast } from '@/ui/overlay/toast';

import type { Whereabouts } from './use-whereabouts';

export type Direction = 'in' | 'out';

/** Sends a check-in or a check-out. It is never queued: with no connection it fails at once. */
export function usePunch(direction: Direction, { position, mock, eligibility }: Whereabouts) {
  const { time } = useCompanyTime();

  const punch = useApiMutation(`POST /attendance/check-${direction}`, {
    stale: ['/attendance'],
    inputDrifts: true,
    onSuccess: (record) => {
      const at = time(record.checkOutAt ?? record.checkInAt);
      haptics.success();
      toast.success(t(`attendance.${direction}.done`, { time: at, site: record.siteName }));
      showOnHome(record);
      router.dismissTo('/');
    },
    onError: haptics.failure,
  });

  const send = useOneAtATime(async () => {
    const wifi = await readWifi();
    const { lat = null, lng = null, accuracyM = null } = position.fix ?? {};
    const body = { lat, lng, accuracyM, wifiName: wifi.name, siteId: eligibility.site?.id, mock };
    // The failure is shown from the mutation's state.
    await punch.mutateAsync({ body }).catch(() => undefined);
  });

  return {
    send,
    busy: punch.isPending || punch.isSuccess,
    failure: punch.error && explain(punch.error, direction),
  };
}

function showOnHome(record: AttendanceRecord) {
  patchCached('GET /attendance/status', {}, (status) => ({
    ...status,
    openRecord: record.checkOutAt ? null : record,
    records: [...status.records.filter(({ id }) => id !== record.id), record],
  }));
}

function explain({ kind, message }: ApiError, direction: Direction) {
  if (kind === 'offline') return t(`attendance.${direction}.offline`);
  return kind === 'timeout' ? t(`attendance.${direction}.unconfirmed`) : message;
}
