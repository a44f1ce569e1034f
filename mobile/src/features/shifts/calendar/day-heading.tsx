import { formatDate, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Text } from '@/ui/text';

import { dotted } from '../wording';

export function DayHeading({ date }: { date: string }) {
  const { today } = useCompanyTime();
  return (
    <Text
      role="heading"
      variant="detail"
      tone="secondary"
      paddingHorizontal="$lg"
      paddingTop="$md"
      paddingBottom="$xs"
    >
      {dotted(date === today && t('common.today'), formatDate(date, 'long'))}
    </Text>
  );
}
