import type { ComponentRef, ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { shared } from '~/src/styles/shared';
import { colors } from '~/src/styles/theme';
import type { InputProps } from '~/src/types/forms';
import { Field } from './Field';

interface Props extends InputProps, Omit<TextInputProps, 'value' | 'onChange'> {
  hideLabel?: boolean;
  /** A button on the input's right. */
  beside?: ReactNode;
  inputRef?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField(props: Props): ReactNode {
  const { label, hideLabel, error, hint, onChange, beside, inputRef, style, ...input } = props;
  return (
    <Field label={label} hideLabel={hideLabel} error={error} hint={hint}>
      <View style={shared.tightRow}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          {...{ 'aria-invalid': !!error }}
          onChangeText={onChange}
          placeholderTextColor={colors.quiet}
          selectionColor={colors.spotlight}
          keyboardAppearance="dark"
          submitBehavior="submit"
          style={[shared.field, shared.grow, !!error && shared.invalidField, style]}
          {...input}
        />
        {beside}
      </View>
    </Field>
  );
}
