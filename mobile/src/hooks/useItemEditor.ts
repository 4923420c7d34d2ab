import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { queryClient } from '../api/cache';
import { errorCode, errorText } from '../api/client';
import { itemQuery, useEditItem } from '../api/item';
import { showToast } from '../components/ui';
import type { Condition, EditCall, Entry, ItemDetail } from '../lib/shared';
import type { ScreenProps } from '../navigation/routes';

type Task =
  | { name: 'edit' }
  | { name: 'move'; entry: Entry }
  | { name: 'condition'; condition: Condition | null }
  | { name: 'invite' }
  | { name: 'delete' };

interface SheetState {
  task: Task;
  /** A refresh in the background never replaces this. Only a conflict does, and it says so. */
  seen: ItemDetail;
  /** A closed sheet keeps its content while it slides away. */
  visible: boolean;
  /** Gives each opening a fresh form. */
  serial: number;
  /** Why the last save failed. */
  failure?: string;
}

export type ItemEditor = ReturnType<typeof useItemEditor>;

/** Which of Item detail's sheets is open, and the one way in which any of its changes is saved. */
export function useItemEditor(
  { route, navigation }: ScreenProps<'ItemDetail'>,
  detail: ItemDetail | undefined,
) {
  const { itemId, originalStart } = route.params;
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const edit = useEditItem(originalStart);
  const amend = (changes: Partial<SheetState>) => setSheet((last) => last && { ...last, ...changes });
  const close = () => amend({ visible: false });

  function open(task: Task) {
    if (detail) setSheet({ task, seen: detail, visible: true, serial: (sheet?.serial ?? 0) + 1 });
  }

  function report(error: unknown) {
    if (sheet?.visible) amend({ failure: errorText(error) });
    else showToast(errorText(error), 'danger');
  }

  async function reloadAfterConflict() {
    try {
      amend({ seen: await queryClient.fetchQuery({ ...itemQuery(itemId, originalStart), staleTime: 0 }) });
      showToast('This was changed elsewhere, so it has been reloaded. Check it and try again.');
    } catch (error) {
      report(error);
    }
  }

  function save(calls: EditCall[], confirmation: string, { thenLeave = false } = {}) {
    const seen = sheet?.visible ? sheet.seen : detail;
    if (!seen || calls.length === 0) return close();
    amend({ failure: undefined });
    edit.mutate(
      { seen, calls },
      {
        onSuccess: (saved) => {
          close();
          showToast(confirmation, 'success');
          void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
          if (thenLeave || !saved.itemId) navigation.goBack();
          else if (saved.itemId !== itemId) navigation.setParams({ itemId: saved.itemId });
        },
        onError: (error) => {
          void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
          if (errorCode(error) === 'conflict') void reloadAfterConflict();
          else report(error);
        },
      },
    );
  }

  return {
    sheet,
    saving: edit.isPending,
    open,
    close,
    save,
  };
}
