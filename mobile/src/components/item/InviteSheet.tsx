import { useEffect } from 'react';
import { useFriends } from '../../api/friends';
import type { ItemEditor } from '../../hooks/useItemEditor';
import { invitePerson } from '../../lib/item/calls';
import type { Item, Person } from '../../lib/shared';
import { PersonRow } from '../friends/PersonRow';
import { Badge, Button, EmptyState, QueryView } from '../ui';
import { EditorSheet } from './EditorSheet';

interface Props {
  item: Item;
  editor: ItemEditor;
}

function Candidate({ item, friend, editor }: Props & { friend: Person }) {
  const state = item.invites.find((invite) => invite.toId === friend.id)?.state;
  const invite = (
    <Button
      compact
      variant="secondary"
      label="Invite"
      aria-label={`Invite ${friend.displayName}`}
      disabled={editor.saving}
      onPress={() => editor.save([invitePerson(item, friend)], `Invited ${friend.displayName}.`)}
    />
  );
  return (
    <PersonRow
      person={friend}
      trailing={state === 'pending' || state === 'accepted' ? <Badge label="Invited" /> : invite}
    />
  );
}

export function InviteSheet({ item, editor }: Props) {
  const query = useFriends();
  // A request may have been accepted since the list last loaded.
  const { refetch } = query;
  useEffect(() => void refetch(), [refetch]);
  return (
    <EditorSheet editor={editor} title="Invite a friend">
      <QueryView query={query} skeletonRows={2}>
        {({ friends }) =>
          friends.length === 0 ? (
            <EmptyState
              icon="people-outline"
              title="No friends yet"
              hint="Add one by username on the Friends tab."
            />
          ) : (
            friends.map((friend) => <Candidate key={friend.id} item={item} friend={friend} editor={editor} />)
          )
        }
      </QueryView>
    </EditorSheet>
  );
}
