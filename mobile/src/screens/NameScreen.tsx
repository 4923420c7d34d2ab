import { requireFreeUsername } from '../api/auth';
import { useSaveProfile } from '../api/profile';
import { signOut } from '../api/session';
import { EntryField } from '../components/sign-in/EntryField';
import { EntryPage } from '../components/sign-in/EntryPage';
import { SubmitButton } from '../components/sign-in/SubmitButton';
import { useEntryForm } from '../components/sign-in/useEntryForm';
import { Button } from '../components/ui';
import { nameForm } from '../lib/signInForms';

/** The one step for someone who arrived by e-mail code, and so has a generated name. */
export function NameScreen() {
  const save = useSaveProfile();
  const form = useEntryForm(nameForm, { displayName: '', username: '' }, async (names) => {
    await requireFreeUsername(names.username);
    await save.mutateAsync(names);
  });

  return (
    <EntryPage
      title="What should we call you?"
      lead="Friends see your name on invites."
      links={<Button compact variant="plain" label="Sign out" onPress={signOut} />}
    >
      <EntryField form={form} name="displayName" next="username" autoFocus />
      <EntryField form={form} name="username" />
      <SubmitButton form={form} label="Start chatting" />
    </EntryPage>
  );
}
