import { errorText } from '../../api/client';
import { useRemoveFriend } from '../../api/friends';
import { useOverlay, type OverlayProps } from '../../hooks/useOverlay';
import type { Person } from '../../lib/shared';
import { Badge, Dialog, EmptyState, IconButton, Notice, Section } from '../ui';
import { PersonRow } from './PersonRow';

function RemoveDialog({ subject: friend, ...dialog }: OverlayProps<Person>) {
  const remove = useRemoveFriend();
  const onPress = () => remove.mutate(friend.id, { onSuccess: dialog.onClose });
  return (
    <Dialog
      title={`Remove ${friend.displayName}?`}
      message="Open invites between you are cancelled. Events that you already share stay on both calendars."
      confirm={{ label: 'Remove', danger: true, busy: remove.isPending, onPress }}
      {...dialog}
    >
      {remove.error && <Notice tone="danger" text={errorText(remove.error)} />}
    </Dialog>
  );
}

export function FriendRows({ friends }: { friends: Person[] }) {
  const removal = useOverlay<Person>();
  return (
    <>
      {friends.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title="No friends yet"
          hint="Add someone by username. Once they accept, you can invite them to your events."
        />
      ) : (
        <Section
          title="Your friends"
          icon="people-outline"
          trailing={<Badge label={String(friends.length)} />}
          testID="friends"
        >
          {friends.map((friend) => (
            <PersonRow
              key={friend.id}
              person={friend}
              trailing={
                <IconButton
                  icon="person-remove-outline"
                  label={`Remove ${friend.displayName}`}
                  onPress={() => removal.open(friend)}
                />
              }
            />
          ))}
        </Section>
      )}
      {removal.props && <RemoveDialog key={removal.key} {...removal.props} />}
    </>
  );
}
