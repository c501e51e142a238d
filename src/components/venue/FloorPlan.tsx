import type { ReactNode } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import type { Area, Point, Zone } from '~/protocol/venue/types';
import { colors } from '~/src/styles/theme';

const rectangle = ({ x, z, width, depth }: Area): Record<string, number> => ({
  x: x - width / 2,
  y: z - depth / 2,
  width,
  height: depth,
});

/** A zone from above, drawn from the data that the 3D page builds it from. */
export function FloorPlan({ zone, you }: { zone: Zone; you?: Point }): ReactNode {
  const side = Math.max(zone.width, zone.depth) * 1.06;
  return (
    <Svg width={84} height={84} viewBox={`${-side / 2} ${-side / 2} ${side} ${side}`} aria-hidden>
      <Rect
        {...rectangle({ ...zone, x: 0, z: 0 })}
        rx={side / 20}
        fill={colors.house}
        stroke={colors.line}
        strokeWidth={side / 60}
      />
      {zone.stage && <Rect {...rectangle(zone.stage)} rx={side / 50} fill={colors.brass} />}
      {zone.furniture.map((piece, at) => (
        <Rect key={at} {...rectangle(piece)} rx={side / 80} fill={colors.line} />
      ))}
      {you && <Circle cx={you.x} cy={you.z} r={side / 20} fill={colors.spotlight} />}
    </Svg>
  );
}
