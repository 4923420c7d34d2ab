import { useState } from 'react';
import { errorText } from '../../api/client';
import { useLeaveItem } from '../../api/invites';
import type { ItemDetail } from '../../lib/shared';
import { Button, Dialog, Notice, showToast } from '../ui';

export function LeaveButton({ detail, onLeft }: { detail: ItemDetail; onLeft: () => void }) {
  const { item, ownerName } = detail;
  const [asking, setAsking] = useState(false);
  const leave = useLeaveItem();

  const onSuccess = () => {
    setAsking(false);
    showToast(`You left “${item.title}”.`, 'success');
    onLeft();
  };

  return (
    <>
      <Button compact variant="danger" icon="exit-outline" label="Leave" onPress={() => setAsking(true)} />
      <Dialog
        visible={asking}
        title="Leave this event?"
        message={`It comes off your calendar. ${ownerName} can invite you again.`}
        confirm={{
          label: 'Leave',
          danger: true,
          busy: leave.isPending,
          onPress: () => leave.mutate(item.id, { onSuccess }),
        }}
        onClose={() => setAsking(false)}
      >
        {leave.isError && <Notice tone="danger" text={errorText(leave.error)} />}
      </Dialog>
    </>
  );
}
