import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { failureText, fieldTexts } from '~/client/format/failure-text';
import { useFailure } from '~/src/hooks/useFailure';

export interface SchemaForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  submit: () => void;
  busy: boolean;
  /** A refusal that belongs to no one field. */
  error: string | null;
  /** Takes away that refusal and every field's. */
  clear: () => void;
}

/** A form that is checked by the schema that the server uses, and shows the server's refusals. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: Values,
  save: (output: Output) => Promise<unknown>,
): SchemaForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const { isSubmitting } = form.formState;
  const { failure, fail, clear } = useFailure();

  // A refusal is of the values as they were, and one field can mend another, as a zone mends a time.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name, values }) {
          if (name === undefined) return;
          clear();
          const fields = Object.keys(values) as Path<Values>[];
          const refused = fields.filter((field) => form.getFieldState(field).invalid);
          if (refused.length > 0) void form.trigger(refused);
        },
      }),
    [form, clear],
  );

  const submit = form.handleSubmit(async (output) => {
    try {
      await save(output);
    } catch (error) {
      const ours = fieldTexts(error).filter(([name]) => name in defaultValues);
      for (const [name, message] of ours) form.setError(name as Path<Values>, { message });
      if (ours.length === 0) fail({ error });
    }
  });

  return {
    form,
    submit() {
      if (isSubmitting) return;
      clear();
      void submit();
    },
    busy: isSubmitting,
    error: failure && failureText(failure.error),
    clear() {
      clear();
      form.clearErrors();
    },
  };
}
