import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeEdges } from '~/src/hooks/device/useSafeEdges';
import { shared } from '~/src/styles/shared';
import { sizes, space } from '~/src/styles/theme';

export const HUD_MARGIN = space.md;
/** The height of the top bar, with its margin. */
export const HUD_TOP = sizes.control + HUD_MARGIN;

interface Props {
  bar: ReactNode;
  dock: ReactNode;
  /** How far the dock reaches up from the screen's bottom edge. */
  onDockHeight: (points: number) => void;
  /** Notices, under the bar. */
  children: ReactNode;
}

/** The controls over the venue. Touches anywhere else reach the 3D page. */
export function HudLayout({ bar, dock, onDockHeight, children }: Props): ReactNode {
  const { top, end, bottom, start } = useSafeEdges();
  const sides = { paddingStart: start + HUD_MARGIN, paddingEnd: end + HUD_MARGIN };
  return (
    <View
      style={[StyleSheet.absoluteFill, shared.passThrough, sides, { paddingTop: top + HUD_MARGIN }]}
    >
      {bar}
      <View style={[styles.notices, shared.passThrough]}>{children}</View>
      <View
        onLayout={({ nativeEvent }) => onDockHeight(nativeEvent.layout.height)}
        style={[shared.passThrough, { paddingBottom: Math.max(bottom, HUD_MARGIN) }]}
      >
        {dock}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    flex: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    gap: space.sm,
    paddingTop: space.sm,
    overflow: 'hidden',
  },
});
