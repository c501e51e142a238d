import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '~/src/components/ui/Tappable';
import { Text } from '~/src/components/ui/Text';
import { shared } from '~/src/styles/shared';
import { colors, radius, sizes } from '~/src/styles/theme';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row can be tapped. */
export function Toggle({ label, hint, value, disabled, onChange }: Props): ReactNode {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [
        shared.row,
        styles.row,
        pressed && shared.pressed,
        disabled && shared.disabled,
      ]}
    >
      <View style={shared.grow}>
        <Text>{label}</Text>
        {hint && (
          <Text variant="caption" tone="quiet">
            {hint}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target },
  track: {
    width: 52,
    padding: 4,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.mint, borderColor: colors.mint },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.quiet },
  thumbOn: { backgroundColor: colors.house },
});
