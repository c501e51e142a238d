import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { shared } from '~/src/styles/shared';
import { colors, radius, sizes, space, type Tone } from '~/src/styles/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const KINDS = {
  main: { ground: colors.spotlight, tone: 'house' },
  secondary: { ground: colors.raised, tone: 'text' },
  plain: { ground: 'transparent', tone: 'quiet' },
  danger: { ground: colors.raised, tone: 'rose' },
  plainDanger: { ground: 'transparent', tone: 'rose' },
} satisfies Record<string, { ground: string; tone: Tone }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** Each of several quick taps counts. Otherwise a double tap counts once. */
  repeatable?: boolean;
  /** What a screen reader says, where the label alone would not tell one button from the next. */
  spoken?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, kind = 'secondary', icon, busy, disabled, compact, spoken } = props;
  const { ground, tone } = KINDS[disabled && kind === 'main' ? 'secondary' : kind];
  return (
    <Tappable
      role="button"
      aria-label={spoken}
      aria-busy={busy}
      repeatable={props.repeatable}
      disabled={disabled}
      // A busy button stays enabled, so that it keeps the keyboard's focus.
      onPress={() => busy || onPress()}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        { backgroundColor: ground },
        pressed && shared.pressed,
        disabled && shared.disabled,
        props.style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={20} />
      )}
      <Text variant={compact ? 'label' : 'strong'} tone={tone} center style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'disabled' | 'repeatable'
> {
  icon: IconName;
  ground?: Tone;
  tone?: Tone;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { label, onPress, disabled, repeatable, icon, ground, tone } = props;
  return (
    <Tappable
      role="button"
      aria-label={label}
      disabled={disabled}
      repeatable={repeatable}
      onPress={onPress}
      style={({ pressed }) => [
        styles.circle,
        ground && { backgroundColor: colors[ground] },
        pressed && shared.pressed,
        disabled && shared.disabled,
      ]}
    >
      <Icon name={icon} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    paddingHorizontal: space.edge,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  compact: { minHeight: sizes.target, paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
  circle: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
