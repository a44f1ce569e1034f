import type { Dashboard } from '@allone/domain/dashboard';
import Radio from 'lucide-react-native/icons/radio';

import { formatDate, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { XStack } from '@/ui/stack';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

interface FreshnessProps {
  figures: Dashboard;
  live: boolean;
}

/** The day that the figures are for, and whether they are live or how old they are. */
export function Freshness({ figures: { date, asOf }, live }: FreshnessProps) {
  const { today, dateOf, time, dateTime } = useCompanyTime();
  const when = dateOf(asOf) === today ? time(asOf) : dateTime(asOf, 'short');
  return (
    <XStack alignItems="center" gap="$md" paddingHorizontal="$lg" paddingVertical="$xs">
      <Text variant="heading" flex={1}>
        {formatDate(date, 'long')}
      </Text>
      {live ? (
        <Tag tone="brand" icon={Radio} label={t('dashboard.live')} />
      ) : (
        <Tag tone="warning" label={t('dashboard.asOf', { time: when })} />
      )}
    </XStack>
  );
}
