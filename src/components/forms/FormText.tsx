import type { ComponentProps, ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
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
      error={fieldState.error?.message}
    />
  );
}
