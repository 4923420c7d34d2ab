import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { errorText } from '../../api/client';
import { useRequestFriend, type RequestResult } from '../../api/friends';
import { username } from '../../lib/shared';
import { Button, Field, Section, showToast } from '../ui';

const schema = z.object({ username });

const OUTCOMES: Record<RequestResult['outcome'], (name: string) => string> = {
  requested: (name) => `Request sent to ${name}.`,
  already_requested: (name) => `You have already asked ${name}.`,
  already_friends: (name) => `You and ${name} are already friends.`,
  now_friends: (name) => `${name} had asked you too, so you are now friends.`,
};

export function AddFriend() {
  const request = useRequestFriend();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { username: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'username' });

  const send = form.handleSubmit((values) =>
    request.mutate(values.username, {
      onSuccess: ({ outcome, person }) => {
        form.reset();
        Keyboard.dismiss();
        showToast(OUTCOMES[outcome](person.displayName), 'success');
      },
      onError: (error) => form.setError('username', { message: errorText(error) }),
    }),
  );

  return (
    <Section title="Add a friend" icon="person-add-outline">
      <Field
        label="Username"
        placeholder="@username"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="send"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={send}
        error={fieldState.error?.message}
      />
      <Button compact label="Send request" busy={request.isPending} onPress={send} />
    </Section>
  );
}
