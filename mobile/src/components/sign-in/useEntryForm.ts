import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { FieldRefusal } from '../../api/auth';
import { errorText } from '../../api/client';

/** A form that checks its fields, submits once at a time, and shows a refusal beside its field. */
export function useEntryForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
  action: (values: Values) => Promise<unknown>,
) {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting } = form.formState;

  const send = form.handleSubmit(async (values) => {
    try {
      await action(values);
    } catch (error) {
      const field = error instanceof FieldRefusal && error.field in values ? error.field : 'root';
      form.setError(field as Path<Values>, { message: errorText(error) });
    }
  });

  return {
    control: form.control,
    getValues: form.getValues,
    setFocus: form.setFocus,
    busy: isSubmitting,
    failure: errors.root?.message,
    submit: () => {
      if (!isSubmitting) void send();
    },
  };
}
