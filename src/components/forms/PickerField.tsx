import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tappable } from '~/src/components/ui/Tappable';
import { Text } from '~/src/components/ui/Text';
import { shared } from '~/src/styles/shared';
import { sizes } from '~/src/styles/theme';
import type { InputProps } from '~/src/types/forms';
import { Chevron } from './Chevron';
import { Field } from './Field';

interface Props extends Pick<InputProps, 'label' | 'error' | 'hint'> {
  shown: string;
  onOpen: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerField({ label, shown, onOpen, error, hint }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={label} error={error} hint={hint}>
      <Tappable
        role="button"
        aria-label={t('common.picked', { label, value: shown })}
        onPress={onOpen}
        style={({ pressed }) => [
          shared.field,
          styles.button,
          !!error && shared.invalidField,
          pressed && shared.pressed,
        ]}
      >
        <Text>{shown}</Text>
        <Chevron />
      </Tappable>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingEnd: sizes.target },
});
