import type { ItemEditor } from '../../hooks/useItemEditor';
import { capitalised, type InviteState, type ItemDetail } from '../../lib/shared';
import type { Tone } from '../../theme';
import { Avatar, Badge, Button, Row, Section, Text } from '../ui';

const TONE_OF: Record<InviteState, Tone> = {
  pending: 'warning',
  accepted: 'success',
  declined: 'danger',
  cancelled: 'neutral',
};

function PersonRow({ name, status, tone }: { name: string; status: string; tone: Tone }) {
  return (
    <Row
      leading={<Avatar name={name} size={36} />}
      title={name}
      trailing={<Badge label={status} tone={tone} />}
      testID="participant"
    />
  );
}

export function People({ detail, editor }: { detail: ItemDetail; editor: ItemEditor | null }) {
  const { item, ownerName, upcoming } = detail;
  const isShared = detail.readOnly || item.invites.length > 0;
  const canInvite = editor && item.kind === 'event' && upcoming.length > 0;
  if (!isShared && !canInvite) return null;
  return (
    <Section title="People" icon="people-outline">
      {isShared ? (
        <PersonRow name={ownerName} status="Host" tone="info" />
      ) : (
        <Text color="supporting">Just you so far.</Text>
      )}
      {item.invites.map(({ id, displayName, state }) => (
        <PersonRow key={id} name={displayName} status={capitalised(state)} tone={TONE_OF[state]} />
      ))}
      {canInvite && (
        <Button
          compact
          variant="secondary"
          icon="person-add-outline"
          label="Invite friend"
          onPress={() => editor.open({ name: 'invite' })}
        />
      )}
    </Section>
  );
}
