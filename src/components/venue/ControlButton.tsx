import { type ReactNode, useRef } from 'react';
import { type HostInstance, StyleSheet, View } from 'react-native';
import { CountBadge } from '~/src/components/ui/Badge';
import { Icon } from '~/src/components/ui/Icon';
import { usePanelStage } from '~/src/components/ui/PanelStage';
import { Tappable } from '~/src/components/ui/Tappable';
import { Text } from '~/src/components/ui/Text';
import { shared } from '~/src/styles/shared';
import { colors, radius, sizes, space } from '~/src/styles/theme';
import type { Control } from '~/src/types/hud';

interface Props {
  control: Control;
  /** The caption is under the circle in the dock, beside it in a menu, and left out otherwise. */
  shape: 'dock' | 'menu' | 'circle';
}

export function ControlButton({ control, shape }: Props): ReactNode {
  const { icon, caption, label, ground = 'raised', tone, count = 0, disabled, onPress } = control;
  const { noteOpener } = usePanelStage();
  const button = useRef<HostInstance>(null);
  // Voice control reads the caption and the count as one text.
  const words = count > 0 ? `${caption} ` : caption;
  return (
    <Tappable
      {...{ ref: button }}
      role="button"
      aria-label={label ?? caption}
      disabled={disabled}
      repeatable={control.repeatable}
      onPress={() => {
        noteOpener(button);
        onPress();
      }}
      style={({ pressed }) => [styles.button, styles[shape], pressed && shared.pressed]}
    >
      <View style={[styles.disc, { backgroundColor: colors[ground] }, disabled && shared.disabled]}>
        <Icon name={icon} tone={tone} />
      </View>
      {shape === 'dock' && (
        <Text
          variant="caption"
          center
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={styles.caption}
        >
          {words}
        </Text>
      )}
      {shape === 'menu' && (
        <Text variant="strong" style={shared.grow}>
          {words}
        </Text>
      )}
      <View style={shape !== 'menu' && styles.badge}>
        <CountBadge count={count} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.small },
  dock: { flex: 1, gap: 2 },
  menu: { flexDirection: 'row', gap: space.lg },
  circle: { borderRadius: radius.pill },
  disc: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  caption: { alignSelf: 'stretch' },
  badge: { position: 'absolute', top: -4, start: '50%', marginStart: 10 },
});
