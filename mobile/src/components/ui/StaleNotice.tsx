import type { UseQueryResult } from '@tanstack/react-query';
import { Notice } from './Notice';

/** Says so when what is on show is a saved copy whose refresh failed. */
export function StaleNotice({ query }: { query: UseQueryResult }) {
  if (!query.isRefetchError) return null;
  return (
    <Notice
      icon="cloud-offline-outline"
      text="Couldn’t refresh. This is a saved copy."
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}
