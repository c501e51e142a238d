import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { shared } from '~/src/styles/shared';
import { colors, type Tone } from '~/src/styles/theme';

/** A cone of light that falls from the top of its parent. */
export function Spotlight({ tone = 'brass' }: { tone?: Tone }): ReactNode {
  const id = `beam${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, shared.untouchable]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors[tone]} stopOpacity={0.17} />
            <Stop offset="1" stopColor={colors[tone]} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d="M42 0h16l42 100H0z" fill={`url(#${id})`} />
        <Path d="M46 0h8l26 100H20z" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
