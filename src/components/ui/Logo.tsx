import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '~/src/styles/theme';

/** Someone in a lit doorway. public/icon.svg is the same drawing. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="22 20 64 68" aria-hidden>
      <Path d="M32 78V46a22 22 0 0 1 44 0v32z" fill={colors.spotlight} />
      <Circle cx={54} cy={51} r={7.5} fill={colors.house} />
      <Path d="M42 78v-4a12 12 0 0 1 24 0v4z" fill={colors.house} />
      <Path d="M27 83h54" stroke={colors.brass} strokeWidth={4} strokeLinecap="round" />
    </Svg>
  );
}
