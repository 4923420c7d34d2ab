import { queryOptions, useMutation } from '@tanstack/react-query';
import { versionsIn } from '../lib/item/calls';
import type { EditCall, Instant, ItemDetail } from '../lib/shared';
import { queryClient, refreshAll } from './cache';
import { callSchedule } from './client';

export const itemQuery = (itemId: string, originalStart?: Instant) =>
  queryOptions({
    queryKey: ['item', itemId, originalStart ?? null],
    queryFn: () => callSchedule({ op: 'detail', itemId, originalStart }),
  });

/** The present state of the same item and occurrence. */
export const reloadItem = ({ item, selected }: ItemDetail) =>
  queryClient.fetchQuery({ ...itemQuery(item.id, selected?.originalStart), staleTime: 0 });

interface Edit {
  /** The item as it stood when the user began the edit. The server refuses the edit if it has changed since. */
  seen: ItemDetail;
  calls: EditCall[];
}

/** Stays pending until the changed item has loaded, so that the next edit starts from its new version. */
export const useEditItem = (originalStart?: Instant) =>
  useMutation({
    mutationFn: ({ seen, calls }: Edit) => callSchedule({ op: 'edit', calls, versions: versionsIn(seen) }),
    onSuccess: async ({ itemId }) => {
      void refreshAll();
      if (itemId) await queryClient.prefetchQuery(itemQuery(itemId, originalStart));
    },
    // The item may have changed or gone, or only the reply may have been lost.
    onError: () => void refreshAll(),
  });
