import type { AttendanceRecord, AttendanceStatus } from '@allone/domain/attendance';
import { HOUR, MINUTE, SECOND } from '@allone/domain/calendar';
import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect } from 'react';

import { setCached, useApiQuery } from '@/platform/query';
import { formatDuration, useClock, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { IconTile } from '@/ui/icon';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { MissedNotice } from './punch/missed-notice';
import { useOpenRecord } from './punch/use-open-record';

export function CheckInCard({ status: given }: { status: AttendanceStatus }) {
  // The check-in screen shares these two, so it opens ready and its punch shows here at once.
  useApiQuery('GET /sites');
  useEffect(() => setCached('GET /attendance/status', {}, given), [given]);
  const status = useApiQuery('GET /attendance/status', {}, { enabled: false }).data ?? given;
  const { record, mayCheckIn } = useOpenRecord(status);

  return (
    <Group padded>
      {record ? <AtWork record={record} /> : <Away status={status} />}
      {mayCheckIn && (
        <Button label={t('attendance.in.action')} onPress={() => router.push('/check-in')} />
      )}
      {record && (
        <Button
          variant="quiet"
          label={t('attendance.out.action')}
          onPress={() => router.push('/check-out')}
        />
      )}
      <MissedNotice status={status} dismissible />
    </Group>
  );
}

/** `8:05:09`. */
function stopwatch(elapsed: number) {
  const twoDigits = (count: number) => String(Math.floor(count) % 60).padStart(2, '0');
  return `${Math.floor(elapsed / HOUR)}:${twoDigits(elapsed / MINUTE)}:${twoDigits(elapsed / SECOND)}`;
}

function AtWork({ record }: { record: AttendanceRecord }) {
  const { today, time, dateOf, dateTime } = useCompanyTime();
  const { checkInAt, siteName: site } = record;
  const elapsed = useClock((now) => stopwatch(Math.max(0, now - Date.parse(checkInAt))));
  const since = {
    time: dateOf(checkInAt) === today ? time(checkInAt) : dateTime(checkInAt, 'weekday'),
  };

  return (
    <Summary
      active
      title={t('attendance.checkedIn')}
      detail={site ? t('attendance.sinceAt', { ...since, site }) : t('attendance.since', since)}
      figure={elapsed}
    />
  );
}

function Away({ status }: { status: AttendanceStatus }) {
  const { today, time } = useCompanyTime();
  // A cached status can be yesterday's.
  const records = status.date === today ? status.records : [];
  const leftAt = records.at(-1)?.checkOutAt;

  if (!leftAt) {
    return (
      <Summary title={t('attendance.notCheckedIn')} detail={t('attendance.notCheckedInHelp')} />
    );
  }
  return (
    <Summary
      title={t('attendance.checkedOut')}
      detail={t('attendance.leftAt', { time: time(leftAt) })}
      figure={formatDuration(sumBy(records, (record) => record.minutesWorked ?? 0))}
    />
  );
}

function Summary(props: { title: string; detail: string; figure?: string; active?: boolean }) {
  return (
    <XStack alignItems="center" gap="$lg" paddingBottom="$xs">
      <IconTile icon={Clock} tone={props.active ? 'brand' : 'neutral'} size={36} />
      <YStack flex={1}>
        <XStack flexWrap="wrap" justifyContent="space-between" columnGap="$md">
          <Text variant="heading">{props.title}</Text>
          <Text
            variant="heading"
            weight="medium"
            fontVariant={['tabular-nums']}
            tone={props.active ? 'brand' : undefined}
          >
            {props.figure}
          </Text>
        </XStack>
        <Text variant="detail" tone="secondary">
          {props.detail}
        </Text>
      </YStack>
    </XStack>
  );
}
