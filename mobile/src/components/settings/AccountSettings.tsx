import { useState } from 'react';
import { errorText } from '../../api/client';
import { useDeleteAccount } from '../../api/deletion';
import { useOverlay, type OverlayProps } from '../../hooks/useOverlay';
import { useSignOut } from '../../hooks/useSignOut';
import { deleteAccountRequest } from '../../lib/shared';
import { Button, Dialog, Field, Notice, Section, showToast } from '../ui';

function DeleteDialog({ visible, onClose }: OverlayProps<void>) {
  const deletion = useDeleteAccount(() => showToast('Your account and data have been deleted.', 'success'));
  const [typed, setTyped] = useState('');
  const confirm = typed.trim();

  return (
    <Dialog
      visible={visible}
      title="Delete your data?"
      message="Your account, events, reminders, messages, memory, friendships and invites are removed for good. Events that others own stay theirs."
      confirm={{
        label: 'Delete everything',
        danger: true,
        busy: deletion.isPending,
        disabled: !deleteAccountRequest.safeParse({ confirm }).success,
        onPress: () => deletion.mutate(confirm),
      }}
      // Once it is under way, closing would only look like cancelling.
      onClose={() => deletion.isPending || onClose()}
    >
      <Field
        label="Type DELETE to confirm"
        hint="In capital letters."
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        value={typed}
        onChangeText={setTyped}
      />
      {deletion.error && <Notice tone="danger" text={errorText(deletion.error)} />}
    </Dialog>
  );
}

export function AccountSettings() {
  const signOut = useSignOut();
  const deletion = useOverlay();
  return (
    <Section title="Account" icon="person-circle-outline">
      <Button
        compact
        variant="secondary"
        icon="log-out-outline"
        label="Sign out"
        busy={signOut.busy}
        onPress={signOut.start}
      />
      <Button
        compact
        variant="danger"
        icon="trash-outline"
        label="Delete my data"
        onPress={() => deletion.open()}
      />
      <Dialog {...signOut.warning} />
      {deletion.props && <DeleteDialog key={deletion.key} {...deletion.props} />}
    </Section>
  );
}
