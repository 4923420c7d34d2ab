import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Couldn’t load this"
      hint={error?.message ?? 'Check your connection and try again.'}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
