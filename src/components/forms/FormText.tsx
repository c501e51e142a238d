import type { ComponentProps, ReactNode } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { issueText } from '~/client/format/failure-text';
import { TextField } from './TextField';

type Props<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof TextField>,
  'value' | 'onChange'
> & { control: Control<Values, unknown, Output>; name: Path<Values> };

/** A text field of a form. It takes the focus when its value is refused. */
export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...input}
      inputRef={field.ref}
      value={field.value}
      onChange={field.onChange}
      error={issueText(fieldState.error?.message ?? '') || undefined}
    />
  );
}
