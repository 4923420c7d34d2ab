import { sendCode } from '../../api/auth';
import { emailForm } from '../../lib/signInForms';
import { Button } from '../ui';
import { EntryField } from './EntryField';
import { EntryPage } from './EntryPage';
import type { StepProps } from './step';
import { SubmitButton } from './SubmitButton';
import { useEntryForm } from './useEntryForm';

export function AskCodeStep({ step, goTo }: StepProps) {
  const form = useEntryForm(emailForm, { email: step.email }, async ({ email }) => {
    await sendCode(email);
    goTo('code', email);
  });
  const back = () => goTo('password', form.getValues('email'));

  return (
    <EntryPage
      title="Sign in with a code"
      lead="No password needed. If you’re new, this creates your account."
      links={<Button compact variant="plain" label="Use a password instead" onPress={back} />}
    >
      <EntryField form={form} name="email" autoFocus={!step.email} />
      <SubmitButton form={form} label="Send code" />
    </EntryPage>
  );
}
