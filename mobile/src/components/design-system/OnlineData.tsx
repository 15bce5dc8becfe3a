import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { describeError } from '#/format/errors';
import { t } from '#/translations';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  /** Shown until the data arrives. The default is skeleton rows. */
  loading?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Loading, failure and Retry around a query. Data that has arrived once stays on show. */
export function OnlineData<Data>({ query, loading = <Skeleton />, children }: Props<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.error || query.isFetching) return loading;
  return <LoadFailure error={query.error} onRetry={query.refetch} />;
}

export function LoadFailure({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  return (
    <EmptyState
      testID="load-failed"
      icon={CloudOff}
      title={t('common.loadFailed')}
      message={describeError(error)}
      action={{ testID: 'load-retry', label: t('common.retry'), onPress: () => void onRetry() }}
    />
  );
}
