import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SelectProps } from '~/src/types/forms';
import { browserField } from './browserField.web';
import { Chevron } from './Chevron';
import { Field } from './Field';

export function Select({ label, value, options, onChange, error, hint }: SelectProps): ReactNode {
  return (
    <Field label={label} error={error} hint={hint}>
      <View>
        <select
          aria-label={label}
          aria-invalid={!!error}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          style={{ ...browserField(!!error), paddingInlineEnd: 40, textOverflow: 'ellipsis' }}
        >
          {options.map((option) => (
            <option key={option.value} value={option.value}>
              {option.label}
            </option>
          ))}
        </select>
        <Chevron />
      </View>
    </Field>
  );
}
