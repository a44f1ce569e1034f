import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { hasCode } from '@/platform/api';
import { t } from '@/text';

import { EmptyState } from './empty-state';
import { ErrorState } from './error-state';
import { LoadingState } from './loading-state';

type Request = Pick<UseQueryResult, 'error' | 'fetchStatus'> & { refetch: () => unknown };

interface LoadedProps<Data> {
  query: Request & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** A cached copy must not outlive its deletion, or the right to see it. */
export function isGone(query: Pick<Request, 'error'>): boolean {
  return hasCode(query.error, 'not_found');
}

/** Old data beats a spinner or an error, so those show only when there is nothing else. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  if (query.data === undefined || isGone(query)) return <NotLoaded query={query} />;
  return children(query.data);
}

/** Why a query has no data: it is gone, is offline, has failed or is still loading. */
export function NotLoaded({ query }: { query: Request }) {
  if (isGone(query)) {
    return (
      <EmptyState icon={SearchX} title={t('common.goneTitle')} message={t('common.goneMessage')} />
    );
  }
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
