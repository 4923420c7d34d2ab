import { useState } from 'react';
import { resendConfirmation, sendCode, signInByCode } from '../../api/auth';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { MINUTE } from '../../lib/shared';
import { codeForm, emailForm } from '../../lib/signInForms';
import { Button, Notice, showToast } from '../ui';
import { EntryField } from './EntryField';
import { EntryPage } from './EntryPage';
import type { StepProps } from './step';
import { SubmitButton } from './SubmitButton';
import { useEntryForm } from './useEntryForm';

/** Supabase sends an address one mail a minute. */
const nextMailAt = () => Date.now() + MINUTE;

export function CodeStep({ step: { name, email }, goTo }: StepProps) {
  const confirming = name === 'confirm';
  const [resendAt, setResendAt] = useState(nextMailAt);
  const wait = useSecondsUntil(resendAt);

  const form = useEntryForm(codeForm, { code: '' }, ({ code }) => signInByCode(email, code));
  const resend = useEntryForm(emailForm, { email }, async () => {
    await (confirming ? resendConfirmation(email) : sendCode(email));
    setResendAt(nextMailAt());
    showToast('A new code is on its way.', 'success');
  });

  const links = (
    <>
      {resend.failure ? <Notice tone="danger" text={resend.failure} /> : null}
      <Button
        compact
        variant="plain"
        label={wait > 0 ? `Send a new code in ${wait} s` : 'Send a new code'}
        disabled={wait > 0}
        busy={resend.busy}
        onPress={resend.submit}
      />
      <Button
        compact
        variant="plain"
        label="Use another address"
        onPress={() => goTo(confirming ? 'sign_up' : 'ask_code', email)}
      />
    </>
  );

  return (
    <EntryPage
      title={confirming ? 'Confirm your e-mail' : 'Check your e-mail'}
      lead={`Enter the code that we sent to ${email}.`}
      links={links}
    >
      <EntryField form={form} name="code" autoFocus />
      <SubmitButton form={form} label="Continue" />
    </EntryPage>
  );
}
