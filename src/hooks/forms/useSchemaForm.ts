import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { failureText, fieldTexts } from '~/client/format/failure-text';

export interface SchemaForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  submit: () => void;
  busy: boolean;
  /** A refusal that belongs to no one field. */
  error: string | null;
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
  const { isSubmitting, errors } = form.formState;

  const submit = form.handleSubmit(async (output) => {
    try {
      await save(output);
    } catch (error) {
      const ours = fieldTexts(error).filter(([name]) => name in defaultValues);
      for (const [name, message] of ours) form.setError(name as Path<Values>, { message });
      if (ours.length === 0) form.setError('root', { message: failureText(error) });
    }
  });

  return {
    form,
    submit: () => void (isSubmitting || submit()),
    busy: isSubmitting,
    error: errors.root?.message ?? null,
  };
}
