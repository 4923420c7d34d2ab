import { errorText } from '../../api/client';
import { useEditMemory } from '../../api/memory';
import type { OverlayProps } from '../../hooks/useOverlay';
import type { Fact } from '../../lib/shared';
import { Dialog, Notice } from '../ui';

export function ForgetDialog({ subject: fact, ...dialog }: OverlayProps<Fact>) {
  const edit = useEditMemory();
  const onPress = () => edit.mutate({ action: 'forget', factIds: [fact.id] }, { onSuccess: dialog.onClose });
  return (
    <Dialog
      title="Delete this fact?"
      message={`“${fact.text}”`}
      confirm={{ label: 'Delete', danger: true, busy: edit.isPending, onPress }}
      {...dialog}
    >
      {edit.error && <Notice tone="danger" text={errorText(edit.error)} />}
    </Dialog>
  );
}
