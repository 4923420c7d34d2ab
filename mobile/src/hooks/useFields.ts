import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type FieldValues, type Path, type PathValue } from 'react-hook-form';
import type { z } from 'zod';

export type Fields<Values extends FieldValues> = ReturnType<typeof useFields<Values>>;

/** A form over saved values. When those change, untouched fields follow them and what was typed stays. */
export function useFields<Values extends FieldValues>(saved: Values, schema: z.ZodType<Values, Values>) {
  const form = useForm({
    values: saved,
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(schema),
  });
  const values = useWatch({ control: form.control }) as Values;
  // Reading dirtyFields is what makes the form track them for keepDirtyValues.
  const { errors, isSubmitted, dirtyFields } = form.formState;

  return {
    values,
    unsaved: Object.keys(dirtyFields).length > 0,
    invalid: Object.keys(errors).length > 0,
    submit: form.handleSubmit,
    errorOf: (name: Path<Values>) => errors[name]?.message as string | undefined,
    setter:
      <Name extends Path<Values>>(name: Name) =>
      (value: PathValue<Values, Name>) =>
        form.setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted }),
  };
}
