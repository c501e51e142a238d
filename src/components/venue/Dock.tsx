import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { CountBadge } from '~/src/components/ui/Badge';
import { Icon, type IconName } from '~/src/components/ui/Icon';
import { Text } from '~/src/components/ui/Text';
import { shared } from '~/src/styles/shared';
import { colors, radius, sizes, space, type Tone } from '~/src/styles/theme';

export interface DockControl {
  icon: IconName;
  caption: string;
  /** What a screen reader says, when that is more than the caption. */
  label?: string;
  ground?: Tone;
  tone?: Tone;
  count?: number;
  disabled?: boolean;
  onPress: () => void;
}

export function DockButton(props: DockControl): ReactNode {
  const { icon, caption, label, ground = 'raised', tone, count = 0, disabled, onPress } = props;
  return (
    <Pressable
      role="button"
      aria-label={label ?? caption}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && shared.pressed]}
    >
      <View
        style={[styles.circle, { backgroundColor: colors[ground] }, disabled && shared.disabled]}
      >
        <Icon name={icon} tone={tone} />
      </View>
      <Text variant="caption" center numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {/* Voice control reads the caption and the count as one text. */}
        {count > 0 ? `${caption} ` : caption}
      </Text>
      <View style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </Pressable>
  );
}

/** Behind a panel it is unseen, but stays mounted so that the focus can come back to it. */
export const Dock = ({ unseen, children }: { unseen: boolean; children: ReactNode }): ReactNode => (
  <View style={[styles.dock, unseen && shared.unseen]}>{children}</View>
);

const styles = StyleSheet.create({
  dock: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    paddingHorizontal: space.xs,
    paddingTop: 10,
    paddingBottom: 6,
    borderRadius: radius.sheet,
    backgroundColor: colors.veil,
  },
  button: { flex: 1, alignItems: 'center', gap: 2, borderRadius: radius.small },
  circle: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  badge: { position: 'absolute', top: -4, start: '50%', marginStart: 10 },
});
