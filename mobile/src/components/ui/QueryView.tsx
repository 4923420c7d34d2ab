import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  query: UseQueryResult<Data>;
  skeletonRows?: number;
  children: (data: Data) => ReactNode;
}

/** Loading, failed or loaded. Saved data stays on show when a refresh fails. */
export function QueryView<Data>({ query, skeletonRows, children }: Props<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError || query.isPaused) {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return <Skeleton rows={skeletonRows} />;
}
