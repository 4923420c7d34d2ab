import { useLeaveItem } from '../../api/invites';
import type { ItemEditor } from '../../hooks/useItemEditor';
import type { ItemDetail } from '../../lib/shared';
import { Button, Text } from '../ui';
import { EditorSheet } from './EditorSheet';

export function LeaveSheet({ detail, editor }: { detail: ItemDetail; editor: ItemEditor }) {
  const { item, ownerName } = detail;
  const leaving = useLeaveItem();
  const leave = () =>
    leaving.mutate(item.id, {
      onSuccess: () => editor.finish('You left the event.', { thenGoBack: true }),
      onError: editor.report,
    });

  return (
    <EditorSheet
      editor={editor}
      title={`Leave “${item.title}”?`}
      footer={<Button variant="danger" label="Leave" busy={leaving.isPending} onPress={leave} />}
    >
      <Text color="supporting">
        Every date of it comes off your calendar. {ownerName} can invite you again.
      </Text>
    </EditorSheet>
  );
}
