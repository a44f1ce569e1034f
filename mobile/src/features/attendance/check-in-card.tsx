import type { AttendanceRecord, AttendanceStatus } from '@allone/domain/attendance';
import { MINUTE } from '@allone/domain/calendar';
import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';

import { useApiQuery } from '@/platform/query';
import { formatDuration, useClock, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { IconTile } from '@/ui/icon';
import { Loaded } from '@/ui/loaded';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

export function CheckInCard() {
  const status = useApiQuery('GET /attendance/status');
  // Fetched ahead, so that the check-in screen opens ready.
  useApiQuery('GET /sites');

  return (
    <Group padded>
      <Loaded query={status}>
        {(today) =>
          today.openRecord ? <AtWork record={today.openRecord} /> : <Away status={today} />
        }
      </Loaded>
    </Group>
  );
}

function AtWork({ record }: { record: AttendanceRecord }) {
  const { time } = useCompanyTime();
  const elapsed = useClock((now) =>
    formatDuration(Math.max(0, now - Date.parse(record.checkInAt)) / MINUTE),
  );

  return (
    <>
      <Summary
        active
        title={t('attendance.checkedIn')}
        detail={t('attendance.since', { time: time(record.checkInAt), site: record.siteName })}
        figure={elapsed}
      />
      <Button
        variant="quiet"
        label={t('attendance.out.action')}
        onPress={() => router.push('/check-out')}
      />
    </>
  );
}

function Away({ status }: { status: AttendanceStatus }) {
  const { today, time } = useCompanyTime();
  // A cached status can be yesterday's.
  const records = status.date === today ? status.records : [];
  const leftAt = records.at(-1)?.checkOutAt;

  return (
    <>
      {leftAt ? (
        <Summary
          title={t('attendance.checkedOut')}
          detail={t('attendance.leftAt', { time: time(leftAt) })}
          figure={formatDuration(sumBy(records, (record) => record.minutesWorked ?? 0))}
        />
      ) : (
        <Summary title={t('attendance.notCheckedIn')} detail={t('attendance.notCheckedInHelp')} />
      )}
      <Button label={t('attendance.in.action')} onPress={() => router.push('/check-in')} />
    </>
  );
}

function Summary(props: { title: string; detail: string; figure?: string; active?: boolean }) {
  return (
    <XStack alignItems="center" gap="$lg" paddingBottom="$xs">
      <IconTile icon={Clock} tone={props.active ? 'brand' : 'neutral'} size={36} />
      <YStack flex={1}>
        <XStack flexWrap="wrap" justifyContent="space-between" columnGap="$md">
          <Text variant="heading">{props.title}</Text>
          <Text variant="heading" weight="medium" tone={props.active ? 'brand' : undefined}>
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
