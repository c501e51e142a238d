import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '~/src/components/ui/Text';
import { space } from '~/src/styles/theme';
import type { InputProps } from '~/src/types/forms';

interface Props extends Pick<InputProps, 'label' | 'error' | 'hint'> {
  /** The input names itself to screen readers either way. */
  hideLabel?: boolean;
  children: ReactNode;
}

/** The label above an input, and its error or hint below. */
export function Field({ label, error, hint, hideLabel, children }: Props): ReactNode {
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" tone="quiet" aria-hidden style={styles.words}>
          {label}
        </Text>
      )}
      {children}
      {!!error && (
        <Text role="alert" aria-live="polite" variant="label" tone="rose" style={styles.words}>
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" tone="quiet" style={styles.words}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  words: { paddingHorizontal: space.xs },
});
