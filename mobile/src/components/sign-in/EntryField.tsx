import { useState, type ComponentProps } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Field, IconButton } from '../ui';

type FieldProps = ComponentProps<typeof Field>;

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

const FIELDS = {
  displayName: { label: 'Display name', autoComplete: 'name', autoCapitalize: 'words' },
  username: { ...AS_TYPED, label: 'Username', autoComplete: 'off', hint: 'Friends add you by this name.' },
  email: { ...AS_TYPED, label: 'E-mail', autoComplete: 'email', inputMode: 'email' },
  password: { ...AS_TYPED, label: 'Password', autoComplete: 'current-password' },
  code: { label: 'Code', autoComplete: 'one-time-code', inputMode: 'numeric' },
} satisfies Record<string, FieldProps>;

interface Props<Values extends FieldValues> extends Partial<FieldProps> {
  form: { control: Control<Values>; setFocus: (name: Path<Values>) => void; submit: () => void };
  name: Path<Values> & keyof typeof FIELDS;
  /** Where the return key goes. Without it, the key submits. */
  next?: Path<Values>;
}

export function EntryField<Values extends FieldValues>({ form, name, next, ...input }: Props<Values>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const [revealed, setRevealed] = useState(false);
  const isPassword = name === 'password';

  return (
    <Field
      {...(FIELDS[name] as FieldProps)}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      enterKeyHint={next ? 'next' : 'done'}
      submitBehavior="submit"
      onSubmitEditing={() => (next ? form.setFocus(next) : form.submit())}
      secureTextEntry={isPassword && !revealed}
      trailing={
        isPassword && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide what you typed' : 'Show what you typed'}
            onPress={() => setRevealed(!revealed)}
          />
        )
      }
      {...input}
    />
  );
}
