import { ActivityIndicator } from 'react-native';

import { t } from '@/text';

import { YStack } from './stack';
import { Text } from './text';
import { useColors } from './theme/use-colors';

interface LoadingStateProps {
  label?: string;
  /** A spinner keeps a browser drawing frames even while it is scrolled out of view. */
  spins?: boolean;
}

export function LoadingState({ label = t('common.loading'), spins = true }: LoadingStateProps) {
  const colors = useColors();
  return (
    <YStack flexGrow={1} alignItems="center" justifyContent="center" gap="$sm" padding="$xl">
      <ActivityIndicator animating={spins} color={colors.secondary} aria-hidden />
      <Text role="status" variant="detail" tone="secondary" textAlign="center">
        {label}
      </Text>
    </YStack>
  );
}
