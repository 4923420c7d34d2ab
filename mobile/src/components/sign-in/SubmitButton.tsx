import { Button, Notice } from '../ui';

interface Props {
  form: { busy: boolean; failure?: string; submit: () => void };
  label: string;
}

/** A form's main button, beneath any failure that belongs to no one field. */
export function SubmitButton({ form, label }: Props) {
  return (
    <>
      {form.failure ? <Notice tone="danger" text={form.failure} /> : null}
      <Button label={label} busy={form.busy} onPress={form.submit} />
    </>
  );
}
