import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '~/src/components/ui/Text';
import { shared } from '~/src/styles/shared';
import { colors, radius, sizes } from '~/src/styles/theme';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row can be tapped. */
export function Toggle({ label, hint, value, onChange }: Props): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [shared.row, styles.row, pressed && shared.pressed]}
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
    </Pressable>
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
