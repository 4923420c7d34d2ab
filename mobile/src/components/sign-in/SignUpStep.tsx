import { createAccount } from '../../api/auth';
import { signUpForm } from '../../lib/signInForms';
import { Button } from '../ui';
import { EntryField } from './EntryField';
import { EntryPage } from './EntryPage';
import type { StepProps } from './step';
import { SubmitButton } from './SubmitButton';
import { useEntryForm } from './useEntryForm';

export function SignUpStep({ step, goTo }: StepProps) {
  const blank = { displayName: '', username: '', email: step.email, password: '' };
  const form = useEntryForm(signUpForm, blank, async (values) => {
    if ((await createAccount(values)) === 'confirm') goTo('confirm', values.email);
  });
  const back = () => goTo('password', form.getValues('email'));

  return (
    <EntryPage
      title="Create your account"
      lead="Friends see your name and username, never your e-mail address."
      links={<Button compact variant="plain" label="Have an account? Sign in" onPress={back} />}
    >
      <EntryField form={form} name="displayName" next="username" />
      <EntryField form={form} name="username" next="email" />
      <EntryField form={form} name="email" next="password" />
      <EntryField form={form} name="password" autoComplete="new-password" hint="At least 8 characters." />
      <SubmitButton form={form} label="Create account" />
    </EntryPage>
  );
}
