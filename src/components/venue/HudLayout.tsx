import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeEdges } from '~/src/hooks/device/useSafeEdges';
import { shared } from '~/src/styles/shared';
import { sizes, space } from '~/src/styles/theme';

/** The height of the top bar, with its margin. */
export const HUD_TOP = sizes.control + space.md;

interface Props {
  bar: ReactNode;
  notices: ReactNode;
  dock: ReactNode;
  /** How far the dock reaches up from the screen's bottom edge. */
  onDockHeight: (points: number) => void;
}

/** The controls over the venue. Touches anywhere else reach the 3D page. */
export function HudLayout({ bar, notices, dock, onDockHeight }: Props): ReactNode {
  const { top, end, bottom, start } = useSafeEdges();
  const sides = { paddingStart: start + space.md, paddingEnd: end + space.md };
  return (
    <View
      style={[StyleSheet.absoluteFill, shared.passThrough, sides, { paddingTop: top + space.md }]}
    >
      {bar}
      <View style={[styles.notices, shared.passThrough]}>{notices}</View>
      <View
        onLayout={({ nativeEvent }) => onDockHeight(nativeEvent.layout.height)}
        style={[shared.passThrough, { paddingBottom: Math.max(bottom, space.md) }]}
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
