import { signInByPassword } from '../../api/auth';
import { passwordForm } from '../../lib/signInForms';
import { Button } from '../ui';
import { EntryField } from './EntryField';
import { EntryPage } from './EntryPage';
import type { Step, StepProps } from './step';
import { SubmitButton } from './SubmitButton';
import { useEntryForm } from './useEntryForm';

export function PasswordStep({ step, goTo }: StepProps) {
  const form = useEntryForm(passwordForm, { email: step.email, password: '' }, async (values) => {
    if ((await signInByPassword(values)) === 'confirm') goTo('confirm', values.email);
  });
  const leaveFor = (name: Step['name']) => goTo(name, form.getValues('email'));

  return (
    <EntryPage
      title="Welcome to Brolly"
      lead="Say the plan. Brolly keeps the time and watches the sky."
      links={
        <Button
          compact
          variant="plain"
          label="New here? Create an account"
          onPress={() => leaveFor('sign_up')}
        />
      }
    >
      <EntryField form={form} name="email" next="password" />
      <EntryField form={form} name="password" hint="Forgotten it? A code gets you in too." />
      <SubmitButton form={form} label="Sign in" />
      <Button
        variant="secondary"
        icon="mail-outline"
        label="E-mail me a code"
        onPress={() => leaveFor('ask_code')}
      />
    </EntryPage>
  );
}
