import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { errorText } from '../../api/client';
import { Button, Columns, showToast } from '../ui';

interface Props {
  /** What is being answered, for screen readers. */
  subject: string;
  noLabel: string;
  /** Shown once an acceptance is saved. */
  confirmation: string;
  onAnswer: (accept: boolean) => Promise<unknown>;
}

/** Yes or no to a friend request or an invite. */
export function AnswerButtons({ subject, noLabel, confirmation, onAnswer }: Props) {
  const [sending, setSending] = useState<boolean | null>(null);

  async function answer(accept: boolean) {
    setSending(accept);
    try {
      await onAnswer(accept);
      if (accept) {
        showToast(confirmation, 'success');
        void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      }
    } catch (error) {
      showToast(errorText(error), 'danger');
    }
    setSending(null);
  }

  const button = (accept: boolean, label: string) => (
    <Button
      compact
      variant={accept ? 'primary' : 'secondary'}
      label={label}
      aria-label={`${label} ${subject}`}
      busy={sending === accept}
      disabled={sending !== null}
      onPress={() => void answer(accept)}
    />
  );

  return (
    <Columns>
      {button(false, noLabel)}
      {button(true, 'Accept')}
    </Columns>
  );
}
