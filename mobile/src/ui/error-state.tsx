import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { t } from '@/text';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({ title = t('common.loadFailed'), message, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon={CircleAlert}
      title={title}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
