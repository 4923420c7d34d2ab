import { useState } from 'react';
import { signOut } from '../api/session';
import { countOf } from '../lib/shared';
import { useOutbox } from '../stores/outbox';

/** `start` is for the button, and `warning` for a Dialog that asks first when messages are unsent. */
export function useSignOut() {
  const unsent = useOutbox(({ entries }) => entries.length);
  const [step, setStep] = useState<'idle' | 'asking' | 'leaving'>('idle');

  const leave = () => {
    setStep('leaving');
    void signOut();
  };

  return {
    start: () => (unsent > 0 ? setStep('asking') : leave()),
    busy: step === 'leaving',
    warning: {
      visible: step === 'asking',
      title: 'Sign out?',
      message:
        unsent > 0
          ? `You have ${countOf(unsent, 'unsent message')}, which will be lost if you sign out now.`
          : undefined,
      confirm: { label: 'Sign out anyway', danger: true, onPress: leave },
      cancelLabel: 'Stay signed in',
      onClose: () => setStep('idle'),
    },
  };
}
