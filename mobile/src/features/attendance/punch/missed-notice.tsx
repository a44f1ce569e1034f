import type { AttendanceStatus } from '@allone/domain/attendance';
import { router } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';

import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { NoticeBar } from '@/ui/notice-bar';
import { TextButton } from '@/ui/text-button';

import { forgetMissed, reconcileMissed, useMissedPunch } from './missed-punch';

/** Offers to turn an attempt that had no signal into a correction. */
export function MissedNotice({
  status,
  dismissible,
}: {
  status: AttendanceStatus;
  dismissible?: boolean;
}) {
  const missed = useMissedPunch();
  const { dateTime } = useCompanyTime();
  useEffect(() => reconcileMissed(status.records), [status.records, missed]);
  if (!missed) return null;

  const { direction, at, date, recordId } = missed;
  const params = { date, recordId, missed: direction, at: String(at) };
  return (
    <>
      <NoticeBar
        tone="warning"
        icon={WifiOff}
        message={t(`attendance.${direction}.missed`, { time: dateTime(at, 'weekday') })}
        action={{
          label: t('attendance.askToCount'),
          onPress: () => router.push({ pathname: '/attendance/correction', params }),
        }}
      />
      {dismissible && <TextButton label={t('attendance.dismissMissed')} onPress={forgetMissed} />}
    </>
  );
}
