import type { ErrorBoundaryProps } from 'expo-router';
import { use } from 'react';

import { t } from '@/text';

import { ErrorState } from './error-state';
import { YStack } from './stack';
import { ThemeRoot } from './theme/theme-root';
import { PaletteContext } from './theme/use-colors';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const content = (
    <YStack flex={1} backgroundColor="$page">
      <ErrorState
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        onRetry={() => void retry()}
      />
    </YStack>
  );
  // The root layout's boundary replaces that layout, and the theme that it provided.
  return use(PaletteContext) ? content : <ThemeRoot>{content}</ThemeRoot>;
}
