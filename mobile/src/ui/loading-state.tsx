import { ActivityIndicator } from 'react-native';

import { t } from '@/text';

import { YStack } from './stack';
import { Text } from './text';
import { useColors } from './theme/use-colors';

export function LoadingState({ label = t('common.loading') }: { label?: string }) {
  const colors = useColors();
  return (
    <YStack flexGrow={1} alignItems="center" justifyContent="center" gap="$sm" padding="$xl">
      <ActivityIndicator color={colors.secondary} aria-hidden />
      <Text role="status" variant="detail" tone="secondary" textAlign="center">
        {label}
      </Text>
    </YStack>
  );
}
