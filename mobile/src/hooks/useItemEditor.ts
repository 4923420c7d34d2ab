import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { errorCode, errorText } from '../api/client';
import { reloadItem, useEditItem } from '../api/item';
import { showToast } from '../components/ui';
import type { Condition, EditCall, Entry, ItemDetail } from '../lib/shared';
import type { ScreenProps } from '../navigation/routes';

type Task =
  | { name: 'edit' | 'invite' | 'delete' | 'leave' }
  | { name: 'move'; entry: Entry }
  | { name: 'condition'; condition: Condition | null };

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
  /** The screen goes only once its sheet has, since iOS can strand a modal whose screen is removed. */
  thenGoBack?: boolean;
}

export type ItemEditor = ReturnType<typeof useItemEditor>;

/** Which of Item detail's sheets is open, and the one way in which any of its changes is saved. */
export function useItemEditor(
  { route, navigation }: ScreenProps<'ItemDetail'>,
  detail: ItemDetail | undefined,
) {
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const edit = useEditItem(route.params.originalStart);
  const amend = (changes: Partial<SheetState>) => setSheet((last) => last && { ...last, ...changes });

  function open(task: Task) {
    if (detail) setSheet({ task, seen: detail, visible: true, serial: (sheet?.serial ?? 0) + 1 });
  }

  /** A save that is under way may yet fail, so its form stays. */
  function close() {
    if (!edit.isPending) amend({ visible: false });
  }

  function afterClosing() {
    if (sheet?.thenGoBack) navigation.goBack();
  }

  function finish(confirmation: string, { thenGoBack = false } = {}) {
    amend({ visible: false, thenGoBack });
    showToast(confirmation, 'success');
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }

  function report(error: unknown) {
    if (sheet?.visible) amend({ failure: errorText(error) });
    else showToast(errorText(error), 'danger');
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
  }

  async function reloadAfterConflict(stale: ItemDetail) {
    amend({ seen: await reloadItem(stale) });
    showToast('This was changed elsewhere, so it has been reloaded. Check it and try again.');
  }

  function save(calls: EditCall[], confirmation: string, options?: { thenGoBack: boolean }) {
    const seen = sheet?.visible ? sheet.seen : detail;
    if (!seen || calls.length === 0) {
      close();
      return showToast('Nothing was changed.');
    }
    amend({ failure: undefined });
    edit.mutate(
      { seen, calls },
      {
        onSuccess: ({ itemId }) => {
          finish(confirmation, options);
          // After a split, a new item carries the change.
          if (itemId && itemId !== seen.item.id) navigation.setParams({ itemId });
        },
        onError: (error) => {
          if (errorCode(error) === 'conflict') reloadAfterConflict(seen).catch(report);
          else report(error);
        },
      },
    );
  }

  return { sheet, saving: edit.isPending, open, close, afterClosing, finish, report, save };
}
