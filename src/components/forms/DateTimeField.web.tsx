import type { ReactNode } from 'react';
import type { InputProps } from '~/src/types/forms';
import { browserField } from './browserField.web';
import { Field } from './Field';

export function DateTimeField({ label, value, onChange, error, hint }: InputProps): ReactNode {
  return (
    <Field label={label} error={error} hint={hint}>
      <input
        type="datetime-local"
        max="9999-12-31T23:59"
        aria-label={label}
        aria-invalid={!!error}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={browserField(!!error)}
      />
    </Field>
  );
}
