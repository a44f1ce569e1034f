import { CLOSED_TASK_DAYS } from '@allone/domain/dashboard';
import { taskStatuses, type TaskStatus } from '@allone/domain/tasks';
import { sumBy } from 'es-toolkit';

import { t } from '@/text';
import { Group } from '@/ui/group';
import { Pressable } from '@/ui/pressable';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TOUCH_TARGET } from '@/ui/theme/metrics';
import type { ColorName } from '@/ui/theme/palette';
import { useLargeText } from '@/ui/use-text-scale';

import { RingChart } from '../charts/ring-chart';
import { Swatch } from '../charts/swatch';
import { formatCount } from '../formats';
import { opening, type SectionProps } from './section';

const colors: Record<TaskStatus, ColorName> = {
  todo: 'link',
  in_progress: 'info',
  review: 'warning',
  done: 'brand',
  cancelled: 'disabled',
};

export function Tasks({ figures: { tasks }, view }: SectionProps) {
  const stacked = useLargeText();
  const shares = taskStatuses.map((status) => ({
    status,
    label: t(`tasks.statuses.${status}`),
    color: colors[status],
    value: tasks.byStatus[status],
  }));
  const unit = t('dashboard.taskUnit', { count: sumBy(shares, ({ value }) => value) });

  return (
    <Group
      title={t('dashboard.tasks')}
      footer={t('dashboard.closedNote', { days: CLOSED_TASK_DAYS })}
    >
      <XStack
        flexWrap="wrap"
        justifyContent="center"
        alignItems="center"
        gap="$lg"
        paddingLeft="$lg"
        paddingTop={stacked ? '$lg' : '$xs'}
        paddingBottom="$xs"
      >
        <RingChart shares={shares} unit={unit} />
        <YStack flexGrow={1} flexBasis={stacked ? 280 : 0}>
          {shares.map(({ status, label, color, value }) => (
            <Pressable
              key={status}
              {...opening(view, status)}
              label={`${label}: ${value}`}
              flexDirection="row"
              alignItems="center"
              gap="$sm"
              minHeight={TOUCH_TARGET}
              paddingLeft="$sm"
              paddingRight="$lg"
              backgroundColor={view.list === status ? '$brandSoft' : 'transparent'}
            >
              <Swatch color={color} />
              <Text variant="detail" flex={1}>
                {label}
              </Text>
              <Text weight="medium">{formatCount(value)}</Text>
            </Pressable>
          ))}
        </YStack>
      </XStack>
    </Group>
  );
}
