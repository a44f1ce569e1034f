import { useAccount } from '@/platform/session';
import { formatDate, useClock, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

export function Greeting() {
  const { user } = useAccount();
  const { today, time } = useCompanyTime();
  const partOfDay = useClock((now) => partOfDayAt(time(now)));

  return (
    <YStack paddingHorizontal="$lg" paddingVertical="$sm" gap={2}>
      <Text variant="title">{t(`home.${partOfDay}`)}</Text>
      <Text variant="detail" tone="secondary">
        {user.fullName} · {formatDate(today, 'long')}
      </Text>
    </YStack>
  );
}

function partOfDayAt(time: string) {
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}
