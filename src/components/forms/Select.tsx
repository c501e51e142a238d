import type { ReactNode } from 'react';
import { View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { shared } from '~/src/styles/shared';
import type { SelectProps } from '~/src/types/forms';
import { Chevron } from './Chevron';
import { Field } from './Field';

const STYLE = {
  inputIOS: shared.field,
  inputAndroid: shared.field,
  // Otherwise the text input inside takes the tap that should open the picker.
  inputIOSContainer: shared.untouchable,
};

export function Select({ label, value, options, onChange, error, hint }: SelectProps): ReactNode {
  return (
    <Field label={label} error={error} hint={hint}>
      <View>
        <PickerSelect
          darkTheme
          useNativeAndroidPickerStyle={false}
          placeholder={{}}
          items={[...options]}
          value={value}
          onValueChange={(next: string) => onChange(next)}
          touchableWrapperProps={{ accessibilityLabel: label, accessibilityRole: 'combobox' }}
          style={STYLE}
        />
        <Chevron />
      </View>
    </Field>
  );
}
