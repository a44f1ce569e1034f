import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { t } from '@/text';

import { EmptyState } from './empty-state';
import { ErrorState } from './error-state';
import { LoadingState } from './loading-state';

type Request = Pick<UseQueryResult, 'error' | 'fetchStatus'> & { refetch: () => unknown };

interface LoadedProps<Data> {
  query: Request & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** Old data beats a spinner or an error, so those show only when there is nothing else. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  return query.data === undefined ? <NotLoaded query={query} /> : children(query.data);
}

/** Why a query has no data: it is offline, has failed or is still loading. */
export function NotLoaded({ query }: { query: Request }) {
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState message={query.error.message} onRetry={() => query.refetch()} />;
  }
  return <LoadingState />;
}
