import { formatDate, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { dotted } from '@/text/dotted';
import { YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

export function DayHeading({ date }: { date: string }) {
  const { today } = useCompanyTime();
  return (
    <YStack paddingHorizontal="$lg" paddingTop="$md" paddingBottom="$xs">
      <Text role="heading" aria-level={2} variant="detail" tone="secondary">
        {dotted(date === today && t('common.today'), formatDate(date, 'long'))}
      </Text>
    </YStack>
  );
}
